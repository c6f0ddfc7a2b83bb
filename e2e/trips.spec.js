import { clickButton, openTripMenuEntry } from './harness/controls.js';
import { expect, expectAccessible, test } from './harness/index.js';
import { addItineraryItems, getDayTitles, getStoredDayTitles } from './harness/itinerary.js';

async function openTripSettings(page) {
  await openTripMenuEntry(page, 'Trip settings');
}

test('acceptance 1: a new account creates a trip with 3 empty days', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount(), { timezoneId: 'Asia/Kolkata' });
  await expect(page.getByText('Plan your first trip')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Create a trip');

  await clickButton(page, 'Destination');
  await page.getByLabel('Search places').fill('Lisboa');
  await page
    .getByRole('button', { name: /^Lisbon/ })
    .first()
    .click();
  await page.getByLabel('Start date').fill('2027-03-01');
  await page.getByLabel('End date').fill('2027-04-30');
  await clickButton(page, 'Create trip');
  await expect(page.getByRole('alert')).toHaveText([
    'A trip can last up to 60 days.',
    /Check the marked fields above/,
  ]);
  await expectAccessible(page);
  await page.getByLabel('End date').fill('2027-03-03');
  await clickButton(page, 'Create trip');

  await expect(page.getByRole('heading', { name: /^Day \d+$/ })).toHaveText([
    'Day 1',
    'Day 2',
    'Day 3',
  ]);
  await expect(page.getByText('No plans yet')).toHaveCount(3);
  const tripPath = new URL(page.url()).pathname.slice(1);
  await expect
    .poll(() => api.getDocument(tripPath))
    .toMatchObject({ startDate: '2027-03-01', endDate: '2027-03-03', timezone: 'Europe/Lisbon' });
});

test('acceptance 12: shortening 5 days to 3 moves the later items to day 3', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { startDate: '2027-06-01', dayCount: 5 });
  await addItineraryItems(ana, tripId, [['A'], ['B'], ['C'], ['D'], ['E']]);
  const page = await openApp(ana, { path: `/trips/${tripId}`, timezoneId: 'America/Los_Angeles' });
  await expect(page.getByText('Tue 1 Jun', { exact: true })).toBeVisible();

  await openTripSettings(page);
  await page.getByLabel('End date').fill('2027-06-03');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('2 items will move to Day 3');
  await clickButton(page, 'Shorten trip');

  await expect(getDayTitles(page, 3)).toHaveText(['C', 'D', 'E']);
  await expect(page.getByRole('heading', { name: /^Day \d+$/ })).toHaveCount(3);
  await expect.poll(() => getStoredDayTitles(api, tripId, 3)).toEqual(['C', 'D', 'E']);
});

test('an earlier start can keep the plan on its dates, and the owner deletes the trip', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { startDate: '2027-06-10', dayCount: 5 });
  await addItineraryItems(ana, tripId, [[], ['Museum']]);
  const page = await openApp(ana, { path: `/trips/${tripId}/settings` });

  await page.getByLabel('Start date').fill('2027-06-09');
  await clickButton(page, 'Save');
  await clickButton(page, 'Keep its dates');
  await expect(getDayTitles(page, 3)).toHaveText(['Museum']);
  await expect
    .poll(() => api.getDocument(`trips/${tripId}`))
    .toMatchObject({ startDate: '2027-06-09' });

  await openTripSettings(page);
  await clickButton(page, 'Delete trip');
  await clickButton(page.getByRole('dialog'), 'Delete trip');
  await expect(page.getByText('Plan your first trip')).toBeVisible();
  await expect.poll(() => api.getDocuments(`trips/${tripId}/days`)).toEqual([]);
});
