import { HOUR, istStartOf } from '../time';

export const BOARD_PERIODS = ['week', 'all'] as const;
export type BoardPeriod = (typeof BOARD_PERIODS)[number];

export const BOARD_ROWS = 50;
/** A live rise beside a count marked "just now" would tell strangers where someone is. */
export const BOARD_STEP = 6 * HOUR;

/** Other people's rows count the XP given before this: 00:00, 06:00, 12:00 or 18:00 IST. */
export function boardCutOff(now: number): number {
  return istStartOf(BOARD_STEP, now);
}
