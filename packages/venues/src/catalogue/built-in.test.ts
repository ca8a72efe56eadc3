import { fileURLToPath } from 'node:url';
import { CITY_CODES, distanceMetres } from '@crowd/core';
import { expect, test } from 'vitest';
import { areaAt, cityAt } from '../geography';
import { squash } from '../text';
import { readCatalogue } from './read-catalogue';

const catalogue = readCatalogue(fileURLToPath(new URL('../../catalogue', import.meta.url)));
const keysOf = (entries) => entries.map((entry) => entry.key);
const isIn = (city) => (entry) => entry.city === city;

test('every entry has a key of its own and lies inside its city', () => {
  expect(new Set(keysOf(catalogue)).size).toBe(catalogue.length);
  expect(keysOf(catalogue.filter((entry) => cityAt(entry) !== entry.city))).toEqual([]);
});

test('an entry has the area that an imported neighbour would get', () => {
  expect(keysOf(catalogue.filter((entry) => areaAt(entry.city, entry) !== entry.area))).toEqual([]);
});

test('no venue is listed twice, under any of its names', () => {
  const named = catalogue.map((entry) => ({
    ...entry,
    names: [entry.name, ...entry.otherNames].map(squash),
  }));
  const twins = named.flatMap((entry, index) =>
    named
      .slice(index + 1)
      .filter((other) => other.names.some((name) => entry.names.includes(name)))
      .filter((other) => distanceMetres(entry, other) < 150)
      .map((other) => [entry.key, other.key]),
  );
  expect(twins).toEqual([]);
});

test.each(CITY_CODES)('%s has its share of venues, gathered in districts', (city) => {
  const entries = catalogue.filter(isIn(city));
  const areas = new Set(entries.map((entry) => entry.area));
  const dense = [...areas].filter((area) => entries.filter((e) => e.area === area).length >= 6);
  expect(entries.length).toBeGreaterThanOrEqual(city === 'GGN' ? 70 : 150);
  expect(dense.length).toBeGreaterThanOrEqual(city === 'GGN' ? 5 : 8);
});

test.each([
  ['Indiranagar', 'Toit'],
  ['Hauz Khas', 'Hauz Khas Social'],
  ['Cyber Hub', 'Farzi Cafe'],
  ['Bandra West', "Toto's Garage"],
  ['Anjuna', 'Curlies'],
])('%s has a wide choice, %s among it', (area, name) => {
  const names = catalogue.filter((entry) => entry.area === area).map((entry) => entry.name);
  expect(names).toContain(name);
  expect(names.length).toBeGreaterThanOrEqual(15);
});
