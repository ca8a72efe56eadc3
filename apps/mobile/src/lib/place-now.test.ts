import { MINUTE } from '@crowd/core';
import { placeNow } from './place-now';

const COUNTED_AT = Date.parse('2027-01-08T19:00+05:30');
const place = {
  id: 'a',
  version: 5,
  level: 'filling',
  medianCount: 20,
  lastCount: 35,
  lastCountAt: new Date(COUNTED_AT).toISOString(),
  capacityEstimate: 40,
};
const page = {
  place,
  asOf: COUNTED_AT,
  evidence: { counts: 3, trend: 'rising' },
  advice: { verdict: 'wait' },
  bestTime: { avgCount: 9 },
  quieterNearby: [{ ...place, id: 'b', level: 'quiet' }],
};
const NOTHING_LIVE = { evidence: null, advice: null, quieterNearby: [] };

it('shows the page as it came while its counts are recent', () => {
  const { asOf, ...fetched } = page;
  expect(placeNow(page, undefined, asOf + 30 * MINUTE - 1)).toEqual({ ...fetched, faded: false });
});

it('lets the last count stand alone, faded, from 30 minutes', () => {
  expect(placeNow(page, undefined, COUNTED_AT + 30 * MINUTE)).toMatchObject({
    ...NOTHING_LIVE,
    faded: true,
    place: { level: 'packed', medianCount: 35 },
  });
});

it('is grey from 45 minutes, and keeps the last count', () => {
  expect(placeNow(page, undefined, COUNTED_AT + 45 * MINUTE)).toMatchObject({
    ...NOTHING_LIVE,
    faded: false,
    bestTime: null,
    place: { level: 'unknown', medianCount: null, lastCount: 35 },
  });
});

it("takes the list's level only when its version is higher, and then drops the old evidence", () => {
  const listed = (version) => ({ ...place, version, level: 'quiet', medianCount: 4 });
  expect(placeNow(page, listed(5), COUNTED_AT).place.level).toBe('filling');
  expect(placeNow(page, listed(6), COUNTED_AT)).toMatchObject({
    ...NOTHING_LIVE,
    place: { level: 'quiet' },
  });
});

it('opens from the list alone', () => {
  expect(placeNow(undefined, place, COUNTED_AT)).toMatchObject({ ...NOTHING_LIVE, place });
  expect(placeNow(undefined, undefined, COUNTED_AT)).toBeNull();
});
