import { createTestUsers } from '../testing/backend.js';
import { addTestComment, followUser, publishTestTip } from '../testing/social.js';

test('the pages of an export hold the data of the caller and of nobody else', async () => {
  const [user, friend] = await createTestUsers(2);
  const [postId, ...ownPostIds] = await Promise.all(
    [friend, user, user].map((author) => publishTestTip(author)),
  );
  await addTestComment(user, postId, 'Mine');
  await addTestComment(friend, postId, 'Theirs');
  await followUser(user, friend);

  const sections = {};
  let cursor = null;
  do {
    const page = await user.callAction('exportAccountData', { cursor });
    sections[page.section] = [...(sections[page.section] ?? []), ...page.documents];
    ({ cursor } = page);
  } while (cursor);

  expect(sections.posts.map(({ id }) => id)).toEqual(ownPostIds.sort());
  expect(sections).toMatchObject({
    profile: [{ handle: user.handle }],
    comments: [{ text: 'Mine' }],
    following: [{ followeeId: friend.id }],
    followers: [],
  });
});
