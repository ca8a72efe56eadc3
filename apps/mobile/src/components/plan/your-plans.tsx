import { describePeople, describeVenues, isInPlan, memberOf, type Plan } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { QueryView } from '@/components/ui/query-view';
import { TitledBlock } from '@/components/ui/titled-block';
import { describeStart } from '@/lib/plan-words';
import { usePlans } from '@/queries/plans';
import { useNow } from '@/stores/clock';
import { useUser } from '@/stores/session';

function PlanRow({ plan }: { plan: Plan }): ReactElement {
  const now = useNow();
  const isInvited = memberOf(plan, useUser().id)?.status === 'invited';
  const crew = describePeople(plan.members.filter(isInPlan).length);
  const state = isInvited ? 'You’re invited' : plan.madeIt ? 'You made it' : crew;
  return (
    <ListRow
      icon={isInvited ? 'mail-unread-outline' : 'calendar-outline'}
      title={describeVenues(plan)}
      detail={`${describeStart(Date.parse(plan.startAt), now)} · ${state}`}
      onPress={() => router.push(`/plan/${plan.id}`)}
    />
  );
}

export function YourPlans(): ReactElement {
  return (
    <TitledBlock title="Your plans">
      <QueryView query={usePlans()}>
        {(plans) =>
          plans.length === 0 ? (
            <Note icon="calendar-outline">
              No plans yet. Tap a free friend, or Make plan on a place.
            </Note>
          ) : (
            <View>
              {plans.map((plan) => (
                <PlanRow key={plan.id} plan={plan} />
              ))}
            </View>
          )
        }
      </QueryView>
    </TitledBlock>
  );
}
