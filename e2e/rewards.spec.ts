import { DAY, HOUR } from '@crowd/core';
import { scanNewPlaces } from '../apps/server/src/testing/moderation';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, SMALL_PHONE, textbox } from './support/screen';

test('acceptance 11: the Santa hat is locked at 90 XP and available at 100', async ({
  server,
  phone,
}) => {
  const user = await server.signUp();
  await scanNewPlaces(server, user, 6);
  const page = await phone({ as: user, path: 'me', viewport: SMALL_PHONE });
  await expect(page.getByText('90 XP', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Earned/)).toHaveCount(1);
  await expectAccessible(page);
  await button(page, 'Edit avatar').click();
  const hat = page.getByRole('checkbox', { name: /Santa hat/ });
  await expect(hat).toBeDisabled();
  await expect(hat).toContainText('Unlocks at 100 XP');
  await expectAccessible(page);

  server.clock.advance(DAY);
  const place = await server.addPlace();
  await server.count(place, 10);
  await user.scan(place, 10);
  await page.reload();
  await hat.click();
  await button(page, 'Save avatar').click();
  await expect(page.getByText('Level 2')).toBeVisible();
  expect(await user.me()).toMatchObject({ xp: 100, avatar: { accessories: ['santa_hat'] } });
});

test('the editor draws by mouse and by touch, and loses no drawing unasked', async ({
  server,
  phone,
}) => {
  const user = await server.signUp();
  await user.put('/me/avatar', { pixels: '0'.repeat(256) });
  const page = await phone({ as: user, path: 'me', viewport: SMALL_PHONE });
  await button(page, 'Edit avatar').click();
  const grid = page.getByRole('img', { name: 'Drawing grid' });
  await grid.hover();
  const box = await grid.boundingBox();
  const at = (x, y) => ({
    x: box.x + ((x + 0.5) * box.width) / 16,
    y: box.y + ((y + 0.5) * box.height) / 16,
  });
  const choose = (name) => page.getByRole('radio', { name, exact: true }).click();

  await page.mouse.move(at(0, 0).x, at(0, 0).y);
  await page.mouse.down();
  await page.mouse.move(at(15, 0).x, at(15, 0).y);
  await page.mouse.up();

  await choose('Colour 2');
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', at(3, 15));
  for (const y of [12, 8, 4, 1]) await touch('touchMove', at(3, y));
  await touch('touchEnd');
  expect(await grid.boundingBox()).toEqual(box);

  await choose('Colour 3');
  await choose('Fill');
  await page.touchscreen.tap(at(0, 5).x, at(0, 5).y);
  await page.touchscreen.tap(at(9, 9).x, at(9, 9).y);
  await button(page, 'Undo').click();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.evaluate(() => history.back());
  await expectAccessible(page);
  await button(page, 'Keep editing').click();

  await page.context().setOffline(true);
  await button(page, 'Save avatar').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(page).toHaveURL(/\/me$/);
  const saved = '7'.repeat(16) + '2221000000000000'.repeat(15);
  expect((await user.me()).avatar.pixels).toBe(saved);

  await button(page, 'Edit avatar').click();
  await grid.click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(grid).toBeHidden();
  await expect(page).toHaveURL(/\/me$/);
  expect((await user.me()).avatar.pixels).toBe(saved);
});

test('the board pins your row and follows your settings, until you delete the account', async ({
  server,
  phone,
}) => {
  const [user, rival] = [await server.signUp(), await server.signUp({ handle: 'rival' })];
  await scanNewPlaces(server, rival, 2);
  server.clock.advance(6 * HOUR);
  await scanNewPlaces(server, user, 1);
  const page = await phone({ as: user, path: 'leaderboard', viewport: SMALL_PHONE });
  const open = (name) => page.getByRole('tab', { name }).click();
  const mine = page.getByRole('group', { name: 'Your row' });
  await expect(mine).toHaveText('2You15 XP');
  await expect(page.getByText('as of 00:00')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: '@rival' }).click();
  await button(page, 'Block').click();
  await expect(page.getByText('They are not told')).toBeVisible();
  await button(page, 'Block').click();
  await expect(mine).toHaveText('1You15 XP');

  await open('Me');
  await page.getByRole('switch', { name: 'Hide from the leaderboard' }).click();
  await button(page, 'Blocked people').click();
  await button(page, 'Unblock @rival').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Name and handle').click();
  await textbox(page, 'Handle').fill('@Rival');
  await button(page, 'Save').click();
  await expect(textbox(page, 'Handle')).toHaveAttribute('aria-invalid', 'true');
  await textbox(page, 'Handle').fill('leaver');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: 'Home city' }).click();
  await page.getByRole('radio', { name: 'Goa' }).click();
  await open('Leaderboard');
  await expect(page.getByRole('heading', { name: 'Goa leaderboard' })).toBeVisible();
  await expect(mine).toContainText('Hidden from the board');
  expect(await user.me()).toMatchObject({ handle: 'leaver', city: 'GOA', hiddenFromBoard: true });

  await open('Me');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await button(page, 'I have an account').click();
  expect((await user.get('/me')).status).toBe(401);
  await button(page, 'What is stored, and why').click();
  await expect(page.getByRole('heading', { name: 'Never a picture' })).toBeVisible();
  await expectAccessible(page);
});
