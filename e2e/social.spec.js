import { uploadPhoto } from '../dev/api/photos.js';
import { addPostComment, publishPost } from '../dev/api/posts.js';
import { drawPicture } from '../dev/demoData/pictures/drawPicture.js';
import { clickButton, getTextbox, getVisibleText } from './harness/controls.js';
import { expect, expectAccessible, setOffline, test } from './harness/index.js';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

function createEntry(id, text, photoKeys = []) {
  const fields = { text, photoKeys, takenAt: '2038-06-01T20:00', timezone: 'Europe/Lisbon' };
  return { name: 'createJournalEntry', args: { id, fields } };
}

async function publishTip(api, author, title, tripId) {
  const draft = { tripId: tripId ?? (await api.createTrip(author)), title, caption: 'Go early.' };
  return publishPost(author, 'tip', draft);
}

// In order, not in parallel: one test withdraws a public photo that another's Discover would load.
test.describe.configure({ mode: 'default' });

test('acceptance 8: a published trip shows its itinerary and journal, but no booking code', async ({
  api,
  openApp,
}) => {
  const [ana] = await api.createAccounts('Ana Silva');
  const tripId = await api.createTrip(ana, { startDate: '2038-06-01', title: 'A week of tiles' });
  const photoKey = await uploadPhoto(ana, await drawPicture('sunset houses'));
  const item = { title: 'Check in', time: '15:00', note: 'Quote k7q2xd at the desk' };
  const booking = { kind: 'lodging', title: 'Casa Azul', confirmationCode: 'K7Q2XD' };
  await ana.pushMutations(tripId, [
    { name: 'createItineraryItem', args: { id: 'item', dayId: 'day-1', fields: item } },
    { name: 'createBooking', args: { id: 'booking', fields: booking } },
    createEntry('entry-a', 'Sardines on the steps'),
    createEntry('entry-b', 'Lost in Alfama', [photoKey]),
  ]);
  const page = await openApp(ana, { path: `/trips/${tripId}?tab=journal` });
  await clickButton(page, 'Publish');
  await getTextbox(page, 'Caption').fill('Hills, trams and custard.');
  await expectAccessible(page);
  await clickButton(page, 'Preview');
  await setOffline(page, true);
  await expect(page.getByText('Publishing needs a connection.')).toBeVisible();
  await setOffline(page, false);
  await expect(getButton(page, 'Post')).toBeEnabled();
  await expectAccessible(page);
  await clickButton(page, 'Post');

  await expect(getButton(page, 'Add Check in to a trip')).toBeVisible();
  await expect(getVisibleText(page, 'Quote ••• at the desk')).toHaveCount(1);
  await expect(getVisibleText(page, 'Lost in Alfama')).toHaveCount(1);
  await expect(getVisibleText(page, /k7q2xd|Casa Azul/i)).toHaveCount(0);
  await expectAccessible(page);
  const postUrl = page.url();
  await clickButton(page, 'Add Check in to a trip');
  await clickButton(page.getByRole('dialog'), /^A week of tiles/);
  await expect
    .poll(async () => (await api.getDocument(`trips/${tripId}/days/ideas`))?.items[0].title)
    .toBe('Check in');

  await clickButton(page, 'Back');
  await ana.pushMutation(tripId, 'deleteJournalEntry', { id: 'entry-b' });
  await expect(page.getByText('An entry you removed is still public')).toBeVisible();
  await clickButton(page, 'Republish');
  await clickButton(page, 'Preview');
  await clickButton(page, 'Update post');
  await expect(page).toHaveURL(postUrl);
  await expect(getVisibleText(page, 'Sardines on the steps')).toHaveCount(1);
  await expect(getVisibleText(page, 'Lost in Alfama')).toHaveCount(0);
});

