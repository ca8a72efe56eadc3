import { CITIES, type City, type PlaceSummary } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlaceRow } from '@/components/explore/place-row';
import { FailureView } from '@/components/ui/empty-view';
import { Icon } from '@/components/ui/icon';
import { TextField } from '@/components/ui/text-field';
import { MAX_SEARCH_LENGTH, usePlaceSearch } from '@/queries/search';

const RESULTS_SHOWN = 8;

interface Props {
  city: City;
  exceptIds: string[];
  onPick: (place: PlaceSummary) => void;
}

export function VenueSearch({ city, exceptIds, onPick }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const { data, isSearching, error, refetch } = usePlaceSearch(city, typed);
  const found = data?.places.filter(({ id }) => !exceptIds.includes(id)).slice(0, RESULTS_SHOWN);
  return (
    <View>
      <TextField
        label="Add a venue"
        placeholder={`Search ${CITIES[city].name}`}
        hint={found?.length === 0 && !isSearching ? 'No other place matches that.' : undefined}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {error && <FailureView error={error} onRetry={refetch} />}
      {found?.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          trailing={<Icon name="add-circle-outline" size={26} />}
          onPress={() => {
            setTyped('');
            onPick(place);
          }}
        />
      ))}
    </View>
  );
}
