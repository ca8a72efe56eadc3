import { CITIES } from '@crowd/core';
import { readCatalogue } from '@crowd/venues/catalogue';
import { collection, osmFeature, scratchFiles, spot } from '@crowd/venues/testing';
import { expect, onTestFinished, test } from 'vitest';
import { OperatorError } from '../operator-error';
import { shippedFiles } from '../shipped-files';
import { dumpTables } from '../testing/dump-tables';
import { serveForTests } from '../testing/serve-for-tests';
import { TestServer } from '../testing/test-server';
import { importBatch } from './import-batch';
import { loadCatalogue } from './load-catalogue';

const server = await serveForTests();
const { context } = server;
const user = await server.signUp();
const { folder, read, write } = scratchFiles();

const HEADER =
  'key,name,category,area,lat,lng,source,sourceId,sourceDate,otherNames,branch,floor,openingHours';

function entry(key, name, north, { category = 'cafe', source = 'osm', sourceId = '' } = {}) {
  const { lat, lng } = spot(north);
  return [
    key,
    name,
    category,
    'Jayanagar',
    lat.toFixed(5),
    lng.toFixed(5),
    source,
    sourceId,
    '2025',
    ',,,',
  ].join();
}

async function release(...entries) {
  for (const { name } of Object.values(CITIES)) {
    write(
      `${name.toLowerCase()}.csv`,
      [HEADER, ...(name === 'Bengaluru' ? entries : [])].join('\n'),
    );
  }
  await loadCatalogue(context, folder);
  return listed();
}

const listed = async () =>
  (await user.get('/places?city=BLR')).body.places.sort((a, b) => a.lat - b.lat);
const importFeatures = async (...features) =>
  importBatch(context, await read('a.geojson', collection(...features)));

test('a dropped entry goes, and comes back with its id', async () => {
  const first = await release(entry('wren', 'Wren', 0));
  expect(await release()).toEqual([]);
  expect(await release(entry('wren', 'Wren', 0))).toEqual(first);
});

test('two entries are two places, however alike', async () => {
  expect(await release(entry('wren', 'Wren', 0), entry('wren-upstairs', 'Wren', 0))).toHaveLength(
    2,
  );
});

test('an entry under a new key is still the same place', async () => {
  const [{ id }] = await release(entry('wren', 'Wren', 0));
  expect(await release(entry('wren-cafe', 'Wren Cafe', 0))).toMatchObject([
    { id, name: 'Wren Cafe' },
  ]);
});

test('a faulty catalogue names its line and changes nothing', async () => {
  const before = await dumpTables(context.db);
  const loading = release(entry('wren', 'Wren', 0, { category: 'zoo' }));
  await expect(loading).rejects.toThrow(OperatorError);
  await expect(loading).rejects.toThrow(/bengaluru\.csv, line 2/);
  expect(await dumpTables(context.db)).toEqual(before);
});

test('a later release renames, moves or drops an entry without undoing a fix, scan or watch', async () => {
  const [kettle, otter] = await release(
    entry('kettle', 'Kettle', 1000),
    entry('otter', 'Otter', 2000),
  );
  await user.scan(kettle, 35);
  await user.put(`/places/${otter.id}/watch`);
  await context.db
    .updateTable('places')
    .set({ fixedArea: 'Kettle Lane' })
    .where('id', '=', kettle.id)
    .execute();

  await release(entry('kettle', 'Big Kettle', 1400, { category: 'pub' }));
  await server.runJobs();
  expect((await user.get(`/places/${kettle.id}`)).body.place).toMatchObject({
    name: 'Big Kettle',
    lat: expect.closeTo(spot(1400).lat, 4),
    area: 'Kettle Lane',
    lastCount: 35,
    // 35 packs a café, but not a pub.
    level: 'quiet',
  });
  expect((await listed()).map(({ id }) => id)).toEqual([kettle.id, otter.id]);
});

test("the catalogue's name, category and area outrank an import's, but a better pin wins", async () => {
  await release(
    entry('heron', 'Heron', 3000, { category: 'party', sourceId: 'node/1' }),
    entry('stork', 'Stork', 4000, { source: 'overture', sourceId: 'overture/0a' }),
  );
  await importFeatures(
    osmFeature(1, 'Old Name', spot(3020)),
    osmFeature(2, 'Stork Cafe', spot(4300)),
  );
  expect((await listed()).slice(-2)).toMatchObject([
    { name: 'Heron', category: 'party', area: 'Jayanagar', lat: expect.closeTo(spot(3000).lat, 4) },
    { name: 'Stork', area: 'Jayanagar', lat: expect.closeTo(spot(4300).lat, 4) },
  ]);
});

test('servers that start together load each built-in entry once, and a restart writes nothing', async () => {
  const fresh = await TestServer.start();
  onTestFinished(() => fresh.close());
  await Promise.all([1, 2, 3].map(() => loadCatalogue(fresh.context, shippedFiles.catalogue)));
  const before = await dumpTables(fresh.context.db);
  expect(before.places).toHaveLength(readCatalogue(shippedFiles.catalogue).length);
  await loadCatalogue(fresh.context, shippedFiles.catalogue);
  expect(await dumpTables(fresh.context.db)).toEqual(before);
});
