import {
  answerPlan,
  cancelPlan,
  createPlan,
  editPlan,
  inviteToPlan,
  promoteMember,
  removeMember,
  type Plan,
  type RequestOf,
} from '@crowd/core';
import { router } from 'expo-router';
import { useRef } from 'react';
import { request } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { showToast } from '@/components/ui/toast';
import { cacheKeys } from '@/constants/cache-keys';
import { allowAlerts } from '@/lib/alerts';
import { tickClock } from '@/stores/clock';
import { useAction, type Action } from './action';
import { cache } from './cache';

type PlanReply = { plan: Plan | null };

/** Shows the reply at once; the refetch that follows settles any race with an event. */
function usePlanAction<Input>(
  run: (input: Input) => Promise<PlanReply>,
  onDone?: (plan: Plan | null) => void,
): Action<Input, PlanReply> {
  return useAction({
    run,
    changes: [cacheKeys.plans],
    onDone({ plan }) {
      if (plan) cache.setQueryData(cacheKeys.plan(plan.id), plan);
      onDone?.(plan);
    },
  });
}

export function useCancelPlan(onDone?: () => void): Action<string, PlanReply> {
  return usePlanAction((id: string) => request(cancelPlan, { params: { id } }), onDone);
}

/** Drafts with the same key make one plan, however often they are sent. */
type Draft = RequestOf<typeof createPlan>['body'] & { key: string };

/** Makes a plan and opens it, with an Undo in place of a confirmation. */
export function useMakePlan(onMade: () => void): Action<Draft, PlanReply> {
  const opened = useRef<string>(null);
  const undo = useCancelPlan(() => {
    router.dismissTo('/friends');
    showToast('Plan cancelled');
  });
  return usePlanAction(
    ({ key, ...body }: Draft) => request(createPlan, { headers: { 'idempotency-key': key }, body }),
    (plan) => {
      if (!plan || opened.current === plan.id) return;
      opened.current = plan.id;
      onMade();
      // Its arrival window may open this very moment, ahead of the clock's next tick.
      tickClock();
      router.push(`/plan/${plan.id}`);
      showToast('Plan made', { label: 'Undo', onPress: () => undo.mutate(plan.id) });
    },
  );
}

type Edit = RequestOf<typeof editPlan>['body'];

/** `from` is the copy that the edit began with. If it has gone stale, `onEnd` shows the new one. */
export function useEditPlan(from: Plan, onEnd: () => void): Action<Edit, PlanReply> {
  const target = { params: { id: from.id }, headers: { 'if-match': `"${from.version}"` } };
  return usePlanAction(
    (body: Edit) =>
      request(editPlan, { ...target, body }).catch((error: unknown) => {
        if (isRefusal(error, 'stale_edit', 'plan_over', 'forbidden')) onEnd();
        throw error;
      }),
    onEnd,
  );
}

export function useAnswerPlan({ id }: Plan): Action<boolean, PlanReply> {
  return usePlanAction(
    (going: boolean) => request(answerPlan, { params: { id }, body: { going } }),
    (plan) => (plan ? void allowAlerts() : router.dismissTo('/friends')),
  );
}

export function useInvite({ id }: Plan, onDone: () => void): Action<string[], PlanReply> {
  return usePlanAction(
    (inviteeIds: string[]) => request(inviteToPlan, { params: { id }, body: { inviteeIds } }),
    onDone,
  );
}

export function usePromote({ id }: Plan, onDone: () => void): Action<string, PlanReply> {
  return usePlanAction(
    (userId: string) => request(promoteMember, { params: { id }, body: { userId } }),
    onDone,
  );
}

export function useRemoveMember({ id }: Plan, onDone: () => void): Action<string, PlanReply> {
  return usePlanAction(
    (userId: string) => request(removeMember, { params: { id, userId } }),
    onDone,
  );
}
