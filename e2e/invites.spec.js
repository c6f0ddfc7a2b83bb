import { clickButton } from './harness/controls.js';
import { allowPageErrors, expect, expectAccessible, test } from './harness/index.js';
import { getDayTitles } from './harness/itinerary.js';
import { addItem } from './harness/liveEditing.js';

test('a friend joins with the current code, and both plan live', async ({ api, openApp }) => {
  const [ana, ben] = await api.createAccounts('Ana', 'Ben');
  const tripId = await api.createTrip(ana, { type: 'group' });
  const anaPage = await openApp(ana, { path: `/trips/${tripId}` });
  await clickButton(anaPage, 'Invite');
  const codeText = anaPage.getByTestId('invite-code');
  const replacedCode = await codeText.textContent();
  await expectAccessible(anaPage);
  await clickButton(anaPage, 'Make a new code');
  await clickButton(anaPage, 'Replace code');
  await expect(codeText).not.toHaveText(replacedCode);

  const benPage = await openApp(ben);
  allowPageErrors(benPage, /status of 400/);
  await clickButton(benPage, 'Join a trip');
  await benPage.getByLabel('Invite code').fill(replacedCode);
  await clickButton(benPage, 'Join trip');
  await expect(benPage.getByRole('alert')).toContainText('doesn’t match a trip');
  await benPage.getByLabel('Invite code').fill(` ${(await codeText.textContent()).toLowerCase()} `);
  await clickButton(benPage, 'Join trip');

  await clickButton(anaPage, 'Back');
  await addItem(benPage, 'Fado');
  await expect(getDayTitles(anaPage, 1)).toHaveText(['Fado']);
});
