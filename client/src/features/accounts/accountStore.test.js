import { setImmediate as flushTasks } from 'node:timers/promises';
import { createAccountStore } from './accountStore';

const USER = { userId: 'ana', email: 'ana@example.com' };
const PROFILE = { displayName: 'Ana', handle: 'ana' };

async function startAccountStore(storedValues = new Map()) {
  const auth = { subscribe: jest.fn() };
  const database = { listenToDocument: jest.fn(() => () => {}) };
  const storage = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => storedValues.set(key, value),
    removeItem: async (key) => storedValues.delete(key),
  };
  const { subscribe, getAccount } = createAccountStore({ auth, database, storage });
  subscribe(() => {});
  await flushTasks();
  return {
    getAccount,
    database,
    storedValues,
    emitUser: auth.subscribe.mock.lastCall[0],
    emitProfile: (profile) => database.listenToDocument.mock.lastCall[1].onData(profile),
  };
}

async function startSignedInStore() {
  const store = await startAccountStore();
  store.emitUser(USER);
  store.emitProfile(PROFILE);
  return store;
}

test('a new user needs a profile before the account is ready', async () => {
  const { emitUser, emitProfile, getAccount } = await startAccountStore();
  emitUser(USER);
  expect(getAccount().status).toBe('loadingProfile');
  emitProfile(null);
  expect(getAccount().status).toBe('needsProfile');
  emitProfile(PROFILE);
  expect(getAccount()).toEqual({ ...USER, profile: PROFILE, status: 'ready' });
});

test('after a restart the account is ready before Auth or Firestore answers', async () => {
  const { storedValues } = await startSignedInStore();
  const { getAccount, emitUser } = await startAccountStore(storedValues);
  expect(getAccount()).toMatchObject({ status: 'ready', profile: PROFILE });
  emitUser(USER);
  expect(getAccount().status).toBe('ready');
});

test('signing out removes the stored account', async () => {
  const { emitUser, getAccount, storedValues } = await startSignedInStore();
  emitUser(null);
  expect(getAccount()).toEqual({ status: 'signedOut' });
  expect(storedValues.size).toBe(0);
});

test('another user never sees the previous profile', async () => {
  const { emitUser, getAccount } = await startSignedInStore();
  emitUser({ userId: 'ben' });
  expect(getAccount()).toEqual({ userId: 'ben', status: 'loadingProfile' });
});

test('a deleted profile has a status of its own, in which the device is erased', async () => {
  const { emitProfile, getAccount } = await startSignedInStore();
  emitProfile({ isDeleted: true });
  expect(getAccount().status).toBe('deleted');
});

test('the profile listener starts again after an error', async () => {
  const { emitUser, emitProfile, getAccount, database } = await startAccountStore();
  jest.useFakeTimers();
  emitUser(USER);
  database.listenToDocument.mock.lastCall[1].onError({ reason: 'unreachable' });
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  expect(database.listenToDocument).toHaveBeenCalledTimes(2);
  emitProfile(PROFILE);
  expect(getAccount().status).toBe('ready');
});
