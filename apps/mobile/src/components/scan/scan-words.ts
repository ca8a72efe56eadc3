import { MINUTE } from '@crowd/core';
import type { Estimate, Hint } from '@crowd/counter';
import type { IconName } from '@/components/ui/icon';
import { settledEstimate } from '@/lib/scan/counting';
import { COUNT_LIFETIME, type Flow, type StopReason } from '@/lib/scan/flow';

export interface Words {
  icon: IconName;
  title: string;
  message: string;
}

const words = (icon: IconName, title: string, message: string): Words => ({ icon, title, message });

export const CAMERA_DENIED =
  'The camera is off for this app. Scan needs it to count people, and keeps no picture.';

export const STOP_WORDS: Record<StopReason, Words> = {
  denied: words('videocam-off-outline', 'Scan needs the camera', CAMERA_DENIED),
  no_camera: words(
    'videocam-off-outline',
    'The camera isn’t available',
    'Check that there is one, and that no other app is using it.',
  ),
  interrupted: words(
    'call-outline',
    'The camera was interrupted',
    'A call or another app took it.',
  ),
  model_failed: words(
    'alert-circle-outline',
    'The counter didn’t load',
    'Try again. If it keeps failing, close the app and open it again.',
  ),
  crashed: words(
    'alert-circle-outline',
    'The counter stopped',
    'It couldn’t read the camera’s picture.',
  ),
  background: words('pause', 'Counting stopped', 'The camera turns off when you leave.'),
  paused: words('pause', 'Counting stopped', 'The camera is off.'),
  too_slow: words(
    'speedometer-outline',
    'Counting is too slow right now',
    'Close other apps, turn off battery saver or let the phone cool.',
  ),
  stalled: words(
    'videocam-off-outline',
    'The camera froze',
    'No picture came through. Close other apps that use it.',
  ),
  stale: words(
    'time-outline',
    'That count is too old to send',
    `It was made over ${COUNT_LIFETIME / MINUTE} minutes ago, and rooms change.`,
  ),
};

const HINT_WORDS: Record<Hint, Words> = {
  slower: words('speedometer-outline', 'Slower', 'The picture is moving too fast to count.'),
  too_dark: words('moon-outline', 'Too dark', 'Aim at a brighter part of the room.'),
  lens_covered: words('hand-left-outline', 'Lens covered', 'Move whatever is over the camera.'),
};

/** What to tell the user while the camera is on. */
export function guidanceFor(flow: Flow): Words {
  if (flow.phase === 'asking') {
    return words('videocam-outline', 'Opening the camera', 'Allow it if you are asked.');
  }
  if (flow.phase !== 'counting') {
    return words('hourglass-outline', 'Getting ready', 'Aim at one side of the room.');
  }
  if (flow.tilted) {
    return words('phone-portrait-outline', 'Hold the phone upright', 'Aim it across the room.');
  }
  const { hint } = flow.sweep.reading;
  if (hint) return HINT_WORDS[hint];
  return settledEstimate(flow)
    ? words('checkmark-circle', 'Count settled', 'Keep turning if there’s more room.')
    : words('swap-horizontal', 'Turn slowly', 'Then hold still for a moment.');
}

export function describeRange({ count, low, high, atLeast }: Estimate): string {
  if (atLeast) return `At least ${count}: too dense to count everyone`;
  return low === high ? `Likely ${count}` : `Likely ${low} to ${high}`;
}
