import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createMediaKey, MAX_PHOTO_BYTE_COUNT } from '@roamfold/domain/media';
import { deleteAccount } from './accounts/deleteAccount.js';
import { actions } from './actions.js';
import { uploadMedia } from './media/uploadMedia.js';
import { pushMutations } from './sync/pushMutations.js';
import {
  createSharedTrip,
  createTestCaller,
  createTestInviteCode,
  createTestUser,
  dependencies,
  firestore,
} from './testing/backend.js';
import { createCallableCases, TEST_GUIDE } from './testing/callableCases.js';
import { addTestComment, publishTestTip } from './testing/social.js';

const OVERSIZED_TEXT = 'x'.repeat(1_100_000);
const callables = { ...actions, deleteAccount, pushMutations, uploadMedia };
const deletedCaller = createTestCaller();
let cases, nonMemberAuth;

beforeAll(async () => {
  const owner = await createTestUser();
  nonMemberAuth = { uid: (await createTestUser()).id, token: { auth_time: 0 } };
  await firestore.doc(`users/${deletedCaller.id}`).set({ isDeleted: true });
  const postId = await publishTestTip(owner, { audience: 'followers' });
  const templateId = randomUUID();
  await owner.callAction('saveTemplate', { templateId, content: TEST_GUIDE });
  cases = createCallableCases({
    userId: owner.id,
    handle: owner.handle,
    tripId: (await createSharedTrip(owner)).tripId,
    code: createTestInviteCode(),
    postId,
    commentId: await addTestComment(owner, postId),
    templateId,
    key: createMediaKey(owner.id, randomUUID()),
  });
});

/** Resolves to undefined for a success, and rejects for an error that has no reason code. */
function getRefusalReason(name, auth, data) {
  return callables[name](dependencies, { auth, data }).then(
    (result) => result?.rejections?.[0]?.reason,
    (error) => error.reason ?? Promise.reject(error),
  );
}

/** Returns `[path, variant]` per string in `value`, with that string replaced by `replacement`. */
function listVariants(value, replacement, path = 'input') {
  if (typeof value === 'string') return [[path, replacement]];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    listVariants(child, replacement, `${path}.${key}`).map(([childPath, variant]) => [
      childPath,
      Array.isArray(value) ? value.with(key, variant) : { ...value, [key]: variant },
    ]),
  );
}

test('every deployed callable has a case', () => {
  const exportNames = readFileSync('functions/index.js', 'utf8').match(/\w+(?= = serveCallable)/g);
  const names = [...Object.keys(actions), ...exportNames.filter((name) => name !== 'callAction')];
  expect(Object.keys(callables).sort()).toEqual(names.sort());
  expect(Object.keys(cases).sort()).toEqual(names);
});

describe.each(Object.keys(callables))('%s', (name) => {
  const callAs = (auth, input = cases[name][0]) => getRefusalReason(name, auth, input);

  test('refuses a signed-out caller and a deleted account', async () => {
    expect(await callAs(undefined)).toBe('signed-out');
    expect(await callAs(deletedCaller.auth)).toBe('account-deleted');
  });

  test('refuses malformed and oversized input', async () => {
    const [input] = cases[name];
    const variants = [
      ...[null, 'text', [input]].map((variant) => ['input', variant]),
      ...listVariants(input, { length: 1 }),
      // A photo may be larger than OVERSIZED_TEXT, and has its own test below.
      ...listVariants(input, OVERSIZED_TEXT).filter(([path]) => path !== 'input.base64'),
    ];
    for (const [path, variant] of variants) {
      expect([path, await callAs(nonMemberAuth, variant)]).toEqual([path, 'invalid-input']);
    }
  });

  test('gives a non-member the expected answer, and refuses past the rate limit', async () => {
    const quotas = firestore.collection(`users/${nonMemberAuth.uid}/quotas`);
    expect(await callAs(nonMemberAuth)).toBe(cases[name][1]);
    const counters = await quotas.listDocuments();
    await Promise.all(counters.map((counter) => counter.update({ callCount: 1_000_000 })));
    const reason = await callAs(nonMemberAuth);
    await Promise.all(counters.map((counter) => counter.delete()));
    expect(reason).toBe('rate-limited');
  });
});

test('uploadMedia refuses a photo above MAX_PHOTO_BYTE_COUNT', async () => {
  const key = createMediaKey(nonMemberAuth.uid, randomUUID());
  const base64 = Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 1).toString('base64');
  expect(await getRefusalReason('uploadMedia', nonMemberAuth, { key, base64 })).toBe(
    'photo-too-large',
  );
});
