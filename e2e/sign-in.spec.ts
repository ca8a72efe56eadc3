import { CITIES, DAY } from '@crowd/core';
import type { Page } from '@playwright/test';
import { ApiClient } from '../apps/server/src/testing/api-client';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { diskKeys } from './support/phone';
import { button, SMALL_PHONE, textbox } from './support/screen';

const EMAIL = 'new.person@example.com';

const exploreTab = (page: Page) => page.getByRole('tab', { name: 'Explore', selected: true });

async function enterBirthDate(page: Page, typed: string) {
  await textbox(page, 'Date of birth').fill(typed);
  await button(page, 'Continue').click();
}

async function askForCode(page: Page, email: string) {
  await textbox(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(textbox(page, 'Code')).toBeVisible();
}

async function fillProfile(page: Page, handle: string) {
  await textbox(page, 'Display name').fill('New Person');
  await textbox(page, 'Handle').fill(handle);
  await button(page, 'Start exploring').click();
}

test('acceptance 1: a 17-year-old is refused, by either way in, and no account is made', async ({
  server,
  phone,
}) => {
  const page = await phone({ viewport: SMALL_PHONE });
  // 18 tomorrow by the server's calendar, whatever the phone's says.
  const dayBeforeEighteen = '9 Jan 2009';
  await enterBirthDate(page, dayBeforeEighteen);
  await expect(page.getByText('You need to be 18 or over')).toBeVisible();
  await expectAccessible(page);
  expect(server.mail).toEqual([]);

  await button(page, 'I mistyped my birth date').click();
  await button(page, 'I have an account').click();
  await askForCode(page, EMAIL);
  await textbox(page, 'Code').fill(server.lastCodeFor(EMAIL));
  await expect(page.getByText(`${EMAIL} has no account yet`)).toBeVisible();
  await enterBirthDate(page, dayBeforeEighteen);
  await expect(page.getByText('You need to be 18 or over')).toBeVisible();

  await page.goto('onboarding/profile');
  await expect(textbox(page, 'Date of birth')).toBeVisible();
  expect(await server.context.db.selectFrom('users').select('id').execute()).toEqual([]);
});

test('a new person signs up through their mistakes, and stays signed in', async ({
  server,
  phone,
}) => {
  await server.signUp({ handle: 'taken' });
  const page = await phone({
    at: CITIES.BOM.centre,
    viewport: SMALL_PHONE,
    reducedMotion: 'reduce',
  });

  await enterBirthDate(page, '31/02/2000');
  await expect(page.getByRole('alert')).toContainText('That date doesn’t exist');
  await expectAccessible(page);
  await textbox(page, 'Date of birth').fill('08012009');
  await expect(page.getByText('8 January 2009')).toBeVisible();
  await button(page, 'Continue').click();

  await page.getByRole('radio', { name: 'Mumbai' }).click();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(button(page, 'Not now')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Allow location').click();

  await textbox(page, 'E-mail').fill('new.person@');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('like name@example.com');
  await expectAccessible(page);
  await askForCode(page, ' New.Person@Example.com ');

  const code = server.lastCodeFor(EMAIL);
  await textbox(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('Code not valid');
  await expectAccessible(page);
  await textbox(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await fillProfile(page, 'no');
  await expect(page.getByRole('alert')).toContainText('3 to 20');
  await fillProfile(page, 'Taken');
  await expect(page.getByRole('alert')).toContainText(/taken/i);
  await expectAccessible(page);
  await fillProfile(page, '@New_Person');
  await expect(exploreTab(page)).toBeVisible();

  await page.reload();
  await expect(exploreTab(page)).toBeVisible();
  await expect(page.getByText('Demo', { exact: true })).toHaveCount(0);
  const accounts = server.context.db.selectFrom('users').where('email', '=', EMAIL);
  expect(await accounts.select(['handle', 'city', 'birthDate']).execute()).toEqual([
    { handle: 'new_person', city: 'BOM', birthDate: '2009-01-08' },
  ]);
});

test('"I have an account" with a new address asks the missing questions, and no second code', async ({
  server,
  phone,
}) => {
  const page = await phone({ path: 'place/abc' });
  await button(page, 'I have an account').click();
  await askForCode(page, EMAIL);
  await textbox(page, 'Code').fill(server.lastCodeFor(EMAIL));
  await enterBirthDate(page, '1995-06-15');
  await page.getByRole('radio', { name: 'Goa' }).click();
  await button(page, 'Continue').click();
  await button(page, 'Not now').click();
  await fillProfile(page, 'new_person');
  await expect(exploreTab(page)).toBeVisible();
  expect(server.mail).toHaveLength(1);
});

test('an expired session leads to sign-in, where an unreachable server offers a retry', async ({
  server,
  phone,
}) => {
  const user = await server.signUp();
  server.clock.advance(400 * DAY);
  const page = await phone({ as: user });
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(textbox(page, 'E-mail')).toHaveValue(user.email);

  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await button(page, 'Retry').click();
  await expect(textbox(page, 'Code')).toBeVisible();
  await textbox(page, 'Code').fill(server.lastCodeFor(user.email));
  await expect(exploreTab(page)).toBeVisible();

  await test.step('a session ended on the server reaches an open app through its socket', async () => {
    const token = await page.evaluate((key) => localStorage.getItem(key), diskKeys.token);
    await page.getByRole('checkbox', { name: 'Pub' }).click();
    await new ApiClient(server, token).post('/auth/sign-out');
    await expect(page.getByText('Your session has ended')).toBeVisible();
    await button(page, 'Back').click();
    await expect(textbox(page, 'Date of birth')).toBeVisible();
  });

  await test.step('the next person does not inherit the filters', async () => {
    const { email } = await server.signUp();
    await button(page, 'I have an account').click();
    await askForCode(page, email);
    await textbox(page, 'Code').fill(server.lastCodeFor(email));
    await expect(page.getByRole('checkbox', { name: 'Pub' })).not.toBeChecked();
  });
});
