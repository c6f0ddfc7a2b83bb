import { LISBON_LEG } from '@roamfold/domain/testing';
import { clickButton, getTextbox, openTripMenuEntry } from './harness/controls.js';
import { expect, expectAccessible, setOffline, test } from './harness/index.js';
import { expectSaveStatus } from './harness/liveEditing.js';

/** 58 days, across the end of southern daylight saving time and the date line. */
const DAY_COUNTS_BY_STOP = {
  Bangkok: 7,
  'Siem Reap': 5,
  Hanoi: 7,
  Singapore: 3,
  Bali: 8,
  Sydney: 6,
  Auckland: 4,
  Rarotonga: 8,
  'Los Angeles': 10,
};

async function chooseBestMatch(page, buttonName, query) {
  await clickButton(page, buttonName);
  const searchBox = getTextbox(page, /^Search/);
  await searchBox.fill(query);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${query}`) })
    .first()
    .click();
  await expect(searchBox).toBeHidden();
}

async function addDays(page, stopName, clickCount) {
  const button = page.getByRole('button', { name: `Increase days in ${stopName}` });
  if (clickCount > 0) await button.click({ clickCount });
}

test('a 58-day journey is built, flown across the date line, extended and continued', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createAccount(), {
    path: '/trips/new',
    timezoneId: 'Pacific/Kiritimati',
  });
  await page.getByRole('radio', { name: 'Major journey' }).click();
  await page.getByLabel('Start date').fill('2038-03-01');
  for (const [stopName, dayCount] of Object.entries(DAY_COUNTS_BY_STOP)) {
    await chooseBestMatch(page, 'Add a stop', stopName);
    await addDays(page, stopName, dayCount - 3);
  }
  await expect(page.getByTestId('route-total')).toHaveText('58 days, 1 Mar – 27 Apr 2038');
  await expectAccessible(page);
  await clickButton(page, 'Create trip');

  await page.getByRole('tab', { name: 'Bookings' }).click();
  await clickButton(page, 'Add booking');
  await clickButton(page, /^Flight/);
  await chooseBestMatch(page, 'From', 'Auckland');
  await chooseBestMatch(page, 'To', 'Rarotonga');
  await page.getByLabel('Departure date').fill('2038-04-10');
  await getTextbox(page, 'Departure time').fill('09:00');
  await getTextbox(page, 'Arrival time').fill('15:00');
  await clickButton(page, 'Save');
  await expect(page.getByTestId('booking-card')).toHaveText(/4 h.*−1 day/);

  await openTripMenuEntry(page, 'Route and days');
  await addDays(page, 'Hanoi', 2);
  await expect(page.getByRole('button', { name: 'Add a stop' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Continue the journey' })).toBeVisible();
  await clickButton(page, 'Preview changes');
  await expect(page.getByRole('dialog')).toHaveText(/60 days.*no longer fit.*to Rarotonga/s);
  await clickButton(page, 'Replan');
  await expectSaveStatus(page, 'Saved');

  await openTripMenuEntry(page, 'Overview');
  await expect(page.getByText('9countries')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Continue the journey');
  await chooseBestMatch(page, 'Add a stop', 'San Francisco');
  await clickButton(page, 'Add this part');
  await expect(page.getByText('Next part added')).toBeVisible();
  await clickButton(page, 'San Francisco, 30 Apr – 2 May 2038 · 3 days');
  await expect(page.getByText('Part 2 · 30 Apr')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Bangkok to Los Angeles/ })).toHaveText(
    /1 Mar – 2 May 2038 · 63 days/,
  );
});

test('an offline edit follows its day through a replan, and members share tasks and checks', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana', 'Ben');
  const tripId = await api.createTrip(ana, {
    members: [ben],
    dayCount: 2,
    startDate: '2038-06-01',
  });
  const benPage = await openApp(ben, { path: `/trips/${tripId}` });
  await clickButton(benPage, 'Add to Day 2');
  await setOffline(benPage, true);
  await benPage.getByLabel('Title').fill('Sintra');
  await clickButton(benPage, 'Add item');

  const anaPage = await openApp(ana, { path: `/trips/${tripId}/route` });
  await clickButton(anaPage, 'Edit stop 1, Lisbon');
  await clickButton(anaPage, 'Insert a day before Wed 2 Jun');
  await expectAccessible(anaPage);
  await clickButton(anaPage, 'Done');
  await clickButton(anaPage, 'Preview changes');
  await clickButton(anaPage, 'Replan');
  await expectSaveStatus(anaPage, 'Saved');
  await setOffline(benPage, false);
  await expect(anaPage.getByTestId('day-3-item')).toContainText('Sintra');

  for (const page of [anaPage, benPage]) await openTripMenuEntry(page, 'Get ready');
  await clickButton(anaPage, 'Add task');
  await anaPage.getByRole('radio', { name: 'Visa' }).click();
  await anaPage.getByLabel('Due date').fill('2038-05-01');
  await anaPage.getByRole('radio', { name: 'Ben' }).click();
  await clickButton(anaPage, 'Save');
  await benPage.getByRole('checkbox', { name: 'Visa, Due Sat 1 May, Ben' }).click();
  await clickButton(benPage, 'Dismiss: Nowhere to stay in Lisbon');
  await expect(anaPage.getByRole('heading', { name: 'Dismissed' })).toBeVisible();
  await expect(anaPage.getByRole('checkbox')).toBeChecked();
  await expectAccessible(anaPage);
});

test('parts follow an undo in Activity, a full one leads on, and all are deleted at once', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { dayCount: 59, startDate: '2038-06-01' });
  const nextTripId = `${tripId}-next`;
  await ana.call('continueJourney', { tripId, nextTripId, legs: [{ ...LISBON_LEG, dayCount: 5 }] });
  const readNextStartDate = async () => (await api.getDocument(`trips/${nextTripId}`)).startDate;

  const page = await openApp(ana, { path: `/trips/${tripId}/route` });
  await addDays(page, 'Lisbon', 1);
  await clickButton(page, 'Add days to part 2');
  await clickButton(page, 'Replan');
  await expect(page.getByText('5 days, 31 Jul – 4 Aug 2038')).toBeVisible();
  await expect.poll(readNextStartDate).toBe('2038-07-31');

  await clickButton(page, 'Back');
  await openTripMenuEntry(page, 'Activity');
  await clickButton(page, /^Undo: replanned/);
  await expect.poll(readNextStartDate).toBe('2038-07-30');

  await clickButton(page, 'Back');
  await openTripMenuEntry(page, 'Trip settings');
  await clickButton(page, 'Delete part or journey');
  await clickButton(page, 'Delete the whole journey');
  await expect(page.getByText('Plan your first trip')).toBeVisible();
});
