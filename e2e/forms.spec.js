import { clickButton, clickButtonMatching, getTextbox } from './harness/controls.js';
import { expect, test } from './harness/index.js';

test('a long sheet keeps its submit button in view, and leaving a form asks first', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  await api.createTrip(ana, { dayCount: 1 });
  const page = await openApp(ana);
  await clickButtonMatching(page, /^Lisbon/);

  await clickButton(page, 'Add to Day 1');
  const submitButton = page.getByRole('button', { name: 'Add item' });
  await expect(submitButton).toBeInViewport({ ratio: 1 });
  // The height that a keyboard leaves.
  await page.setViewportSize({ width: 320, height: 320 });
  await expect(submitButton).toBeInViewport({ ratio: 1 });
  const noteInput = getTextbox(page, 'Note (optional)');
  await noteInput.click();
  await noteInput.fill('Book a table');
  await expect(submitButton).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });

  await page.evaluate(() => history.back());
  await clickButton(page, 'Keep editing');
  await expect(noteInput).toHaveValue('Book a table');
  await getTextbox(page, 'Title').fill('Dinner');
  await submitButton.click();

  await clickButton(page, 'Invite');
  await getTextbox(page, 'Invite by handle').fill('ben');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await expect(page.getByText('Book a table')).toBeVisible();

  await page.goto('/settings/delete-account');
  await getTextbox(page, 'Password').fill('a password');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(getTextbox(page, 'Password')).toHaveValue('a password');
});
