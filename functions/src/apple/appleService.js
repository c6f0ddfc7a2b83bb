import { sign } from 'node:crypto';
import { assertCondition, ReasonError } from '@roamfold/domain/errors';
import { defineSecret, projectID } from 'firebase-functions/params';

const APPLE_URL = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 7000;

export const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');

/** Apple's client secret is an ES256 JSON Web Token. */
function createClientSecret({ serviceId, teamId, keyId, getPrivateKey }) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const expiresAt = issuedAt + CLIENT_SECRET_LIFETIME_SECONDS;
  const content = [
    { alg: 'ES256', kid: keyId },
    { iss: teamId, sub: serviceId, aud: APPLE_URL, iat: issuedAt, exp: expiresAt },
  ]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const key = { key: getPrivateKey(), dsaEncoding: 'ieee-p1363' };
  return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
}

/** A client for the Sign in with Apple REST API. `redirectUri` is the one that the app sends. */
export function createAppleService({ baseUrl, redirectUri, ...client }) {
  async function postForm(path, fields) {
    const credentials = { client_id: client.serviceId, client_secret: createClientSecret(client) };
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((error) => {
      throw new ReasonError('apple-failed', `POST ${path} failed: ${error.message}`);
    });
    assertCondition(response.ok, 'apple-failed', `POST ${path} returned ${response.status}`);
    return response;
  }

  return {
    /** Exchanges a fresh `code` for a token and revokes that, so no token is ever stored. */
    async revokeAuthorization(code) {
      const response = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      const { refresh_token: token } = await response.json();
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}

/** Returns null in a deployment without Apple sign-in. */
export function getConfiguredAppleService() {
  if (!process.env.APPLE_SERVICE_ID) return null;
  return createAppleService({
    baseUrl: APPLE_URL,
    redirectUri: `https://us-central1-${projectID.value()}.cloudfunctions.net/relayAppleSignIn`,
    serviceId: process.env.APPLE_SERVICE_ID,
    teamId: process.env.APPLE_TEAM_ID,
    keyId: process.env.APPLE_KEY_ID,
    getPrivateKey: () => applePrivateKey.value(),
  });
}
