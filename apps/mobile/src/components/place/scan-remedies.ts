import { openSettings } from '@/lib/open-settings';
import { askForLocation, relocate } from '@/stores/position';

interface Remedy {
  label: string;
  onPress: () => void;
}

const TO_SETTINGS = { label: 'Open settings', onPress: openSettings };
const LOOK_AGAIN = { label: 'Find me again', onPress: relocate };

const REMEDIES: Record<string, Remedy> = {
  unasked: { label: 'Allow location', onPress: askForLocation },
  denied: TO_SETTINGS,
  approximate: TO_SETTINGS,
  no_fix: LOOK_AGAIN,
  imprecise: LOOK_AGAIN,
  camera_denied: TO_SETTINGS,
};

/** What the user can do, there and then, about a reason that stops a scan. */
export function remedyFor(code: string): Remedy | undefined {
  return REMEDIES[code];
}
