import { MAX_PLAN_VENUES, type PlaceSummary, type Plan } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { RoundButton } from '@/components/ui/round-button';
import { Sheet } from '@/components/ui/sheet';
import { layout } from '@/constants/theme';
import { useEditPlan } from '@/queries/plan-actions';
import { useViewing } from '@/stores/viewing';
import { VenueSearch } from './venue-search';

/** `from` is the plan as it was when the sheet opened. */
export function VenuesSheet({ from, onClose }: { from: Plan; onClose: () => void }): ReactElement {
  const [places, setPlaces] = useState(from.places);
  const viewedCity = useViewing(({ city }) => city);
  const edit = useEditPlan(from, onClose);
  const placeIds = places.map(({ id }) => id);
  const without = (place: PlaceSummary): PlaceSummary[] => places.filter((kept) => kept !== place);
  const moveTo = (index: number, place: PlaceSummary): void => {
    const others = without(place);
    setPlaces([...others.slice(0, index), place, ...others.slice(index)]);
  };

  return (
    <Sheet
      open
      title="Edit venues"
      onClose={onClose}
      footer={
        <PillButton
          label={places.length > 0 ? 'Save' : 'Add a venue first'}
          disabled={places.length === 0 || placeIds.join() === from.placeIds.join()}
          busy={edit.isPending}
          onPress={() => edit.mutate({ placeIds })}
        />
      }
    >
      <View>
        {places.map((place, index) => (
          <ListRow
            key={place.id}
            title={`${index + 1}. ${place.name}`}
            detail={place.area}
            trailing={
              <View style={layout.row}>
                {index > 0 && (
                  <RoundButton
                    flat
                    icon="arrow-up"
                    label={`Move ${place.name} earlier`}
                    onPress={() => moveTo(index - 1, place)}
                  />
                )}
                <RoundButton
                  flat
                  icon="trash-outline"
                  label={`Remove ${place.name}`}
                  onPress={() => setPlaces(without(place))}
                />
              </View>
            }
          />
        ))}
      </View>
      {places.length < MAX_PLAN_VENUES ? (
        <VenueSearch
          city={from.places[0]?.city ?? viewedCity}
          exceptIds={placeIds}
          onPick={(place) => setPlaces([...places, place])}
        />
      ) : (
        <Note icon="information-circle-outline">{`A plan holds ${MAX_PLAN_VENUES} venues.`}</Note>
      )}
    </Sheet>
  );
}
