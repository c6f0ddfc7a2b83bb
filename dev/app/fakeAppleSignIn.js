const CLAIMS = { sub: 'fake-apple-user', email: 'apple.user@example.com', email_verified: true };

/** The Auth emulator accepts unsigned JSON claims as an ID token, with any nonce. */
export const fakeAppleSignIn = {
  requestCredential: async () => ({
    idToken: JSON.stringify(CLAIMS),
    rawNonce: 'fake-nonce',
    authorizationCode: 'fake-authorization-code',
  }),
};
