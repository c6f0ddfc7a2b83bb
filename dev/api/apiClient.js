import { randomUUID } from 'node:crypto';

import { ReasonError } from '@roamfold/domain/errors';

import { getFunctionUrl, LOOPBACK_HOST } from '../launcher/environment.js';
import { firebaseConfig } from '../stackConfig.js';
import { getAdminFirestore } from './adminFirestore.js';

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  }
  const { error, ...payload } = await response.json();
  if (error) {
    throw new ReasonError(error.details?.reason ?? error.message, error.message, error.details);
  }
  return payload;
}

/**
 * A Node client for one stack, shared by demo data, end-to-end tests and benchmarks. It writes
 * only through the app's own functions; its reads bypass the rules.
 */
export function createApiClient(ports) {
  const authUrl = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1`;

  async function authenticate(method, profile) {
    const { localId: userId, idToken } = await postJson(
      `${authUrl}/accounts:${method}?key=${firebaseConfig.apiKey}`,
      { email: profile.email, password: profile.password, returnSecureToken: true },
    );
    async function callFunction(functionName, data) {
      const headers = { authorization: `Bearer ${idToken}` };
      return (await postJson(getFunctionUrl(ports, functionName), { data }, headers)).result;
    }
    return {
      ...profile,
      userId,
      idToken,
      callFunction,
      call: (action, input) => callFunction('callAction', { action, input }),
    };
  }

  return {
    ports,
    signIn: (credentials) => authenticate('signInWithPassword', credentials),

    /** Signs up and creates the profile. Omitted fields get unique values. */
    async createAccount({ displayName = 'Test Traveller', hasProfile = true, ...fields } = {}) {
      const handle = fields.handle ?? `user_${randomUUID().slice(0, 8)}`;
      const defaults = { email: `${handle}@example.com`, password: 'test-password' };
      const account = await authenticate('signUp', { ...defaults, ...fields, displayName, handle });
      if (hasProfile) await account.call('createProfile', { displayName, handle });
      return account;
    },

    async getDocument(documentPath) {
      const snapshot = await getAdminFirestore(ports).doc(documentPath).get();
      return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
    },

    async getDocuments(collectionPath) {
      const { docs } = await getAdminFirestore(ports).collection(collectionPath).get();
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },
  };
}
