import * as fc from 'fast-check';
import { backoffDelay } from './backoff';

it('doubles from a second up to half a minute', () => {
  expect([0, 1, 2, 3, 4, 5, 6].map((failures) => backoffDelay(failures, 1))).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

it('spreads each wait over its upper half, however long the outage', () => {
  fc.assert(
    fc.property(fc.nat(5000), fc.double({ min: 0, max: 1, noNaN: true }), (failures, random) => {
      const longest = backoffDelay(failures, 1);
      expect(backoffDelay(failures, 0)).toBe(longest / 2);
      expect(backoffDelay(failures, random)).toBeGreaterThanOrEqual(500);
      expect(backoffDelay(failures, random)).toBeLessThanOrEqual(Math.min(longest, 30_000));
    }),
    { seed: 1 },
  );
});
