import { getRelativeDate } from '../dev/api/trips.js';
import { firebaseConfig } from '../dev/stackConfig.js';
import { clickButton, clickButtonMatching, getTextbox } from './harness/controls.js';
import { allowPageErrors, expect, expectAccessible, setOffline, test } from './harness/index.js';
import { addItineraryItems, getDayTitles } from './harness/itinerary.js';
import { choosePhotos, createPhotoFile, listPhotoWidths } from './harness/photos.js';

const UPLOAD_TIMEOUT = { timeout: 30_000 };

const listWidths = (count) => Array.from({ length: count }, (_, index) => 101 + index);
const createPhotoFiles = (count) =>
  Promise.all(listWidths(count).map((width) => createPhotoFile({ width })));
const getEntry = (page) => page.getByTestId('journal-entry');

async function openComposer({ api, openApp }, members = []) {
  const ana = await api.createAccount({ displayName: 'Ana' });
  const tripId = await api.createTrip(ana, { members });
  const path = `/trips/${tripId}?tab=journal`;
  const page = await openApp(ana, { path });
  await clickButton(page, 'New entry');
  await getTextbox(page, 'Your story').fill('A long day');
  const readEntries = () => api.getDocuments(`trips/${tripId}/journalEntries`);
  return { page, path, tripId, readEntries };
}

async function getChunkStatus(api, { idToken }, key) {
  const documentsUrl = `http://127.0.0.1:${api.ports.firestore}/v1/projects/${firebaseConfig.projectId}/databases/(default)/documents`;
  const headers = { authorization: `Bearer ${idToken}` };
  return (await fetch(`${documentsUrl}/media/${key}/chunks/full-0`, { headers })).status;
}

test('acceptance 7: without location permission, an entry is saved with a searched place', async ({
  api,
  openApp,
}) => {
  const { page, readEntries } = await openComposer({ api, openApp });
  await clickButton(page, 'Use my location');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await getTextbox(page, 'Search places').fill('sintra');
  await page
    .getByRole('button', { name: /^Sintra/ })
    .first()
    .click();
  await expectAccessible(page);
  await clickButton(page, 'Save entry');
  await expect(getEntry(page)).toContainText('Sintra');
  await expect.poll(readEntries).toMatchObject([{ placeName: 'Sintra', countryCode: 'PT' }]);

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 41.14961, longitude: -8.61099 });
  await clickButtonMatching(page, /^Entry options/);
  await clickButton(page, 'Edit');
  await clickButton(page, 'Clear Place');
  await clickButton(page, 'Use my location');
  await expect(page.getByRole('button', { name: 'Place: Porto' })).toBeVisible();
  await page.getByRole('radio', { name: 'Only me' }).click();
  await clickButton(page, 'Save entry');
  await expect(getEntry(page)).toContainText(/Porto.*Only me/);
  await expect.poll(readEntries).toEqual([]);
});

test('an entry with 10 photos, written offline across restarts, reaches members only', async ({
  api,
  openApp,
}) => {
  const [ben, stranger] = await api.createAccounts('Ben', 'Stranger');
  const { page, path, tripId, readEntries } = await openComposer({ api, openApp }, [ben]);
  await setOffline(page, true);
  await choosePhotos(page, await createPhotoFiles(11));
  await expect(page.getByText('An entry can have up to 10 photos.')).toBeVisible();
  await page.goto(path);
  await clickButtonMatching(page, /^Continue your draft/);
  await clickButton(page, 'Save entry');
  await expect(getEntry(page)).toContainText('Not sent yet');
  await page.reload();
  await expect(page.getByRole('img', { name: /^Waiting to upload/ })).toHaveCount(10);

  const benPage = await openApp(ben, { path });
  await setOffline(page, false);
  await expect(getEntry(benPage)).toContainText(/Ana.*A long day/);
  await clickButton(benPage, 'Photo 1 of 10');
  const viewer = benPage.getByRole('dialog');
  for (const [index, width] of listWidths(10).entries()) {
    if (index > 0) await clickButton(viewer, 'Next photo');
    const photo = viewer.getByRole('img', { name: `Photo ${index + 1} of 10` });
    await expect(photo).toHaveJSProperty('naturalWidth', width, UPLOAD_TIMEOUT);
  }
  await benPage.mouse.move(60, 400);
  await benPage.mouse.down();
  await benPage.mouse.move(330, 400, { steps: 6 });
  await benPage.mouse.up();
  await expect(viewer.getByText('9 of 10')).toBeVisible();
  await benPage.mouse.dblclick(200, 400);
  await clickButton(viewer, 'Zoom out');
  await clickButton(viewer, 'Close');

  const [{ photoKeys }] = await readEntries();
  expect(await getChunkStatus(api, ben, photoKeys[0])).toBe(200);
  expect(await getChunkStatus(api, stranger, photoKeys[0])).toBe(403);

  const fields = { text: 'Ben’s side', takenAt: '2020-01-01T10:00', timezone: 'Europe/Lisbon' };
  await ben.pushMutation(tripId, 'createJournalEntry', { id: 'ben', fields });
  await benPage.getByRole('radio', { name: 'Me', exact: true }).click();
  await expect(getEntry(benPage)).toHaveText([/Ben’s side/]);
  await expectAccessible(benPage);
});

