import { parsePackingEntry } from '@roamfold/domain/packing';
import { convertTripToTemplate, convertValuesToTemplate } from '@roamfold/domain/templates';

import { uploadPhoto } from '../../api/photos.js';
import { saveTemplate } from '../../api/templates.js';
import { DEMO_TRIPS } from '../demoTrips.js';
import { drawPicture } from '../pictures/drawPicture.js';

/** Rows are [trip key, title, names of those who used it]. One that nobody used is private. */
const ITINERARIES = [
  ['georgia', 'Tbilisi and Kazbegi in four days', ['maya', 'leo', 'priya', 'hana']],
  ['iceland', 'Iceland’s south coast by car', ['leo', 'tomas']],
  ['kyoto', 'Kyoto without rushing', []],
];

const CARRY_ON_ENTRIES =
  'Passport, Travel insurance, 2 x Bank cards, 4 x T-shirts, 5 x Socks, 2 x Trousers, Fleece, ' +
  'Rain jacket, Toothbrush, Solid shampoo, Sunscreen, Phone charger, Plug adapter, Painkillers, ' +
  'Water bottle, Quick-dry towel';

/** Rows are [heading, picture, text]. */
// prettier-ignore
const GUIDE_SECTIONS = [
  ['Start at the market', 'day houses', 'Get to Mercado 20 de Noviembre before nine. Order hot chocolate with pan de yema, then follow the smoke to the grill hall.'],
  ['An afternoon of mezcal', 'golden agaves', 'Shared taxis reach Santiago Matatlán in about an hour. Small family palenques will show you the pit and the still if you ask. Bring cash.'],
  ['After dark', 'sunset houses', 'Tlayuda stands open around nine in the evening. One is enough for two people.'],
];

async function recordCopies(accounts, templateId, names) {
  for (const name of names)
    await accounts[name].call('recordTemplateCopy', { templateId, copyId: templateId });
}

async function saveItinerary({ api, accounts }, [tripKey, title, userNames]) {
  const { tripId, memberNames } = DEMO_TRIPS[tripKey];
  const trip = await api.getDocument(`trips/${tripId}`);
  const days = {};
  for (const dayId of trip.dayIds)
    days[dayId] = await api.getDocument(`trips/${tripId}/days/${dayId}`);
  const templateId = await saveTemplate(
    accounts[memberNames[0]],
    convertTripToTemplate(trip, { days }, { kind: 'itinerary', title }),
    {
      templateId: `${tripId}-template`,
      sourceTripId: tripId,
      visibility: userNames.length > 0 ? 'public' : 'private',
    },
  );
  await recordCopies(accounts, templateId, userNames);
}

export async function seedTemplates({ api, accounts }) {
  const { hana, noor, priya } = accounts;
  for (const row of ITINERARIES) await saveItinerary({ api, accounts }, row);
  await noor.call('publishPost', {
    postId: 'demo-template-post',
    kind: 'template',
    draft: {
      templateId: 'demo-georgia-template',
      caption: 'You asked for our plan. Here it is, ready to copy.',
    },
  });

  const items = CARRY_ON_ENTRIES.split(', ').map(parsePackingEntry);
  const packingList = convertValuesToTemplate({
    kind: 'packing',
    title: 'Two weeks in a carry-on',
    items,
  });
  const packingId = await saveTemplate(hana, packingList, { templateId: 'demo-carry-on' });
  await recordCopies(accounts, packingId, ['maya', 'noor', 'tomas']);

  const sections = [];
  for (const [heading, picture, text] of GUIDE_SECTIONS) {
    const key = await uploadPhoto(priya, await drawPicture(picture, heading));
    sections.push({ heading, text, photos: [{ key }] });
  }
  const guide = {
    kind: 'guide',
    title: 'How to eat in Oaxaca',
    legs: DEMO_TRIPS.oaxaca.legs,
    sections,
  };
  const guideId = await saveTemplate(priya, guide, { templateId: 'demo-oaxaca-guide' });
  await recordCopies(accounts, guideId, ['leo', 'hana', 'noor']);
}
