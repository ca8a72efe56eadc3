import { readBatch } from '@crowd/venues';
import { collection, osmFeature, overtureFeature, scratchFiles, spot } from '@crowd/venues/testing';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { dumpTables } from '../testing/dump-tables';
import { APPROVE, signUpModerator } from '../testing/moderation';
import { POSTGRES_URL } from '../testing/scratch-database';
import { serveForTests } from '../testing/serve-for-tests';
import { TestServer } from '../testing/test-server';
import { exportPlaces } from './export-places';
import { importBatch } from './import-batch';
import { waitForTurn } from './revise-places';

const server = await serveForTests();
const { db } = server.context;
const [user, moderator] = [await server.signUp(), await signUpModerator(server)];
const { read, write } = scratchFiles();

const batchOf = (...features) => read('a.geojson', collection(...features));
const importFeatures = async (...features) =>
  importBatch(server.context, await batchOf(...features));
const importOne = async (feature) => (await importFeatures(feature)).taken[0].placeId;
const placeWithId = async (id) => (await user.get(`/places/${id}`)).body.place;

async function approve(fix) {
  const { id } = (await user.post('/fixes', fix)).body.fix;
  const review = await moderator.post(`/fixes/${id}/review`, APPROVE);
  expect(review.status).toBe(200);
}

test('an import shows in a running server, which tells the city to refetch', async () => {
  const socket = await user.listen();
  await user.get('/places?city=BLR');
  const id = await importOne(
    osmFeature(1, 'Kettle Lane', spot(), {
      opening_hours: 'Mo 09:00-10:00',
      alt_name: 'KL, "Old"',
    }),
  );
  await socket.next('places.changed');
  expect((await user.get('/places?city=BLR')).body.places).toMatchObject([
    { id, hours: [[540, 600]] },
  ]);
  expect(await placeWithId(id)).toMatchObject({
    sourceId: 'node/1',
    otherNames: ['KL, "Old"'],
    pinConfirmed: true,
  });
});

test('a second run changes nothing and tells nobody', async () => {
  const features = [
    osmFeature(2, 'Heron', spot(500)),
    overtureFeature('0a', 'Heron Cafe', spot(550)),
  ];
  expect((await importFeatures(...features)).taken.map(({ outcome }) => outcome)).toEqual([
    'added',
    'merged',
  ]);
  const socket = await user.listen();
  const before = await dumpTables(db);
  expect((await importFeatures(...features)).taken.map(({ outcome }) => outcome)).toEqual([
    'unchanged',
    'unchanged',
  ]);
  expect(await dumpTables(db)).toEqual(before);
  await socket.flush();
  expect(socket.heard('places.changed')).toEqual([]);
});

test('a dry run says what a real one does, and saves nothing', async () => {
  const batch = await batchOf(osmFeature(3, 'Wren', spot(1000)));
  const before = await dumpTables(db);
  const dry = await importBatch(server.context, batch, { dryRun: true });
  expect(await dumpTables(db)).toEqual(before);
  expect(await importBatch(server.context, batch)).toEqual(dry);
});

test('a failure at the last step leaves everything as it was', async () => {
  await importOne(osmFeature(4, 'Finch', spot(1500)));
  await sql`alter table places add constraint no_magpie check (source_name <> 'Magpie')`.execute(
    db,
  );
  const before = await dumpTables(db);
  await expect(
    importFeatures(osmFeature(5, 'Plover', spot(2000)), osmFeature(4, 'Magpie', spot(1500))),
  ).rejects.toThrow(/no_magpie/);
  expect(await dumpTables(db)).toEqual(before);
});

