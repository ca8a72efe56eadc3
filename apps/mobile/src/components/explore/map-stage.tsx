import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CityMap } from '@/components/map/city-map';
import { boundsToDraw, uncoveredSize, type MapFrame } from '@/components/map/map-props';
import { PillButton } from '@/components/ui/pill-button';
import { Sheet } from '@/components/ui/sheet';
import { space, TAP_SIZE } from '@/constants/theme';
import { cameraFitting, DISTRICT_ZOOM, isWithin, MAX_ZOOM } from '@/lib/map/camera';
import { clustersIn } from '@/lib/map/clusters';
import { pinsFor, type Pin } from '@/lib/map/pins';
import { pick } from '@/lib/shown-places';
import { openPlace } from './open-place';
import { PlaceRow } from './place-row';
import type { ExploredCity } from './use-explored-city';
import type { MapAim } from './use-map-aim';

/** Pins are drawn this far beyond the uncovered map, in points, ready for a pan. */
const PIN_MARGIN = 24;
/** A group that zooming would not break up is offered as a list. */
const SAME_BUILDING_ZOOM = MAX_ZOOM - 0.25;
const NEAREST_MATCHES = 5;

interface Props {
  explored: ExploredCity;
  frame: MapFrame;
  aim: MapAim;
}

export function MapStage({ explored, frame, aim }: Props): ReactElement {
  const { city, origin, places, points, shown, agedAt } = explored;
  const [camera, setCamera] = useState(aim.destination ?? aim.home);
  /** The ids of the places in the building that was tapped. */
  const [building, setBuilding] = useState<string[] | null>(null);
  const size = uncoveredSize(frame);
  const clusters = useMemo(
    () => clustersIn(points, shown, boundsToDraw(camera, frame, PIN_MARGIN), camera.zoom),
    [points, shown, camera, frame],
  );
  const pins = pinsFor(clusters, places, camera.zoom, agedAt);
  const inView = boundsToDraw(camera, frame);
  const isBlank = shown.length > 0 && !clusters.some((cluster) => isWithin(cluster, inView));

  const onPinPress = ({ id, members }: Pin): void => {
    if (members.length === 1) return openPlace({ id });
    const closer = cameraFitting(pick(points, members), size);
    if (closer.zoom > SAME_BUILDING_ZOOM || camera.zoom > SAME_BUILDING_ZOOM) {
      setBuilding(pick(places, members).map((place) => place.id));
    } else
      aim.goTo({ ...closer, zoom: Math.min(MAX_ZOOM, Math.max(closer.zoom, camera.zoom + 1)) });
  };
  const showNearest = (): void => {
    const nearest = pick(points, shown.slice(0, NEAREST_MATCHES));
    aim.goTo(cameraFitting(nearest, size, DISTRICT_ZOOM));
  };

  return (
    <>
      <CityMap
        {...{ city, frame, camera, pins, points, onPinPress }}
        destination={aim.destination}
        userAt={origin.isUser ? origin : null}
        onSteer={aim.release}
        onCameraChange={(next) => {
          setCamera(next);
          aim.noteCamera(next);
        }}
      />
      {isBlank && (
        <View style={[styles.hint, { top: frame.top + size.height / 2 - TAP_SIZE - space.xl }]}>
          <PillButton compact label="Show the nearest" onPress={showNearest} />
        </View>
      )}
      <Sheet
        open={building !== null}
        title={`${building?.length} places here`}
        onClose={() => setBuilding(null)}
      >
        <View>
          {(building ? places.filter(({ id }) => building.includes(id)) : []).map((place) => (
            <PlaceRow
              key={place.id}
              place={place}
              onPress={() => {
                setBuilding(null);
                openPlace(place);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ hint: { position: 'absolute', alignSelf: 'center' } });
