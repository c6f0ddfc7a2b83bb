import fc from 'fast-check';
import { deleteMatches } from '../platform/scans.js';
import { createTestUsers, firestore, readCollection, readDocument } from '../testing/backend.js';
import { addTestComment, publishTestTip } from '../testing/social.js';

const USER_COUNT = 100;
const DISTINCT_CALL_COUNT = 500;
const TIMEOUT_MS = 180_000;

const countMatches = async (query) => (await query.count().get()).data().count;

test(
  'every count equals its documents after 1,000 concurrent, duplicated and retried calls',
  async () => {
    const users = await createTestUsers(USER_COUNT);
    const authors = await createTestUsers(3);
    const targets = [];
    for (const author of authors) {
      const postId = await publishTestTip(author);
      targets.push({ userId: author.id, postId, threadId: await addTestComment(author, postId) });
    }
    const callArbitrary = fc.tuple(fc.nat(USER_COUNT - 1), fc.nat(2), fc.nat(4), fc.nat(3));
    const samples = fc.sample(fc.noBias(callArbitrary), { seed: 7, numRuns: DISTINCT_CALL_COUNT });

    await Promise.all(
      samples.map(([userIndex, targetIndex, actionIndex, stateIndex], index) => {
        const { userId, postId, threadId } = targets[targetIndex];
        const isOn = stateIndex > 0;
        const comment = { postId, commentId: `comment-${index}`, text: 'Hello' };
        const [action, input] = [
          ['setPostLike', { postId, isLiked: isOn }],
          ['setCommentLike', { postId, commentId: threadId, isLiked: isOn }],
          ['setFollow', { userId, isFollowing: isOn }],
          ['addPostComment', comment],
          ['addPostComment', { ...comment, parentId: threadId }],
        ][actionIndex];
        const sendCall = () => users[userIndex].callAction(action, input);
        return index % 2 ? Promise.all([sendCall(), sendCall()]) : sendCall().then(sendCall);
      }),
    );
    // These jobs change no count, and would slow down the next test that runs pending jobs.
    await deleteMatches(firestore.collection('jobs'));

    const follows = await readCollection('follows');
    let totalCommentCount = 0;
    for (const { postId, threadId } of targets) {
      const post = firestore.doc(`posts/${postId}`);
      const comments = post.collection('postComments');
      const commentCount = await countMatches(comments);
      totalCommentCount += commentCount;
      expect(await readDocument(post.path)).toMatchObject({
        likeCount: await countMatches(post.collection('likes')),
        commentCount,
      });
      expect(await readDocument(`${comments.path}/${threadId}`)).toMatchObject({
        likeCount: await countMatches(post.collection('commentLikes')),
        replyCount: await countMatches(comments.where('parentId', '==', threadId)),
      });
    }
    const sentComments = samples.filter(([, , actionIndex]) => actionIndex >= 3);
    expect(totalCommentCount).toBe(sentComments.length + targets.length);
    for (const { id } of [...users, ...authors]) {
      expect(await readDocument(`users/${id}`)).toMatchObject({
        followerCount: follows.filter(({ followeeId }) => followeeId === id).length,
        followingCount: follows.filter(({ followerId }) => followerId === id).length,
      });
    }
  },
  TIMEOUT_MS,
);
