import { arrivalBarFor, SECOND, venueReached, type Plan } from '@crowd/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { useInFront } from '@/hooks/use-in-front';
import { sendArrival } from '@/queries/arrival';
import { usePlans } from '@/queries/plans';
import { useNow } from '@/stores/clock';
import { usePosition } from '@/stores/position';
import { useUser } from '@/stores/session';

const RETRY_AFTER = 30 * SECOND;

function WatchForArrival({ plan }: { plan: Plan }): null {
  const { position, problem } = usePosition();
  const online = useOnline();
  const isThere = problem === null && venueReached(plan, position, false) !== null;
  // Nobody asked for this, so a failure is retried quietly.
  const send = useEffectEvent(() => void sendArrival(plan, false).catch(() => undefined));
  useEffect(() => {
    if (!isThere || !online) return;
    send();
    const retries = setInterval(() => send(), RETRY_AFTER);
    return () => clearInterval(retries);
  }, [isThere, online]);
  return null;
}

/** Uses location only with sharing on, the app open, and a plan that can be arrived at now. */
export function AutoArrival(): ReactNode {
  const { id, shareLocation } = useUser();
  const now = useNow();
  const inFront = useInFront();
  const plans = usePlans().data ?? [];
  if (!shareLocation || !inFront) return null;
  return plans
    .filter((plan) => arrivalBarFor(plan, id, now) === null)
    .map((plan) => <WatchForArrival key={plan.id} plan={plan} />);
}
