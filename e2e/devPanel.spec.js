import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../dev/demoData/demoAccounts.js';
import { expect, setOffline, test } from './harness/index.js';

test('the dev panel switches to a demo account, which survives an offline reload', async ({
  api,
  openApp,
}) => {
  const demoAccount = { ...DEMO_ACCOUNTS.leo, password: DEMO_PASSWORD };
  await api.signIn(demoAccount).catch(() => api.createAccount(demoAccount));
  const page = await openApp(await api.createAccount(), { isPanelHidden: false });

  await page.getByRole('button', { name: 'Open the dev panel' }).click();
  await page.getByRole('button', { name: demoAccount.displayName }).click();
  await expect(page.getByText('Switch account')).toBeHidden();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(`@${demoAccount.handle}`).first()).toBeVisible();

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByText(`@${demoAccount.handle}`).first()).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
});
