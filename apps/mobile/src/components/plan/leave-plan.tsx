import { memberOf, type Plan } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { PillButton } from '@/components/ui/pill-button';
import { layout } from '@/constants/theme';
import { useAnswerPlan, useCancelPlan } from '@/queries/plan-actions';
import { useUser } from '@/stores/session';

function consequenceOfLeaving(plan: Plan, userId: string): string {
  if (plan.ownerId !== userId) return 'To come back, you will need a new invitation.';
  const heir = memberOf(plan, plan.coOwnerIds[0] ?? '');
  return heir
    ? `${heir.person.displayName} will become the owner.`
    : 'With no co-owner to take over, the plan is cancelled for everyone.';
}

export function LeavePlan({ plan }: { plan: Plan }): ReactElement {
  const me = useUser();
  const [asking, setAsking] = useState<'leave' | 'cancel' | null>(null);
  const close = (): void => setAsking(null);
  const answer = useAnswerPlan(plan);
  const cancel = useCancelPlan(close);
  const dialog = { destructive: true, cancelLabel: 'Keep it', onCancel: close };
  return (
    <View style={layout.wrap}>
      <PillButton compact kind="danger" label="Leave plan" onPress={() => setAsking('leave')} />
      {plan.ownerId === me.id && (
        <PillButton compact kind="danger" label="Cancel plan" onPress={() => setAsking('cancel')} />
      )}
      <ConfirmDialog
        {...dialog}
        open={asking === 'leave'}
        title="Leave this plan?"
        message={consequenceOfLeaving(plan, me.id)}
        confirmLabel="Leave"
        busy={answer.isPending}
        onConfirm={() => answer.mutate(false)}
      />
      <ConfirmDialog
        {...dialog}
        open={asking === 'cancel'}
        title="Cancel this plan?"
        message="Everyone in it will be told."
        confirmLabel="Cancel for everyone"
        busy={cancel.isPending}
        onConfirm={() => cancel.mutate(plan.id)}
      />
    </View>
  );
}
