import { CITIES, MINUTE } from '@crowd/core';
import * as fc from 'fast-check';
import { mapColour } from '@/constants/map';
import { lastAgeing } from '../shown-places';
import { counted, listedPlace, NOW } from '../testing/listed-place';
import { boundsSeen, isWithin, project } from './camera';
import { clustersIn } from './clusters';
import { pinAt, pinsFor } from './pins';

const SCREEN = { width: 390, height: 400 };
const CENTRE = project(CITIES.BLR.centre);

function pinsOf(places, { zoom = 15, now = NOW } = {}) {
  const bounds = boundsSeen({ ...CENTRE, zoom }, SCREEN);
  const clusters = clustersIn(places.map(project), [...places.keys()], bounds, zoom);
  // As on the screen, which goes by the last ageing and not by the clock.
  return pinsFor(clusters, places, zoom, lastAgeing(places, now));
}

const rectsOf = (pin, fill) => pin.art.layers.find(([colour]) => colour === fill)?.[1] ?? [];

test('at any zoom each place in view is in exactly one pin, and no two pins share a spot', () => {
  const metres = fc.integer({ min: -3000, max: 3000 });
  const spots = fc.array(fc.tuple(metres, metres, fc.boolean()), { maxLength: 150, size: 'max' });
  const holds = fc.property(spots, fc.double({ min: 8, max: 19, noNaN: true }), (given, zoom) => {
    const party = { category: 'party', ...counted('packed', 200) };
    const places = given.map(([north, east, isParty], at) =>
      listedPlace(`p${at}`, north, east, isParty ? party : {}),
    );
    const pins = pinsOf(places, { zoom });
    const members = pins.flatMap((pin) => pin.members);
    const bounds = boundsSeen({ ...CENTRE, zoom }, SCREEN);
    const inView = [...places.keys()].filter((at) => isWithin(project(places[at]), bounds));
    expect(new Set(members).size).toBe(members.length);
    expect(members).toEqual(expect.arrayContaining(inView));
    const gaps = pins.flatMap((a, at) =>
      pins.slice(0, at).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
    );
    expect(Math.min(...gaps) * 2 ** zoom).toBeGreaterThan(40);
  });
  fc.assert(holds, { seed: 7, numRuns: 60 });
});

test.each([
  [30 * MINUTE - 1, mapColour.pins.filling.fresh.fill],
  [30 * MINUTE, mapColour.pins.filling.faded.fill],
  [45 * MINUTE - 1, mapColour.pins.filling.faded.fill],
  [45 * MINUTE, mapColour.tile],
])('%d ms after its count a pin is filled with %s', (age, fill) => {
  const [pin] = pinsOf([listedPlace('a', 0, 0, counted('filling', 20))], { now: NOW + age });
  expect(rectsOf(pin, fill)).not.toHaveLength(0);
});

test('a group wears its latest count, with the colours of its other live places behind', () => {
  const [pin] = pinsOf([
    listedPlace('grey'),
    listedPlace('older', 5, 0, counted('packed', 38, NOW - MINUTE)),
    listedPlace('newer', 9, 0, counted('quiet', 4)),
  ]);
  expect(pin.label).toBe('3 places around Test Area, 2 live, Place newer, Café, Quiet, 4 people');
  expect(rectsOf(pin, mapColour.pins.packed.fresh.fill)).not.toHaveLength(0);
});

test.each([
  ['party', 0, 0],
  ['party', 1, 1],
  ['party', 5.5, 2],
  ['party', 200, 40],
  ['party', 500, 40],
  ['pub', 100, 0],
])('a %s of %d people has %d figures', (category, people, figures) => {
  const [pin] = pinsOf([listedPlace('a', 0, 0, { category, ...counted('packed', people) })]);
  expect(rectsOf(pin, mapColour.heads)).toHaveLength(figures);
});

test('a small pin answers a touch within 22 points, and not beyond', () => {
  const pins = pinsOf([listedPlace('a')]);
  const touch = (points) => ({ ...CENTRE, x: CENTRE.x + points / 2 ** 15 });
  expect(pinAt(pins, touch(21), 15)).toBe(pins[0]);
  expect(pinAt(pins, touch(23), 15)).toBeUndefined();
});
