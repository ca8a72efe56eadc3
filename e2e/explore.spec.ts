import { CITIES, DAY, MINUTE, offsetByMetres } from '@crowd/core';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { diskKeys, walkTo } from './support/phone';
import { button, SMALL_PHONE, textbox } from './support/screen';

// On the city's edge, kilometres from any place in the catalogue.
const HERE = { lat: 13.085, lng: 77.535 };
const CREDIT = '© OpenStreetMap contributors · Overture Maps';
const [AMBER, FADED_AMBER, ROSE, HEADS] = ['#FBBF24', '#7A5E16', '#FB7185', '#FDE7D0'];

const pin = (page, name) => page.getByRole('img', { name });
const row = (page, name) => page.getByRole('button', { name });
const chip = (page, name) => page.getByRole('checkbox', { name });
const painted = (locator, fill) => locator.locator(`path[fill="${fill}"]`);

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('a scan colours a second person’s pin, which then fades and turns grey by itself', async ({
  server,
  phone,
  passTime,
}) => {
  const cafe = await server.addPlace({ name: 'Test Café', ...offsetByMetres(HERE, 150) });
  const club = await server.addPlace({
    name: 'Test Club',
    category: 'party',
    ...offsetByMetres(HERE, -4000),
  });
  const page = await phone({ as: await server.signUp(), at: HERE });
  await expect(row(page, 'Test Café, Café, No recent count, Test Area, 150 m')).toBeVisible();
  await expect(pin(page, 'Test Café, Café, No recent count')).toBeVisible();
  await expect(pin(page, 'You are here')).toBeVisible();
  await chip(page, 'Live').click();
  await expect(page.getByText('No live counts right now')).toBeVisible();
  await button(page, 'Show places with no count').click();

  await server.count(cafe, 20);
  await expect(painted(pin(page, 'Test Café, Café, Filling up, 20 people'), AMBER)).toBeVisible();
  await expect(row(page, /^Test Café/)).toContainText('Filling up · 20just now');
  // From here on nothing can be fetched: what changes comes from the socket and the clock.
  await page.route('**/places?*', () => {});

  await server.count(club, 161);
  const party = pin(page, 'Test Club, Party, Packed, 161 people');
  await expect(painted(party, ROSE)).toBeVisible();
  const heads = await painted(party, HEADS).getAttribute('d');
  expect(heads.match(/M/g)).toHaveLength(33);
  await chip(page, 'Live').click();
  await expect(page.getByText('2 places · 2 live')).toBeVisible();
  await expectAccessible(page);
  await chip(page, 'Live').click();

  await passTime(31 * MINUTE);
  await expect(painted(pin(page, /^Test Café/), FADED_AMBER)).toBeVisible();
  await expect(row(page, /^Test Café/)).toContainText('31 min ago');
  await page.context().setOffline(true);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 14 * MINUTE);
  await expect(pin(page, 'Test Café, Café, No recent count')).toBeVisible();
  await expect(pin(page, 'Test Club, Party, No recent count')).toBeVisible();
  await expect(page.getByText(/places · none live/)).toBeVisible();
});

test('acceptance 12: in airplane mode cached places show their age, and Scan reports offline', async ({
  server,
  phone,
}) => {
  const cafe = await server.addPlace({ name: 'Test Café', ...HERE });
  await server.count(cafe, 10);
  const page = await phone({ as: await server.signUp(), at: HERE, viewport: SMALL_PHONE });
  await expect(row(page, /^Test Café, Café, Quiet, 10 people/)).toBeVisible();
  const saved = diskKeys.cityPlaces('BLR');
  await page.waitForFunction((key) => localStorage.getItem(key), saved);

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline · as of 19:0\d$/)).toBeVisible();
  await page.context().setOffline(false);

  // A phone has the app itself with no network, so only the server's routes are cut off.
  const isServer = (url) => !url.pathname.startsWith('/app/');
  await page.route(isServer, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket('**/events', (socket) => socket.close());
  await page.reload();
  await expect(page.getByText(/^Offline · as of 19:0\d$/)).toBeVisible();
  await expect(pin(page, /Test Café, Café, Quiet, 10 people/)).toBeVisible();
  await expect(page.getByText(CREDIT)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Search').click();
  await textbox(page, 'Search Bengaluru').fill('test cafe');
  await expect(page.getByText('Offline: saved places only')).toBeVisible();
  await row(page, /^Test Café/).click();
  await expect(page.getByText('You’re offline. Scanning needs a connection.')).toBeVisible();
  await expect(button(page, 'Scan')).toBeDisabled();

  server.clock.advance(DAY);
  await page.clock.setSystemTime(Date.now() + DAY);
  await page.goto('');
  await expect(page.getByText(/^Offline · as of 8 Jan, 19:0\d$/)).toBeVisible();
  await expect(row(page, /^Test Café, Café, No recent count/)).toBeVisible();
  await button(page, 'Bengaluru, change city').click();
  await page.getByRole('radio', { name: 'Goa' }).click();
  await expect(page.getByText('You’re offline', { exact: true })).toBeVisible();

  await page.unroute(isServer);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('From the city centre')).toBeVisible();
  await expect(row(page, /No recent count/).first()).toBeVisible();
});

