import { DEMO_TRIPS } from '../demoTrips.js';

export async function seedTrips({ api, accounts }) {
  for (const { memberNames, ...fields } of Object.values(DEMO_TRIPS)) {
    const [owner, ...members] = memberNames.map((name) => accounts[name]);
    await api.createTrip(owner, { ...fields, members });
  }
}
