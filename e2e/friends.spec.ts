import { HOUR, MINUTE } from '@crowd/core';
import { befriend, inboxOf } from '../apps/server/src/testing/social';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SMALL = { width: 320, height: 568 };

test('strangers become friends by handle, and one plans with the other in two taps', async ({
  server,
  phone,
  passTime,
}) => {
  const asha = await server.signUp({ handle: 'asha', displayName: 'Asha' });
  const bilal = await server.signUp({ handle: 'bilal', displayName: 'Bilal' });
  const nearest = await server.addPlace({ name: 'Corner Test Café' });
  const viewed = await server.addPlace({ name: 'Faraway Test Pub', city: 'GOA' });
  const a = await phone({ as: asha, at: nearest, path: 'friends' });
  const b = await phone({ as: bilal, path: 'friends', viewport: SMALL });

  await expect(a.getByText('Add friends by handle')).toBeVisible();
  await expect(a.getByText('No plans yet')).toBeVisible();
  await a.getByLabel('Search by handle').fill(' @BIL');
  await a.getByRole('button', { name: 'Add Bilal' }).click();
  await expect(a.getByText('Requested')).toBeVisible();
  await a.getByLabel('Search by handle').clear();
  await expect(b.getByRole('alert')).toContainText('Asha (@asha) wants to be friends');
  await expectAccessible(b);
  await b.getByRole('button', { name: 'Accept Asha' }).click();
  await b.getByRole('switch', { name: 'Free tonight' }).click();

  await test.step('a double tap at the nearest place makes one plan, and Undo cancels it', async () => {
    await a.getByRole('checkbox', { name: 'Bilal' }).click();
    await a.getByRole('button', { name: 'Plan at Corner Test Café' }).dblclick();
    await expect(a.getByRole('button', { name: 'Bilal Invited' })).toBeVisible();
    const { plans } = (await bilal.get('/plans')).body;
    expect(plans).toHaveLength(1);
    expect(Date.parse(plans[0].startAt) - server.clock.now()).toBeGreaterThan(29 * MINUTE);

    await a.getByRole('button', { name: 'Undo' }).click();
    await expect(a.getByText('No plans yet')).toBeVisible();
    await expect(b.getByText('No plans yet')).toBeVisible();
  });

  await test.step('the place last viewed comes first, in any city', async () => {
    await a.goto(`place/${viewed.id}`);
    await expect(a.getByRole('heading', { name: viewed.name })).toBeVisible();
    await a.goto('friends');
    await a.getByRole('checkbox', { name: 'Bilal' }).click();
    await a.getByRole('button', { name: `Plan at ${viewed.name}` }).click();
    await expect(a.getByText('Share your arrival automatically?')).toBeVisible();
    await a.getByRole('button', { name: 'Not now' }).click();
    await expect(a.getByText('Share your arrival automatically?')).toBeHidden();
    await server.count(viewed, 35);
    await expect(a.getByText('Packed · 35')).toBeVisible();

    await b.getByRole('button', { name: /You’re invited/ }).click();
    await b.getByRole('button', { name: 'Can’t' }).click();
    await expect(b.getByText('No plans yet')).toBeVisible();
    await expect(a.getByText('Not coming')).toBeVisible();
    await a.getByRole('button', { name: 'Invite', exact: true }).click();
    await a.getByRole('checkbox', { name: 'Bilal' }).click();
    await a.getByRole('button', { name: 'Send invitations' }).click();
    await expect(b.getByText('You’re invited')).toBeVisible();
  });

  await passTime(11 * HOUR);
  await expect(b.getByRole('switch', { name: 'Free tonight' })).not.toBeChecked();
});

test('a request is declined, a friend dropped, and a person reported and blocked', async ({
  server,
  phone,
}) => {
  const [me, asker, pest] = await Promise.all(
    ['me_', 'asker', 'pest'].map((handle) => server.signUp({ handle })),
  );
  await befriend(me, pest);
  await asker.post('/friends/requests', { handle: me.handle });
  const page = await phone({ as: me, path: 'friends', viewport: SMALL });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();

  await press('Decline asker');
  await expect(page.getByText('@asker', { exact: true })).toBeHidden();
  await press('pest @pest');
  await expectAccessible(page);
  await press('Unfriend');
  await press('Unfriend');
  await expect(page.getByText('Add friends by handle')).toBeVisible();

  await page.getByLabel('Search by handle').fill('pest');
  await press('pest @pest');
  await press('Report');
  await page.getByRole('radio', { name: 'Their avatar' }).click();
  await page.getByLabel('What is wrong?').fill('A rude drawing');
  await expectAccessible(page);
  await press('Send report');
  await expect(page.getByRole('alert')).toContainText('Report sent');
  await press('pest @pest');
  await press('Block');
  await press('Block');
  await expect(page.getByText('No handle starts like that')).toBeVisible();

  expect(await server.context.db.selectFrom('reports').selectAll().execute()).toMatchObject([
    { subjectId: pest.id, kind: 'avatar', note: 'A rude drawing' },
  ]);
  expect(await inboxOf(pest)).toEqual([]);
});
