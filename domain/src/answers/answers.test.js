import { createTestTrip, getThrownReason } from '../testing/index.js';
import { sortBySupport, summarizeAnswers, tallyAnswers } from './index.js';

const MEMBER_IDS = ['ana', 'ben', 'cleo'];
let trip;

const listItems = () => trip.listDocuments('days').flatMap(({ items }) => items);
const getItem = (id) => listItems().find((item) => item.id === id);
const listIds = (items) => items.map(({ id }) => id);
const setAnswer = (userId, id, choice, reason) =>
  trip.runMutation('setItemAnswer', { id, dayId: 'ideas', choice, reason }, { userId });
const moveToFirstDay = (id) =>
  trip.runMutation('moveItineraryItem', {
    id,
    dayId: 'ideas',
    targetDayId: 'day-1',
    afterItemId: null,
  });
const addIdea = (id, fields) =>
  trip.runMutation('createItineraryItem', { id, dayId: 'ideas', fields: { title: id, ...fields } });

beforeEach(() => {
  trip = createTestTrip({ memberIds: MEMBER_IDS });
  ['sail', 'surf', 'club'].forEach((id) => addIdea(id));
});

test('a member sets, changes and withdraws only their own answer', () => {
  setAnswer('ana', 'sail', 'must');
  setAnswer('ben', 'sail', 'happy');
  setAnswer('ben', 'sail', 'skip', ' Seasick ');
  setAnswer('ana', 'sail', null);
  expect(getItem('sail').answers).toEqual({ ben: { choice: 'skip', reason: 'Seasick' } });
  expect(getThrownReason(() => setAnswer('ben', 'sail', 'maybe'))).toBe('invalid-input');
  expect(getThrownReason(() => setAnswer('ben', 'sail', 'skip', 'x'.repeat(141)))).toBe(
    'invalid-input',
  );
});

test('no edit, creation, move or undo by another member changes an answer', () => {
  const answers = { ben: { choice: 'must' } };
  const moveId = moveToFirstDay('sail');
  const answerId = setAnswer('ben', 'sail', 'skip');
  trip.runMutation('updateItineraryItem', { id: 'sail', changes: { answers }, base: {} });
  trip.runMutation('setItemAnswer', { id: 'sail', dayId: 'day-1', choice: null, userId: 'ben' });
  trip.runMutation('undoActivity', { activityId: moveId });
  expect(getThrownReason(() => trip.runMutation('undoActivity', { activityId: answerId }))).toBe(
    'undo-unavailable',
  );
  const deletionId = trip.runMutation('deleteItineraryItem', { id: 'sail' });
  trip.runMutation('undoActivity', { activityId: deletionId });
  addIdea('forged', { answers });

  expect(getItem('sail')).toMatchObject({ dayId: 'ideas', answers: { ben: { choice: 'skip' } } });
  expect(getItem('forged').answers).toBeUndefined();
});

test('a former member’s answer counts in neither the tally nor the order', () => {
  setAnswer('cleo', 'sail', 'must');
  setAnswer('ana', 'surf', 'happy');
  setAnswer('ana', 'club', 'skip');
  expect(listIds(sortBySupport(listItems(), MEMBER_IDS))).toEqual(['sail', 'surf', 'club']);
  expect(listIds(sortBySupport(listItems(), ['ana', 'ben']))).toEqual(['surf', 'sail', 'club']);
  expect(tallyAnswers(getItem('sail'), ['ana', 'ben'])).toEqual({
    must: [],
    happy: [],
    skip: [],
    unanswered: ['ana', 'ben'],
  });
});

test('the summary lists agreement, disputes and each member’s unscheduled must-dos', () => {
  MEMBER_IDS.forEach((userId) => setAnswer(userId, 'sail', 'must'));
  moveToFirstDay('sail');
  setAnswer('ben', 'surf', 'must');
  setAnswer('cleo', 'surf', 'skip');
  setAnswer('ana', 'club', 'happy');
  expect(summarizeAnswers(listItems(), MEMBER_IDS)).toEqual({
    agreedItems: [getItem('sail')],
    disputedItems: [getItem('surf')],
    unscheduledMustDos: [{ userId: 'ben', items: [getItem('surf')] }],
  });
});

test('participants are stored sorted, survive other edits, and an empty list means everyone', () => {
  const updateItem = (changes) =>
    trip.runMutation('updateItineraryItem', { id: 'spa', changes, base: getItem('spa') });
  addIdea('spa', { participantIds: ['cleo', 'ana', 'cleo'] });
  updateItem({ title: 'Baths' });
  expect(getItem('spa').participantIds).toEqual(['ana', 'cleo']);
  updateItem({ participantIds: [] });
  expect(getItem('spa').participantIds).toBeNull();
});
