import { QUICK_PLAN_LEAD, type PlaceSummary } from '@crowd/core';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/ui/pill-button';
import { nearestFirst } from '@/lib/nearest';
import { originIn } from '@/lib/origin';
import { useCityPlaces } from '@/queries/city-places';
import { useMakePlan } from '@/queries/plan-actions';
import { serverNow } from '@/stores/clock';
import { usePosition } from '@/stores/position';
import { useViewing } from '@/stores/viewing';

/** In letters. Past it the button is set smaller, or it would cover the friends behind it. */
const LONG_NAME = 20;

interface Props {
  inviteeIds: string[];
  /** New for each choice of friends, so a double tap or a retry makes one plan. */
  choiceKey: string;
  onMade: () => void;
}

type Venue = Pick<PlaceSummary, 'id' | 'name'>;

function PlanAt({ place, inviteeIds, choiceKey, onMade }: Props & { place: Venue }): ReactElement {
  const make = useMakePlan(onMade);
  return (
    <PillButton
      compact={place.name.length > LONG_NAME}
      label={`Plan at ${place.name}`}
      busy={make.isPending}
      onPress={() =>
        make.mutate({
          key: `${choiceKey}-${place.id}`,
          placeIds: [place.id],
          startAt: new Date(serverNow() + QUICK_PLAN_LEAD).toISOString(),
          inviteeIds,
        })
      }
    />
  );
}

function PlanAtNearest(props: Props): ReactElement {
  const city = useViewing((viewing) => viewing.city);
  const { data, isPending } = useCityPlaces(city);
  const { position, problem } = usePosition();
  // The button must not change its place under the thumb.
  if (isPending || (!position && problem === 'locating')) {
    return <PillButton busy kind="secondary" label="Finding the nearest place" />;
  }
  const places = data?.places ?? [];
  const [index = 0] = nearestFirst(places, originIn(city, position));
  const nearest = places[index];
  if (!nearest) return <PillButton disabled label="Open a place to plan there" />;
  return <PlanAt place={nearest} {...props} />;
}

/** The second of the two taps: a plan at the place last looked at, or else the nearest. */
export function QuickPlanButton(props: Props): ReactElement {
  const lastPlace = useViewing((viewing) => viewing.lastPlace);
  return lastPlace ? <PlanAt place={lastPlace} {...props} /> : <PlanAtNearest {...props} />;
}
