import { DAY, HOUR, MINUTE, offsetByMetres } from '@crowd/core';
import type { Page } from '@playwright/test';
import { signUpModerator } from '../apps/server/src/testing/moderation';
import { FRIDAY_EVENING } from '../apps/server/src/testing/test-clock';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { diskKeys, walkTo } from './support/phone';
import { button, SMALL_PHONE } from './support/screen';

const level = (page: Page) => page.getByRole('region', { name: 'Crowd level' });
const advice = (page: Page) => page.getByRole('region', { name: 'Advice' });

test('acceptance 3: five minutes after a scan, Scan is off with the 20-minute limit', async ({
  server,
  phone,
  passTime,
}) => {
  const [place, user] = await Promise.all([server.addPlace(), server.signUp()]);
  await user.scan(place, 30, 100);
  await passTime(5 * MINUTE);
  const page = await phone({ as: user, at: offsetByMetres(place, 100), path: `place/${place.id}` });

  await expect(page.getByText(/every 20 minutes\. Scan here again at 19:2\d/)).toBeVisible();
  await expect(button(page, 'Scan')).toBeDisabled();
  await passTime(15 * MINUTE);
  await expect(button(page, 'Scan')).toBeEnabled();
});

test('acceptance 4: 400 m away, Scan is off with "get closer", and other reasons differ', async ({
  server,
  phone,
}) => {
  const [place, user] = await Promise.all([server.addPlace(), server.signUp()]);
  const path = `place/${place.id}`;
  const page = await phone({
    as: user,
    at: offsetByMetres(place, 400),
    path,
    viewport: SMALL_PHONE,
  });

  await expect(page.getByText('Get closer: you’re 400 m away')).toBeVisible();
  await expect(button(page, 'Scan')).toBeDisabled();
  await expect(level(page)).toContainText('Be the first to count');
  await expect(level(page)).toContainText('+5 bonus XP');
  await expect(page.getByText('No pattern yet')).toBeVisible();
  await expect(advice(page)).toHaveCount(0);
  await expect(page.getByRole('checkbox', { name: 'Stand here' })).toHaveCount(0);
  await expectAccessible(page);

  await walkTo(page, place, 900);
  await expect(page.getByText('not accurate to 150 m')).toBeVisible();
  await walkTo(page, offsetByMetres(place, 140));
  await expect(button(page, 'Scan')).toBeEnabled();

  await page.context().clearPermissions();
  await page.reload();
  await expect(page.getByText(/show that you are here/)).toBeVisible();
  await expect(button(page, 'Scan')).toBeDisabled();

  await test.step('Back works though the page was opened by a link', async () => {
    await button(page, 'Back').click();
    await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  });

  await page.goto('place/nowhere');
  await expect(page.getByText('There’s no such place')).toBeVisible();
  await page.goto('nowhere');
  await expect(button(page, 'Open the app')).toBeVisible();
  await expectAccessible(page);
});

test('a doubtful pin says so, and a place that is removed says that instead', async ({
  server,
  phone,
}) => {
  const [place, user] = await Promise.all([server.addPlace(), server.signUp()]);
  const moderator = await signUpModerator(server);
  await server.context.db
    .updateTable('places')
    .set({ sourcePinConfirmed: false })
    .where('id', '=', place.id)
    .execute();
  const page = await phone({ as: user, at: place, path: `place/${place.id}` });
  await expect(page.getByText('Unconfirmed pin')).toBeVisible();

  const { fix } = (await moderator.post('/fixes', { type: 'not_real', placeId: place.id })).body;
  await moderator.post(`/fixes/${fix.id}/review`, { decision: 'approve', reason: 'It has closed' });
  await expect(page.getByText('No longer listed')).toBeVisible();
  await expect(page.getByText('This place has been removed.')).toBeVisible();
  await expect(button(page, 'Scan')).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Watch' })).toHaveCount(0);
  await expectAccessible(page);
});

