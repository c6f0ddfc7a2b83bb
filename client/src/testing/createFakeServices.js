import AsyncStorage from '@react-native-async-storage/async-storage';
import { locks } from '../services/locks';
import { createMemoryDirectory } from './createMemoryDirectory';

const createSubscribeMock = () => jest.fn(() => () => {});
const createPendingMock = () => jest.fn(() => new Promise(() => {}));
const createResolvedMock = () => jest.fn(async () => {});

/**
 * Services whose methods are Jest mocks. Listeners and requests never answer until a test gives
 * them an implementation, so trip edits stay in the queue and show as they do offline.
 */
export function createFakeServices({ isOnline = true, ...overrides } = {}) {
  return {
    auth: {
      subscribe: createSubscribeMock(),
      signIn: createResolvedMock(),
      signUp: createResolvedMock(),
      signOut: createResolvedMock(),
      sendPasswordReset: createResolvedMock(),
    },
    database: {
      listenToQuery: createSubscribeMock(),
      listenToDocument: createSubscribeMock(),
      listenToConsistency: createSubscribeMock(),
      getDocument: createPendingMock(),
      getDocuments: createPendingMock(),
      setDocument: createResolvedMock(),
      updateDocument: createResolvedMock(),
      deleteDocument: createResolvedMock(),
      createServerTimestamp: Date.now,
    },
    backend: {
      call: createPendingMock(),
      callFunction: createPendingMock(),
      pushMutations: createPendingMock(),
    },
    mediaStore: {
      put: createPendingMock(),
      urlFor: createPendingMock(),
      remove: createResolvedMock(),
      clearCache: createResolvedMock(),
    },
    openFileDirectory: () => createMemoryDirectory(),
    pushGateway: { register: jest.fn(async () => null), onMessage: createSubscribeMock() },
    getShareUrl: (path) => `https://links.example.com${path}`,
    connectivity: { getIsOnline: () => isOnline, subscribe: createSubscribeMock() },
    appState: { getIsForeground: () => true, subscribe: createSubscribeMock() },
    storage: AsyncStorage,
    locks,
    ...overrides,
  };
}
