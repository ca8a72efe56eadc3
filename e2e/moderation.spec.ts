import { offsetByMetres } from '@crowd/core';
import { signUpModerator } from '../apps/server/src/testing/moderation';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button, SMALL_PHONE, textbox } from './support/screen';

async function decide(page, verdict, reason) {
  await button(page, verdict).first().click();
  await textbox(page, 'Reason').fill(reason);
  await page.getByRole('dialog').getByRole('button', { name: verdict }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 10: a name fix changes nothing until a moderator approves it', async ({
  server,
  phone,
}) => {
  const place = await server.addPlace({ name: 'Old Sign' });
  const [user, moderator] = [await server.signUp(), await signUpModerator(server)];
  const page = await phone({ as: user, path: `place/${place.id}`, viewport: SMALL_PHONE });
  await page.getByRole('button', { name: 'Suggest fix' }).click();
  await textbox(page, 'The right name').fill('<b>Fresh</b> Paint');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use what I typed' }).click();
  await textbox(page, 'Note for the moderator (optional)').fill('Renamed last week');
  await button(page, 'Send for review').click();
  await expect(page.getByRole('heading', { name: 'Old Sign' })).toBeVisible();
  expect((await user.get(`/places/${place.id}`)).body.place.name).toBe('Old Sign');

  const desk = await phone({ as: moderator, path: 'me', viewport: SMALL_PHONE });
  await button(desk, 'Moderation').click();
  await expect(desk.getByRole('group', { name: 'Wrong name' })).toContainText(
    /CurrentOld SignProposed<b>Fresh<\/b> Paint.*Renamed last week/,
  );
  await expectAccessible(desk);
  await decide(desk, 'Approve', 'Saw the new sign');
  await expect(desk.getByText('Nothing is waiting')).toBeVisible();
  await expect(page.getByRole('heading', { name: '<b>Fresh</b> Paint' })).toBeVisible();

  await page.goto('moderation');
  await button(page, 'Your suggestions').click();
  await expect(page.getByText('Approved: Saw the new sign')).toBeVisible();
  await expect(page.getByText('Moderation')).toHaveCount(0);
  await expectAccessible(page);
});

test('a place is added where the user stands, and each queue can be cleared', async ({
  server,
  phone,
}) => {
  const place = await server.addPlace();
  const [user, other] = await server.signUpMany(2);
  const moderator = await signUpModerator(server);
  await server.count(place, 10, 12, 14);
  await user.scan(place, 90);
  await user.post('/reports', { userId: other.id, kind: 'avatar' });

  const at = offsetByMetres(place, 300);
  const page = await phone({ as: moderator, at, path: 'fix/new?name=Iron%20Attic' });
  await button(page, 'Send for review').click();
  await expect(page.getByText('Choose what kind of place it is').first()).toBeVisible();
  await page.getByRole('radio', { name: 'Gym' }).click();
  await expectAccessible(page);
  await button(page, 'Send for review').click();
  await expect(page.getByText('A moderator will review it')).toBeVisible();
  await button(page, 'Hide message').click();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.goto('moderation');
  await decide(page, 'Approve', 'It is there');
  const [added] = (await user.get('/places/search?city=BLR&q=Iron Attic')).body.places;
  expect(added).toMatchObject({ category: 'gym', lat: expect.closeTo(at.lat, 4) });

  await page.getByRole('radio', { name: 'People 1' }).click();
  await decide(page, 'Reset avatar', 'Not kind');
  expect((await other.me()).avatar.updatedAt).not.toBe(other.user.avatar.updatedAt);

  await page.getByRole('radio', { name: 'Scans 1' }).click();
  await expect(page.getByRole('group', { name: 'Flagged' })).toContainText(/10.*12.*14.*90/);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'All its counts' }).click();
  await expect(page.getByText('Counted')).toHaveCount(3);
  await expectAccessible(page);
  await decide(page, 'Void', 'Far too many');
  await expect(page.getByText('Voided', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});
