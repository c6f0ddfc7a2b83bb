import { clickButton } from './harness/controls.js';
import { expect, expectAccessible, test } from './harness/index.js';
import {
  addItineraryItems,
  dragItem,
  getDayTitles,
  getStoredDayTitles,
} from './harness/itinerary.js';

test('acceptance 3: an item dragged to day 2 stays there after a reload', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana', 'Ben');
  const tripId = await api.createTrip(ana, { members: [ben], dayCount: 3 });
  await addItineraryItems(ana, tripId, [
    ['Castle', 'Tram'],
    ['Market', 'Fado'],
  ]);
  const page = await openApp(ana, { path: `/trips/${tripId}` });

  await dragItem(page, 'Castle', 'Market');
  // Another member's edits arrive in mid-drag. The new title shows that both have been received.
  await addItineraryItems(ben, tripId, [['Lunch']]);
  await ben.pushMutation(tripId, 'updateTrip', {
    changes: { title: 'Lisboa' },
    base: { title: 'Lisbon' },
  });
  await expect(page.getByRole('heading', { name: 'Lisboa' })).toBeVisible();
  await page.mouse.up();
  await expect(getDayTitles(page, 2)).toHaveText(['Market', 'Castle', 'Fado']);
  await expect(getDayTitles(page, 1)).toHaveText(['Tram', 'Lunch']);

  await dragItem(page, 'Fado', 'Market');
  await page.mouse.up();
  const expectedTitles = ['Fado', 'Market', 'Castle'];
  await expect.poll(() => getStoredDayTitles(api, tripId, 2)).toEqual(expectedTitles);
  await page.reload();
  await expect(getDayTitles(page, 2)).toHaveText(expectedTitles);
});

test('an item is added, edited, moved with buttons, deleted and restored', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { dayCount: 2 });
  await addItineraryItems(ana, tripId, [['Castle']]);
  const page = await openApp(ana, { path: `/trips/${tripId}` });

  await clickButton(page, 'Add to Day 1');
  await page.getByLabel('Title').fill('Dinner');
  await page.getByLabel('Time (optional)').fill('25:00');
  await clickButton(page, 'Add item');
  await expect(page.getByRole('alert')).toContainText('Enter a time such as');
  await expectAccessible(page);
  await page.getByLabel('Time (optional)').fill('9:30 pm');
  await clickButton(page, 'Close');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Add item');

  await clickButton(page, 'Dinner, 21:30');
  await clickButton(page, 'Edit');
  await page.getByLabel('Title').fill('Fado');
  await clickButton(page, 'Save');

  await clickButton(page, 'Fado, 21:30');
  await clickButton(page, 'Move');
  await clickButton(page, 'Move up');
  await expect(getDayTitles(page, 1)).toHaveText(['Fado', 'Castle']);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Day 2/ })
    .click();
  await expect(getDayTitles(page, 2)).toHaveText(['Fado']);

  await clickButton(page, 'Castle');
  await clickButton(page, 'Delete');
  await expect.poll(() => getStoredDayTitles(api, tripId, 1)).toEqual([]);
  await clickButton(page, 'Undo');
  await expect.poll(() => getStoredDayTitles(api, tripId, 1)).toEqual(['Castle']);
  await expectAccessible(page);
});
