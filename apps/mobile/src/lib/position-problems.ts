import { SCAN_RADIUS_METRES, type LatLng } from '@crowd/core';

export type LocationAccess = 'unasked' | 'denied' | 'approximate' | 'granted';

export interface GpsFix extends LatLng {
  /** In metres; null when the device does not say. */
  accuracy: number | null;
  mocked: boolean;
}

/** Why a position cannot prove that the user is at a place. */
export type PositionProblem =
  Exclude<LocationAccess, 'granted'> | 'locating' | 'no_fix' | 'imprecise' | 'mocked';

export const POSITION_MESSAGES: Record<PositionProblem, string> = {
  unasked: 'Allow location, to show that you are here.',
  denied: 'Location is off for this app. Turn it on to show that you are here.',
  approximate: 'The app has only your approximate location. Turn on precise location.',
  locating: 'Finding your position…',
  no_fix: 'Your position could not be found. Check that location is on, or try near a window.',
  imprecise: `Your position is not accurate to ${SCAN_RADIUS_METRES} m yet. Try near a door or window.`,
  mocked: 'Your phone is reporting a mock location. Turn that off and try again.',
};

export function problemWithFix(access: LocationAccess, fix: GpsFix): PositionProblem | null {
  if (access !== 'granted') return access;
  if (fix.mocked) return 'mocked';
  return fix.accuracy === null || fix.accuracy > SCAN_RADIUS_METRES ? 'imprecise' : null;
}

export class PositionError extends Error {
  constructor(readonly problem: PositionProblem) {
    super(POSITION_MESSAGES[problem]);
  }
}
