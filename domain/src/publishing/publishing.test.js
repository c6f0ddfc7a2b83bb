import fc from 'fast-check';
import { createTestTrip, getThrownReason } from '../testing/index.js';
import {
  buildPublication,
  buildStoryContent,
  buildTipContent,
  createRedactor,
  getPublicationDigest,
  listDefaultHighlights,
  listPublicationRedactions,
  splitSections,
  storyDraftSchema,
} from './index.js';

const BEFORE_TRIP = new Date('2027-01-01T00:00Z');
const trip = createTestTrip().getTrip();

function createEntry(id, fields) {
  const content = { text: id, photoKeys: [], takenAt: '2027-06-02T20:00' };
  return { id, tripId: trip.id, authorId: 'ana', visibility: 'publishable', ...content, ...fields };
}

function buildPost({ build = buildStoryContent, now = BEFORE_TRIP, draft, ...source }) {
  return buildPublication(build, {
    source: { parts: [trip], dayDocuments: [{}], entries: [], bookings: [], ...source },
    draft: { ...storyDraftSchema.parse({ tripId: trip.id }), ...draft },
    authorId: 'ana',
    now,
  });
}

const plantSecret = (secret, fieldNames) =>
  Object.fromEntries(fieldNames.split(' ').map((name) => [name, secret]));

