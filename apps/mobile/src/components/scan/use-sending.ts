import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { showToast } from '@/components/ui/toast';
import { parseCount } from '@/lib/scan/typed-count';
import { failureOf, sendScan } from '@/queries/scan';
import type { FlowProps } from './scan-stage';

/** Sends the count when the flow says to. Someone who leaves meanwhile hears how it went. */
export function useSending(placeId: string, { flow, dispatch }: FlowProps): void {
  const [visitKey] = useState(() => randomUUID());
  const count = flow.phase === 'review' && flow.step === 'sending' ? parseCount(flow.typed) : null;

  useEffect(() => {
    if (count === null) return;
    let hasLeft = false;
    sendScan(placeId, count, visitKey).then(
      (result) => {
        if (hasLeft) showToast(`Your count of ${count} was sent.`);
        else dispatch({ type: 'accepted', result });
      },
      (error) => {
        const failure = failureOf(error);
        if (!hasLeft) dispatch({ type: 'failed', failure });
        else if (failure.code === 'unanswered') showToast('Your count may not have been sent.');
        else showToast(`Your count was not sent. ${failure.message}`);
      },
    );
    return () => {
      hasLeft = true;
    };
  }, [placeId, count, visitKey, dispatch]);
}
