import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toTheMetre } from '../record';
import { feature, osmFeature, overtureFeature, scratchFiles, spot } from '../testing/fixtures';
import { factsOf } from './facts';
import { Register } from './register';

const { recordsOf } = scratchFiles();

async function afterImports(...runs) {
  let venues = [];
  for (const features of runs) {
    const register = new Register(venues);
    register.offer(await recordsOf(...features));
    venues = [...register.venues.values()];
  }
  return venues
    .map(({ id, records }) => ({ id, ...factsOf(records) }))
    .sort((a, b) => a.id.localeCompare(b.id));
}

const pair = (first, second, metres, tags = {}) =>
  afterImports([osmFeature(1, first), osmFeature(2, second, spot(metres), tags)]);

test.each([
  ['Roadside Blues', 'Road Side blues', 150],
  ['Kettle', 'The Kettle Café & Bar, Indiranagar', 40],
  ['Kettleworks', 'Ketleworks', 30],
  ['Kettle Lane Cafe', 'thekettlelanecafe', 30],
  ['Cafe Kettlo', 'Cafe Kettlau', 10],
  ['CCD', 'Café Coffee Day', 30],
])('"%s" and "%s" %i m apart are one place', async (first, second, metres) => {
  expect(await pair(first, second, metres)).toHaveLength(1);
});

test.each([
  ['CCD', 'Café Coffee Day', 100, {}],
  ['Kettle', 'Kettle', 400, {}],
  ['Kettle', 'Heron', 0, {}],
  ['Cafe 101', 'Cafe 102', 5, {}],
  ['Kettle Cafe', 'Kettle Bar', 100, { amenity: 'bar' }],
  ['Kettle', 'Kettle', 0, { amenity: 'gym' }],
])('"%s" and "%s" %i m apart are two places', async (first, second, metres, tags) => {
  expect(await pair(first, second, metres, tags)).toHaveLength(2);
});

test("OpenStreetMap's pin wins over one 1.2 km off, whichever comes first", async () => {
  const [good, stray] = [
    osmFeature(1, 'Kettle Cafe'),
    overtureFeature('0a', 'Kettle Cafe', spot(1200)),
  ];
  const expected = [{ ...toTheMetre(spot()), pinConfirmed: true, sourceId: 'node/1' }];
  expect(await afterImports([good, stray])).toMatchObject(expected);
  expect(await afterImports([good], [stray])).toMatchObject(expected);
  const [alone] = await afterImports([stray]);
  expect(alone.pinConfirmed).toBe(false);
  expect(await afterImports([stray], [good])).toMatchObject([{ ...expected[0], id: alone.id }]);
});

test('Overture listing one venue twice, once by its handle, makes one place', async () => {
  const twice = [
    overtureFeature('0a', 'Bangalore Kettle Cafe'),
    overtureFeature('0b', 'bangalorekettlecafe', spot(900)),
  ];
  expect(await afterImports(twice)).toHaveLength(1);
});

test("a chain's branch in a weaker source joins only the branch beside it", async () => {
  const places = await afterImports([
    osmFeature(1, 'Starbucks'),
    overtureFeature('0a', 'Starbucks', spot(200)),
    overtureFeature('0b', 'Starbucks Coffee', spot(700)),
  ]);
  expect(places.map(({ pinConfirmed }) => pinConfirmed).sort()).toEqual([false, true]);
});

test('namesakes in a list, and a name that Overture has all over, are branches', async () => {
  const metres = [0, 500, 1000, 1500, 2000];
  expect(
    await afterImports(
      metres.map((north) => feature({ name: 'Kettle', category: 'cafe' }, spot(north))),
    ),
  ).toHaveLength(5);
  expect(
    await afterImports(
      metres.map((north) => overtureFeature(`a${north}`, 'Kettle Cafe', spot(north))),
    ),
  ).toHaveLength(5);
});

test('a newer form of a record updates its place, and an older one does not', async () => {
  const old = osmFeature(1, 'Kettle', spot(), { '@date': '2019' });
  const renamed = osmFeature(1, 'Heron', spot(500), { '@date': '2026-01' });
  const [{ id }] = await afterImports([old]);
  for (const runs of [[[old], [renamed]], [[renamed], [old]], [[renamed, old]]]) {
    expect(await afterImports(...runs)).toMatchObject([
      { id, name: 'Heron', ...toTheMetre(spot(500)) },
    ]);
  }
});

test("a list's own id follows a corrected row, but two lists that both count from 1 stay apart", async () => {
  const row = (name, north) => feature({ id: 1, name, category: 'cafe' }, spot(north));
  const [{ id }] = await afterImports([row('Kettle', 0)]);
  expect(await afterImports([row('Kettle', 0)], [row('Kettle', 600)])).toMatchObject([
    { id, ...toTheMetre(spot(600)) },
  ]);
  expect(await afterImports([row('Kettle', 0)], [row('Heron', 0)])).toMatchObject([
    { id, name: 'Heron' },
  ]);
  expect(await afterImports([row('Kettle', 0)], [row('Heron', 600)])).toHaveLength(2);
});

test('the order of rows never matters, and importing them again changes nothing', async () => {
  const makers = [
    osmFeature,
    overtureFeature,
    (id, name, at) => feature({ id, name, category: 'cafe' }, at),
    (_, name, at) => feature({ amenity: 'bar', name }, at),
  ];
  const names = [
    'Kettle Cafe',
    'The Kettle',
    'Ketle Cafe',
    'Kettle Lane Cafe',
    'CCD',
    'Cafe Coffee Day',
    'Heron Cafe',
  ];
  const row = fc
    .tuple(
      fc.constantFrom(...makers),
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom(...names),
      fc.nat(30),
    )
    .map(([make, id, name, step]) => make(id, name, spot(step * 50)));
  const shuffled = fc
    .array(row, { maxLength: 25 })
    .chain((rows) =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
    );
  await fc.assert(
    fc.asyncProperty(shuffled, async ([rows, reordered]) => {
      const once = await afterImports(rows);
      expect(await afterImports(reordered)).toEqual(once);
      expect(await afterImports(rows, reordered)).toEqual(once);
      for (const { id } of once) expect(id).toMatch(/^[a-z0-9]{7}$/);
    }),
    { seed: 7, numRuns: 200 },
  );
});
