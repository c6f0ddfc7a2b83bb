import { randomUUID } from 'node:crypto';

import { ReasonError } from '@roamfold/domain/errors';
import { PROTOCOL_VERSION } from '@roamfold/domain/mutations';

import { getFunctionUrl, LOOPBACK_HOST } from '../launcher/environment.js';
import { firebaseConfig } from '../stackConfig.js';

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

/** Returns the `pushMutations` request of a new client whose edits are `[{ name, args }]`. */
export function createPushRequest(tripId, edits) {
  const clientId = randomUUID();
  const sentAt = Date.now();
  const mutations = edits.map((edit, index) => ({
    clientId,
    sequence: index + 1,
    updatedAt: sentAt,
    ...edit,
  }));
  return { protocolVersion: PROTOCOL_VERSION, tripId, sentAt, mutations };
}

async function authenticateAccount(ports, method, profile) {
  const authUrl = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1`;
  const { localId: userId, idToken } = await postJson(
    `${authUrl}/accounts:${method}?key=${firebaseConfig.apiKey}`,
    { email: profile.email, password: profile.password, returnSecureToken: true },
  );

  async function callFunction(functionName, data) {
    const headers = { authorization: `Bearer ${idToken}` };
    return (await postJson(getFunctionUrl(ports, functionName), { data }, headers)).result;
  }

  /** Throws the first refusal, which the function itself only reports. */
  async function pushMutations(tripId, edits) {
    const { rejections } = await callFunction('pushMutations', createPushRequest(tripId, edits));
    if (rejections.length === 0) return;
    const [{ reason, details }] = rejections;
    throw new ReasonError(reason, `mutation refused: ${JSON.stringify(rejections[0])}`, details);
  }

  return {
    ...profile,
    userId,
    idToken,
    callFunction,
    call: (action, input) => callFunction('callAction', { action, input }),
    pushMutations,
    pushMutation: (tripId, name, args) => pushMutations(tripId, [{ name, args }]),
  };
}

export function signInAccount(ports, credentials) {
  return authenticateAccount(ports, 'signInWithPassword', credentials);
}

/** Signs up and creates the profile. An omitted `handle` or `email` gets a unique value. */
export async function createAccount(
  ports,
  { displayName = 'Test Traveller', hasProfile = true, ...fields } = {},
) {
  const handle = fields.handle ?? `user_${randomUUID().slice(0, 8)}`;
  const profile = { email: `${handle}@example.com`, password: 'test-password', ...fields };
  const account = await authenticateAccount(ports, 'signUp', { ...profile, displayName, handle });
  if (hasProfile) await account.call('createProfile', { displayName, handle });
  return account;
}
