import { saveTemplate } from '../dev/api/templates.js';
import { DEMO_TRIPS } from '../dev/demoData/demoTrips.js';
import { drawPicture } from '../dev/demoData/pictures/drawPicture.js';
import { clickButton, getTextbox, getVisibleText } from './harness/controls.js';
import { expect, expectAccessible, setOffline, test } from './harness/index.js';

const getButton = (page, name) => page.getByRole('button', { name });

test('acceptance 9: Use template opens New Trip prefilled, and counts once', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana Silva', 'Ben Okafor');
  const templateId = await saveTemplate(ana, {
    kind: 'itinerary',
    title: 'Waterfalls and black sand',
    legs: DEMO_TRIPS.iceland.legs,
    sections: [
      { dayNumber: 1, items: [{ title: 'Harbour walk', time: '10:00' }] },
      { dayNumber: 3, items: [{ title: 'Skógafoss' }] },
    ],
  });
  const page = await openApp(ben, { path: '/library' });
  await getTextbox(page, 'Search the Library').fill('REYKJAVIK waterf');
  await expect(page.getByText('Results')).toBeVisible();
  await expect(getButton(page, /^Waterfalls/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Waterfalls/).click();
  await expect(page.getByText('Harbour walk')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Use template');

  await expect(getTextbox(page, 'Title (optional)')).toHaveValue('Waterfalls and black sand');
  await expect(page.getByTestId('route-total')).toHaveText('4 days');
  expect(await api.getDocument(`templates/${templateId}`)).toMatchObject({ copiedCount: 1 });
  await page.getByLabel('Start date').fill('2038-06-01');
  await expectAccessible(page);
  await clickButton(page, 'Create trip');
  await expect(page.getByTestId('save-status')).toHaveText('Saved');
  const tripPath = new URL(page.url()).pathname.slice(1);
  expect((await api.getDocument(tripPath)).legs).toMatchObject([
    { destinationName: 'Reykjavík' },
    { destinationName: 'Vík', transport: 'car' },
  ]);
  expect((await api.getDocument(`${tripPath}/days/day-3`)).items).toMatchObject([
    { title: 'Skógafoss' },
  ]);
});

test('a saved trip is posted without its code, added to another trip, and used offline', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana Silva', 'Ben Okafor');
  const tripId = await api.createTrip(ana, { title: 'Tiles and trams', dayCount: 3, type: 'solo' });
  const shortTripId = await api.createTrip(ben, { title: 'A weekend away', dayCount: 2 });
  const days = [
    { dayId: 'day-1', items: [{ title: 'Check in', note: 'Quote k7q2xd' }] },
    { dayId: 'day-3', items: [{ title: 'Sintra' }] },
  ];
  const fields = { kind: 'lodging', title: 'Casa Azul', confirmationCode: 'K7Q2XD' };
  await ana.pushMutations(tripId, [
    { name: 'addItineraryItems', args: { days } },
    { name: 'createBooking', args: { id: 'booking', fields } },
  ]);
  const page = await openApp(ana, { path: `/trips/${tripId}` });
  await expect(page.getByText('Check in')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Save as template');
  await expect(page.getByText('Itinerary · 3 days · 2 items')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Save template');
  await clickButton(page, 'Options');
  await clickButton(page, 'Edit');
  await clickButton(page, 'Add item to Day 2 · Lisbon');
  await getTextbox(page.getByRole('dialog'), 'Title').fill('Ferry K7Q2XD');
  await clickButton(page, 'Done');
  await expect(page.getByText('Draft kept on this device')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'Ferry K7Q2XD')).toHaveCount(1);
  await clickButton(page, 'Options');
  await clickButton(page, 'Publish as a post');
  await clickButton(page, 'Preview');
  await expect(getVisibleText(page, /“K7Q2XD” is the confirmation code.*Casa Azul/)).toBeVisible();
  await expect(getVisibleText(page, 'Ferry •••')).toHaveCount(1);
  await clickButton(page, 'Post');
  await expect(page).toHaveURL(/\/posts\//);

  const benPage = await openApp(ben, { path: new URL(page.url()).pathname });
  await expect(benPage.getByText('Quote •••')).toBeVisible();
  await expectAccessible(benPage);
  await clickButton(benPage, 'Add to a trip');
  await getButton(benPage.getByRole('dialog'), /^A weekend away/).click();
  await expect(benPage.getByText(/leaves out 1 item/)).toBeVisible();
  await expectAccessible(benPage);
  await clickButton(benPage, 'Add to what’s there');
  await expect
    .poll(() => api.getDocument(`trips/${shortTripId}/days/day-2`))
    .toMatchObject({ items: [{ title: 'Ferry •••' }] });
  await clickButton(benPage, 'Use template');
  await expect(getButton(benPage, 'Destination: Lisbon')).toBeVisible();

  await clickButton(page, 'Back');
  await setOffline(page, true);
  await clickButton(page, 'Use template');
  await expect(getButton(page, 'Template: Tiles and trams')).toBeVisible();
  await page.getByLabel('Start date').fill('2038-06-01');
  await expect(page.getByLabel('End date')).toHaveValue('2038-06-03');
  await page.getByLabel('End date').fill('2038-06-02');
  await expect(page.getByText(/1 item will go to Ideas/)).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Create trip');
  await expect(getButton(page, /Ferry •••/).first()).toBeVisible();
});

test('a guide with a photo survives a reload as a draft, and reaches the Library', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createAccount(), { path: '/library' });
  await getButton(page, 'Write a guide').first().click();
  await getTextbox(page, 'Title').fill('Miradouros at dusk');
  await clickButton(page, 'Save');
  await expect(page.getByText('Write something or add a photo.')).toBeVisible();
  await getTextbox(page, 'Text').fill('Start at Graça.');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Add photo'),
  ]);
  await chooser.setFiles({
    name: 'dusk.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPicture('sunset houses'),
  });
  await expect(getButton(page, 'Remove photo 1')).toBeEnabled();
  await expectAccessible(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Your templates');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await expectAccessible(page);
  await page.reload();

  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await expect(getVisibleText(page, 'Start at Graça.')).toHaveCount(1);
  await expectAccessible(page);
  await clickButton(page, 'Back');
  await expect(page).toHaveURL(/\/templates$/);
  await expect(page.getByText('Not saved yet')).toHaveCount(0);
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('checkbox', { name: 'Guides' }).click();
  await expect(getButton(page, /^Miradouros at dusk/)).toBeVisible();
});