test('filters, search and the map lead to a place, even one of two in a building', async ({
  server,
  phone,
}) => {
  await server.addPlace({ name: 'Test Upstairs', category: 'gym', ...offsetByMetres(HERE, 900) });
  await server.addPlace({ name: 'Test Cellar', category: 'pub', ...offsetByMetres(HERE, 902) });
  await server.addPlace({ name: 'Zorblat Beans', area: 'Far', ...offsetByMetres(HERE, -5000) });
  await server.addPlace({ name: 'Zorblat Beans', area: 'Near', ...offsetByMetres(HERE, -3000) });
  const page = await phone({ as: await server.signUp(), at: HERE, reducedMotion: 'reduce' });
  const rows = row(page, /, No recent count/);
  await expect(rows.first()).toContainText('Test UpstairsTest Area · 900 m');

  await chip(page, 'Pub').click();
  await expect(rows.first()).toContainText('Test Cellar');
  await expect(pin(page, 'Test Cellar, Pub')).toBeVisible();
  await expect(row(page, /, (Gym|Café|Party), /)).toHaveCount(0);
  await chip(page, 'Gym').click();
  await pin(page, '2 places around Test Area').click();
  const building = page.getByRole('dialog', { name: '2 places here' });
  await expect(row(building, /^Test Upstairs/)).toBeVisible();
  await expectAccessible(page);
  await row(building, /^Test Cellar/).click();
  await expect(page.getByRole('heading', { name: 'Test Cellar' })).toBeVisible();
  await page.goBack();

  const me = pin(page, 'You are here');
  const before = await centreOf(me);
  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(140, 300, { steps: 8 });
  await expect.poll(async () => (await centreOf(me)).x).toBeGreaterThan(before.x + 50);
  await page.mouse.up();
  await button(page, 'Show where I am').click();
  await expect.poll(() => centreOf(me)).toEqual(before);

  const pair = pin(page, '2 places around Test Area');
  const apart = async () => (await centreOf(me)).y - (await centreOf(pair)).y;
  const atFirst = await apart();
  await page.mouse.move(before.x, before.y);
  await page.mouse.wheel(0, -240);
  await expect.poll(apart).toBeGreaterThan(atFirst * 1.7);
  await button(page, 'Zoom out').click();
  await expect.poll(apart).toBeLessThan(atFirst * 1.2);
  // Where that lands depends on whether the map had redrawn after the wheel.
  const beforePinch = await apart();
  const touch = await page.context().newCDPSession(page);
  const fingers = (gap) => [-gap, gap].map((by, id) => ({ x: before.x + by, y: before.y, id }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (let gap = 36; gap <= 126; gap += 6) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(apart).toBeGreaterThan(beforePinch * 1.5);

  await button(page, 'Search').click();
  await textbox(page, 'Search Bengaluru').fill('zorblatt beans');
  await expect(row(page, /^Zorblat Beans/)).toHaveText([/Near · 3.0 km/, /Far · 5.0 km/]);
  await expectAccessible(page);
  await textbox(page, 'Search Bengaluru').fill('qqqxyz');
  await expect(page.getByText('Nothing like “qqqxyz” is listed in Bengaluru yet')).toBeVisible();
  await textbox(page, 'Search Bengaluru').fill('indiranagar');
  await row(page, 'Indiranagar Show this area on the map').click();
  await expect(pin(page, /places around Indiranagar/).first()).toBeInViewport();
});

test('the city can be switched by hand, and is offered to someone who has travelled', async ({
  server,
  phone,
}) => {
  const page = await phone({ as: await server.signUp(), viewport: SMALL_PHONE });
  await expect(page.getByText('From the city centre')).toBeVisible();
  await button(page, 'Bengaluru, change city').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Gurgaon' }).click();
  await expect(button(page, 'Gurgaon, change city')).toBeVisible();

  await chip(page, 'Gym').click();
  await button(page, 'Show more of the list').click();
  await expect(page.getByText('No gyms are listed in Gurgaon yet')).toBeVisible();
  await expect(button(page, 'Add a place')).toBeVisible();
  await expect(page.getByText(CREDIT)).toBeInViewport();
  const gym = await server.addPlace({ name: 'Test Gym', category: 'gym', city: 'GGN' });
  await expect(row(page, /^Test Gym, Gym, No recent count/)).toBeVisible();
  await server.count(gym, 50);
  await expect(row(page, /^Test Gym, Gym, Packed, 50 people/)).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await walkTo(page, CITIES.GOA.centre);
  await page.reload();
  await expect(page.getByText('You’re in Goa')).toBeVisible();
  await expect(page.getByText('From the city centre')).toBeVisible();
  await button(page, 'Switch to Goa').click();
  await expect(page.getByText('Nearest to you first')).toBeVisible();

  const bundle = await page.evaluate(() =>
    performance.getEntriesByName(document.querySelector('script[src]').src)[0].toJSON(),
  );
  expect(bundle.transferSize, 'a second launch downloads no code').toBe(0);
  expect(bundle.encodedBodySize).toBeLessThan(bundle.decodedBodySize / 3);
});
