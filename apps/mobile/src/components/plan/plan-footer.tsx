import { arrivalBarFor, arrivalOpensAt, describeMoment, memberOf, type Plan } from '@crowd/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { remedyFor } from '@/components/place/scan-remedies';
import { PillButton } from '@/components/ui/pill-button';
import { showFailure, showToast } from '@/components/ui/toast';
import { layout } from '@/constants/theme';
import { PositionError } from '@/lib/position-problems';
import { sendArrival } from '@/queries/arrival';
import { useAnswerPlan } from '@/queries/plan-actions';
import { useNow } from '@/stores/clock';
import { useUser } from '@/stores/session';

function Answers({ plan }: { plan: Plan }): ReactElement {
  const { mutate, isPending, variables } = useAnswerPlan(plan);
  const answer = (going: boolean) => ({
    style: layout.fill,
    busy: isPending && variables === going,
    onPress: () => !isPending && mutate(going),
  });
  return (
    <View style={layout.row}>
      <PillButton kind="secondary" label="Can’t" {...answer(false)} />
      <PillButton label="Going" {...answer(true)} />
    </View>
  );
}

/** "I'm here", or when it will open. Nothing for someone who has no arriving left to do. */
export function ArriveButton({
  plan,
  compact,
}: {
  plan: Plan;
  compact?: boolean;
}): ReactElement | null {
  const now = useNow();
  const bar = arrivalBarFor(plan, useUser().id, now);
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendArrival(plan, true),
    onError(error) {
      if (error instanceof PositionError) showToast(error.message, remedyFor(error.problem));
      else showFailure(error, () => mutate());
    },
  });
  if (bar === 'too_early') {
    const opens = describeMoment(arrivalOpensAt(Date.parse(plan.startAt)), now);
    return <PillButton compact disabled label={`“I’m here” opens at ${opens}`} />;
  }
  if (bar) return null;
  return (
    <PillButton
      compact={compact}
      kind={compact ? 'secondary' : 'primary'}
      icon="location"
      label="I’m here"
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}

export function PlanFooter({ plan }: { plan: Plan }): ReactElement {
  const isInvited = memberOf(plan, useUser().id)?.status === 'invited';
  return isInvited ? <Answers plan={plan} /> : <ArriveButton plan={plan} />;
}
