import { randomUUID } from 'node:crypto';
import { getFunctionUrl } from '../dev/launcher/environment.js';
import { clickButton, clickButtonMatching, getTextbox } from './harness/controls.js';
import { expect, expectAccessible, setOffline, test } from './harness/index.js';
import { addItineraryItems, getDayTitles } from './harness/itinerary.js';
import { expectSaveStatus } from './harness/liveEditing.js';

const selectOption = (scope, name) => scope.getByRole('radio', { name }).click();
const answerIdea = (page, title, choice) =>
  selectOption(page.getByRole('radiogroup', { name: `Your view of ${title}` }), choice);

async function openMenuEntry(page, label) {
  await clickButtonMatching(page, /^Trip menu/);
  await clickButtonMatching(page.getByRole('dialog'), label);
}

async function signUp(page, displayName) {
  const handle = `user_${randomUUID().slice(0, 8)}`;
  await clickButton(page, 'Create an account');
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await getTextbox(page, 'E-mail').fill(`${handle}@example.com`);
  await getTextbox(page, 'Password').fill('a long password');
  await clickButton(page, 'Create account');
  await getTextbox(page, 'Display name').fill(displayName);
  await getTextbox(page, 'Handle').fill(handle);
  await clickButton(page, 'Continue');
}

async function suggestIdea(page, title) {
  await clickButton(page, 'Suggest an idea');
  await page.getByLabel('Title').fill(title);
  await clickButton(page, 'Add idea');
}

test('three friends go from invitation to an agreed day, one offline in the middle', async ({
  api,
  openApp,
}) => {
  test.slow();
  const [ana, ben] = await api.createAccounts('Ana', 'Ben');
  const tripId = await api.createTrip(ana, { dayCount: 2 });
  const anaPage = await openApp(ana, { path: `/trips/${tripId}/invite` });
  const benPage = await openApp(ben);
  const code = await anaPage.getByTestId('invite-code').textContent();
  const linkPage = await fetch(`${getFunctionUrl(api.ports, 'openLink')}/join/${code}`);
  const [, linkedPath] = /href="roamfold:\/([^"]+)"/.exec(await linkPage.text());
  const cleoPage = await openApp(null, { path: linkedPath });
  const pages = [anaPage, benPage, cleoPage];

  await test.step('Ben accepts an invitation, and Cleo signs up from the link', async () => {
    await getTextbox(anaPage, 'Invite by handle').fill(` @${ben.handle.toUpperCase()}`);
    await clickButton(anaPage, 'Find');
    await clickButton(anaPage, 'Invite Ben');
    await expect(benPage.getByText('Ana invited you', { exact: true })).toBeVisible();
    await expectAccessible(anaPage);
    await expectAccessible(benPage);
    await clickButton(benPage, 'Accept Lisbon');
    await clickButton(anaPage, 'Back');

    await signUp(cleoPage, 'Cleo');
    await expect(cleoPage.getByText('Ana’s trip · 2 members')).toBeVisible();
    await expect(cleoPage.getByText('Lisbon', { exact: true })).toBeVisible();
    await expectAccessible(cleoPage);
    await clickButton(cleoPage, 'Join trip');
  });

  await test.step('Ana starts a poll, and two ideas are suggested', async () => {
    await openMenuEntry(anaPage, 'Polls');
    await clickButton(anaPage, 'New poll');
    await getTextbox(anaPage, 'Question').fill('Dinner?');
    await getTextbox(anaPage, 'Option 1').fill('Fish');
    await clickButton(anaPage, 'Start poll');
    await expect(anaPage.getByText('Give at least 2 options.')).toBeVisible();
    await getTextbox(anaPage, 'Option 2').fill('Curry');
    await selectOption(anaPage, 'Day 1');
    await expectAccessible(anaPage);
    await clickButton(anaPage, 'Start poll');
    await clickButton(anaPage, 'Back');
    await Promise.all(pages.map((page) => openMenuEntry(page, 'Ideas')));
    await suggestIdea(anaPage, 'Sail');
    await suggestIdea(benPage, 'Surf');
    await expect(cleoPage.getByTestId('idea-card')).toHaveCount(2);
  });

  await test.step('everyone answers and votes, Cleo without a connection', async () => {
    await setOffline(cleoPage, true);
    const decisions = [
      [anaPage, 'Must do', 'Happy to', 'Fish'],
      [benPage, 'Happy to', 'Must do', 'Curry'],
      [cleoPage, 'Must do', 'Skip', 'Curry'],
    ];
    for (const [page, sailChoice, surfChoice, dinner] of decisions) {
      await answerIdea(page, 'Sail', sailChoice);
      await answerIdea(page, 'Surf', surfChoice);
      await clickButton(page, 'Back');
      await openMenuEntry(page, 'Polls');
      await selectOption(page, dinner);
    }
    await expect(anaPage.getByText('Yet to vote: Cleo')).toBeVisible();
    await expectAccessible(cleoPage);
    await setOffline(cleoPage, false);
    await expect(anaPage.getByRole('radio', { name: 'Curry, 2 votes, Ben, Cleo' })).toBeVisible();
  });

  await test.step('the winner and the agreed idea become day 1', async () => {
    await clickButton(anaPage, 'Close poll');
    await clickButton(benPage, 'Add “Curry” to Day 1');
    await Promise.all(pages.map((page) => clickButton(page, 'Back')));
    await clickButtonMatching(anaPage, /^Ideas:/);
    await expect(anaPage.getByTestId('idea-row').getByTestId('item-title')).toHaveText([
      'Sail',
      'Surf',
    ]);
    await clickButton(anaPage, 'All ideas (2)');
    await anaPage.getByRole('tab', { name: 'Summary' }).click();
    await expect(anaPage.getByText('Skip: Cleo')).toBeVisible();
    await expectAccessible(anaPage);
    await clickButton(anaPage, 'Sail Idea');
    await clickButton(anaPage, 'Plan it');
    await clickButtonMatching(anaPage.getByRole('dialog'), /^Day 1/);
    for (const page of pages) await expect(getDayTitles(page, 1)).toHaveText(['Curry', 'Sail']);
    await expectSaveStatus(cleoPage, /saved/i);
  });
});

