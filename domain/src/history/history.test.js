import { itineraryItemKind } from '../itinerary/index.js';
import { getFieldChanges } from '../records/index.js';
import { createTestTrip, getThrownReason } from '../testing/index.js';

let trip;
let creationId;
let openedItem;

const listItems = () => trip.listDays()[0].items;
const undoActivity = (activityId, userId) =>
  trip.runMutation('undoActivity', { activityId }, { userId });

function editItem(baseItem, values, options) {
  const fieldChanges = getFieldChanges(itineraryItemKind, baseItem, values);
  const { name, args } = itineraryItemKind.createUpdateMutation(baseItem, fieldChanges);
  return trip.runMutation(name, args, options);
}

beforeEach(() => {
  trip = createTestTrip();
  const args = { id: 'tram', dayId: 'day-1', fields: { title: 'Tram' } };
  creationId = trip.runMutation('createItineraryItem', args);
  [openedItem] = listItems();
});

describe('conflicts', () => {
  test('edits to different fields from forms opened at the same time both stay', () => {
    editItem(openedItem, { title: 'Tram 28', note: null });
    editItem(openedItem, { title: 'Tram', note: 'Go early' }, { userId: 'ben' });
    expect(listItems()).toMatchObject([{ title: 'Tram 28', note: 'Go early' }]);
    expect(trip.listDocuments('conflictNotices')).toEqual([]);
  });

  test.each([
    ['first', ['ben', 'ana']],
    ['last', ['ana', 'ben']],
  ])('the later edit of a field wins when it arrives %s', (_order, userIds) => {
    const editTimes = { ana: 2100, ben: 2200 };
    for (const userId of userIds) {
      editItem(openedItem, { title: userId }, { userId, updatedAt: editTimes[userId] });
    }
    expect(listItems()[0].title).toBe('ben');
    const notices = trip.listDocuments('conflictNotices');
    expect(notices).toMatchObject([{ recipientId: 'ana', winnerId: 'ben', recordLabel: '“ben”' }]);

    trip.runMutation(notices[0].restoreMutation.name, notices[0].restoreMutation.args);
    expect(listItems()[0].title).toBe('ana');
    trip.runMutation('dismissConflictNotice', { id: notices[0].id }, { userId: 'ben' });
    expect(trip.listDocuments('conflictNotices')).toHaveLength(1);
    trip.runMutation('dismissConflictNotice', { id: notices[0].id });
    expect(trip.listDocuments('conflictNotices')).toEqual([]);
  });

  test('a place name never ends up with another member’s coordinates', () => {
    editItem(openedItem, { placeName: 'Sintra', lat: 38.8, lng: -9.38 });
    editItem(openedItem, { placeName: 'Our flat', lat: null, lng: null }, { userId: 'ben' });
    expect(listItems()).toMatchObject([{ placeName: 'Our flat', lat: null, lng: null }]);
  });
});

describe('undo', () => {
  test('reverts one’s own field and keeps another member’s other field', () => {
    const activityId = editItem(openedItem, { title: 'Tram 28' });
    editItem(listItems()[0], { note: 'Go early' }, { userId: 'ben' });
    undoActivity(activityId);
    expect(listItems()).toMatchObject([{ title: 'Tram', note: 'Go early' }]);
    expect(getThrownReason(() => undoActivity(activityId))).toBe('undo-unavailable');
  });

  test('never reverts another member’s later change', () => {
    const activityId = editItem(openedItem, { title: 'Tram 28' });
    editItem(listItems()[0], { title: 'Tram 12' }, { userId: 'ben' });
    expect(getThrownReason(() => undoActivity(activityId))).toBe('undo-conflict');
    expect(getThrownReason(() => undoActivity(creationId))).toBe('undo-conflict');
    expect(listItems()[0].title).toBe('Tram 12');
  });

  test('is for one’s own edits, while anyone restores a deletion', () => {
    expect(getThrownReason(() => undoActivity(creationId, 'ben'))).toBe('undo-unavailable');
    undoActivity(trip.runMutation('deleteItineraryItem', { id: 'tram' }), 'ben');
    expect(listItems()).toMatchObject([{ id: 'tram', authorId: 'ana', updatedBy: 'ben' }]);
  });

  test('restores a replaced itinerary from several chunks', () => {
    const createDays = (title) =>
      trip.getTrip().dayIds.map((dayId) => ({ dayId, items: Array(11).fill({ title }) }));
    const listAllIds = () => trip.listDays().map(({ items }) => items.map(({ id }) => id));
    trip.runMutation('addItineraryItems', { days: createDays('Planned') });
    const expectedIds = listAllIds();
    const args = { shouldReplace: true, days: createDays('Generated') };
    undoActivity(trip.runMutation('addItineraryItems', args, { userId: 'ben' }));
    expect(listAllIds()).toEqual(expectedIds);
  });
});
