import fc from 'fast-check';
import { buildPublication, createRedactor } from '../publishing/index.js';
import { createTestTrip, createTripArguments } from '../testing/index.js';
import {
  buildTemplateContent,
  convertTemplateToValues,
  convertTripToTemplate,
  convertValuesToTemplate,
  listNewTripMutations,
  listTemplateDayIds,
  pickTemplateContent,
  templateContentSchema,
} from './index.js';

const trip = createTestTrip().getTrip();
const [leg] = trip.legs;

function createItinerary(days, bookings = []) {
  const dayDocuments = Object.entries(days).map(([id, title]) => [id, { items: [{ title }] }]);
  const documents = { days: Object.fromEntries(dayDocuments), bookings };
  return convertTripToTemplate(trip, documents, { kind: 'itinerary', title: 'Lisbon' });
}

const fillFields = (value, fieldNames) =>
  Object.fromEntries(fieldNames.split(' ').map((name) => [name, value]));

test('no private field reaches a template, and no pasted code its public copy or post', () => {
  const property = fc.property(
    fc.uuid(),
    fc.stringMatching(/^[A-Z]\d[A-Z0-9]{4,8}$/),
    fc.stringMatching(/^future[A-Z][a-z]{3,8}$/),
    fc.tuple(fc.string(), fc.string()),
    (secret, code, futureField, [prefix, suffix]) => {
      const createSecretFields = (names) =>
        fillFields(secret, `${names} ${futureField} id authorId updatedBy`);
      const pasted = `${prefix}${code.toLowerCase()}${suffix}`;
      const legs = [{ ...leg, ...createSecretFields('startDate'), destinationName: pasted }];
      const dayItem = {
        ...createSecretFields('answers participantIds'),
        ...fillFields(pasted, 'title note placeName'),
      };
      const packingItem = {
        ...createSecretFields('assigneeId packedBy packedUserIds'),
        ...fillFields(pasted, 'name category'),
      };
      const bookings = [{ ...createSecretFields('title note url'), confirmationCode: code }];
      const privateItem = { ...createSecretFields('name category'), scope: 'private' };
      const documents = {
        days: { 'day-1': { items: [dayItem] }, ideas: { items: [createSecretFields('title')] } },
        packingItems: [packingItem, privateItem],
        privatePackingItems: [privateItem],
        journalEntries: [createSecretFields('text')],
        bookings,
      };
      const templates = ['itinerary', 'packing'].map((kind) =>
        convertTripToTemplate(
          { ...trip, ...createSecretFields('inviteCode memberIds title'), legs },
          documents,
          { kind, title: pasted },
        ),
      );
      expect(JSON.stringify(templates)).not.toContain(secret);
      const publicTemplates = templates.map((template) =>
        pickTemplateContent(template, createRedactor(bookings)),
      );
      const posts = Object.entries({
        itinerary: { dayNumber: 1, items: [dayItem] },
        packing: { items: [packingItem] },
        guide: {
          ...fillFields(pasted, 'heading text'),
          photos: [{ key: 'key', ...createSecretFields('lat') }],
        },
      }).map(([kind, section]) => {
        const sections = [{ ...createSecretFields('date'), ...section }];
        const template = {
          ...createSecretFields('ownerId'),
          id: 'template',
          kind,
          title: pasted,
          legs,
          sections,
        };
        return buildPublication(buildTemplateContent, {
          source: { template, bookings },
          draft: { caption: pasted },
        });
      });
      for (const output of [...publicTemplates, ...posts]) {
        const publicText = JSON.stringify(output).toLowerCase();
        expect(publicText).toContain('•••');
        for (const text of [secret, code, '2027-06'])
          expect(publicText).not.toContain(text.toLowerCase());
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('removing a code shorter than the mark keeps a title within its length limit', () => {
  const bookings = [{ confirmationCode: 'AB' }];
  const original = createItinerary({ 'day-1': `${'x'.repeat(117)} AB` }, bookings);
  expect(original.sections[0].items[0].title).toMatch(/x AB$/);
  const template = pickTemplateContent(original, createRedactor(bookings));
  expect(templateContentSchema.parse(template).sections[0].items[0].title).toMatch(/x •$/);
});

test.each([
  ['as long', listTemplateDayIds(5), { 'day-1': 'Tram', 'day-5': 'Sintra' }],
  ['longer', listTemplateDayIds(8), { 'day-1': 'Tram', 'day-5': 'Sintra' }],
  ['shorter', listTemplateDayIds(2), { 'day-1': 'Tram', ideas: 'Sintra' }],
  ['reordered', ['day-5', 'added', 'day-1'], { 'day-1': 'Sintra', 'day-3': 'Tram' }],
])('a new trip that is %s keeps every item', (_, dayIds, expected) => {
  const template = createItinerary({ 'day-1': 'Tram', 'day-5': 'Sintra' });
  const tripArguments = createTripArguments({ dayCount: dayIds.length });
  const [creation, ...additions] = listNewTripMutations(template, tripArguments, dayIds);
  const days = additions.flatMap(({ args }) => args.days);
  expect(creation).toMatchObject({ name: 'createTrip', args: tripArguments });
  expect(Object.fromEntries(days.map(({ dayId, items }) => [dayId, items[0].title]))).toEqual(
    expected,
  );
});

test('a new trip gets no confirmation code from its owner’s template', () => {
  const redactions = [{ code: 'K7Q2XD', bookingTitle: 'Casa' }];
  const template = { ...createItinerary({ 'day-1': 'Ferry k7q2xd' }), redactions };
  const tripArguments = createTripArguments({ dayCount: 5 });
  const [, addition] = listNewTripMutations(template, tripArguments, listTemplateDayIds(5));
  expect(addition.args.days[0].items[0].title).toBe('Ferry •••');
});

const socks = { name: 'Socks', category: 'Clothes', quantity: 5 };
const packingList = {
  kind: 'packing',
  title: 'Bag',
  sections: [{ items: [socks, { ...socks, name: 'Hat' }] }],
};
const guide = {
  kind: 'guide',
  title: 'Food',
  legs: [{ ...leg, dayCount: 1 }],
  sections: [{ text: 'Eat' }],
};

test.each([createItinerary({ 'day-2': 'Tram' }), packingList, guide])(
  'the editor returns content of kind $kind unchanged',
  (input) => {
    const content = templateContentSchema.parse(input);
    const editedContent = convertValuesToTemplate(convertTemplateToValues(content), 'UTC');
    expect(templateContentSchema.parse(editedContent)).toEqual(content);
  },
);

const day = { dayNumber: 1, items: [{ title: 'Tram' }] };
const longDays = Array.from({ length: 60 }, (_, index) => ({
  dayNumber: index + 1,
  items: Array(12).fill({ title: '旅', note: '旅'.repeat(2000) }),
}));

test.each([
  [{ ...createItinerary({}), sections: [{ ...day, dayNumber: 6 }] }, /follow the route/],
  [{ ...createItinerary({}), sections: [day, day] }, /follow the route/],
  [{ ...createItinerary({}), legs: Array(13).fill(leg) }, /up to 60 days/],
  [{ ...packingList, sections: [{ items: Array(601).fill(socks) }] }, /up to 600 items/],
  [{ ...guide, sections: [{ heading: 'Empty' }] }, /Write something/],
  [{ ...createItinerary({}), legs: Array(12).fill(leg), sections: longDays }, /too much text/],
  [{ ...guide, title: '  ' }, /Give it a title/],
])('invalid content %# is refused with its cause', (content, expected) => {
  expect(templateContentSchema.safeParse(content).error.issues[0].message).toMatch(expected);
});
