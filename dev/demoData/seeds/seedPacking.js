import { listPackingEssentials } from '@roamfold/domain/packing';

import { DEMO_TRIPS } from '../demoTrips.js';

/** Rows are [name, category, assignee]. `packedShare` is how far along the packing is. */
const PACKING_LISTS = {
  lisbon: {
    packedShare: 0.55,
    extraRows: [
      ['Bluetooth speaker', 'Electronics', 'tomas'],
      ['Sunscreen', 'Toiletries', 'maya'],
      ['Deck of cards', 'Evenings in', 'noor'],
      ['Instant camera', 'Evenings in', 'hana'],
    ],
  },
  kyoto: { packedShare: 0.9, extraRows: [['Rail pass', 'Documents']] },
  asia: {
    packedShare: 0.15,
    extraRows: [
      ['Mosquito repellent', 'Health', 'noor'],
      ['Dry bag', 'Gear', 'leo'],
    ],
  },
  iceland: { packedShare: 1, extraRows: [['Ice grips', 'Gear', 'hana']] },
  oaxaca: { packedShare: 1, extraRows: [['Sun hat', 'Clothes']] },
  georgia: { packedShare: 1, extraRows: [['Trekking poles', 'Gear', 'tomas']] },
};

/** Spreads indexes evenly over 0 to 1, so that ticks look scattered but are the same each time. */
const getScatter = (index) => (index * 0.618) % 1;

export async function seedPacking({ accounts }) {
  for (const [tripKey, { packedShare, extraRows }] of Object.entries(PACKING_LISTS)) {
    const { tripId, memberNames, legs, type } = DEMO_TRIPS[tripKey];
    const members = memberNames.map((name) => accounts[name]);
    const dayCount = legs.reduce((sum, leg) => sum + leg.dayCount, 0);
    const items = [
      ...listPackingEssentials({ dayCount, isGroup: type === 'group' }),
      ...extraRows.map(([name, category, assigneeName]) => ({
        name,
        category,
        assigneeId: accounts[assigneeName]?.userId,
      })),
    ].map((fields, index) => ({ id: `packing-${index + 1}`, fields }));
    await members[0].pushMutations(
      tripId,
      items.map((args) => ({ name: 'createPackingItem', args })),
    );

    for (const [memberIndex, member] of members.entries()) {
      const packedItems = items.filter(({ fields }, index) => {
        const packerId = fields.assigneeId ?? members[index % members.length].userId;
        const isPacker = fields.scope === 'everyone' || packerId === member.userId;
        return isPacker && getScatter((index + 2) * (memberIndex + 1)) < packedShare;
      });
      await member.pushMutations(
        tripId,
        packedItems.map(({ id }) => ({
          name: 'setPackingItemPacked',
          args: { id, isPacked: true },
        })),
      );
    }
  }
  await accounts.maya.pushMutation(DEMO_TRIPS.lisbon.tripId, 'createPrivatePackingItem', {
    id: 'birthday-present',
    fields: { name: 'Leo’s birthday present' },
  });
}
