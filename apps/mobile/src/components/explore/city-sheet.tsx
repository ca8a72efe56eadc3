import { CITIES, CITY_CODES, type City } from '@crowd/core';
import { cityAt } from '@crowd/venues/geography';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { colour } from '@/constants/theme';
import { usePosition } from '@/stores/position';
import { useUser } from '@/stores/session';
import { viewCity } from '@/stores/viewing';

interface Props {
  city: City;
  open: boolean;
  onClose: () => void;
}

export function CitySheet({ city, open, onClose }: Props): ReactElement {
  const home = useUser().city;
  const { position } = usePosition();
  const here = position && cityAt(position);
  return (
    <Sheet open={open} title="Choose a city" onClose={onClose}>
      <View role="radiogroup" aria-label="City">
        {CITY_CODES.map((code) => (
          <ListRow
            key={code}
            role="radio"
            aria-checked={code === city}
            title={CITIES[code].name}
            detail={code === here ? 'You are here' : code === home ? 'Home' : undefined}
            trailing={
              <Icon
                name={code === city ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tint={code === city ? colour.action : colour.outline}
              />
            }
            onPress={() => {
              onClose();
              viewCity(code);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
