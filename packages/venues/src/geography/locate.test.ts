import { CITIES, CITY_CODES } from '@crowd/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areaAt, cityAt, GEOGRAPHY } from '.';

test.each([
  ['Cyber Hub', 28.495, 77.089, 'GGN', 'Cyber Hub'],
  ['Ambience Mall, at the border', 28.504, 77.096, 'GGN', 'Ambience Mall'],
  ['Worldmark', 28.551, 77.122, 'DEL', 'Aerocity'],
  ['Kapashera, at the border', 28.527, 77.085, 'DEL', 'Kapashera'],
  ['Hauz Khas Village', 28.554, 77.194, 'DEL', 'Hauz Khas'],
  ['Mayur Vihar, beside Noida', 28.605, 77.295, 'DEL', 'Mayur Vihar'],
  ['100 Feet Road', 12.979, 77.641, 'BLR', 'Indiranagar'],
  ['Church Street', 12.975, 77.604, 'BLR', 'MG Road'],
  ['Pali Naka', 19.062, 72.829, 'BOM', 'Bandra West'],
  ['the sand at Juhu', 19.099, 72.825, 'BOM', 'Juhu'],
  ['Mulund, beside Thane', 19.176, 72.948, 'BOM', 'Mulund West'],
  ['the waterline at Anjuna', 15.573, 73.74, 'GOA', 'Anjuna'],
  ['the waterline at Palolem', 15.009, 74.022, 'GOA', 'Palolem'],
])('%s is in its city and area', (_, lat, lng, city, area) => {
  expect(cityAt({ lat, lng })).toBe(city);
  expect(areaAt(city, { lat, lng })).toBe(area);
});

test.each([
  ['Noida Sector 18', 28.57, 77.324],
  ['Faridabad', 28.409, 77.318],
  ['Ghaziabad', 28.649, 77.34],
  ['Thane', 19.197, 72.97],
  ['Vashi', 19.077, 72.999],
  ['Mira Road', 19.281, 72.868],
  ['Karwar', 14.813, 74.129],
  ['a point that is not a number', NaN, NaN],
])('%s is in none of the cities', (_, lat, lng) => {
  expect(cityAt({ lat, lng })).toBeNull();
});

test('no strip between Delhi and Gurgaon belongs to neither', () => {
  const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  const alongTheBorder = fc.record({ lat: between(28.45, 28.55), lng: between(76.95, 77.14) });
  fc.assert(
    fc.property(alongTheBorder, (point) => cityAt(point) !== null),
    { seed: 1, numRuns: 20_000, endOnFailure: true },
  );
});

test.each(CITY_CODES)('the centre and every area label of %s lie inside it', (city) => {
  expect(cityAt(CITIES[city].centre)).toBe(city);
  const outside = GEOGRAPHY[city].areas.filter(({ centre }) => cityAt(centre) !== city);
  expect(outside.map(({ name }) => name)).toEqual([]);
});

test.each(CITY_CODES)('every anchor in %s leads to its own area', (city) => {
  for (const { name, anchors } of GEOGRAPHY[city].areas) {
    for (const anchor of anchors) expect(areaAt(city, anchor)).toBe(name);
  }
});

test.each(CITY_CODES)('no name in %s means two areas', (city) => {
  const names = GEOGRAPHY[city].areas.flatMap(({ name, otherNames }) => [name, ...otherNames]);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
