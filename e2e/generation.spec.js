import { getQuotaPeriod } from '@roamfold/domain/generation';
import { getAdminFirestore } from '../dev/api/adminFirestore.js';
import { clickButton } from './harness/controls.js';
import { allowPageErrors, expect, expectAccessible, test } from './harness/index.js';
import { addItineraryItems, getDayTitles, getStoredDayTitles } from './harness/itinerary.js';
import { editItem, expectSaveStatus } from './harness/liveEditing.js';

test('acceptance 2: a generated itinerary replaces the plan with 4 editable days', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { startDate: '2038-06-01', dayCount: 4 });
  await addItineraryItems(ana, tripId, [['Castle']]);
  const page = await openApp(ana, { path: `/trips/${tripId}` });
  await clickButton(page, 'Generate');
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await expectAccessible(page);
  await clickButton(page, 'Generate itinerary');
  await clickButton(page, 'Agree and generate');
  await expect(page.getByRole('heading', { name: 'Suggested itinerary' })).toBeVisible();

  await page.reload();
  await clickButton(page, 'Suggestions');
  await page.getByRole('checkbox').first().click();
  await expectAccessible(page);
  expect(await getStoredDayTitles(api, tripId, 1)).toEqual(['Castle']);
  await clickButton(page, 'Replace');
  await expect(getDayTitles(page, 1)).toHaveCount(4);
  await editItem(
    page,
    new RegExp(`^${await getDayTitles(page, 1).first().textContent()}, 11:30`),
    'Title',
    'Fado',
  );
  await expectSaveStatus(page, 'Saved');
  const days = await api.getDocuments(`trips/${tripId}/days`);
  expect(days.map(({ items }) => items.length)).toEqual([4, 5, 5, 5]);
  expect(days[0].items[0].title).toBe('Fado');
});

test('acceptance 5: after a failure and a 20th generation, the next creates no job', async ({
  api,
  openApp,
}) => {
  const ana = await api.createAccount();
  const tripId = await api.createTrip(ana, { startDate: '2038-07-01' });
  await ana.pushMutation(tripId, 'createPackingItem', { id: 'hat', fields: { name: 'sun hat' } });
  const { periodStart } = getQuotaPeriod(Date.now());
  await getAdminFirestore(api.ports)
    .doc(`users/${ana.userId}/quotas/generations`)
    .set({ periodStart, usedCount: 18 });
  const page = await openApp(ana, { path: `/trips/${tripId}?tab=packing` });
  await clickButton(page, 'Generate');
  await expect(page.getByRole('radio', { name: 'Hot' })).toBeChecked();
  await page.getByLabel('Anything else?').fill('fake:503');
  await clickButton(page, 'Generate packing list');
  await clickButton(page, 'Agree and generate');
  await expect(page.getByRole('dialog')).toContainText(/The AI service is busy.*Retry/);
  await expectAccessible(page);

  await clickButton(page, 'Start over');
  await clickButton(page, 'Generate packing list');
  await clickButton(page, 'Append');
  await expectSaveStatus(page, 'Saved');
  const names = (await api.getDocuments(`trips/${tripId}/packingItems`)).map(({ name }) => name);
  expect(names.filter((name) => /^sun/i.test(name)).sort()).toEqual(['Sunscreen', 'sun hat']);
  await expectAccessible(page);

  allowPageErrors(page, /status of 400/);
  await clickButton(page, 'Generate');
  await clickButton(page, 'Generate packing list');
  await expect(page.getByText('Daily generation limit reached')).toBeVisible();
  expect(await api.getDocuments(`trips/${tripId}/aiJobs`)).toHaveLength(2);
});
