import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createAppleSignIn } from './appleSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `roamfold://${path}` }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (name, text) => crypto.createHash(name).update(text).digest('hex'),
    randomUUID: crypto.randomUUID,
  };
});

const relayUrl = 'https://functions.example.com/relayAppleSignIn';
const { requestCredential } = createAppleSignIn({ serviceId: 'service', relayUrl });
const getParameters = (url) => Object.fromEntries(new URL(url).searchParams);

function mockAnswer(fields) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const answer = new URLSearchParams({ state: getParameters(url).state, ...fields });
    return { type: 'success', url: `${returnUrl}#${answer}` };
  });
}

test('Apple gets the hash of the nonce that the credential holds', async () => {
  mockAnswer({ code: 'code', id_token: 'token' });
  const { rawNonce, ...credential } = await requestCredential();
  const [url, returnUrl] = openAuthSessionAsync.mock.lastCall;
  expect(credential).toEqual({ idToken: 'token', authorizationCode: 'code' });
  expect(returnUrl).toBe('roamfold://apple-sign-in');
  expect(getParameters(url)).toMatchObject({
    client_id: 'service',
    redirect_uri: relayUrl,
    response_type: 'code id_token',
    response_mode: 'form_post',
    nonce: createHash('sha256').update(rawNonce).digest('hex'),
  });
});

test('a cancellation resolves to null, and a mismatched state rejects', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await requestCredential()).toBeNull();
  mockAnswer({ error: 'user_cancelled_authorize' });
  expect(await requestCredential()).toBeNull();
  mockAnswer({ id_token: 'token', state: 'other' });
  await expect(requestCredential()).rejects.toMatchObject({ reason: 'apple-failed' });
});