test('bad files and a failed upload cost neither the text nor the other photos', async ({
  api,
  openApp,
}) => {
  const { page, readEntries } = await openComposer({ api, openApp });
  const files = await createPhotoFiles(5);
  const exif = {
    IFD2: { DateTimeOriginal: '2027:01:02 07:00:00' },
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: '35/1 1/1 0/1',
      GPSLongitudeRef: 'E',
      GPSLongitude: '135/1 45/1 0/1',
    },
  };
  files[0] = await createPhotoFile({ width: 60, height: 101, orientation: 6, exif });
  await choosePhotos(page, [
    { name: 'huge.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(15 * 1024 ** 2 + 1) },
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: files[1].buffer.subarray(0, 40) },
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') },
    ...files,
  ]);
  await expect(page.getByRole('alert').filter({ hasText: 'huge.jpg' })).toContainText(
    /too large.*broken.jpg.*damaged.*notes.txt.*isn’t a photo/s,
  );
  await expect(page.getByRole('button', { name: 'Place: Kyoto' })).toBeVisible();

  allowPageErrors(page, /ERR_TIMED_OUT/);
  let uploadCount = 0;
  await page.route('**/uploadMedia', (route) =>
    (uploadCount += 1) === 3 ? route.abort('timedout') : route.continue(),
  );
  await clickButton(page, 'Save entry');
  const countUploads = async () => Object.keys((await readEntries())[0]?.thumbhashes ?? {}).length;
  await expect.poll(countUploads, UPLOAD_TIMEOUT).toBe(4);
  await expect(page.getByRole('button', { name: /^Retry uploading/ })).toHaveCount(1);
  await clickButton(page, 'Retry uploading photo 3');
  await expect.poll(countUploads).toBe(5);

  await clickButtonMatching(page, /^Entry options/);
  await clickButton(page, 'Delete');
  await expect.poll(readEntries).toEqual([]);
  await clickButton(page, 'Undo');
  await expect.poll(countUploads).toBe(5);
  await expect.poll(() => listPhotoWidths(getEntry(page))).toEqual(listWidths(5));
  expect(await readEntries()).toMatchObject([{ text: 'A long day', takenAt: '2027-01-02T07:00' }]);
});

test('a solo traveller goes from Today to an entry, a cover, search, a recap and a copy', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  const createSoloTrip = (title, dayOffset) =>
    api.createTrip(ana, {
      title,
      type: 'solo',
      startDate: getRelativeDate(dayOffset, 'Europe/Lisbon'),
    });
  await addItineraryItems(ana, await createSoloTrip('Lisbon now', -1), [
    ['Arrive'],
    ['Castle', 'Fado'],
  ]);
  await addItineraryItems(ana, await createSoloTrip('First visit', -367), [['Tram']]);
  const page = await openApp(ana);

  await clickButton(page, 'Today, next: Castle');
  await clickButton(page, 'Mark as done');
  await expect(page.getByTestId('next-item')).toContainText('Fado');
  await expectAccessible(page);
  await clickButton(page, 'Write about Castle');
  await clickButton(page, 'Save entry');
  await clickButtonMatching(page, /1 entry today/);
  await expect(page.getByTestId('save-status')).toContainText('Saved');
  await clickButton(page, 'Trip menu');
  await clickButtonMatching(page, /settings/i);
  await choosePhotos(page, await createPhotoFile({ width: 60, height: 90, orientation: 6 }));
  await expect(page.getByRole('button', { name: 'Remove cover photo' })).toBeVisible();
  await clickButton(page, 'Back');
  await page.goto('/trips');
  await expect.poll(() => listPhotoWidths(page.getByTestId('trip-card'))).toEqual([90]);

  await clickButton(page, 'Search your trips and journal');
  await getTextbox(page, 'Search your trips and journal').fill('CAST');
  await expect(page.getByRole('button', { name: /Lisbon now.*Castle/ })).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Memories');
  await expect(page.getByText('Portugal · 7 days')).toBeVisible();
  await clickButtonMatching(page, /^1 year ago today/);
  await expect(page.getByTestId('recap-totals')).toContainText(/First visit.*5days/);
  await expectAccessible(page);
  await clickButton(page, 'Go again');
  await clickButton(page, 'Create copy');
  await expect(getDayTitles(page, 1)).toHaveText(['Tram']);
  await expect(page.getByTestId('save-status')).toContainText('Saved');
});

async function createLongJournal(api) {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana);
  const edits = Array.from({ length: 65 }, (_, index) => {
    const takenAt = `${getRelativeDate(-index)}T12:00`;
    const fields = { text: `Note ${index + 1}`, takenAt, timezone: 'Europe/Lisbon' };
    return { name: 'createJournalEntry', args: { id: `entry-${index}`, fields } };
  });
  await ana.pushMutations(tripId, edits);
  return { ana, tripId };
}

test('an entry beyond the loaded pages opens, is deleted and is restored', async ({
  api,
  openApp,
}) => {
  const { ana, tripId } = await createLongJournal(api);
  const page = await openApp(ana, { path: `/trips/${tripId}/journal/entry-64` });
  await expect(getEntry(page)).toContainText('Note 65');
  await clickButtonMatching(page, /^Entry options/);
  await clickButton(page, 'Delete');
  await expect(page.getByText('This entry isn’t available')).toBeVisible();
  await clickButton(page, 'Undo');
  await expect(getEntry(page)).toContainText('Note 65');
});

test('a long journal loads older pages as it is scrolled', async ({ api, openApp }) => {
  const { ana, tripId } = await createLongJournal(api);
  const page = await openApp(ana, { path: `/trips/${tripId}?tab=journal` });
  const scrollToEnd = () =>
    page.getByTestId('journal-timeline').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
      return list.textContent;
    });
  await expect.poll(scrollToEnd, { intervals: [50], timeout: 20_000 }).toContain('Note 65');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
});
