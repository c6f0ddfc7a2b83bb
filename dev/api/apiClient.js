import { unpackDocument } from '@roamfold/domain/records';

import { createAccount, signInAccount } from './accounts.js';
import { getAdminFirestore } from './adminFirestore.js';
import { createTrip } from './trips.js';

const convertSnapshot = (snapshot) =>
  snapshot.exists ? { ...unpackDocument(snapshot.data()), id: snapshot.id } : null;

/**
 * A Node client for one stack, shared by demo data, end-to-end tests and benchmarks. It writes
 * only through the app's own functions; its reads bypass the rules.
 */
export function createApiClient(ports) {
  return {
    ports,
    signIn: (credentials) => signInAccount(ports, credentials),
    createAccount: (fields) => createAccount(ports, fields),
    async createAccounts(...displayNames) {
      const accounts = [];
      // In sequence, because the emulator starts a new worker for each concurrent call.
      for (const displayName of displayNames) {
        accounts.push(await createAccount(ports, { displayName }));
      }
      return accounts;
    },
    createTrip,
    getDocument: async (path) => convertSnapshot(await getAdminFirestore(ports).doc(path).get()),
    getDocuments: async (path) =>
      (await getAdminFirestore(ports).collection(path).get()).docs.map(convertSnapshot),
  };
}
