/** An instant on India's clock, such as `ist('2027-01-08 19:00')`. */
export function ist(wallClock: string): number {
  return Date.parse(`${wallClock.replace(' ', 'T')}+05:30`);
}

export const FRIDAY_EVENING = ist('2027-01-08 19:00');

/** Property tests are repeatable and quick. */
export const SEEDED = { seed: 20270106, numRuns: 200 };
