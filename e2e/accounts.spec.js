import { randomUUID } from 'node:crypto';
import { clickButton, getTextbox } from './harness/controls.js';
import { allowPageErrors, expect, expectAccessible, setOffline, test } from './harness/index.js';

test('a new user signs up, picks a free handle, stays signed in and signs out', async ({
  api,
  openApp,
}) => {
  const existingAccount = await api.createAccount();
  const handle = `Ana_${randomUUID().slice(0, 8)}`;
  const page = await openApp(null);
  allowPageErrors(page, /status of 400/);

  await clickButton(page, 'Create an account');
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await getTextbox(page, 'E-mail').fill(existingAccount.email);
  await getTextbox(page, 'Password').fill('a long password');
  await clickButton(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await expectAccessible(page);
  await getTextbox(page, 'E-mail').fill(` ${handle}@Example.com `);
  await clickButton(page, 'Create account');

  await getTextbox(page, 'Display name').fill('Ana Silva');
  await getTextbox(page, 'Handle').fill(existingAccount.handle.toUpperCase());
  await clickButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
  await getTextbox(page, 'Handle').fill(`@${handle}`);
  await clickButton(page, 'Continue');
  await expect(page.getByText('Plan your first trip')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(`@${handle}`)).toBeVisible();
  await clickButton(page, 'Settings');
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await expect(page).toHaveURL(/\/sign-in$/);
});

test('sign-in explains each failure, then opens the linked screen', async ({ api, openApp }) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana);
  const page = await openApp(null, { path: `/trips/${tripId}/settings` });
  allowPageErrors(page, /status of 400/);

  await clickButton(page, 'Forgot your password?');
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
  await getTextbox(page, 'E-mail').fill(ana.email);
  await clickButton(page, 'Send reset link');
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  await clickButton(page, 'Back to sign in');

  await getTextbox(page, 'Password').fill('not the password');
  await getTextbox(page, 'E-mail').fill(ana.email.toUpperCase());
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Wrong e-mail address or password.');

  await getTextbox(page, 'Password').fill(ana.password);
  await setOffline(page, true);
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Sign-in needs a connection.');
  await setOffline(page, false);
  await clickButton(page, 'Sign in');

  await expect(getTextbox(page, 'Title')).toHaveValue('Lisbon');
  await clickButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Itinerary' })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
});
