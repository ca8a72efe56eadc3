import type { Margins } from '../fitted';
import type { StripTotals } from './strip';

export interface Estimate {
  count: number;
  /** The likely range, which holds the truth about four times in five. */
  low: number;
  high: number;
  /** Part of the crowd is too dense to count: show "at least `count`". */
  atLeast: boolean;
}

/** People in one view. Past this they hide each other, and the count tends to fall short. */
const DENSE_VIEW = 50;

/** How a count's error grows with it: chance rules in small crowds, and proportion in large ones. */
export function spreadOf(people: number): number {
  return Math.max(Math.pow(people + 1, 0.7), 0.3 * people);
}

export function estimateOf({ people, fullestView }: StripTotals, margins: Margins): Estimate {
  return {
    count: Math.round(people),
    low: Math.max(0, Math.round(people - margins.marginBelow * spreadOf(people))),
    high: Math.round(people + margins.marginAbove * spreadOf(people)),
    atLeast: fullestView >= DENSE_VIEW,
  };
}
