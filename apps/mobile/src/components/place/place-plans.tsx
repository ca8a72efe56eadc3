import type { PlaceSummary, Plan } from '@crowd/core';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CrewList } from '@/components/plan/crew-list';
import { MadeItBanner } from '@/components/plan/made-it-banner';
import { MakePlanSheet } from '@/components/plan/make-plan-sheet';
import { ArriveButton } from '@/components/plan/plan-footer';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { PillButton } from '@/components/ui/pill-button';
import { TitledBlock } from '@/components/ui/titled-block';
import { describeStart } from '@/lib/plan-words';
import { usePlans } from '@/queries/plans';
import { useNow } from '@/stores/clock';

interface Props {
  place: PlaceSummary;
}

function usePlansAt({ id }: PlaceSummary): Plan[] {
  return usePlans().data?.filter(({ placeIds }) => placeIds.includes(id)) ?? [];
}

export function MadeItHere({ place }: Props): ReactNode {
  return usePlansAt(place).some(({ madeIt }) => madeIt) && <MadeItBanner />;
}

export function CrewsHere({ place }: Props): ReactNode {
  const now = useNow();
  return usePlansAt(place).map((plan) => (
    <TitledBlock
      key={plan.id}
      title="Your crew"
      trailing={
        <PillButton
          compact
          kind="secondary"
          label="Open plan"
          onPress={() => router.navigate(`/plan/${plan.id}`)}
        />
      }
    >
      <AppText tone="muted">{describeStart(Date.parse(plan.startAt), now)}</AppText>
      <CrewList plan={plan} />
      <ArriveButton compact plan={plan} />
    </TitledBlock>
  ));
}

export function MakePlanRow({ place }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="calendar-outline" title="Make plan" onPress={() => setOpen(true)} />
      {isOpen && <MakePlanSheet place={place} onClose={() => setOpen(false)} />}
    </>
  );
}
