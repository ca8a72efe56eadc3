import { offsetByMetres } from '@crowd/core';
import { drawRoom, simulatePan } from '@crowd/counter/testing';
import { expectAccessible } from './support/accessibility';
import { walkTo } from './support/phone';
import {
  button,
  confirmButton,
  countField,
  expect,
  isWrite,
  test,
  watchCameraTracks,
} from './support/scan';

const SMALL = { width: 320, height: 568 };

test('acceptance 2: a count of 30 from 100 m away earns XP and shows as just now', async ({
  server,
  phone,
}) => {
  const [user, place] = [await server.signUp(), await server.addPlace()];
  const page = await phone({ as: user, at: offsetByMetres(place, 100), path: `place/${place.id}` });
  const cameraTracks = await watchCameraTracks(page);
  await button(page, 'Scan').click();
  await expect(page.getByText('Count settled')).toBeVisible();
  await expectAccessible(page);

  await button(page, '10 more').click();
  await expect.poll(cameraTracks).toEqual(['ended']);
  await button(page, '10 more').click();
  while (Number(await countField(page).inputValue()) < 30) await button(page, '1 more').click();
  await expect(countField(page)).toHaveValue('30');
  await expectAccessible(page);
  await button(page, `Confirm for ${place.name}`).click();
  await expect(page.getByRole('heading', { name: 'Take a second look' })).toBeVisible();
  await button(page, 'Yes, send 30').click();

  const result = page.getByRole('dialog', { name: 'Count sent' });
  await expect(result).toContainText('+15 XP');
  await expect(result).toContainText('New badge: First scan');
  await expect(result).toContainText('Filling up · 30');
  await page.setViewportSize(SMALL);
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page).toHaveURL(`place/${place.id}`);
  await expect(page.getByText('30 counted, just now')).toBeVisible();
  expect((await user.me()).xp).toBe(15);
});

test('a count outlives going offline, a refusal and a lost reply, and lands once', async ({
  server,
  phone,
}) => {
  const [user, place] = [await server.signUp(), await server.addPlace()];
  const page = await phone({ as: user, at: place, path: `scan/${place.id}`, viewport: SMALL });
  await expect(page.getByText('Count settled')).toBeVisible();
  await countField(page).fill('7');

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline. Scanning needs a connection.')).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();
  await expectAccessible(page);
  await page.context().setOffline(false);

  await walkTo(page, offsetByMetres(place, 400));
  await confirmButton(page).click();
  await expect(page.getByText('Get closer: scans count within 150 m.')).toBeVisible();
  expect((await user.me()).xp).toBe(0);

  await walkTo(page, place);
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/scans', loseReply, { times: 1 });
  await confirmButton(page).click();
  await expect(page.getByText('Your count is still here')).toBeVisible();
  await expect(countField(page)).toHaveValue('7');
  await confirmButton(page).click();
  await expect(page.getByText('+15 XP')).toBeVisible();
  expect((await user.me()).xp).toBe(15);
  await button(page, 'Done').click();
  await expect(page.getByText('7 counted, just now, 1 count')).toBeVisible();
});

test('trying the counter on a pan grows the total and the coverage, and submits nothing', async ({
  server,
  phone,
  film,
}) => {
  const people = 12;
  await film(simulatePan(await drawRoom(people), { frames: 30, rest: 10, back: true }));
  const [user, place] = [await server.signUp(), await server.addPlace()];
  const page = await phone({ as: user, at: offsetByMetres(place, 400), path: `place/${place.id}` });
  const cameraTracks = await watchCameraTracks(page);
  const writes = [];
  page.on('request', (request) => isWrite(request) && writes.push(request.url()));
  await button(page, 'Try the counter').click();

  const count = async () => Number(await page.getByTestId('count').textContent());
  const degrees = async () =>
    Number(await page.getByRole('progressbar').getAttribute('aria-valuenow'));
  await expect(page.getByTestId('person-mark').first()).toBeVisible();
  // One view holds four people and spans 53°.
  await expect.poll(degrees, { timeout: 60_000 }).toBeGreaterThan(140);
  await expect.poll(count).toBeGreaterThan(4);
  await expect(page.getByText('Count settled')).toBeVisible({ timeout: 60_000 });
  expect(await count()).toBeLessThan(people * 1.5);

  await button(page, 'Show someone that nothing is recorded').click();
  await expect(page.getByText('No photo or video is kept or sent.')).toBeVisible();
  await expect.poll(cameraTracks).toEqual(['ended']);
  await expectAccessible(page);
  await button(page, 'Close').click();

  // Leaving while the camera is still opening must close it too.
  await button(page, 'Count again').click();
  await page.goBack();
  await expect.poll(cameraTracks).toEqual(['ended', 'ended']);
  expect(writes).toEqual([]);
  expect((await user.me()).xp).toBe(0);
});

test('a counter that fails to load says so, and a dark room is never a count of 0', async ({
  server,
  phone,
  film,
}) => {
  const room = await drawRoom(4);
  await film([{ ...room, data: room.data.map((level) => level / 50) }]);
  const [user, place] = [await server.signUp(), await server.addPlace()];
  const page = await phone({ as: user, at: place, path: `place/${place.id}`, viewport: SMALL });
  const cameraTracks = await watchCameraTracks(page);
  await page.context().route('**/*.tflite', (route) => route.fulfill({ body: 'not a model' }));
  await button(page, 'Scan').click();
  await expect(page.getByText('The counter didn’t load')).toBeVisible();
  await expect.poll(cameraTracks).toEqual(['ended']);
  await expectAccessible(page);

  await page.context().unroute('**/*.tflite');
  await button(page, 'Start again').click();
  await expect(page.getByText('Too dark')).toBeVisible();
  await expect(countField(page)).toHaveValue('');
  await expect(confirmButton(page)).toBeDisabled();
  await expectAccessible(page);
});

test('a denied camera gets the reason and the way to settings, and counts once allowed', async ({
  server,
  phone,
}) => {
  const [user, place] = [await server.signUp(), await server.addPlace()];
  const page = await phone({ as: user, at: place, camera: false, path: `place/${place.id}` });
  await expect(page.getByText('The camera is off for this app.')).toBeVisible();
  await expect(button(page, 'Scan')).toBeDisabled();
  await expect(button(page, 'Open settings')).toBeVisible();

  await page.goto(`scan/${place.id}`);
  await expect(page.getByText('Scan needs the camera')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open settings').click();
  await expect(page.getByText('address bar')).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await button(page, 'Start again').click();
  await expect(page.getByText('Count settled')).toBeVisible();

  // This time the counter is ready before the camera's first frame.
  await button(page, '1 more').click();
  await button(page, 'Count again').click();
  await expect(page.getByText('Count settled')).toBeVisible();
});