test('acceptance 5: counts of 10, 12 and 14 at capacity 40 show quiet, and a new count shows live', async ({
  server,
  phone,
}) => {
  const [place, user] = await Promise.all([
    server.addPlace({ city: 'GOA' }),
    server.signUp({ city: 'BLR' }),
  ]);
  await server.count(place, 10, 12, 14);
  const page = await phone({ as: user, path: `place/${place.id}` });

  await expect(level(page).getByText('Quiet', { exact: true })).toBeVisible();
  await expect(level(page)).toContainText('12 counted, just now, 3 counts');
  await expect(level(page)).toContainText('the last was 14');
  await expect(level(page)).toContainText('Early estimate');
  await expect(advice(page)).toContainText('Go now');
  await expect(advice(page)).toContainText('no data for later');
  await expectAccessible(page);

  // The place is not in the city on the map, so this also shows that the socket follows the page.
  await server.count(place, 16);
  await expect(level(page)).toContainText('13 counted, just now, 4 counts');
});

test('acceptance 6: a count fades at 30 minutes and is grey at 50, with no refetch', async ({
  server,
  phone,
  passTime,
}) => {
  const [place, user] = await Promise.all([server.addPlace(), server.signUp()]);
  await server.count(place, 35);
  const page = await phone({ as: user, at: place, path: `place/${place.id}` });
  await expect(level(page)).toContainText('35 counted, just now, 1 count');

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline. Scanning needs a connection.')).toBeVisible();
  await expect(page.getByText(/Offline, as of 19:0\d/)).toBeVisible();
  // Only the phone's clock moves, so nothing from the server can do the work.
  const movePhone = async (by: number) =>
    page.clock.setSystemTime((await page.evaluate(() => Date.now())) + by);
  await movePhone(30 * MINUTE);
  await expect(level(page)).toContainText('This count is getting old');
  await expect(level(page)).toContainText('Packed');
  await movePhone(15 * MINUTE);
  await expect(level(page)).toContainText('No recent count');
  await expect(advice(page)).toHaveCount(0);

  await page.context().setOffline(false);
  await passTime(50 * MINUTE);
  await page.reload();
  await expect(level(page)).toContainText(/Not live\. The last count was 35, 5\d min ago/);
  await expect(level(page).getByText('No recent count')).toHaveCSS('color', 'rgb(161, 161, 170)');
  await expect(level(page)).not.toContainText('bonus XP');
});

test('the page gives its evidence, the usual pattern, advice and somewhere quieter', async ({
  server,
  phone,
  passTime,
}) => {
  const place = await server.addPlace();
  const nearby = await server.addPlace({ name: 'Test Annex', ...offsetByMetres(place, 300) });
  const usual = [
    [0, 20],
    [1, 10],
    [3, 40],
  ];
  for (const weeksAgo of [3, 2, 1]) {
    for (const [hoursLater, count] of usual) {
      server.clock.set(FRIDAY_EVENING - weeksAgo * 7 * DAY + hoursLater * HOUR);
      await server.count(place, count);
    }
  }
  server.clock.set(FRIDAY_EVENING);
  const user = await server.signUp();
  const page = await phone({ as: user, path: `place/${place.id}`, viewport: SMALL_PHONE });

  await test.step('grey, it goes by the usual pattern', async () => {
    await expect(level(page)).toContainText('Not live. The last count was 40, 6 days ago');
    await expect(advice(page)).toContainText('Give it an hour');
    await expect(advice(page)).toContainText('from the usual pattern');
    await expect(advice(page)).toContainText('Best time today: 20:00');
    const chart = page.getByRole('img', { name: 'Usual crowd by hour' });
    await expect(chart).toHaveAccessibleName(
      /19:00: usually about 20 people\. 20:00: .* 10 people\. 22:00: .* 40 people$/,
    );
    await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { width } = await chart.boundingBox();
    await chart.click({ position: { x: (width * 15.5) / 24, y: 60 } });
    await expect(page.getByText('21:00: no counts yet')).toBeVisible();
  });

  await server.count(place, 8);
  await expect(level(page)).toContainText('Quieter than usual');

  await passTime(31 * MINUTE);
  await server.count(nearby, 5);
  await server.count(place, 38);
  await expect(level(page)).toContainText('Packed');
  await expect(level(page)).toContainText('Rising');
  await expect(level(page)).toContainText('Busier than usual');
  await expect(advice(page)).toContainText('It usually eases in the next hour');
  const suggestion = page.getByRole('button', { name: /Test Annex/ });
  await expect(suggestion).toContainText('300 m from here');
  await expectAccessible(page);

  await passTime(12 * MINUTE);
  await server.count(place, 9);
  await expect(level(page)).toContainText('Falling');

  await suggestion.click();
  await expect(page.getByRole('heading', { name: 'Test Annex' })).toBeVisible();
  await expect(level(page)).toContainText('5 counted, 12 min ago');
});

