import { expect, test } from 'vitest';
import { scratchFiles } from '../testing/fixtures';

const { read } = scratchFiles();
const CLEAN =
  'name,category,latitude,longitude\nKettle Lane,cafe,12.97161,77.64115\nThe Otter,pub,12.93521,77.62453\n';

test('a clean file gives each venue its city and position', async () => {
  expect((await read('a.csv', CLEAN)).records).toMatchObject([
    {
      name: 'Kettle Lane',
      category: 'cafe',
      city: 'BLR',
      lat: 12.97161,
      lng: 77.64115,
      pin: 'list',
    },
    { name: 'The Otter', category: 'pub' },
  ]);
});

test.each([
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['quoted decimal commas', CLEAN.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a BOM and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['other headings', CLEAN.replace(/.*/, ' Venue Name ,TYPE,Lat (°N),Long.')],
  [
    'a title and empty rows',
    `sep=,\nMy venues, 2027\n\n${CLEAN.replace('\nThe', '\n,,,\n\nThe')},,,\n`,
  ],
  ['a repeated header', CLEAN.replace('\nThe', '\nname,category,latitude,longitude\nThe')],
  ["people's categories", CLEAN.replace(',cafe', ',Café').replace(',pub', ',Bar / Lounge')],
  ['degree signs and spaces', CLEAN.replace('12.97161,77.64115', ' 12.97161° N , 77.64115° E')],
  [
    'columns in another order',
    'lng,notes,name,lat,category\n77.64115,"a, b",Kettle Lane,12.97161,cafe\n77.62453,,The Otter,12.93521,pub\n',
  ],
  ['no final line break', CLEAN.trim()],
])('a file with %s reads like a clean one', async (_, text) => {
  const { records, skipped } = await read('b.csv', text);
  expect(records).toEqual((await read('a.csv', CLEAN)).records);
  expect(skipped).toEqual([]);
});

test.each([
  ['Heron,cafe,77.6,12.97', 'swapped'],
  ['Heron,cafe,26.91,75.80', 'outside'],
  ['Heron,cafe,,77.6', 'no_position'],
  ['Heron,cafe,12°58′18″,77.6', 'no_position'],
  ['Heron,cafe,12,97,77,6', 'unreadable'],
  ['Heron,dentist,12.97,77.6', 'other_kind'],
  [',cafe,12.97,77.6', 'no_name'],
  ['Heron Banquet Hall,party,12.97,77.6', 'not_a_venue'],
])('the row "%s" is skipped as %s, by its number', async (row, reason) => {
  const { records, skipped } = await read('c.csv', `Title\n\n${CLEAN}${row}\n`);
  expect(skipped).toMatchObject([{ where: 'row 6', reason }]);
  expect(records).toHaveLength(2);
});

test.each([
  ['a missing column', CLEAN.replace('latitude', 'north'), /row 1 has no column for latitude/],
  ['no header', CLEAN.replace(/.*\n/, ''), /no header row/],
  ['a cut between cells', CLEAN.slice(0, -15), /cut short in row 3/],
  ['a cut inside the last number', CLEAN.slice(0, -5), /cut short in row 3/],
  ['a cut inside quotes', `${CLEAN}"Heron, the`, /row 4 opens a quote/],
  ['another encoding', Buffer.from(CLEAN.replace('Lane', 'Café'), 'latin1'), /CSV UTF-8/],
])('a file with %s is refused, with the cause', async (_, content, message) => {
  await expect(read('d.csv', content)).rejects.toThrow(message);
});