test('a reason, a mention and participants reach a member, until they are removed', async ({
  api,
  openApp,
}) => {
  const [ana, ben, cleo] = await api.createAccounts('Ana', 'Ben', 'Cleo');
  const tripId = await api.createTrip(ana, { members: [cleo, ben], dayCount: 1 });
  await addItineraryItems(ana, tripId, [['Castle', 'Surf']]);
  const benPage = await openApp(ben, { path: `/trips/${tripId}` });

  // The answer is refused, because Ana deletes the item first. Restoring the item applies it.
  await clickButton(benPage, 'Surf');
  await setOffline(benPage, true);
  await selectOption(benPage, 'Must do');
  await getTextbox(benPage, 'Reason').fill('Big waves');
  await clickButton(benPage, 'Close');
  const { items } = await api.getDocument(`trips/${tripId}/days/day-1`);
  await ana.pushMutation(tripId, 'deleteItineraryItem', { id: items[1].id });
  await setOffline(benPage, false);
  await clickButton(benPage, 'See why');
  await benPage
    .getByRole('button', { name: /^Restore/ })
    .last()
    .click();
  await clickButton(benPage, 'Back');

  await clickButton(benPage, 'Surf, 1 Must do');
  await clickButton(benPage, 'Edit');
  await benPage.getByRole('checkbox', { name: 'Me' }).click();
  await clickButton(benPage, 'Save');
  await clickButton(benPage, 'Surf, 1 Must do');
  await clickButtonMatching(benPage, /^Comments/);
  await getTextbox(benPage, 'Comment').pressSequentially('Come too @a');
  await expectAccessible(benPage);
  await clickButton(benPage, 'Mention Ana');
  await clickButton(benPage, 'Send');

  const anaPage = await openApp(ana);
  await clickButton(anaPage, 'Notifications, 3 unread');
  await expectAccessible(anaPage);
  await clickButtonMatching(anaPage, /^Ben mentioned you/);
  await expect(anaPage.getByTestId('trip-comment')).toContainText('Come too @Ana');
  await expect(anaPage.getByText('New comments')).toBeVisible();
  await expectAccessible(anaPage);

  await anaPage.goto(`/trips/${tripId}`);
  await clickButton(anaPage, 'Surf, 1 Must do');
  await expect(anaPage.getByText('Ben: “Big waves”')).toBeVisible();
  await expect(anaPage.getByText('Not answered yet: You, Cleo')).toBeVisible();
  await expectAccessible(anaPage);
  await clickButton(anaPage, 'Close');
  await clickButton(anaPage, 'Whose plan: Everyone');
  await selectOption(anaPage, 'My plan');
  await expect(getDayTitles(anaPage, 1)).toHaveText(['Castle']);

  await openMenuEntry(anaPage, 'Members');
  await expectAccessible(anaPage);
  await clickButton(anaPage, 'Manage Ben');
  await clickButton(anaPage, 'Remove from trip');
  await clickButton(anaPage, 'Remove');
  await expect(benPage.getByText('You were removed from “Lisbon”.')).toBeVisible();
  await clickButton(anaPage, 'Back');
  await expect(anaPage.getByRole('button', { name: /^Ben/ })).toHaveCount(0);
  await clickButton(anaPage, 'Whose plan: My plan');
  await expect(anaPage.getByRole('radio')).toHaveText([/Everyone/, /My plan/, /Cleo/]);
  await selectOption(anaPage, 'Everyone');
  await expect(anaPage.getByRole('button', { name: 'Surf', exact: true })).toBeVisible();

  await openMenuEntry(anaPage, 'Members');
  for (const name of ['Manage Cleo', 'Make owner', 'Transfer ownership', 'Leave trip', 'Leave']) {
    await clickButton(anaPage, name);
  }
  await expect(anaPage.getByText('Plan your first trip')).toBeVisible();
});
