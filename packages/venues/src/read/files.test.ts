import fc from 'fast-check';
import { mkdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readBatch } from '../batch';
import { cityAt } from '../geography';
import { collection, osmFeature, overtureFeature, scratchFiles, spot } from '../testing/fixtures';
import { MAX_DOCUMENT_BYTES } from './files';
import { RefusedFile } from './row';

const { folder, read, write } = scratchFiles();
const SEEDED = { seed: 3, numRuns: 300 };
const features = [
  osmFeature(1, 'Kettle Lane', spot(), { opening_hours: '09:00-18:00', level: '1' }),
  overtureFeature('0a1', 'Heron Cafe', spot(900)),
];
const overpass = {
  elements: [
    { type: 'way', id: 1, nodes: [2], tags: features[0].properties },
    { type: 'node', id: 2, lat: 12.97, lon: 77.6 },
  ],
};
const SAMPLES = {
  'a.geojson': collection(...features),
  'a.geojsonseq': features.map((feature) => `${JSON.stringify(feature)}\n`).join(''),
  'a.json': JSON.stringify(overpass),
  'a.csv': 'name,category,lat,lng,hours\n"Otter, The",pub,12.97161,77.64115,24/7\n',
};

/** Either the file is refused with a message, or whatever is taken from it is fit to store. */
async function expectSafeReading(name, content) {
  const batch = await read(name, content).catch((error) => error);
  if (batch instanceof Error) return void expect(batch).toBeInstanceOf(RefusedFile);
  for (const record of batch.records) {
    expect(cityAt(record)).toBe(record.city);
    expect(record.name).toMatch(/^[^\p{Cc}]{2,80}$/u);
    // PostgreSQL stores neither a NUL nor half of a surrogate pair.
    expect(JSON.stringify(record)).not.toMatch(/(?<!\\)\\u(0000|d[89a-f])/);
  }
}

test('a folder gives its readable files, nested ones too, and ignores the rest', async () => {
  mkdirSync(join(folder, 'city/north'), { recursive: true });
  write('city/north/PLACES.CSV', SAMPLES['a.csv']);
  write('city/README.md', 'notes');
  write('city/._places.csv', '\0');
  expect((await readBatch([join(folder, 'city')])).records).toHaveLength(1);
});

test.each([
  ['an empty file', () => write('empty.csv', ''), /empty/],
  ['a missing file', () => join(folder, 'nowhere.csv'), /no such file/],
  ['a spreadsheet', () => write('a.xlsx', 'PK'), /save it as one of \.csv/],
  ['other JSON', () => write('other.json', '{"a":1}'), /neither GeoJSON nor/],
])('%s is refused by name', async (_, make, message) => {
  const path = make();
  await expect(readBatch([path])).rejects.toThrow(message);
  await expect(readBatch([path])).rejects.toThrow(path);
});

test('a file past the limit is refused before any file is read', async () => {
  const huge = write('huge.geojson', '');
  truncateSync(huge, MAX_DOCUMENT_BYTES + 1);
  const rowsRead = [];
  const reading = readBatch([write('a.csv', SAMPLES['a.csv']), huge], (file) =>
    rowsRead.push(file),
  );
  await expect(reading).rejects.toThrow(/over the limit of 100 MB/);
  expect(rowsRead).toEqual([]);
});

test.each(['a.geojson', 'a.json'])('%s is refused wherever it is cut', async (name) => {
  for (let length = 0; length < SAMPLES[name].length; length++) {
    await expect(read(name, SAMPLES[name].slice(0, length))).rejects.toThrow(RefusedFile);
  }
});

test('a sequence cut inside a line is refused, by its line', async () => {
  await expect(read('a.geojsonseq', SAMPLES['a.geojsonseq'].slice(0, -9))).rejects.toThrow(
    /line 2 is cut short/,
  );
});

test.each(Object.keys(SAMPLES))(
  'damage to the text of %s never crashes the reader',
  async (name) => {
    const text = SAMPLES[name];
    const junk = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.constantFrom('"', ',', '\n', '\0', '\\ud800', '\\u0000', '[', '-'),
    );
    await fc.assert(
      fc.asyncProperty(fc.nat(text.length), fc.nat(5), junk, (at, dropped, added) =>
        expectSafeReading(name, text.slice(0, at) + added + text.slice(at + dropped)),
      ),
      SEEDED,
    );
  },
);

test.each(['a.geojson', 'a.json'])(
  'any value in any field of %s never crashes the reader',
  async (name) => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(45),
        fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
        (field, odd) => {
          let seen = 0;
          return expectSafeReading(
            name,
            JSON.stringify(JSON.parse(SAMPLES[name]), (_, value) =>
              seen++ === field ? odd : value,
            ),
          );
        },
      ),
      SEEDED,
    );
  },
);

test('enormous fields are skipped without stalling', async () => {
  const long = ['a', '( ', 'a- ', 'cafe ', '1'].map((text) => text.repeat(200_000));
  const rows = long.map(
    (text) => `${text},${text},${text},77.6,${text}\n${text},cafe,12.97,77.6,${text}\n`,
  );
  const { records, skipped } = await read(
    'long.csv',
    `name,category,lat,lng,hours\n${rows.join('')}`,
  );
  expect(records.length + skipped.length).toBe(10);
  expect(skipped.every(({ name }) => name.length <= 300)).toBe(true);
});
