import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PlaceSearch } from './place-search';

const PLACES = [
  ['Otter', 'pub', 'Indiranagar'],
  ['Otter', 'pub', 'Koramangala'],
  ['Otterburn House', 'cafe', 'HSR Layout'],
  ['Cafe Coffee Day', 'cafe', 'Indiranagar', ['CCD']],
  ['Cafe Coffee Day', 'cafe', 'Jayanagar', ['CCD'], 'Heron Mall'],
  ['Roadside Blues', 'pub', 'HSR Layout'],
  ['Blue Kettle Café', 'cafe', 'Jayanagar', ['ನೀಲಿ ಕೆಟಲ್', 'नीली केतली']],
  ["Wren's Bar & Kitchen", 'pub', 'MG Road'],
  ['Kettle Cafe Cofee Day Corner', 'cafe', 'MG Road'],
  ['Anvil', 'gym', 'Koramangala'],
  ['Pier 28', 'party', 'MG Road'],
].map(([name, category, area, otherNames = [], branch = null], id) => ({
  id: `${id}`,
  name,
  category,
  area,
  otherNames,
  branch,
  pinConfirmed: true,
}));

const index = await PlaceSearch.build('BLR', PLACES);
const found = (query) =>
  index.search(query).places.map(({ place }) => `${place.name}, ${place.area}`);

test.each([
  ['BLUE KETTLE CAFE', 'Blue Kettle'],
  ['bluekettle', 'Blue Kettle'],
  ['kettle blue', 'Blue Kettle'],
  ['blue ket', 'Blue Kettle'],
  ['blue ketlte', 'Blue Kettle'],
  ['road side', 'Roadside Blues'],
  ['wrens bar and kitchen', 'Wren'],
  ['wrensbarkitchen', 'Wren'],
  ['cafe cofee day', 'Cafe Coffee Day'],
  ['ccd', 'Cafe Coffee Day'],
  ['cafe coffee dya', 'Cafe Coffee Day'],
  ['ನೀಲಿ', 'Blue Kettle'],
  ['केतली', 'Blue Kettle'],
  ['anvil brewery', 'Anvil'],
  ['gyms in kormangala', 'Anvil'],
  ['anvil whitefield', 'Anvil'],
])('"%s" finds %s first', (query, name) => expect(found(query)[0]).toMatch(name));

test.each([
  ['otter koramangala', 'Otter, Koramangala'],
  ['oter indira nagar', 'Otter, Indiranagar'],
  ['ccd heron mall', 'Cafe Coffee Day, Jayanagar'],
])('"%s" finds only %s', (query, place) => expect(found(query)).toEqual([place]));

test('branches share a rank, ahead of a longer name', () => {
  expect(index.search('otter').places.map(({ rank }) => rank)).toEqual([0, 0, 1]);
});

test("the city's name narrows nothing", () => {
  expect(found('otter bangalore')).toEqual(found('otter'));
});

test('an area is offered under its own name, by any spelling, with its places', () => {
  expect(index.search('kormangala').areas[0]).toMatchObject({ name: 'Koramangala' });
  expect(found('kormangala').sort()).toEqual(['Anvil, Koramangala', 'Otter, Koramangala']);
});

test.each(['', '%', 'zzzzzz', '29', 'zzzzzz cafe'])('"%s" finds no place', (query) =>
  expect(found(query)).toEqual([]),
);

test('any text gives ranks in order and no place twice', () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('otter', 'cafe', 'the', 'b', 'hsr'),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const { places } = index.search(words.join(' '));
      const ranks = places.map(({ rank }) => rank);
      expect(ranks).toEqual(ranks.toSorted((a, b) => a - b));
      expect(new Set(places.map(({ place }) => place)).size).toBe(places.length);
    }),
    { seed: 5, numRuns: 300 },
  );
});
