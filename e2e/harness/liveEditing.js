import { expect } from '@playwright/test';
import { clickButton } from './controls.js';
import { addItineraryItems, getDayTitles } from './itinerary.js';

export function expectSaveStatus(page, text) {
  return expect(page.getByTestId('save-status')).toHaveText(text);
}

/** Opens a three-day trip with one item, "Castle", for its owner Ana and for Ben. */
export async function openSharedTrip({ api, openApp }) {
  const [ana, ben] = await api.createAccounts('Ana', 'Ben');
  const tripId = await api.createTrip(ana, { members: [ben], dayCount: 3 });
  await addItineraryItems(ana, tripId, [['Castle']]);
  const path = `/trips/${tripId}`;
  const [anaPage, benPage] = [await openApp(ana, { path }), await openApp(ben, { path })];
  for (const page of [anaPage, benPage]) await expect(getDayTitles(page, 1)).toHaveText(['Castle']);
  return { ana, ben, tripId, anaPage, benPage };
}

export async function openItemForm(page, title) {
  await clickButton(page, title);
  await clickButton(page, 'Edit');
}

export async function editItem(page, title, fieldLabel, text) {
  await openItemForm(page, title);
  await page.getByLabel(fieldLabel).fill(text);
  await clickButton(page, 'Save');
}

export async function addItem(page, title) {
  await clickButton(page, 'Add to Day 1');
  await page.getByLabel('Title').fill(title);
  await clickButton(page, 'Add item');
}