test('an unreachable server signs nobody out, and the app catches up when it is back', async ({
  server,
  phone,
}) => {
  const [place, user] = await Promise.all([server.addPlace(), server.signUp()]);
  const page = await phone({ as: user, at: place, path: `place/${place.id}` });
  await expect(button(page, 'Scan')).toBeEnabled();

  await server.stop();
  await expect(page.getByText('You’re offline. Scanning needs a connection.')).toBeVisible();
  await expect(level(page)).toContainText('Be the first to count');
  await server.resume();
  await expect(button(page, 'Scan')).toBeEnabled({ timeout: 45_000 });
});

test('with no server, the app opens on a place from the saved city list', async ({
  server,
  phone,
}) => {
  const [place, user] = await Promise.all([server.addPlace(), server.signUp()]);
  await server.count(place, 20);
  const page = await phone({ as: user, at: place });
  const saved = () => page.evaluate((key) => localStorage.getItem(key), diskKeys.cityPlaces('BLR'));
  await expect.poll(saved).not.toBeNull();

  // The app's own files still load, as they would from an installed app.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket('**/events', (socket) => socket.close());
  await page.goto(`place/${place.id}`);
  await expect(level(page)).toContainText('Filling up');
  await expect(level(page)).toContainText('20 counted');
  await expect(page.getByText(/Offline, as of 19:0\d/)).toBeVisible();
  await expect(page.getByText('You’re offline. Scanning needs a connection.')).toBeVisible();
});

test('a count that was missed while the socket was down is fetched when it reconnects', async ({
  server,
  phone,
}) => {
  const [place, user] = await Promise.all([server.addPlace(), server.signUp()]);
  const page = await phone({ as: user, path: 'nowhere' });
  let cut: () => Promise<void>;
  // Level events never get through, so only a refetch can bring the count.
  await page.routeWebSocket('**/events', (socket) => {
    socket.connectToServer().onMessage((message) => {
      if (!String(message).includes('place.level')) socket.send(message);
    });
    cut = () => socket.close({ code: 1001 });
  });
  await page.goto(`place/${place.id}`);
  await expect(level(page)).toContainText('Be the first to count');

  await page.waitForLoadState('networkidle');
  await server.count(place, 20);
  await expect(level(page)).toContainText('Be the first to count');
  await cut();
  await expect(level(page)).toContainText('20 counted');
});

test('the demo marks every screen, and "Stand here" stands in for the position', async ({
  server,
  phone,
}) => {
  const [place, user] = await Promise.all([server.addPlace(), server.signUp()]);
  const page = await phone({ as: user, at: offsetByMetres(place, 900_000), path: 'nowhere' });
  await page.route('**/health', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { status: 'ok', demo: true } }),
  );
  await page.goto(`place/${place.id}`);

  await expect(page.getByText(/Get closer: you’re 900 km away.*tap “Stand here”/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Stand here' }).click();
  await expect(button(page, 'Scan')).toBeEnabled();
  await expect(page.getByText('Demo', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  await expect(page.getByText('Demo', { exact: true })).toBeVisible();
});
