import type { EventOfType, ServerEvent } from '@crowd/core';
import { useEffect, useEffectEvent } from 'react';

const listeners = new Set<(event: ServerEvent) => void>();

export function emitServerEvent(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** Calls `handler` for each socket event of one type, while the component is mounted. */
export function useServerEvent<T extends ServerEvent['type']>(
  type: T,
  handler: (event: EventOfType<T>) => void,
): void {
  const onEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) handler(event as EventOfType<T>);
  });
  useEffect(() => {
    const listener = (event: ServerEvent): void => onEvent(event);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}
