import type { City } from '@crowd/core';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { uncoveredSize, type MapFrame } from '@/components/map/map-props';
import { layout } from '@/constants/theme';
import { useDockSpace } from '@/hooks/use-dock-space';
import { DISTRICT_ZOOM, project } from '@/lib/map/camera';
import { useCityPlaces } from '@/queries/city-places';
import { usePosition } from '@/stores/position';
import { useViewing } from '@/stores/viewing';
import { CityOffer } from './city-offer';
import { ExploreHeader, LEAST_HEADER_HEIGHT } from './explore-header';
import { FilterBar } from './filter-bar';
import { CREDIT_HEIGHT, ListSheet, sheetHeights, type Stop } from './list-sheet';
import { ListSummary } from './list-summary';
import { MapControls } from './map-controls';
import { MapStage } from './map-stage';
import { NearbyList } from './nearby-list';
import { SearchResults } from './search-results';
import { useExploredCity } from './use-explored-city';
import { useMapAim } from './use-map-aim';
import { useSavedCopy } from './use-saved-copy';

export function ExploreScreen(): ReactElement {
  const city = useViewing((viewing) => viewing.city);
  return <CityScreen key={city} city={city} />;
}

function useLayout(
  headerHeight: number,
  stop: Stop,
): { frame: MapFrame; heights: Record<Stop, number> } {
  const { width, height } = useWindowDimensions();
  const top = useSafeAreaInsets().top + headerHeight;
  const dockSpace = useDockSpace();
  const heights = sheetHeights(height - top, dockSpace);
  // Under the full list the map keeps its half, so that it is the same when it comes back.
  const bottom = (stop === 'low' ? heights.low : heights.half) + CREDIT_HEIGHT;
  return { heights, frame: { width, height, top, bottom } };
}

function CityScreen({ city }: { city: City }): ReactElement {
  const query = useCityPlaces(city);
  const { position } = usePosition();
  const explored = useExploredCity(city, query.data, position);
  useSavedCopy(city, query.data, explored.origin);

  /** Null while the search field is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const [stop, setStop] = useState<Stop>('half');
  const [headerHeight, setHeaderHeight] = useState(LEAST_HEADER_HEIGHT);
  const { frame, heights } = useLayout(headerHeight, stop);
  const aim = useMapAim(explored, uncoveredSize({ ...frame, bottom: heights.half }));
  // The list is painted first and the map a moment later, at launch and after each change.
  const mapped = useDeferredValue(query.isPending ? null : explored, null);
  const isSearching = typed !== null;

  return (
    <View style={layout.screen}>
      {mapped && <MapStage explored={mapped} frame={frame} aim={aim} />}
      <ExploreHeader city={city} typed={typed} onType={setTyped} onHeight={setHeaderHeight} />
      {!isSearching && <CityOffer city={city} position={position} top={frame.top} />}
      <ListSheet
        heights={heights}
        stop={isSearching ? 'full' : stop}
        onStop={setStop}
        above={
          !isSearching && stop !== 'full' && <MapControls aim={aim} origin={explored.origin} />
        }
        summary={!isSearching && <ListSummary explored={explored} query={query} />}
        toolbar={!isSearching && <FilterBar />}
      >
        {isSearching ? (
          <SearchResults
            city={city}
            typed={typed}
            origin={explored.origin}
            onArea={(area) => {
              Keyboard.dismiss();
              setTyped(null);
              setStop('half');
              aim.goTo({ ...project(area), zoom: DISTRICT_ZOOM });
            }}
          />
        ) : (
          <NearbyList explored={explored} query={query} />
        )}
      </ListSheet>
    </View>
  );
}
