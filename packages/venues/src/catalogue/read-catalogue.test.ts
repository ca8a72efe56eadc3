import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CITY_CODES } from '@crowd/core';
import { expect, onTestFinished, test } from 'vitest';
import { COLUMNS } from './entry';
import { catalogueFileName, readCatalogue } from './read-catalogue';

const HEADER = COLUMNS.join();
const CELLS = {
  key: 'blr-made-up-cafe',
  name: 'Made-up Café',
  category: 'cafe',
  area: 'Indiranagar',
  lat: '12.9712',
  lng: '77.6411',
  source: 'osm',
};
const row = (changes = {}) => COLUMNS.map((column) => ({ ...CELLS, ...changes })[column]).join();

function readWithBengaluru(text) {
  const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const city of CITY_CODES) {
    writeFileSync(join(folder, catalogueFileName(city)), city === 'BLR' ? text : HEADER);
  }
  return readCatalogue(folder);
}
const readLines = (...lines) => readWithBengaluru([HEADER, ...lines].join('\n'));

test('a row becomes an entry of its file’s city, with null for what is not known', () => {
  const known = { otherNames: 'MUC | ಕೆಫೆ', sourceId: 'node/1', openingHours: '"Mo,Tu 09:00-18:00"' };
  expect(readLines(row(known))).toEqual([
    {
      ...CELLS,
      city: 'BLR',
      lat: 12.9712,
      lng: 77.6411,
      sourceId: 'node/1',
      sourceDate: null,
      otherNames: ['MUC', 'ಕೆಫೆ'],
      branch: null,
      floor: null,
      openingHours: 'Mo,Tu 09:00-18:00',
    },
  ]);
});

test('a file saved by a spreadsheet reads like a clean one', () => {
  const lines = [HEADER, '', row({ category: 'Cafe', name: ' Made-up Café ' }), ',,,,,,,,,,,,', ''];
  expect(readWithBengaluru(`\ufeff${lines.join('\r\n')}`)).toEqual(readLines(row()));
});

test.each([
  [{ key: 'My Key' }, 'key "My Key" must be lower-case words joined by hyphens'],
  [{ name: '' }, 'name "" is empty'],
  [{ category: 'bar' }, 'category "bar" must be one of gym, cafe, pub, party'],
  [{ area: 'Bandra West' }, 'area "Bandra West" is not an area of Bengaluru'],
  [{ lat: '12.97' }, 'lat "12.97" must be degrees with a point and four or more decimals'],
  [{ lat: '77.6411', lng: '12.9712' }, 'lat "77.6411" and lng are swapped'],
  [{ lat: '19.0600', lng: '72.8330' }, 'lat "19.0600" and lng are outside Bengaluru'],
  [{ source: 'memory' }, 'source "memory" must be one of osm, overture'],
  [{ sourceId: '123' }, 'sourceId "123" must look like node/123'],
  [{ sourceDate: '29/11/2025' }, 'sourceDate "29/11/2025" must look like 2025'],
  [{ openingHours: 'till late' }, 'openingHours "till late" is not a usual week'],
  [{ name: 'Bar, Grill' }, 'a row needs 13 cells, and text that holds a comma needs double quotes'],
  [{ name: '"Unclosed' }, 'Quote Not Closed'],
])('the mistake %j is named with its file and line', (changes, cause) => {
  expect(() => readLines(row({ key: 'first' }), '', row(changes))).toThrow(
    `bengaluru.csv, line 4: ${cause}`,
  );
});

test('a key or an open record that is used twice names both lines', () => {
  expect(() => readLines(row(), row())).toThrow(/line 3: "blr-made-up-cafe" is already .* line 2/);
  expect(() => readLines(row({ sourceId: 'way/7' }), row({ key: 'b', sourceId: 'way/7' }))).toThrow(
    /line 3: "way\/7" is already .* line 2/,
  );
});

test('a header that lacks a column says which', () => {
  expect(() => readWithBengaluru(`${HEADER.replace('area', 'district')}\n${row()}`)).toThrow(
    'bengaluru.csv, line 1: the header, separated by commas, lacks area',
  );
});

test('an emptied file is refused, since it would withdraw a whole city', () => {
  expect(() => readWithBengaluru('')).toThrow('bengaluru.csv: the file is empty');
});

test('a file saved in a Windows encoding is refused before it garbles a name', () => {
  expect(() => readWithBengaluru(Buffer.from(`${HEADER}\n${row()}`, 'latin1'))).toThrow(
    'bengaluru.csv: save it as "CSV UTF-8"',
  );
});
