import { randomUUID } from 'node:crypto';
import { clickButton, getTextbox } from './harness/controls.js';
import { allowPageErrors, expect, expectAccessible, test } from './harness/index.js';

test('a user mutes a notification, changes the password and deletes the account', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana Silva', 'Ben Okafor');
  await api.createTrip(ana, { title: 'Porto weekend', members: [ben] });
  const tripId = await api.createTrip(ben, { members: [ana] });
  const fields = { text: 'Sunset', takenAt: '2027-06-01T20:00', timezone: 'UTC' };
  await ana.pushMutation(tripId, 'createJournalEntry', { id: 'entry', fields });
  const page = await openApp(ana, { path: '/settings/notifications' });
  allowPageErrors(page, /status of 400/);

  const pollSwitch = page.getByRole('switch', { name: 'New polls' });
  await pollSwitch.uncheck();
  await expect
    .poll(() => api.getDocument(`users/${ana.userId}/private/settings`))
    .toEqual({ id: 'settings', mutedNotificationKinds: ['tripPoll'] });
  await page.reload();
  await expect(pollSwitch).not.toBeChecked();
  await expectAccessible(page);
  await clickButton(page, 'Back');
  await expectAccessible(page);
  await clickButton(page, 'Privacy');
  await expect(page.getByRole('heading', { name: 'What you publish' })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Back');

  await clickButton(page, 'Change password');
  await getTextbox(page, 'Current password').fill(ana.password);
  await getTextbox(page, 'New password').fill('a new password');
  await clickButton(page, 'Save password');
  await expect(page).toHaveURL(/\/settings$/);

  await clickButton(page, 'Delete account');
  await expect(page.getByRole('button', { name: /Porto weekend.*new owner/ })).toBeVisible();
  await getTextbox(page, 'Password').fill(ana.password);
  await clickButton(page, 'Delete my account');
  await expect(page.getByText('That isn’t your current password.')).toBeVisible();
  await expectAccessible(page);
  await getTextbox(page, 'Password').fill('a new password');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await expect(page).toHaveURL(/\/sign-in$/);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).not.toMatch(new RegExp(`Porto|Lisbon|${ana.handle}`));

  const benPage = await openApp(ben, { path: `/trips/${tripId}` });
  await benPage.getByRole('tab', { name: 'Journal' }).click();
  await expect(benPage.getByText('Sunset')).toBeVisible();
  await expect(benPage.getByText('Former member')).toBeVisible();
});

test('an Apple user signs up without a password and deletes the account', async ({ openApp }) => {
  const page = await openApp(null, { path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Continue with Apple');
  await getTextbox(page, 'Display name').fill('Ana Silva');
  await getTextbox(page, 'Handle').fill(`ana_${randomUUID().slice(0, 8)}`);
  await clickButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Blocked accounts' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change password' })).toBeHidden();
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await expect(page).toHaveURL(/\/sign-in$/);
});
