import type { PlaceSummary } from '@crowd/core';
import type { ReactElement } from 'react';
import { StandHereButton } from './stand-here-button';

/** The controls that float opposite Back. */
export function PlaceActions({ place }: { place: PlaceSummary }): ReactElement {
  return (
    <>
      <StandHereButton place={place} />
    </>
  );
}
