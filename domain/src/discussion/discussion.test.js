import { createTestTrip, getThrownReason } from '../testing/index.js';
import { summarizeThreads } from './index.js';

let trip;

const addComment = (userId, id, itemId) =>
  trip.runMutation(
    'createTripComment',
    { id, itemId, fields: { text: `text of ${id}` } },
    { userId },
  );

function getThreads(userId, collectionNames = ['comments', 'commentThreads', 'readMarkers']) {
  const indexDocuments = (name) =>
    Object.fromEntries(trip.listDocuments(name).map((document) => [document.id, document]));
  const entries = collectionNames.map((name) => [name, indexDocuments(name)]);
  return summarizeThreads(Object.fromEntries(entries), userId);
}

beforeEach(() => {
  trip = createTestTrip();
  addComment('ben', 'first');
});

test('other members’ comments are unread per thread until the marker passes them', () => {
  addComment('cleo', 'second');
  addComment('ana', 'own');
  addComment('ben', 'onItem', 'castle');
  const { trip: thread } = getThreads('ana');
  expect(thread).toMatchObject({ commentCount: 3, unreadCount: 2 });
  trip.runMutation('markThreadRead', { threadId: 'trip', readAt: thread.latestIncomingAt });
  trip.runMutation('markThreadRead', { threadId: 'trip', readAt: 0 });
  expect(getThreads('ana')).toMatchObject({ trip: { unreadCount: 0 }, castle: { unreadCount: 1 } });
});

test('a comment that was written offline long ago is unread when it arrives', () => {
  const readAt = getThreads('ana').trip.latestIncomingAt;
  trip.runMutation('markThreadRead', { threadId: 'trip', readAt });
  const args = { id: 'late', fields: { text: 'Hi' } };
  trip.runMutation('createTripComment', args, { userId: 'cleo', updatedAt: 1 });
  expect(getThreads('ana').trip.unreadCount).toBe(1);
});

test('a thread whose comments are not loaded still shows as unread', () => {
  expect(getThreads('ana', ['commentThreads']).trip.unreadCount).toBe(1);
  expect(getThreads('ben', ['commentThreads']).trip.unreadCount).toBe(0);
});

test('only its author edits or deletes a comment, and its text never enters Activity', () => {
  const update = { id: 'first', changes: { text: 'Forged' }, base: {} };
  expect(getThrownReason(() => trip.runMutation('updateTripComment', update))).toBe('author-only');
  expect(getThrownReason(() => trip.runMutation('deleteTripComment', update))).toBe('author-only');
  trip.runMutation('deleteTripComment', { id: 'first' }, { userId: 'ben' });
  expect(getThreads('ana')).toEqual({});
  expect(JSON.stringify(trip.listDocuments('activityEntries'))).not.toContain('text of');
});
