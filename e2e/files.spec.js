import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import { uploadPhoto } from '../dev/api/photos.js';
import { clickButton, getTextbox, openTripMenuEntry } from './harness/controls.js';
import { expect, expectAccessible, test } from './harness/index.js';
import { expectSaveStatus } from './harness/liveEditing.js';

const CALENDAR = `BEGIN:VCALENDAR
BEGIN:VEVENT
SUMMARY:Flight TP 202 from EWR to LIS
DESCRIPTION:Booking reference: K7Q2XD
DTSTART:20380601T220000Z
DTEND:20380602T043000Z
END:VEVENT
BEGIN:VEVENT
SUMMARY:Sometime
END:VEVENT
END:VCALENDAR`;

async function openFromFiles(page, name) {
  await openTripMenuEntry(page, 'Import, export');
  if (name) await clickButton(page, name);
}

async function chooseFile(page, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose a file'),
  ]);
  await chooser.setFiles({
    name: 'trip.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(text),
  });
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

test('bookings and a packing list are imported, and the trip and the account exported', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { startDate: '2038-06-01' });
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
  const photoKey = await uploadPhoto(ana, await image.jpeg().toBuffer());
  await ana.pushMutation(tripId, 'createJournalEntry', {
    id: 'entry',
    fields: {
      text: 'Landed',
      photoKeys: [photoKey],
      takenAt: '2038-06-02T08:00',
      timezone: 'Europe/Lisbon',
      visibility: 'members',
    },
  });
  const page = await openApp(ana, { path: `/trips/${tripId}` });

  await openFromFiles(page, /^Bookings/);
  await chooseFile(page, 'Socks');
  await expect(page.getByRole('alert')).toContainText('isn’t a calendar');
  await chooseFile(page, CALENDAR);
  await expect(page.getByText(/18:00 New York time to .*05:30 Lisbon time/)).toBeVisible();
  await expect(page.getByText('Not added. It has no date.')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Add 1 booking');
  await expect(page.getByTestId('booking-card')).toContainText('6 h 30 min');

  await openFromFiles(page, /^Packing list/);
  await getTextbox(page, 'Your list').fill('Beach:\n- 5 x Socks');
  await expectAccessible(page);
  await clickButton(page, 'Preview');
  await clickButton(page, 'Add 1 item');
  await expect(page.getByRole('checkbox', { name: 'Socks, ×5' })).toBeVisible();
  await expectSaveStatus(page, 'Saved');
  await clickButton(page, 'Dismiss');

  await openFromFiles(page);
  await expectAccessible(page);
  expect(String(await downloadFile(page, /^Calendar/))).not.toContain('K7Q2XD');
  await page.getByRole('switch', { name: 'Include confirmation codes' }).click();
  expect(String(await downloadFile(page, /^Calendar/))).toMatch(
    /K7Q2XD.*DTSTART:20380601T220000Z/s,
  );
  await Promise.all([page.waitForEvent('frameattached'), clickButton(page, /^PDF/)]);

  await page.goto('/settings');
  await clickButton(page, 'Export my data');
  await expectAccessible(page);
  const files = unzipSync(await downloadFile(page, 'Export'));
  expect(Object.keys(files)).toEqual([
    'account.json',
    'trips/1 Lisbon.json',
    `photos/${photoKey}.jpg`,
  ]);
  expect(JSON.parse(strFromU8(files['account.json'])).profile).toMatchObject([
    { handle: ana.handle },
  ]);
  expect(strFromU8(files['trips/1 Lisbon.json'])).toContain('K7Q2XD');
});
