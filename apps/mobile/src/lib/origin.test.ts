import { CITIES, distanceMetres } from '@crowd/core';
import * as fc from 'fast-check';
import { nearestFirst } from './nearest';
import { originIn } from './origin';
import { pick } from './shown-places';
import { listedPlace } from './testing/listed-place';

const NOIDA = { lat: 28.57, lng: 77.36 };
const LONDON = { lat: 51.5, lng: -0.12 };

test('distances start from the user inside the city and on its outskirts', () => {
  expect(originIn('DEL', NOIDA)).toEqual({ ...NOIDA, isUser: true });
  expect(originIn('GGN', CITIES.GGN.centre).isUser).toBe(true);
});

test.each([
  ['with no position', null],
  ['from the next city', CITIES.GGN.centre],
  ['from abroad', LONDON],
])('distances start from the city centre %s', (_, position) => {
  expect(originIn('DEL', position)).toEqual({ ...CITIES.DEL.centre, isUser: false });
});

test('the quick sort keeps every place, in the order of true distance to within 0.2%', () => {
  const metres = fc.integer({ min: -30_000, max: 30_000 });
  const spots = fc.array(fc.tuple(metres, metres), { maxLength: 60 });
  const from = CITIES.BLR.centre;
  const isInOrder = fc.property(spots, (offsets) => {
    const places = offsets.map(([north, east], at) => listedPlace(`p${at}`, north, east));
    const order = nearestFirst(places, from);
    expect(new Set(order).size).toBe(places.length);
    const distances = pick(places, order).map((place) => distanceMetres(from, place));
    distances.slice(1).forEach((far, at) => expect(far * 1.002 + 1).toBeGreaterThan(distances[at]));
  });
  fc.assert(isInOrder, { seed: 7 });
});
