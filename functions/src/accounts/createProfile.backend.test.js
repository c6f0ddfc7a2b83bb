import { randomBytes } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createTestCaller, createTestUser, readDocument } from '../testing/backend.js';
import { getClientFirestore } from '../testing/rules.js';

function createUniqueHandle() {
  return `Ana_${randomBytes(6).toString('hex')}`;
}

test('a profile stores the trimmed name and handle, and no other input', async () => {
  const caller = createTestCaller();
  const handle = createUniqueHandle();
  await caller.callAction('createProfile', {
    displayName: ' Ana ',
    handle: ` @${handle}`,
    followerCount: 9,
  });
  expect(await readDocument(`users/${caller.id}`)).toMatchObject({
    displayName: 'Ana',
    handle,
    followerCount: 0,
  });
  expect(await readDocument(`handles/${handle.toLowerCase()}`)).toMatchObject({
    userId: caller.id,
  });
});

test('of two simultaneous claims that differ in letter case, exactly one succeeds', async () => {
  const handle = createUniqueHandle();
  const results = await Promise.allSettled(
    [handle, handle.toLowerCase()].map((variant) =>
      createTestCaller().callAction('createProfile', { displayName: 'Ana', handle: variant }),
    ),
  );
  expect(results.map((result) => result.reason?.reason ?? 'created').sort()).toEqual([
    'created',
    'handle-taken',
  ]);
});

test('a repeated call claims no second handle', async () => {
  const user = await createTestUser();
  const handle = createUniqueHandle();
  expect(await user.callAction('createProfile', { displayName: 'Other', handle })).toEqual({
    handle: user.handle,
  });
  expect(await readDocument(`handles/${handle.toLowerCase()}`)).toBeUndefined();
});

test('the server refuses an invalid handle', async () => {
  await expect(
    createTestCaller().callAction('createProfile', { displayName: 'Ana', handle: 'a/b/c' }),
  ).rejects.toMatchObject({ reason: 'invalid-input' });
});

test('handles are readable by exact id when signed in, and written by no client', async () => {
  const user = await createTestUser();
  const firestore = getClientFirestore(user);
  await assertSucceeds(firestore.doc(`handles/${user.handle}`).get());
  await assertFails(getClientFirestore(null).doc(`handles/${user.handle}`).get());
  await assertFails(firestore.collection('handles').get());
  await assertFails(firestore.doc('handles/unclaimed').set({ userId: user.id }));
  await assertFails(firestore.doc(`users/${user.id}`).update({ handle: 'unclaimed' }));
});

test('a profile is readable by id when signed in, and its saved posts only by its user', async () => {
  const user = await createTestUser();
  const otherFirestore = getClientFirestore(createTestCaller());
  await assertSucceeds(otherFirestore.doc(`users/${user.id}`).get());
  await assertFails(getClientFirestore(null).doc(`users/${user.id}`).get());
  await assertFails(otherFirestore.collection('users').get());
  await assertSucceeds(getClientFirestore(user).collection(`users/${user.id}/savedPosts`).get());
  await assertFails(otherFirestore.collection(`users/${user.id}/savedPosts`).get());
});
