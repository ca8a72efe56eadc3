import type { City } from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { MAX_SEARCH_LENGTH, usePlaceSearch, type SearchResults } from '@/queries/search';

/** Few enough that "Use what I typed" is not far under the keyboard. */
const MAX_OFFERS = 4;

interface Props {
  kind: 'name' | 'area';
  label: string;
  city: City;
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

/** Each value once, with where it comes from. */
function offersIn(found: SearchResults | undefined, kind: Props['kind']): [string, string][] {
  const { places = [], areas = [] } = found ?? {};
  const offers: [string, string][] =
    kind === 'area'
      ? [...areas.map(({ name }) => name), ...places.map(({ area }) => area)].map((at) => [at, ''])
      : places.flatMap(({ name, otherNames, area }) => [
          [name, `Listed in ${area}`],
          ...otherNames.map((other): [string, string] => [other, `Another name of ${name}`]),
        ]);
  return offers
    .filter(([value], index) => offers.findIndex(([first]) => first === value) === index)
    .slice(0, MAX_OFFERS);
}

export function ValueSearch({ kind, city, value, onChange, ...field }: Props): ReactElement {
  const [chosen, setChosen] = useState(value);
  const isChoosing = value.trim() !== '' && value !== chosen;
  const { data } = usePlaceSearch(city, isChoosing ? value : '');

  function choose(offer: string): void {
    setChosen(offer);
    onChange(offer);
  }

  return (
    <View>
      <TextField
        {...field}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      {isChoosing && (
        <>
          {offersIn(data, kind).map(([offer, detail]) => (
            <ListRow
              key={offer}
              icon="search"
              title={offer}
              detail={detail}
              trailing={false}
              onPress={() => choose(offer)}
            />
          ))}
          <ListRow
            icon="create-outline"
            title="Use what I typed"
            detail={value}
            trailing={false}
            onPress={() => choose(value)}
          />
        </>
      )}
    </View>
  );
}
