import { getAdminFirestore } from '../../dev/api/adminFirestore.js';
import { createApiClient } from '../../dev/api/apiClient.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../dev/demoData/demoAccounts.js';
import { getTestPorts } from '../../dev/launcher/environment.js';
import { allowPageErrors, setOffline } from '../../e2e/harness/pageErrors.js';

const ports = getTestPorts();
const api = createApiClient(ports);

export const isFunctionUrl = (url) => Number(url.port) === ports.functions;

const signInDemoAccount = (name) => api.signIn({ ...DEMO_ACCOUNTS[name], password: DEMO_PASSWORD });

async function getFirstId(query) {
  return (await query.limit(1).get()).docs[0].id;
}

async function getPublicParams() {
  return { postId: 'demo-post-1', userId: (await signInDemoAccount('priya')).userId };
}

async function createDemoScenario() {
  const account = await signInDemoAccount('maya');
  const firestore = getAdminFirestore(ports);
  const ownTemplates = firestore.collection('templates').where('ownerId', '==', account.userId);
  const params = {
    ...(await getPublicParams()),
    tripId: 'demo-lisbon',
    entryId: await getFirstId(firestore.collection('trips/demo-kyoto/journalEntries')),
    templateId: await getFirstId(ownTemplates),
  };
  return { account, params };
}

async function createEmptyScenario(preparePage) {
  const account = await api.createAccount({ displayName: 'Alexandria Featherstonehaugh' });
  return { account, params: { ...(await getPublicParams()), tripId: 'unknown' }, preparePage };
}

async function createEmptyTripScenario() {
  const { account } = await createEmptyScenario();
  const tripId = await api.createTrip(account);
  return { account, params: { tripId } };
}

function failCallables(page) {
  allowPageErrors(page, /status of 500/);
  return page.route(isFunctionUrl, (route) =>
    route.fulfill({ status: 500, json: { error: { status: 'INTERNAL', message: 'INTERNAL' } } }),
  );
}

function stallCallables(page) {
  return page.route(isFunctionUrl, () => {});
}

/** Each resolves to `{ account, params?, preparePage?, isLoading? }`. */
export const SCENARIOS = {
  demo: createDemoScenario,
  signedOut: async () => ({ account: null }),
  profileSetup: async () => ({ account: await api.createAccount({ hasProfile: false }) }),
  empty: createEmptyScenario,
  emptyTrip: createEmptyTripScenario,
  loading: async () => ({ ...(await createEmptyScenario(stallCallables)), isLoading: true }),
  error: () => createEmptyScenario(failCallables),
  offline: () => createEmptyScenario((page) => setOffline(page, true)),
};