test('no secret planted in a private field, and no pasted code, reaches a publication', () => {
  const property = fc.property(
    fc.uuid(),
    fc.stringMatching(/^[A-Z]\d[A-Z0-9]{4,8}$/),
    fc.stringMatching(/^future[A-Z][a-z]{3,8}$/),
    fc.tuple(fc.string(), fc.string()),
    fc.constantFrom(buildStoryContent, buildTipContent),
    (secret, code, futureField, [prefix, suffix], build) => {
      const createSecretFields = (names) =>
        plantSecret(secret, `${names} ${futureField} updatedBy fieldVersions`);
      const pasted = `${prefix}${code.toLowerCase()}${suffix}`;
      const item = {
        ...createSecretFields('id authorId answers participantIds position'),
        ...plantSecret(pasted, 'title note placeName'),
      };
      const shownEntry = createEntry('shown', {
        ...createSecretFields('lat lng timezone thumbhashes'),
        ...plantSecret(pasted, 'text placeName'),
      });
      const hiddenFields = { ...createSecretFields('text placeName'), photoKeys: [secret] };
      const leg = { ...trip.legs[0], ...createSecretFields('transport'), destinationName: pasted };
      const { card, sections } = buildPost({
        build,
        parts: [
          {
            ...trip,
            ...createSecretFields('inviteCode memberIds coverKey journeyId'),
            title: pasted,
            legs: [leg],
          },
        ],
        dayDocuments: [
          {
            'day-1': { ...createSecretFields('itemIds'), items: [item] },
            ideas: { items: [createSecretFields('title note')] },
          },
        ],
        bookings: [
          {
            ...createSecretFields('title note url carrierOrVenue placeName startAt'),
            confirmationCode: code,
          },
        ],
        entries: [
          shownEntry,
          createEntry('unchosen', hiddenFields),
          createEntry('private', { ...hiddenFields, visibility: 'private' }),
          createEntry('others', { ...hiddenFields, authorId: 'ben', visibility: 'members' }),
        ],
        draft: {
          title: pasted,
          caption: pasted,
          highlights: [shownEntry],
          ...createSecretFields('uploadedCoverKey'),
        },
      });
      const publicText = JSON.stringify([card, sections]).toLowerCase();
      expect(publicText).toContain('•••');
      for (const text of [secret, code, '2027-06'])
        expect(publicText).not.toContain(text.toLowerCase());
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each([
  ['K7Q2XD', 'code k7q-2xd, or K7Q 2XD.', 'code •••, or •••.'],
  ['1234.567.890', 'Booking 1234567890', 'Booking •••'],
  ['QX7P2M / PIN 4821', 'qx7p2m, the pin is 4821', '•••, the pin is •••'],
  ['AB', 'A table at AB', 'A table at •••'],
  ['THEN', 'the night bus', 'the night bus'],
  ['A+(B1C[', 'x a+(b1c[ y', 'x ••• y'],
  ['HM3X9', '予約hm3x9です', '予約•••です'],
  ['ЖД-77Б', 'билет жд 77б.', 'билет •••.'],
  ['予約番号', 'x 予約番号 y', 'x ••• y'],
  ['KS42', 'a \u212a\u017f42', 'a •••'],
  ['-', 'a - b', 'a - b'],
])('the code %s in "%s"', (confirmationCode, text, expected) => {
  expect(createRedactor([{ confirmationCode }, {}])(text)).toBe(expected);
});

test('a trip shows its month until it is past, and then its dates', () => {
  const getDateLabel = (time) => buildPost({ now: new Date(time) }).card.dateLabel;
  expect(getDateLabel('2027-06-05T22:30Z')).toBe('June 2027');
  expect(getDateLabel('2027-06-05T23:00Z')).toBe('1–5 Jun 2027');
});

test('highlights are proposed within the limits, and too many photos are refused', () => {
  const listIds = (entries) => listDefaultHighlights(entries, 'ana').map(({ id }) => id);
  const unmarkedEntries = [
    createEntry('own', { visibility: 'members' }),
    createEntry('others', { visibility: 'members', authorId: 'ben' }),
  ];
  expect(listIds(unmarkedEntries)).toEqual(['own']);
  expect(listIds([...unmarkedEntries, createEntry('marked')])).toEqual(['marked']);

  const entries = Array.from({ length: 13 }, (_, index) =>
    createEntry(`entry-${index}`, {
      photoKeys: [...'0123456789'].map((digit) => `${index}-${digit}`),
    }),
  );
  const getReason = (highlights) =>
    getThrownReason(() => buildPost({ entries, draft: { highlights, coverKey: 'cover' } }));
  expect(getReason(entries)).toBe('post-photo-limit');
  expect(getReason(listDefaultHighlights(entries, 'ana'))).toBeNull();
});

test('the digest follows the content, not the order in which it was loaded', () => {
  const entries = [createEntry('first'), createEntry('second')];
  const getDigest = (highlights, caption) =>
    getPublicationDigest(buildPost({ entries: highlights, draft: { highlights, caption } }));
  expect(getDigest(entries, 'ab')).toBe(getDigest(entries.toReversed(), 'ab'));
  expect(getDigest(entries, 'ab')).not.toBe(getDigest(entries, 'ba'));
});

test('sections are split in order by their size in bytes', () => {
  const sections = [10, 290_000, 100_000, 10, 100_000].map((length) => ({
    text: '語'.repeat(length),
  }));
  const chunks = splitSections(sections);
  expect(chunks.map(({ length }) => length)).toEqual([1, 1, 2, 1]);
  expect(chunks.flat()).toEqual(sections);
});

test('a placeholder in the code field is not treated as a code', () => {
  const redactText = createRedactor([{ confirmationCode: 'Pending' }, { confirmationCode: 'n/a' }]);
  expect(redactText('Spending a day in Na Trang')).toBe('Spending a day in Na Trang');
});

test('the author is told which codes were removed, and from which bookings', () => {
  const bookings = [
    { title: 'Casa', confirmationCode: 'lisbon' },
    { title: 'Flight', confirmationCode: 'QX7P2M' },
    { title: 'Tram', confirmationCode: null },
  ];
  const redactions = listPublicationRedactions(buildStoryContent, {
    source: { parts: [trip], dayDocuments: [{}], entries: [], bookings },
    draft: storyDraftSchema.parse({ tripId: trip.id }),
    authorId: 'ana',
    now: BEFORE_TRIP,
  });
  expect(redactions).toEqual([{ code: 'lisbon', bookingTitle: 'Casa' }]);
});
