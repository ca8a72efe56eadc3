import { distanceMetres, type LatLng } from '@crowd/core';
import type { ReactElement } from 'react';
import { remedyFor } from '@/components/place/scan-remedies';
import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { describeDistance } from '@/lib/distance';
import { POSITION_MESSAGES } from '@/lib/position-problems';
import { usePosition } from '@/stores/position';

/** Says where a pin will go, or what stops the phone from placing it. */
export function PinHere({ currentPin }: { currentPin?: LatLng }): ReactElement {
  const { position, problem } = usePosition();
  const remedy = problem && remedyFor(problem);
  const away = currentPin && position && describeDistance(distanceMetres(position, currentPin));
  const found = away ? `You are ${away} from the current pin.` : 'Your position is found.';
  return (
    <Panel>
      <AppText size="strong">I’m standing in it</AppText>
      <AppText tone="muted">The pin goes where you are when you send this.</AppText>
      <Note icon="locate-outline">{problem ? POSITION_MESSAGES[problem] : found}</Note>
      {remedy && <PillButton compact kind="secondary" {...remedy} />}
    </Panel>
  );
}
