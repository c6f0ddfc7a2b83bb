import { getAdminFirestore } from '../api/adminFirestore.js';
import { createApiClient } from '../api/apiClient.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts.js';
import { SEEDS } from './seeds/index.js';

async function signInDemoAccounts(api) {
  const accounts = {};
  for (const [name, profile] of Object.entries(DEMO_ACCOUNTS)) {
    const credentials = { ...profile, password: DEMO_PASSWORD };
    accounts[name] = await api.signIn(credentials).catch(() => api.createAccount(credentials));
  }
  return accounts;
}

/**
 * Runs each seed once per database. The record of completed seeds is stored with the data, so a
 * seed that is added later runs at the next start. A failure does not stop the dev stack.
 */
export async function seedDemoData(ports) {
  const completedSeedsReference = getAdminFirestore(ports).doc('demoData/completedSeeds');
  const completedSeeds = (await completedSeedsReference.get()).data() ?? {};
  const api = createApiClient(ports);
  try {
    const accounts = await signInDemoAccounts(api);
    for (const seed of SEEDS.filter(({ name }) => !completedSeeds[name])) {
      console.log(`Creating demo data: ${seed.name}`);
      await seed({ api, accounts });
      await completedSeedsReference.set({ [seed.name]: true }, { merge: true });
    }
  } catch (error) {
    console.error('The demo data is incomplete; `npm run dev -- --reset` recreates it.', error);
  }
}
