import { openAppPage } from '../dev/browser/appPages.js';
import { clickButton, getTextbox } from './harness/controls.js';
import { allowPageErrors, expect, setOffline, test } from './harness/index.js';
import { addItineraryItems, getDayTitles, getStoredDayTitles } from './harness/itinerary.js';
import { addItem, expectSaveStatus, openSharedTrip } from './harness/liveEditing.js';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function openOwnTrip({ api, openApp }) {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { dayCount: 2 });
  await addItineraryItems(ana, tripId, [['Castle']]);
  const page = await openApp(ana);
  await expect.poll(() => readStorage(page), 'the unopened trip is cached').toContain('tripHeader');
  await setOffline(page, true);
  await page.goto(`/trips/${tripId}`);
  await expect(getDayTitles(page, 1)).toHaveText(['Castle']);
  return { tripId, page };
}

test('acceptance 6: a booking added offline survives a restart and reaches the other member once', async ({
  api,
  openApp,
}) => {
  const { tripId, anaPage, benPage } = await openSharedTrip({ api, openApp });
  for (const page of [anaPage, benPage]) await page.getByRole('tab', { name: 'Bookings' }).click();
  await setOffline(anaPage, true);
  await clickButton(anaPage, 'Add booking');
  await anaPage.getByRole('button', { name: /^Lodging/ }).click();
  await getTextbox(anaPage, 'Name').fill('Casa Alfama');
  await anaPage.getByRole('button', { name: 'Save', exact: true }).dblclick();
  await expectSaveStatus(anaPage, 'Offline · 1 to send');

  // Two hours later the ID token has expired, and cannot be refreshed.
  await anaPage.clock.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  await anaPage.reload();
  await expect(anaPage.getByTestId('booking-card')).toContainText('Not sent yet');
  await setOffline(anaPage, false);
  await expect(benPage.getByTestId('booking-card')).toContainText('Casa Alfama');
  await expectSaveStatus(anaPage, 'Saved');
  expect(await api.getDocuments(`trips/${tripId}/bookings`)).toHaveLength(1);
});

test('a closed tab’s edits are sent once, also when responses are lost', async ({
  api,
  openApp,
}) => {
  const { tripId, page } = await openOwnTrip({ api, openApp });
  const secondPage = await openAppPage(page.context(), null, { path: `/trips/${tripId}` });
  await addItem(secondPage, 'Tram');
  await expectSaveStatus(secondPage, 'Offline · 1 to send');
  await addItem(page, 'Fado');
  await secondPage.close();
  await expectSaveStatus(page, 'Offline · 2 to send');

  allowPageErrors(page, /ERR_FAILED/);
  await page.route('**/pushMutations', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await setOffline(page, false);
  await expectSaveStatus(page, 'Saved');
  expect((await getStoredDayTitles(api, tripId, 1)).sort()).toEqual(['Castle', 'Fado', 'Tram']);
});

test('full storage is reported, and signing out warns of unsent edits and erases the rest', async ({
  api,
  openApp,
}) => {
  const { page } = await openOwnTrip({ api, openApp });
  allowPageErrors(page, /exceeded the quota/);
  await addItem(page, 'Tram');
  await page.evaluate(() => {
    for (let length = 2 ** 22; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.filler ?? '') + 'x'.repeat(length));
      } catch {
        // This length does not fit; a shorter one may.
      }
    }
  });
  await addItem(page, 'Fado');
  const storageWarning = page.getByRole('alert').filter({ hasText: 'storage is full' });
  await expect(storageWarning).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await expect(storageWarning).toBeHidden();

  await page.goto('/settings');
  await clickButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('2 changes not saved yet');
  await clickButton(page, 'Delete and sign out');
  await expect(page).toHaveURL(/\/sign-in$/);
  expect(await readStorage(page)).not.toMatch(/Lisbon|Castle|Tram/);
});
