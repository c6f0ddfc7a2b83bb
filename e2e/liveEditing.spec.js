import { clickButton, openTripMenuEntry } from './harness/controls.js';
import { expect, expectAccessible, setOffline, test } from './harness/index.js';
import { getDayTitles } from './harness/itinerary.js';
import { editItem, expectSaveStatus, openItemForm, openSharedTrip } from './harness/liveEditing.js';

test('members see where the other is, and edits from two open forms both stay', async ({
  api,
  openApp,
}) => {
  const { anaPage, benPage } = await openSharedTrip({ api, openApp });
  await openItemForm(benPage, 'Castle');
  await benPage.getByLabel('Note').fill('Go early');
  await expect(anaPage.getByText('Ben is editing')).toBeVisible();
  await expectAccessible(anaPage);
  await openItemForm(anaPage, 'Castle');
  await expect(benPage.getByText('Ana is editing this too.')).toBeVisible();

  await anaPage.getByLabel('Title').fill('São Jorge');
  await clickButton(anaPage, 'Save');
  await expect(getDayTitles(benPage, 1)).toHaveText(['São Jorge']);
  await expect(benPage.getByLabel('Changed by Ana')).toBeAttached();
  await expect(benPage.getByLabel('Note')).toBeFocused();
  await clickButton(benPage, 'Save');
  await expect(anaPage.getByTestId('day-1-item')).toContainText('São JorgeGo early');

  await benPage.getByRole('tab', { name: 'Packing' }).click();
  await clickButton(anaPage, 'Ben, Here now · packing');
  await expect(anaPage.getByRole('tab', { name: 'Packing', selected: true })).toBeVisible();
  await clickButton(benPage, 'Back');
  await clickButton(anaPage, 'Ben, Last seen just now');
  await expect(anaPage.getByRole('dialog')).toContainText('Who’s here');
});

test('an overwritten or deleted edit can be restored, and Activity undoes', async ({
  api,
  openApp,
}) => {
  const { anaPage, benPage } = await openSharedTrip({ api, openApp });
  await setOffline(benPage, true);
  await editItem(benPage, 'Castle', 'Title', 'Castelo');
  await editItem(anaPage, 'Castle', 'Title', 'Fortress');
  await expectSaveStatus(anaPage, 'Saved');
  await setOffline(benPage, false);
  await expect(benPage.getByRole('alert')).toContainText('Ana’s change to “Fortress” replaced');
  await clickButton(benPage, 'Restore mine');
  await expect(getDayTitles(anaPage, 1)).toHaveText(['Castelo']);
  await expectSaveStatus(benPage, 'Saved');

  await setOffline(benPage, true);
  await editItem(benPage, 'Castelo', 'Note', 'Bring water');
  await clickButton(anaPage, 'Castelo');
  await clickButton(anaPage, 'Delete');
  await expectSaveStatus(anaPage, 'Saved');
  await setOffline(benPage, false);
  await expectSaveStatus(benPage, '1 not saved');
  await benPage.reload();
  await clickButton(benPage, 'Review 1 change');
  await expect(benPage.getByText('This item has been deleted.')).toBeVisible();
  await expectAccessible(benPage);
  await clickButton(benPage, 'Restore with my edit');
  await expect(anaPage.getByTestId('day-1-item')).toContainText('CasteloBring water');

  await editItem(anaPage, 'Castelo', 'Title', 'Mistake');
  await openTripMenuEntry(anaPage, 'Activity');
  await clickButton(anaPage, 'Undo: edited “Mistake”');
  await expect(anaPage.getByText('You undid a change to “Castelo”')).toBeVisible();
  await expectAccessible(anaPage);
});

test('a member whose trip is deleted is told, and keeps only their unsent text', async ({
  api,
  openApp,
}) => {
  const { ana, tripId, benPage } = await openSharedTrip({ api, openApp });
  await setOffline(benPage, true);
  await editItem(benPage, 'Castle', 'Note', 'Meet at the gate');
  await ana.call('deleteTrip', { tripId });
  await setOffline(benPage, false);

  await expect(benPage.getByRole('dialog')).toContainText('Its owner deleted “Lisbon”.');
  await clickButton(benPage, 'OK');
  await clickButton(benPage, 'Review');
  await expect(benPage.getByText('Meet at the gate')).toBeVisible();
  const listStorageKeys = () => benPage.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(listStorageKeys).not.toContain('tripShard');
});
