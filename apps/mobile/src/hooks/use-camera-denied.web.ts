import { useEffect, useState } from 'react';

export function useCameraDenied(): boolean {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    const watching = navigator.permissions.query({ name: 'camera' }).then(
      (status) => {
        status.onchange = () => setDenied(status.state === 'denied');
        setDenied(status.state === 'denied');
        return status;
      },
      // Not every browser will say. Scan finds out when it asks.
      () => null,
    );
    return () => void watching.then((status) => status && (status.onchange = null));
  }, []);
  return denied;
}
