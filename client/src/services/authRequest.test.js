import { AUTH_TIMEOUT_MS, awaitAuthRequest } from './authRequest';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request that never settles times out after 15 s', async () => {
  const result = awaitAuthRequest(new Promise(() => {}));
  jest.advanceTimersByTime(AUTH_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ reason: 'timeout' });
});

test.each([
  ['auth/invalid-credential', 'wrong-credentials'],
  ['auth/user-not-found', 'wrong-credentials'],
  ['auth/email-already-in-use', 'email-taken'],
  ['auth/network-request-failed', 'auth-unreachable'],
])('%s becomes the reason %s', async (code, reason) => {
  await expect(awaitAuthRequest(Promise.reject({ code }))).rejects.toMatchObject({ reason });
});
