import type { StripTotals } from './strip';

export interface Estimate {
  count: number;
  /** The likely range, which holds the truth about four times in five. */
  low: number;
  high: number;
  /** Part of the crowd is too dense to count: show "at least `count`". */
  atLeast: boolean;
}

const LOW_RATIO = 0.75;
const HIGH_RATIO = 1.35;
/** People in one view. Past this they hide each other, and the count falls short. */
const DENSE_VIEW = 55;

export function estimateOf({ people, fullestView }: StripTotals): Estimate {
  return {
    count: Math.round(people),
    low: Math.round(people * LOW_RATIO),
    high: Math.ceil(people * HIGH_RATIO),
    atLeast: fullestView >= DENSE_VIEW,
  };
}
