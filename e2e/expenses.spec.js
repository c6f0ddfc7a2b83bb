import { clickButton, getTextbox } from './harness/controls.js';
import { expect, expectAccessible, setOffline, test } from './harness/index.js';

test('members split expenses in two currencies, one of them offline, and settle up', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana', 'Ben');
  const path = `/trips/${await api.createTrip(ana, { members: [ben] })}/expenses`;
  const [anaPage, benPage] = [await openApp(ana, { path }), await openApp(ben, { path })];

  await clickButton(anaPage, 'Budget');
  await getTextbox(anaPage, 'Budget (optional)').fill('1.000');
  await clickButton(anaPage, 'Save');
  await expect(anaPage.getByText('Do you mean 1000 or 1.00?')).toBeVisible();
  await getTextbox(anaPage, 'Budget (optional)').fill('100');
  await clickButton(anaPage, 'Save');

  await setOffline(anaPage, true);
  await clickButton(anaPage, 'Add expense');
  await getTextbox(anaPage, 'Amount').fill('5,000');
  await getTextbox(anaPage, 'Currency').fill('jpy');
  await getTextbox(anaPage, 'Rate: EUR for 1 JPY').fill('0,006');
  await getTextbox(anaPage, 'What for?').fill('Sushi');
  await expectAccessible(anaPage);
  await clickButton(anaPage, 'Save');
  await setOffline(anaPage, false);
  await expect(benPage.getByText('Your share is €15.00')).toBeVisible();

  await clickButton(benPage, 'Add expense');
  await getTextbox(benPage, 'Currency').fill('JPY');
  await expect(getTextbox(benPage, 'Rate: EUR for 1 JPY')).toHaveValue('0.006');
  await getTextbox(benPage, 'Currency').fill('EUR');
  await getTextbox(benPage, 'Amount').fill('12,50');
  await getTextbox(benPage, 'What for?').fill('Pastries');
  await benPage.getByRole('radio', { name: 'Exact' }).click();
  await getTextbox(benPage, 'Part for Ana').fill('10');
  await clickButton(benPage, 'Save');
  await expect(benPage.getByText('These add up to €10.00, not €12.50.')).toBeVisible();
  await getTextbox(benPage, 'Part for Me').fill('2.5');
  await clickButton(benPage, 'Save');
  await expect(anaPage.getByText('€57.50 left of the budget')).toBeVisible();
  await expectAccessible(anaPage);

  for (const page of [anaPage, benPage]) await page.getByRole('tab', { name: 'Balances' }).click();
  await expect(benPage.getByText('€5.00 to pay')).toBeVisible();
  await expectAccessible(benPage);
  await clickButton(benPage, 'Mark paid: You → Ana');
  await clickButton(benPage, 'Save');
  await expect(anaPage.getByText('Everyone is settled up')).toBeVisible();
});
