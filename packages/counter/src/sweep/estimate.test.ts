import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FITTED } from '../fitted';
import { estimateOf } from './estimate';

const estimate = (people) => estimateOf({ people, fullestView: 0 }, FITTED);
const totals = fc.double({ min: 0, max: 2000, noNaN: true });

test('the range holds the count, in whole people from 0 up', () => {
  fc.assert(
    fc.property(totals, (people) => {
      const { low, count, high } = estimate(people);
      expect([low, count, high].every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
      expect(low).toBeLessThanOrEqual(count);
      expect(high).toBeGreaterThanOrEqual(count);
    }),
    { seed: 1 },
  );
});

test('more people never lower either end of the range', () => {
  fc.assert(
    fc.property(totals, totals, (people, more) => {
      expect(estimate(people + more).low).toBeGreaterThanOrEqual(estimate(people).low);
      expect(estimate(people + more).high).toBeGreaterThanOrEqual(estimate(people).high);
    }),
    { seed: 1 },
  );
});

test.each([30, 100, 400])(
  'a count of %i is never shown as surer than a tenth each way',
  (people) => {
    expect(estimate(people).low).toBeLessThanOrEqual(people * 0.9);
    expect(estimate(people).high).toBeGreaterThanOrEqual(people * 1.1);
  },
);
