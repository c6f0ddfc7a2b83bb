import { clickButton, getTextbox } from './harness/controls.js';
import { expect, expectAccessible, test } from './harness/index.js';

const getBookingsPath = (tripId) => `/trips/${tripId}?tab=bookings`;
const getCards = (page) => page.getByTestId('booking-card');

async function openBookingForm(page, typeName) {
  await clickButton(page, 'Add booking');
  await clickButton(page, new RegExp(`^${typeName}`));
}

async function chooseAirport(page, label, query, iataCode) {
  await clickButton(page, label);
  await getTextbox(page, 'Search airports').fill(query);
  await clickButton(page, new RegExp(`, ${iataCode} ·`));
}

test('a flight across the date line reads the same for a member in another zone', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana', 'Ben');
  const tripId = await api.createTrip(ana, { members: [ben], startDate: '2027-04-09' });
  const path = getBookingsPath(tripId);
  const [anaPage, benPage] = await Promise.all([
    openApp(ana, { path, timezoneId: 'Asia/Tokyo' }),
    openApp(ben, { path, timezoneId: 'Europe/Berlin' }),
  ]);

  await openBookingForm(anaPage, 'Flight');
  await chooseAirport(anaPage, 'From', 'auckland', 'AKL');
  await chooseAirport(anaPage, 'To', 'rar', 'RAR');
  await anaPage.getByLabel('Departure date').fill('2027-04-10');
  await getTextbox(anaPage, 'Departure time').fill('9');
  await getTextbox(anaPage, 'Arrival time').fill('3 pm');
  await expect(anaPage.getByText('Arrives Fri 9 Apr, 15:00 · 4 h · −1 day')).toBeVisible();
  await getTextbox(anaPage, 'Flight number').fill('nz 940');
  await getTextbox(anaPage, 'Confirmation code').fill('K7Q2XD');
  await expectAccessible(anaPage);
  await clickButton(anaPage, 'Save');

  await expect(getCards(benPage)).toHaveText(/NZ940.*09:00.*Sat 10 Apr.*4 h.*−1 day.*15:00/);
  await expectAccessible(benPage);
  await clickButton(benPage, 'Copy confirmation code K7Q2XD');
  await expect.poll(() => benPage.evaluate(() => navigator.clipboard.readText())).toBe('K7Q2XD');

  await test.step('it is on its itinerary day, where it can be edited', async () => {
    await benPage.getByRole('tab', { name: 'Itinerary' }).click();
    await benPage.getByTestId('booking-on-2027-04-10').click();
    await clickButton(benPage, 'Edit');
    await getTextbox(benPage, 'Airline').fill('Air New Zealand');
    await clickButton(benPage, 'Save');
    await expect(getCards(anaPage)).toHaveText(/Air New Zealand.*09:00.*Sat 10 Apr.*15:00/);
  });

  await test.step('deleting it can be undone', async () => {
    await anaPage.getByText('Auckland to Rarotonga', { exact: true }).click();
    await clickButton(anaPage, 'Delete');
    await expect(benPage.getByTestId('booking-on-2027-04-10')).toHaveCount(0);
    await clickButton(anaPage, 'Undo');
    await expect(benPage.getByTestId('booking-on-2027-04-10')).toBeVisible();
  });
});

test('a link is refused until it is a web address, and then opens', async ({ api, openApp }) => {
  const [ana] = await api.createAccounts('Ana');
  const page = await openApp(ana, { path: getBookingsPath(await api.createTrip(ana)) });
  await page.context().route('https://example.com/**', (route) => route.fulfill({ body: 'Guide' }));

  await expect(page.getByText('No bookings yet')).toBeVisible();
  await openBookingForm(page, 'Link');
  await getTextbox(page, 'Title').fill('City guide');
  await getTextbox(page, 'Link').fill('javascript:alert(1)');
  await clickButton(page, 'Save');
  await expect(page.getByText('Enter a web address')).toBeVisible();
  await getTextbox(page, 'Link').fill('example.com/a');
  await clickButton(page, 'Save');

  const [browserPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getCards(page).getByText('City guide').click(),
  ]);
  await expect(browserPage).toHaveURL('https://example.com/a');
});
