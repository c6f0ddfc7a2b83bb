import { APPLE_RETURN_PATH, APPLE_WEB_STATE_PREFIX } from '@roamfold/domain/appleSignIn';
import { assertCondition } from '@roamfold/domain/errors';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

const DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };

export const completeAppleSession = maybeCompleteAuthSession;

/**
 * Apple posts its answer to the https `relayUrl`, which redirects to the app. `promptAsync` would
 * wait for `relayUrl` itself, so the browser session is opened here with the app's own address.
 */
export async function requestAppleCredential({ serviceId, relayUrl }) {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    clientId: serviceId,
    redirectUri: relayUrl,
    responseType: 'code id_token',
    scopes: ['email'],
    state: `${Platform.OS === 'web' ? APPLE_WEB_STATE_PREFIX : ''}${randomUUID()}`,
    usePKCE: false,
    extraParams: { response_mode: 'form_post', nonce },
  });
  // Apple requires %20 for a space.
  const authUrl = (await request.makeAuthUrlAsync(DISCOVERY)).replaceAll('+', '%20');
  const result = await openAuthSessionAsync(authUrl, makeRedirectUri({ path: APPLE_RETURN_PATH }));
  if (result.type !== 'success') return null;

  const { error, params } = request.parseReturnUrl(result.url);
  if (params.error === 'user_cancelled_authorize') return null;
  assertCondition(!error && params.id_token, 'apple-failed', `no valid id_token: ${error?.code}`);
  return { idToken: params.id_token, rawNonce, authorizationCode: params.code };
}