test('approved fixes and scans outlive a later import, which still updates the rest', async () => {
  const placeId = await importOne(osmFeature(6, 'Otter', spot(2500)));
  await approve({ placeId, type: 'name', proposed: { name: 'Sea Otter' } });
  await approve({ placeId, type: 'position', proposed: spot(2900) });
  const fixed = await placeWithId(placeId);
  await user.scan(fixed, 12);
  await importFeatures(
    osmFeature(6, 'Otters', spot(2550), { level: '1' }),
    overtureFeature('0b', 'Sea Otter Cafe', spot(2950)),
  );
  expect(await placeWithId(placeId)).toMatchObject({
    name: 'Sea Otter',
    lat: fixed.lat,
    lastCount: 12,
    floor: '1st floor',
    otherNames: ['Sea Otter Cafe'],
  });
});

test('a removed place stays removed, even when another source lists it', async () => {
  const placeId = await importOne(osmFeature(7, 'Mirage', spot(3500)));
  await approve({ placeId, type: 'not_real' });
  await importFeatures(
    osmFeature(7, 'Mirage', spot(3510)),
    overtureFeature('0c', 'Mirage Cafe', spot(3560)),
  );
  expect(await exportPlaces(db)).not.toContain('Mirage');
});

test('a place that a moderator added takes in its open record and keeps its name and pin', async () => {
  await approve({
    type: 'new_place',
    proposed: { name: 'The Lantern', category: 'pub', ...spot(4000) },
  });
  const id = await importOne(osmFeature(8, 'Lantern Bar', spot(4080), { amenity: 'bar' }));
  expect(await placeWithId(id)).toMatchObject({
    name: 'The Lantern',
    sourceId: 'node/8',
    lat: expect.closeTo(spot(4000).lat, 4),
  });
});

test('a place that has closed goes, unless people have used it', async () => {
  const both = (status) => [
    overtureFeature('0d', 'Swift Cafe', spot(4500), { operating_status: status }),
    overtureFeature('0e', 'Robin Cafe', spot(5000), { operating_status: status }),
  ];
  const [swift, robin] = (await importFeatures(...both('open'))).taken.map(
    ({ placeId }) => placeId,
  );
  await user.put(`/places/${robin}/watch`);
  await importFeatures(...both('permanently_closed'));
  expect(await placeWithId(swift)).toBeUndefined();
  expect(await placeWithId(robin)).toMatchObject({ status: 'active' });
  await importFeatures(both('open')[0], both('permanently_closed')[0]);
  expect(await placeWithId(swift)).toBeUndefined();
  await importFeatures(...both('open'));
  expect(await placeWithId(swift)).toMatchObject({ name: 'Swift Cafe' });
});

test('an export imports with no change, and rebuilds the same places elsewhere', async () => {
  const exported = await exportPlaces(db);
  const batch = await readBatch([write('export.geojson', exported)]);
  const before = await dumpTables(db);
  expect((await importBatch(server.context, batch)).skipped).toEqual([]);
  expect(await dumpTables(db)).toEqual(before);

  const elsewhere = await TestServer.start();
  await importBatch(elsewhere.context, batch);
  expect(await exportPlaces(elsewhere.context.db).finally(() => elsewhere.close())).toBe(exported);
});

test('an edit made in an export is reported, not ignored', async () => {
  const batch = await read(
    'export.geojson',
    (await exportPlaces(db)).replace('Kettle Lane', 'Kettle Road'),
  );
  expect((await importBatch(server.context, batch)).skipped).toMatchObject([
    { reason: 'edited_export', detail: 'name' },
  ]);
});

test.runIf(POSTGRES_URL)('two imports at once make one place', async () => {
  const batches = [
    await batchOf(osmFeature(9, 'Egret', spot(5500))),
    await batchOf(osmFeature(10, 'Egret', spot(5520))),
  ];
  const results = await Promise.all(batches.map((batch) => importBatch(server.context, batch)));
  expect(results.map(({ taken }) => taken[0].outcome).sort()).toEqual(['added', 'merged']);
});

test.runIf(POSTGRES_URL)('a scan does not wait for an import that is under way', async () => {
  const place = await placeWithId(await importOne(osmFeature(11, 'Stork', spot(6000))));
  await db.transaction().execute(async (importing) => {
    await waitForTurn(importing);
    expect((await user.scan(place, 5)).status).toBe(201);
  });
});
