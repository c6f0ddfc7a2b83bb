import { createSharedTrip, createTestUser } from '../testing/backend.js';

test('a search finds a match behind more than a page of entries with the same prefix', async () => {
  const author = await createTestUser();
  const { tripId } = await createSharedTrip(author);
  const createEdit = (id, text, takenAt) => ({
    name: 'createJournalEntry',
    args: { id, fields: { text, takenAt, timezone: 'Europe/Lisbon' } },
  });
  await author.pushMutations(tripId, [
    createEdit('oldest', 'Fondue', '2027-06-01T07:00'),
    ...Array.from({ length: 60 }, (_, index) =>
      createEdit(`entry-${index}`, 'Fondant', '2027-06-02T07:00'),
    ),
  ]);
  const searchJournal = (query) => author.callAction('searchJournal', { query });
  expect(await searchJournal('fondue')).toMatchObject({
    entries: [{ entryId: 'oldest' }],
    isPartial: false,
  });
  const { entries, isPartial } = await searchJournal('fondant');
  expect([entries.length, isPartial]).toEqual([50, true]);
});
