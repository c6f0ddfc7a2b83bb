import { clickButton } from './harness/controls.js';
import { expect, expectAccessible, setOffline, test } from './harness/index.js';

const getItem = (page, name) => page.getByRole('checkbox', { name });
const getOption = (page, name) => page.getByRole('radio', { name, exact: true });
const getPackingPath = (tripId) => `/trips/${tripId}?tab=packing`;

async function enterItem(page, text) {
  await page.getByLabel('New packing item').fill(text);
  await page.getByLabel('New packing item').press('Enter');
}

async function addItemWithOption(page, name, optionName) {
  await page.getByLabel('New packing item').fill(name);
  await clickButton(page, 'Add with details');
  await getOption(page, optionName).click();
  await clickButton(page, 'Add item');
  await expect(getItem(page, name)).toBeVisible();
}

test('acceptance 4: a tick reaches the other member, attributed, within 3 s', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana', 'Ben');
  const path = getPackingPath(await api.createTrip(ana, { members: [ben] }));
  const [anaPage, benPage] = await Promise.all([openApp(ana, { path }), openApp(ben, { path })]);

  await addItemWithOption(anaPage, 'Tent', 'Ben');
  await expect(getItem(benPage, 'Tent')).toContainText('Assigned to you');
  await getItem(anaPage, 'Tent').click();
  await expect(getItem(benPage, 'Tent, Packed by Ana')).toBeChecked({ timeout: 3000 });

  await test.step('private items stay hidden, and each ticks an item for everyone', async () => {
    await addItemWithOption(anaPage, 'Surprise gift', 'Only me');
    await addItemWithOption(anaPage, 'Passport', 'Everyone');
    await getItem(benPage, 'Passport').click();
    await expect(getItem(anaPage, 'Passport, 1 of 2 packed')).not.toBeChecked();
    await expect(getItem(benPage, 'Surprise gift')).toHaveCount(0);
    const groupProgress = benPage.getByRole('progressbar', { name: 'Group' });
    await expect(groupProgress).toHaveAttribute('aria-valuenow', '50');
    await expectAccessible(anaPage);
  });

  await test.step('a deleted private item can be restored', async () => {
    await getItem(anaPage, 'Surprise gift').click();
    await clickButton(anaPage, 'Edit Surprise gift');
    await clickButton(anaPage, 'Delete');
    await expect(getItem(anaPage, 'Surprise gift')).toHaveCount(0);
    await clickButton(anaPage, 'Undo');
    await expect(getItem(anaPage, 'Surprise gift, Only you')).toBeChecked();
  });
});

test('a solo traveller packs offline, with no group controls', async ({ api, openApp }) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { type: 'solo' });
  const page = await openApp(ana, { path: getPackingPath(tripId) });
  await clickButton(page, 'Add the essentials');
  await expect(getItem(page, 'Socks, ×5')).toBeVisible();
  await clickButton(page, 'Undo');
  await expect(page.getByText('Nothing to pack yet')).toBeVisible();
  await setOffline(page, true);

  await enterItem(page, '100 x Socks');
  await expect(page.getByText('A quantity is a whole number from 1 to 99.')).toBeVisible();
  await expect(page.getByLabel('New packing item')).toHaveValue('100 x Socks');
  await enterItem(page, '3 x Socks');
  await enterItem(page, ' socks ');
  await expect(page.getByText('“Socks” is already on the list.')).toBeVisible();
  await getItem(page, 'Socks, ×3').click();

  await clickButton(page, 'Edit Socks');
  await clickButton(page, 'Increase Quantity');
  await expect(page.getByText('Who packs it?')).toHaveCount(0);
  await getOption(page, 'New category').click();
  await page.getByLabel('Category name').fill('Hiking');
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Hiking' })).toBeVisible();

  await clickButton(page, 'Edit Socks');
  await clickButton(page, 'Delete');
  await expect(page.getByText('Nothing to pack yet')).toBeVisible();
  await clickButton(page, 'Undo');
  await setOffline(page, false);
  await expect
    .poll(() => api.getDocuments(`trips/${tripId}/packingItems`))
    .toMatchObject([{ name: 'Socks', quantity: 4, category: 'Hiking', packed: true }]);
});
