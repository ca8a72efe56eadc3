import { MINUTE, offsetByMetres } from '@crowd/core';
import { befriend, TestPlan } from '../apps/server/src/testing/social';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { walkTo } from './support/phone';

const SMALL = { width: 320, height: 568 };

const signUp = (server, ...names) =>
  Promise.all(names.map((displayName) => server.signUp({ displayName })));
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 8: a promoted friend changes the time, the others hear, and a member has no edit control', async ({
  server,
  phone,
}) => {
  const [asha, bilal, chitra] = await signUp(server, 'Asha', 'Bilal', 'Chitra');
  const cafe = await server.addPlace({ name: 'Corner Test Café' });
  const pub = await server.addPlace({ name: 'Zyxt Test Pub', category: 'pub' });
  const plan = await TestPlan.make(server, { owner: asha, places: [cafe], going: [bilal, chitra] });
  await asha.patch(plan.path, { startAt: '2027-01-08T20:00:00+05:30' });
  const path = `plan/${plan.id}`;
  const a = await phone({ as: asha, path });
  const b = await phone({ as: bilal, path, viewport: SMALL });
  const c = await phone({ as: chitra, path });

  await button(a, 'Bilal Going').click();
  await a.getByRole('button', { name: 'Make co-owner' }).click();
  await expect(c.getByText('Co-owner · Going')).toBeVisible();
  await expect(b.getByRole('alert')).toContainText('You are now a co-owner');
  await button(b, 'Change time').click();
  await button(b, 'An hour later').click();
  await button(b, '15 minutes later').click();
  await expectAccessible(b);

  await b.context().setOffline(true);
  await button(b, 'Save').click();
  await expect(button(b, 'Retry').last()).toBeVisible();
  await b.context().setOffline(false);
  await button(b, 'Retry').last().click();

  for (const page of [a, c]) await expect(page.getByRole('alert')).toContainText('new time');
  for (const page of [a, b, c]) {
    await expect(page.getByRole('heading', { name: 'Today, 21:15' })).toBeVisible();
  }
  await button(c, 'Bilal Co-owner · Going').click();
  await expect(button(c, 'Block')).toBeVisible();
  await expect(c.getByText(/^(Change time|Edit|Invite|Cancel plan|Remove from plan)$/)).toHaveCount(
    0,
  );
  await button(c, 'Close').click();

  await test.step('of two edits at once, the later is refused and its editor sees the first', async () => {
    await button(a, 'Change time').click();
    await button(a, 'A day later').click();
    await button(b, 'Edit venues').click();
    await b.getByLabel('Add a venue').fill('zyxt');
    await b.getByRole('button', { name: pub.name }).click();
    await button(b, `Move ${pub.name} earlier`).click();
    await expectAccessible(b);
    await button(b, 'Save').click();
    await expect(a.getByRole('alert').last()).toContainText('new venues');

    await button(a, 'Save').click();
    await expect(a.getByRole('alert').last()).toContainText('Someone has just changed this plan');
    await expect(a.getByRole('button', { name: pub.name })).toBeVisible();
    expect(await plan.seenBy(chitra)).toMatchObject({ version: 4, placeIds: [pub.id, cafe.id] });
  });

  await button(a, 'Leave plan').click();
  await expect(a.getByText('Bilal will become the owner.')).toBeVisible();
  await button(a, 'Leave').click();
  await expect(a.getByText('No plans yet')).toBeVisible();
  await expect(button(c, 'Bilal Owner · Going')).toBeVisible();
  await expectAccessible(b);
});

test('acceptance 9: two people come within 75 m, both show as arrived, and both see "You made it"', async ({
  server,
  phone,
  passTime,
}) => {
  const [asha, bilal] = await signUp(server, 'Asha', 'Bilal');
  await befriend(asha, bilal);
  const cafe = await server.addPlace({ name: 'Corner Test Café' });
  const start = { at: offsetByMetres(cafe, 400), path: `place/${cafe.id}` };
  const a = await phone({ ...start, as: asha, viewport: SMALL });
  const b = await phone({ ...start, as: bilal });
  const readings = [];
  for (const page of [a, b]) {
    page.on('request', (sent) => /arrival$/.test(sent.url()) && readings.push(sent.postDataJSON()));
  }

  await button(a, 'Make plan').click();
  await a.getByRole('checkbox', { name: 'Bilal' }).click();
  await expectAccessible(a);
  await a.getByRole('dialog').getByRole('button', { name: 'Make plan' }).click();
  await button(b, 'Open').click();
  await expect(button(a, '“I’m here” opens at 19:15')).toBeDisabled();
  await button(a, 'Share').click();
  await expect(button(a, 'Share')).toBeHidden();
  await button(b, 'Going').click();
  await expect(button(a, 'Bilal Going')).toBeVisible();
  await button(b, 'Back').click();

  await passTime(15 * MINUTE);
  await walkTo(a, offsetByMetres(cafe, 70));
  await expect(b.getByText('Owner · Arrived').first()).toBeVisible();
  await walkTo(b, offsetByMetres(cafe, 80));
  await button(b, 'I’m here').click();
  await expect(b.getByRole('alert')).toContainText('Get within 75 m');
  await expect(b.getByRole('heading', { name: 'You made it' })).toBeHidden();

  await walkTo(b, offsetByMetres(cafe, 70));
  await button(b, 'I’m here').click();
  for (const page of [a, b]) {
    await expect(page.getByRole('heading', { name: 'You made it' })).toBeVisible();
    await expect(page.getByText(/Arrived$/).filter({ visible: true })).toHaveCount(2);
  }
  await expectAccessible(b);
  expect(readings.map(({ manual }) => manual)).toEqual([false, true]);
});

test('a venue that someone else adds finds nobody until they have opened the plan', async ({
  server,
  phone,
}) => {
  const [asha, bilal] = await signUp(server, 'Asha', 'Bilal');
  const [cafe, gym] = [await server.addPlace(), await server.addPlace()];
  const plan = await TestPlan.make(server, { owner: asha, places: [cafe], going: [bilal] });
  await bilal.patch('/me', { shareLocation: true });
  const b = await phone({ as: bilal, at: gym, path: `plan/${plan.id}` });
  await b.getByRole('button', { name: cafe.name }).click();
  await expect(b.getByRole('heading', { name: 'Your crew' })).toBeVisible();

  const refreshed = b.waitForResponse(/\/plans$/);
  await asha.patch(plan.path, { placeIds: [cafe.id, gym.id] });
  await refreshed;
  await expect(b.getByRole('alert')).toContainText('new venues');
  expect((await bilal.get('/plans')).body.plans[0].unseenPlaceIds).toEqual([gym.id]);
  expect(await plan.statuses(asha, bilal)).toEqual(['going']);

  await button(b, 'Open').click();
  await expect.poll(() => plan.statuses(asha, bilal)).toEqual(['arrived']);
});
