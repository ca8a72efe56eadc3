import { useEffect } from 'react';
import { dismissToast } from '@/components/ui/toast';
import { standAt } from '@/stores/demo';
import { clearFilters } from '@/stores/filters';
import { useSession } from '@/stores/session';

/** Whoever signs in next finds nothing on the screen that the last person left there. */
export function useCleanSlate(): void {
  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        if (session.token || !before.token) return;
        dismissToast();
        clearFilters();
        standAt(null);
      }),
    [],
  );
}
