import { canEditPlan, isPlanCurrent, memberOf, type Plan } from '@crowd/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '@/api/errors';
import { AppText } from '@/components/ui/app-text';
import { DetailPage } from '@/components/ui/detail-page';
import { EmptyView } from '@/components/ui/empty-view';
import { PillButton } from '@/components/ui/pill-button';
import { QueryView } from '@/components/ui/query-view';
import { space } from '@/constants/theme';
import { useEventsFrom } from '@/hooks/use-live-events';
import { describeStart } from '@/lib/plan-words';
import { useOpenPlan } from '@/queries/plans';
import { useNow } from '@/stores/clock';
import { useUser } from '@/stores/session';
import { LeavePlan } from './leave-plan';
import { MadeItBanner } from './made-it-banner';
import { PlanCrew } from './plan-crew';
import { PlanFooter } from './plan-footer';
import { PlanVenues } from './plan-venues';
import { SharingQuestion } from './sharing-question';
import { TimeSheet } from './time-sheet';

function OpenPlan(props: { plan: Plan; onRefresh: () => Promise<unknown> }): ReactElement {
  const { plan, onRefresh } = props;
  const me = useUser();
  const now = useNow();
  const [retiming, setRetiming] = useState<Plan | null>(null);
  useEventsFrom(plan.places[0]?.city);

  const isCurrent = isPlanCurrent(plan, now);
  const isActive = isCurrent && plan.status === 'active';
  const canEdit = isActive && canEditPlan(plan, me.id);
  const status = memberOf(plan, me.id)?.status;

  return (
    <DetailPage
      backTo="/friends"
      onRefresh={onRefresh}
      footer={isActive && status !== 'arrived' && <PlanFooter plan={plan} />}
    >
      <View style={styles.heading}>
        <AppText role="heading" size="hero">
          {describeStart(Date.parse(plan.startAt), now)}
        </AppText>
        {!isCurrent && (
          <AppText size="lead" tone="danger">
            {plan.status === 'cancelled' ? 'This plan is cancelled' : 'This plan is over'}
          </AppText>
        )}
        {canEdit && (
          <PillButton
            compact
            kind="secondary"
            icon="time-outline"
            label="Change time"
            onPress={() => setRetiming(plan)}
          />
        )}
      </View>
      {isCurrent && plan.madeIt && <MadeItBanner />}
      <PlanVenues plan={plan} canEdit={canEdit} />
      {isActive && status === 'going' && <SharingQuestion />}
      <PlanCrew plan={plan} canEdit={canEdit} />
      {isActive && status !== 'invited' && <LeavePlan plan={plan} />}
      {retiming && <TimeSheet from={retiming} onClose={() => setRetiming(null)} />}
    </DetailPage>
  );
}

export function PlanScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOpenPlan(id);
  const isGone = isRefusal(query.error, 'not_found');
  if (query.data && !isGone) return <OpenPlan plan={query.data} onRefresh={query.refetch} />;
  return (
    <DetailPage backTo="/friends">
      {isGone ? (
        <EmptyView
          icon="calendar-outline"
          title="You’re not in this plan"
          message="It may be long over, or you may have left it."
          action={{ label: 'Your plans', onPress: () => router.dismissTo('/friends') }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </DetailPage>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start', gap: space.sm } });
