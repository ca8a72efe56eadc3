import { HOUR, MINUTE } from '@crowd/core';
import { inboxOf } from '../apps/server/src/testing/social';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('acceptance 7: a watched place turns packed and says so once, and a second change within 2 hours is silent', async ({
  server,
  phone,
  passTime,
}) => {
  const [watcher, away] = await server.signUpMany(2);
  const cafe = await server.addPlace({ name: 'Corner Test Café' });
  await server.count(cafe, 28);
  await away.put(`/places/${cafe.id}/watch`);
  const page = await phone({ as: watcher, path: `place/${cafe.id}` });
  const toggle = page.getByRole('switch', { name: 'Watch' });

  await expect(toggle).toContainText('A closed app tells you when you next open it');
  await toggle.click();
  await expect(toggle).toBeEnabled();
  await expect(toggle).toBeChecked();
  await server.count(cafe, 38);
  await expect(page.getByRole('alert')).toContainText('Corner Test Café is packed');
  await expect(page.getByRole('alert')).toContainText('33 people counted');

  await passTime(35 * MINUTE);
  await server.count(cafe, 4);
  await expect(page.getByText('Quiet').first()).toBeVisible();
  expect(await inboxOf(watcher)).toHaveLength(1);

  await test.step('a closed app gets it on opening, and only then', async () => {
    const late = await phone({ as: away, path: 'friends', viewport: { width: 320, height: 568 } });
    await late.getByRole('alert').getByRole('button', { name: 'Open' }).click();
    await expect(late.getByRole('heading', { name: cafe.name })).toBeVisible();

    await late.goto('friends');
    await late.getByRole('button', { name: 'Inbox, 1 unread' }).click();
    await expect(late.getByRole('button', { name: /is packed.*New/ })).toBeVisible();
    await expect(late.getByRole('alert')).toHaveCount(0);
    await expectAccessible(late);
    await expect.poll(() => inboxOf(away)).toMatchObject([{ read: true }]);
  });

  await test.step('one that is sent during an outage comes with the reconnection', async () => {
    await page.routeWebSocket(/events/, (socket) => socket.close());
    await page.goto('friends');
    await expect(page.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible();
    await passTime(2 * HOUR);
    await server.count(cafe, 3);
    await page.routeWebSocket(/events/, (socket) => void socket.connectToServer());
    await expect(page.getByRole('alert')).toContainText('is quiet');
  });
});
