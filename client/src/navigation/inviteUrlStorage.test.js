import { clearInviteUrl, reconcileInviteUrl } from './inviteUrlStorage';

test('an invite link replaces the launch URL of a restart until it is cleared', async () => {
  const values = new Map();
  const storage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
  const [inviteUrl, signUpUrl] = ['roamfold://join/ABCD2345', 'https://example.com/sign-up'];
  await reconcileInviteUrl(storage, inviteUrl);
  expect(await reconcileInviteUrl(storage, signUpUrl)).toBe(inviteUrl);
  expect(await reconcileInviteUrl(storage, null)).toBe(inviteUrl);
  await clearInviteUrl(storage);
  expect(await reconcileInviteUrl(storage, signUpUrl)).toBe(signUpUrl);
});
