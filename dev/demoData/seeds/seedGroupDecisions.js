import { encodeMentions } from '@roamfold/domain/mentions';

import { DEMO_TRIPS } from '../demoTrips.js';

const { tripId, memberNames } = DEMO_TRIPS.lisbon;
const CHOICES_BY_LETTER = { M: 'must', H: 'happy', S: 'skip' };

/** Rows are [id, author, title, placeName, lat, lng, note]. */
// prettier-ignore
const IDEAS = [
  ['sail', 'leo', 'Sunset sail on the Tagus', 'Doca do Bom Sucesso', 38.6931, -9.2121, 'About €35 each for two hours.'],
  ['surf', 'noor', 'Surf lesson', 'Costa da Caparica', 38.6446, -9.2418, 'Wetsuits included.'],
  ['flea', 'hana', 'Saturday flea market', 'Feira da Ladra', 38.7154, -9.1256],
  ['nata', 'priya', 'Bake our own pastéis', 'Baixa', 38.7107, -9.1376],
  ['club', 'tomas', 'Dancing until sunrise', 'Lux Frágil', 38.7148, -9.1205],
  ['ocean', 'maya', 'Aquarium, if it rains', 'Oceanário de Lisboa', 38.7635, -9.0937],
  ['garden', 'hana', 'Gulbenkian garden and museum', 'Museu Calouste Gulbenkian', 38.7376, -9.1535],
];

/** One letter per member in the order of `memberNames`, then the reasons by member. */
const ANSWERS = {
  sail: ['HMMHMH', { leo: 'It’s my birthday, I get a boat.' }],
  surf: [
    '.HSMSM',
    { priya: 'The Atlantic is 15 degrees!', noor: 'Never tried, always wanted to.' },
  ],
  flea: ['H.HHM.', { hana: 'Old tiles and postcards.' }],
  nata: ['.HMSH.', { tomas: 'My grandmother would never forgive me.' }],
  club: ['.MSMS.', { hana: 'Asleep by eleven, sorry.' }],
  ocean: ['H..S.H', {}],
  'lisbon-3': ['MHMMHH', {}],
  'lisbon-14': ['MMMMMM', {}],
};

/** Rows are [author, itemId, text]. */
// prettier-ignore
const COMMENTS = [
  ['maya', null, 'The flat is booked! Add anything you fancy to Ideas and answer the rest by Sunday.'],
  ['tomas', null, 'I’ll meet you at the airport. Get a Navegante card at the metro: metrolisboa.pt'],
  ['priya', null, '@maya_roams does the flat have an oven? Asking for pastry reasons.'],
  ['noor', null, 'I land three hours after you all, so start without me.'],
  ['leo', 'sail', 'They have six places left on our fourth evening.'],
  ['hana', 'sail', 'That would run straight into dinner. Day 2, after the tiles?'],
];

const POLLS = [
  {
    author: 'priya',
    question: 'Dinner after Sintra?',
    options: ['Piri-piri chicken at Bonjardim', 'Goan curry in Mouraria', 'Cook at the flat'],
    targetDayId: 'day-3',
    votes: { maya: [1], leo: [0], priya: [1], tomas: [1], hana: [2], noor: [1] },
    isClosed: true,
  },
  {
    author: 'tomas',
    question: 'Last lunch before the airport?',
    options: ['Grilled fish at Ponto Final', 'Bifanas at the counter', 'Picnic under Cristo Rei'],
    targetDayId: 'day-5',
    isMultiple: true,
    votes: { leo: [0, 1], priya: [0], tomas: [0], hana: [0, 2] },
  },
];

async function seedAnswers(accounts) {
  for (const [memberIndex, memberName] of memberNames.entries()) {
    const edits = Object.entries(ANSWERS).flatMap(([id, [letters, reasons]]) => {
      const choice = CHOICES_BY_LETTER[letters[memberIndex]];
      const args = { id, dayId: 'ideas', choice, reason: reasons[memberName] };
      return choice ? { name: 'setItemAnswer', args } : [];
    });
    await accounts[memberName].pushMutations(tripId, edits);
  }
}

export async function seedGroupDecisions({ accounts }) {
  const pushMutation = (memberName, name, args) =>
    accounts[memberName].pushMutation(tripId, name, args);

  for (const [id, author, title, placeName, lat, lng, note] of IDEAS) {
    const fields = { title, placeName, lat, lng, note };
    await pushMutation(author, 'createItineraryItem', { id, dayId: 'ideas', fields });
  }
  await seedAnswers(accounts);
  await pushMutation('hana', 'updateItineraryItem', {
    id: 'lisbon-7',
    changes: { participantIds: [accounts.hana.userId, accounts.priya.userId] },
    base: {},
  });

  for (const [index, { author, votes, isClosed, ...fields }] of POLLS.entries()) {
    const id = `poll-${index}`;
    await pushMutation(author, 'createPoll', { id, fields });
    for (const [memberName, optionIndexes] of Object.entries(votes)) {
      await pushMutation(memberName, 'setPollVote', { id, optionIndexes });
    }
    if (isClosed) await pushMutation(author, 'setPollClosed', { id, isClosed });
  }

  for (const [index, [author, itemId, typedText]] of COMMENTS.entries()) {
    const fields = { text: encodeMentions(typedText, Object.values(accounts)) };
    await pushMutation(author, 'createTripComment', { id: `comment-${index}`, itemId, fields });
  }

  await accounts.maya.call('sendInvitation', {
    tripId: DEMO_TRIPS.asia.tripId,
    recipientId: accounts.hana.userId,
  });
}
