import { createFakeServices } from './createFakeServices';

const PLACE = { placeName: 'Alfama', lat: 38.71, lng: -9.13 };

/** One record of each kind for the test trip. */
export const SAMPLE_MUTATIONS = [
  ['createItineraryItem', { title: 'Tram 28', time: '09:00', ...PLACE }, { dayId: 'day-1' }],
  ['createItineraryItem', { title: 'Sunset sail' }, { dayId: 'ideas' }],
  ['createPackingItem', { name: 'Sun hat' }],
  ['createBooking', { kind: 'link', title: 'City guide', url: 'example.com' }],
  ['createPoll', { question: 'Dinner?', options: ['Fish', 'Curry'] }],
  ['createTripComment', { text: 'See you there' }],
  ['createTask', { title: 'Renew passport' }],
  [
    'createJournalEntry',
    {
      text: 'First morning',
      photoKeys: ['ana_1'],
      takenAt: '2027-06-01T07:00',
      timezone: 'Europe/Lisbon',
    },
    { id: 'entry' },
  ],
  [
    'createExpense',
    {
      title: 'The flat',
      category: 'Lodging',
      date: '2027-06-01',
      amount: 12_000,
      currencyCode: 'EUR',
      rate: '1',
      rateCurrencyCode: 'EUR',
      payerId: 'ana',
      splitMode: 'equal',
      shares: { ana: 1 },
    },
  ],
].map(([name, fields, args], index) => ({
  name,
  args: { id: `record-${index}`, fields, ...args },
}));

export const SAMPLE_PARAMS = { entryId: 'entry', postId: 'post', templateId: 'bag', userId: 'ben' };

export const SAMPLE_TEMPLATE = {
  id: 'bag',
  ownerId: 'ana',
  kind: 'packing',
  title: 'Carry-on',
  visibility: 'private',
  legs: [],
  itemCount: 1,
  sections: [{ type: 'packing', items: [{ name: 'Socks', category: 'Clothes', quantity: 5 }] }],
};

const PERSON = {
  id: 'ben',
  displayName: 'Ben Ito',
  handle: 'ben',
  followerCount: 1,
  followingCount: 1,
};

export function createPostPage(title, id = title) {
  const counts = { likeCount: 0, commentCount: 0, isLiked: false, isSaved: false };
  const post = { id, title, kind: 'tip', authorId: PERSON.id, createdAt: 1, places: [] };
  return {
    posts: [{ ...post, ...counts, cover: { key: 'cover' } }],
    authors: [PERSON],
    cursor: null,
  };
}

const DOCUMENTS_BY_COLLECTION_ID = {
  templates: [{ ...SAMPLE_TEMPLATE, revision: 1, chunkCount: 1 }],
  snapshotChunks: [{ sections: SAMPLE_TEMPLATE.sections }],
  private: [{ mutedNotificationKinds: [] }],
  postComments: [
    {
      id: 'comment',
      postId: 'post',
      authorId: 'ben',
      text: 'Which pier?',
      likeCount: 1,
      replyCount: 0,
      createdAt: 1,
    },
  ],
  notifications: [
    {
      id: 'like',
      kind: 'postLike',
      actorId: 'ben',
      target: { postId: 'post' },
      subject: 'Ferry at dusk',
      createdAt: 1,
    },
  ],
};

/** Services that answer with one post, person, template, comment and notification. */
export function createSampleServices() {
  const postPage = createPostPage('Ferry at dusk', SAMPLE_PARAMS.postId);
  const responses = {
    listPosts: postPage,
    getPost: postPage,
    listPeople: { people: [PERSON], cursor: null },
    getProfile: { people: [PERSON], trips: [] },
    listHiddenUsers: { userIds: [] },
    getTemplateSource: { template: { ...SAMPLE_TEMPLATE, photoKeys: [] }, bookings: [] },
    searchLibrary: { templates: [SAMPLE_TEMPLATE], cursor: null },
  };
  const services = createFakeServices();
  const pendingResponse = new Promise(() => {});
  services.backend.call.mockImplementation(async (action) => responses[action] ?? pendingResponse);
  const { database } = services;
  const readDocuments = async ({ path }) =>
    DOCUMENTS_BY_COLLECTION_ID[path.split('/').at(-1)] ?? [];
  const readDocument = async (path) =>
    DOCUMENTS_BY_COLLECTION_ID[path.split('/').at(-2)]?.[0] ?? pendingResponse;
  const createListener =
    (readData) =>
    (target, { onData }) => {
      readData(target).then(onData);
      return () => {};
    };
  database.getDocument.mockImplementation(readDocument);
  database.getDocuments.mockImplementation(readDocuments);
  database.listenToDocument.mockImplementation(createListener(readDocument));
  database.listenToQuery.mockImplementation(createListener(readDocuments));
  return services;
}
