import { scratchFiles } from '@crowd/venues/testing';
import { afterAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../testing/scratch-database';
import { runCli } from '../testing/server-process';

const database = await createScratchDatabase();
afterAll(() => database.drop());
const { write } = scratchFiles();
const venues = (...args) => runCli(['venues', ...args], database.env);

const list = write(
  'list.csv',
  'Name;Type;Lat;Lon\nKettle Lane;Café;12,97161;77,64115\nOtter;Bar;77,62453;12,93521\n',
);

test('one truncated file refuses the whole run, in a line', async () => {
  const cut = write('cut.geojson', '{"type":"FeatureCollection","features":[');
  const { exitCode, stdout, stderr } = await venues('import', list, cut);
  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  expect(stderr).toMatch(/^\S+cut\.geojson: it is cut short .* Nothing was imported\.\n$/);
});

test('an import says what it added and skipped, and export and report agree with it', async () => {
  const { stdout } = await venues('import', list);
  expect(stdout).toContain('added: 1 ');
  expect(stdout).toMatch(/latitude and longitude are swapped: 1\n.*list\.csv, row 3 "Otter"/);

  const { features } = JSON.parse((await venues('export')).stdout);
  expect(features.find(({ properties }) => properties.name === 'Kettle Lane')).toMatchObject({
    geometry: { type: 'Point', coordinates: [77.64115, 12.97161] },
    properties: {
      category: 'cafe',
      city: 'BLR',
      area: 'Indiranagar',
      sourceId: null,
      pinConfirmed: false,
    },
  });

  const report = (await venues('report')).stdout;
  const inArea = features.filter(({ properties }) => properties.area === 'Indiranagar');
  expect(report).toMatch(new RegExp(`^All +${features.length} `, 'm'));
  expect(report).toMatch(new RegExp(`^Indiranagar +${inArea.length} `, 'm'));
  expect(report).toMatch(/^Age of the data .* undated$/m);
});