test('acceptance 10: following someone shows their posts and raises their follower count', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana Silva', 'Ben Okoro');
  const tripId = await api.createTrip(ana);
  for (const number of [1, 2, 3, 4, 5]) await publishTip(api, ana, `Tip ${number}`, tripId);
  await publishPost(ana, 'trip', { tripId });
  const page = await openApp(ben, { path: '/feed' });
  await expect(getButton(page, 'Open Discover')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Open Discover');
  await expect(page.getByText('Travellers to follow')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Find people');
  await getTextbox(page, 'Search people').fill(` @${ana.handle.toUpperCase()} `);
  await expect(getVisibleText(page, 'Travellers to follow')).toHaveCount(0);
  await clickButton(page, new RegExp(ana.handle));
  await expect(getButton(page, '0 followers')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Follow Ana Silva');
  await expect(getButton(page, '1 follower')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getTextbox(page, 'Search people')).toBeVisible();
  await clickButton(page, 'Back');
  await openTab(page, 'Following');

  const feed = page.getByTestId('following-feed');
  await expect(feed.getByTestId('post-card').nth(1)).toContainText('Tip 5');
  expect((await api.getDocument(`users/${ana.userId}`)).followerCount).toBe(1);

  await feed.getByText('Tip 3').click();
  const since = Date.now();
  await publishTip(api, ana, 'Fresh tip', tripId);
  await expect
    .poll(async () => (await ben.call('checkNewPosts', { list: 'following', since })).hasNewPosts)
    .toBe(true);
  await clickButton(page, 'Save post');
  await clickButton(page, 'Back');
  await expect(feed.getByText('Tip 3')).toBeInViewport();
  await clickButton(page, 'New posts');
  await expect(feed.getByText('Fresh tip')).toBeInViewport();

  await openTab(page, 'Profile');
  await clickButton(page, 'Edit profile');
  await getTextbox(page, 'Bio').fill('Window seat, always.');
  await expectAccessible(page);
  await clickButton(page, 'Save');
  await expect(getButton(page, '1 following')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Saved posts');
  await expect(getVisibleText(page, 'Tip 3')).toHaveCount(1);
});

test('acceptance 11: liking twice returns to 0, and comments are live until a block', async ({
  api,
  openApp,
}) => {
  const [ana, ben] = await api.createAccounts('Ana Silva', 'Ben Okoro');
  const postId = await publishTip(api, ana, 'Ride the 12');
  const getLikeCount = async () => (await api.getDocument(`posts/${postId}`)).likeCount;
  const page = await openApp(ben, { path: `/posts/${postId}` });
  await clickButton(page, 'Like post, 0 likes');
  await expect.poll(getLikeCount).toBe(1);
  await clickButton(page, 'Unlike post, 1 like');
  await expect.poll(getLikeCount).toBe(0);

  await setOffline(page, true);
  await clickButton(page, 'Like post, 0 likes');
  await clickButton(page, 'Dismiss');
  await expect(getButton(page, 'Like post, 0 likes')).toBeVisible();
  await getTextbox(page, 'Comment').fill(`@${ana.handle} which stop?`);
  await clickButton(page, 'Send');
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await setOffline(page, false);
  await clickButton(page, 'Send');
  const comments = page.getByTestId('comment');
  await expect(comments).toHaveText([/@Ana Silva which stop\?/]);
  await expect(comments).toBeInViewport();

  const anaPage = await openApp(ana, { path: '/feed' });
  await clickButton(anaPage, /^Notifications/);
  await clickButton(anaPage, /commented on “Ride the 12”/);
  await clickButton(anaPage, 'Like comment, 0 likes');
  await clickButton(anaPage, 'Reply to Ben Okoro');
  await getTextbox(anaPage, 'Comment').fill('Martim Moniz, see example.com/map');
  await clickButton(anaPage, 'Send');
  await expect(comments.last().getByRole('link')).toHaveText('example.com/map');
  await expect(getButton(page, 'Like comment, 1 like')).toBeVisible();

  // Ana's other device removes the like.
  const [{ commentId }] = await api.getDocuments(`posts/${postId}/commentLikes`);
  await ana.call('setCommentLike', { postId, commentId, isLiked: false });
  await expect(getButton(anaPage, 'Like comment, 0 likes')).toHaveCount(2);

  await clickButton(comments.first(), 'Comment options');
  await clickButton(page, 'Edit comment');
  await expect(getTextbox(page, 'Comment')).toHaveValue(`@${ana.handle} which stop?`);
  await getTextbox(page, 'Comment').fill('Which stop is best?');
  await expectAccessible(page);
  await clickButton(page, 'Send');
  const benComment = anaPage.getByTestId('comment').first();
  await expect(benComment).toHaveText(/edited.*Which stop is best\?/);

  await clickButton(benComment, 'Comment options');
  await clickButton(anaPage, 'Report comment');
  await anaPage.getByRole('radio', { name: 'Spam or a scam' }).click();
  await expectAccessible(anaPage);
  await clickButton(anaPage, 'Send report');
  await clickButton(benComment, 'Comment options');
  await clickButton(anaPage, 'Block Ben Okoro');
  await clickButton(anaPage, 'Block');
  await expect(anaPage.getByText('No comments yet')).toBeVisible();
  await addPostComment(ana, postId, 'Quieter now');
  await expect(page.getByText('This post was deleted, or it isn’t shared with you.')).toBeVisible();
});
