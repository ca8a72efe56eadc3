import { areaAt, cityAt } from '@crowd/venues/geography';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { colour, space } from '@/constants/theme';
import { DISTRICT_ZOOM, metresPerPoint, unproject } from '@/lib/map/camera';
import type { MapProps } from './map-props';

const ROUND_METRES = [10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000];
const LEAST_WIDTH = 28;

/** A scale bar, and the name of the area when the map is too close for its label to be in view. */
export function DrawnScale(props: Pick<MapProps, 'city' | 'camera' | 'frame'>): ReactElement {
  const { city, camera, frame } = props;
  const perPoint = metresPerPoint(camera);
  const metres = ROUND_METRES.find((length) => length / perPoint >= LEAST_WIDTH) ?? 0;
  const centre = unproject(camera);
  const area = camera.zoom > DISTRICT_ZOOM && cityAt(centre) === city && areaAt(city, centre);
  return (
    <View aria-hidden style={[styles.scale, { bottom: frame.bottom + space.xs }]}>
      {area && (
        <AppText size="label" allowFontScaling={false}>
          {area}
        </AppText>
      )}
      <AppText size="caption" tone="muted" allowFontScaling={false}>
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </AppText>
      <View style={[styles.bar, { width: metres / perPoint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: space.md,
    padding: space.xs,
    borderRadius: 6,
    backgroundColor: colour.frost,
    pointerEvents: 'none',
  },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0, borderColor: colour.muted },
});
