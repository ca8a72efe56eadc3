import type { LatLng } from '@crowd/core';
import type { ReactElement } from 'react';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { standAt, useDemo } from '@/stores/demo';

/** The demo's way to be at a venue from anywhere in the world. */
export function StandHereButton({ place }: { place: LatLng }): ReactElement | null {
  const { isDemo, standingAt } = useDemo();
  if (!isDemo) return null;
  const isHere = standingAt?.lat === place.lat && standingAt.lng === place.lng;
  return (
    <ChoiceChip
      icon="footsteps"
      label="Stand here"
      selected={isHere}
      onPress={() => standAt(isHere ? null : place)}
    />
  );
}
