import { join } from 'node:path';
import { readPicture } from '@crowd/counter/node';
import { button, confirmButton, expect, isWrite, storedBy, test } from './support/scan';

/** A dinner, from the COCO data set, with its label. */
const PHOTO = { file: 'coco_000000166918.jpg', people: 13 };
const PHOTOS = process.env.CROWD_PHOTOS;
const NO_PHOTOS = `Set CROWD_PHOTOS to a folder that holds ${PHOTO.file}.`;

/** Scans whatever the camera shows, checks all that left the page, and gives the count. */
async function scanInPrivate({ server, phone }): Promise<number> {
  const [user, place] = [await server.signUp(), await server.addPlace()];
  const page = await phone({ as: user, at: place, path: `place/${place.id}` });
  const socketMessages = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => socketMessages.push(payload)),
  );
  // Only a socket opened from now on is heard.
  await page.reload();
  await expect(button(page, 'Scan')).toBeEnabled();
  await expect.poll(() => socketMessages.length).toBeGreaterThan(0);
  const storedBefore = await storedBy(page);
  socketMessages.length = 0;
  const [requests, downloads] = [[], []];
  page.context().on('request', (request) => requests.push(request));
  page.on('download', (download) => downloads.push(download));

  await button(page, 'Scan').click();
  await expect(page.getByText('Count settled')).toBeVisible();
  await expect(page.getByTestId('person-mark').first()).toBeVisible();
  await confirmButton(page).click();
  await expect(page.getByText('+15 XP')).toBeVisible();

  const writes = requests.filter(isWrite);
  expect(writes.map((write) => write.url())).toEqual([`${server.url}/places/${place.id}/scans`]);
  const { count, ...rest } = writes[0].postDataJSON();
  expect(rest).toEqual({ lat: place.lat, lng: place.lng });
  await expect(page.getByText(`You counted ${count} people.`)).toBeVisible();

  const urls = requests.map((request) => request.url());
  expect(urls).toContain(`${server.url}/app/counter/people-portrait.tflite`);
  for (const request of requests) {
    const url = new URL(request.url());
    expect(url.origin).toBe(server.url);
    expect(url.search).toMatch(/^(\?city=BLR(&period=\w+)?)?$/);
    expect(url.pathname.length).toBeLessThan(200);
    expect(JSON.stringify(request.headers()).length).toBeLessThan(1000);
  }
  for (const message of socketMessages) {
    expect(message).toMatch(/^\{"type":"\w+"(,"city":"BLR")?\}$/);
  }

  const { local, ...elsewhere } = await storedBy(page);
  expect(elsewhere).toEqual({ cookies: [], session: [], databases: [], caches: [], files: [] });
  expect(downloads).toEqual([]);
  // The user's XP and the place's level are kept; even a thumbnail is thousands of characters.
  expect(JSON.stringify(local).length - JSON.stringify(storedBefore.local).length).toBeLessThan(
    300,
  );
  return count;
}

test('a real photo as the camera is counted near its label, and only count, lat and lng leave', async ({
  server,
  phone,
  film,
}) => {
  if (!PHOTOS) console.log(`Skipping the real photo. ${NO_PHOTOS}`);
  test.skip(!PHOTOS, NO_PHOTOS);
  await film([await readPicture(join(PHOTOS, PHOTO.file))]);
  const count = await scanInPrivate({ server, phone });
  expect(Math.abs(count - PHOTO.people)).toBeLessThanOrEqual(4);
});

test('of a drawn room, only count, lat and lng leave, and no frame is stored', async ({
  server,
  phone,
}) => {
  expect(await scanInPrivate({ server, phone })).toBeGreaterThan(1);
});
