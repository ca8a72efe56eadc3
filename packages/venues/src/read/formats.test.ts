import { describe, expect, test } from 'vitest';
import { collection, feature, overtureFeature, scratchFiles, spot } from '../testing/fixtures';

const { read, recordsOf } = scratchFiles();
const tags = { leisure: 'fitness_centre', name: 'Anvil Gym' };
const CORNERS = [
  [77.6, 12.97],
  [77.6, 12.9704],
  [77.6002, 12.9704],
  [77.6, 12.97],
];
const MIDDLE = { lat: 12.9702, lng: 77.6001 };

describe('Overpass', () => {
  const reply = (elements, more = {}) =>
    JSON.stringify({ osm3s: { timestamp_osm_base: '2026-03-04T10:00:00Z' }, elements, ...more });
  const nodes = CORNERS.map(([lon, lat], id) => ({ type: 'node', id, lat, lon }));
  const way = { type: 'way', id: 7, nodes: [0, 1, 2, 3] };

  test('a node keeps its id, date, floor, hours and other names', async () => {
    const more = {
      level: '2',
      opening_hours: 'Mo 06:00-07:00',
      alt_name: 'Forge;Smithy',
      'name:kn': 'ಅಡಿಗಲ್ಲು',
    };
    const { records } = await read(
      'a.json',
      reply([{ type: 'node', id: 5, lat: 12.97, lon: 77.6, tags: { ...tags, ...more } }]),
    );
    expect(records).toMatchObject([
      {
        sourceId: 'node/5',
        date: '2026-03-04',
        category: 'gym',
        floor: '2nd floor',
        hours: [[360, 420]],
        otherNames: ['ಅಡಿಗಲ್ಲು', 'Forge', 'Smithy'],
      },
    ]);
  });

  test.each([
    ['a centre', [{ ...way, tags, center: { lat: MIDDLE.lat, lon: MIDDLE.lng } }]],
    ['its nodes listed after it', [{ ...way, tags }, ...nodes]],
    ['its own geometry', [{ ...way, tags, geometry: nodes }]],
    [
      'a member way',
      [{ type: 'relation', id: 9, tags, members: [{ type: 'way', ref: 7 }] }, way, ...nodes],
    ],
    ['a second, bare copy of itself', [{ ...way, tags }, way, ...nodes]],
  ])('a building with %s is pinned in its middle', async (_, elements) => {
    expect(await read('a.json', reply(elements))).toMatchObject({ rows: 1, records: [MIDDLE] });
  });

  test('a way whose nodes are missing is skipped', async () => {
    const { skipped } = await read('a.json', reply([{ ...way, tags }]));
    expect(skipped).toMatchObject([{ where: 'way/7', reason: 'no_position' }]);
  });

  test('a reply that Overpass cut short is refused', async () => {
    const remark = 'runtime error: Query timed out in "query" at line 3';
    await expect(read('a.json', reply([], { remark }))).rejects.toThrow(/cut its reply short/);
  });
});

describe('GeoJSON from OpenStreetMap', () => {
  const outline = { type: 'Feature', geometry: { type: 'MultiPolygon', coordinates: [[CORNERS]] } };

  test.each([
    ['overpass-turbo', { id: 'way/7', properties: { '@id': 'way/7', ...tags } }],
    ['osmium with attributes', { properties: { '@type': 'way', '@id': 7, ...tags } }],
    ["osmium's way id", { id: 'w7', properties: tags }],
    ["osmium's area id", { id: 'a14', properties: tags }],
    ['osmtogeojson', { properties: { type: 'way', id: 7, tags } }],
  ])('%s gives the same id and pin', async (_, shape) => {
    expect(await recordsOf({ ...outline, ...shape })).toMatchObject([
      { sourceId: 'way/7', pin: 'osm', ...MIDDLE },
    ]);
  });

  test.each([
    ['a.geojsonseq', '\u001e'],
    ['a.ndjson', ''],
    ['a.geojson', '\u001e'],
    ['a.json', ''],
  ])('a sequence is read from %s', async (name, separator) => {
    const lines = [1, 2].map(
      (id) =>
        `${separator}${JSON.stringify(feature({ '@type': 'node', '@id': id, '@timestamp': 1_700_000_000, ...tags }))}\r\n`,
    );
    expect((await read(name, lines.join(''))).records).toMatchObject([
      { sourceId: 'node/1', date: '2023-11-14' },
      { sourceId: 'node/2' },
    ]);
  });

  test('a venue that has become a bank counts as closed, unless that news is the older', async () => {
    const as = (amenity, date) =>
      feature({ '@id': 'node/1', '@date': date, amenity, name: 'Otter' });
    expect(await recordsOf(as('pub', '2019'), as('bank', '2026'))).toEqual([]);
    expect(await recordsOf(as('pub', '2026'), as('bank', '2019'))).toHaveLength(1);
  });

  test('a disused venue counts as closed', async () => {
    const { closures } = await read(
      'a.geojson',
      collection(feature({ '@id': 'node/1', 'disused:amenity': 'pub', name: 'Otter' })),
    );
    expect(closures).toEqual([{ key: 'osm:node/1', date: null }]);
  });
});

describe('Overture', () => {
  test.each([
    [
      'taxonomy',
      {
        taxonomy: { primary: 'cocktail_bar', hierarchy: ['food_and_drink', 'bar', 'cocktail_bar'] },
      },
    ],
    ['categories', { taxonomy: undefined, categories: { primary: 'cocktail_bar' } }],
    ['basic_category', { taxonomy: null, categories: null, basic_category: 'bar' }],
  ])('the category is taken from %s', async (_, schema) => {
    expect(await recordsOf(overtureFeature('0a1', 'Otter Bar', spot(), schema))).toMatchObject([
      { category: 'pub', sourceId: 'overture/0a1', pin: 'overture' },
    ]);
  });

  test.each([[{ kn: 'ಕೆಟಲ್' }], [[['kn', 'ಕೆಟಲ್']]]])(
    'translations and the newest date are kept',
    async (common) => {
      const sources = [
        { update_time: '2026-08-01T00:00:00Z' },
        { update_time: '2024-01-01T00:00:00Z' },
      ];
      const place = overtureFeature('0a1', '', spot(), {
        names: { primary: 'Kettle Cafe', common },
        sources,
      });
      expect(await recordsOf(place)).toMatchObject([{ otherNames: ['ಕೆಟಲ್'], date: '2026-08-01' }]);
    },
  );

  test.each([{ operating_status: 'permanently_closed' }, { confidence: 0.2 }])(
    'a place with %o is skipped',
    async (doubt) => {
      const { skipped } = await read(
        'a.geojson',
        collection(overtureFeature('0a1', 'Kettle Cafe', spot(), doubt)),
      );
      expect(skipped).toMatchObject([{ reason: 'closed' }]);
    },
  );
});

test('coordinates written as text are read', async () => {
  const asText = feature({ amenity: 'pub', name: 'Otter' }, { lat: '12.97161', lng: '77.64115' });
  expect(await recordsOf(asText)).toMatchObject([{ lat: 12.97161, lng: 77.64115 }]);
});

test('plain GeoJSON is read like a table', async () => {
  expect(await recordsOf(feature({ Name: 'Otter', Category: 'Night club' }))).toMatchObject([
    { name: 'Otter', category: 'party', pin: 'list' },
  ]);
});
