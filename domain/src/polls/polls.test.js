import { createTestTrip, getThrownReason } from '../testing/index.js';
import { tallyPoll } from './index.js';

const FIELDS = { question: 'Dinner?', options: ['Fish', 'Curry', 'Pizza'], targetDayId: 'day-2' };
let trip;

const runAs = (userId, name, args) => trip.runMutation(name, { id: 'poll', ...args }, { userId });
const getReason = (...call) => getThrownReason(() => runAs(...call));
const setVote = (userId, ...optionIndexes) => getReason(userId, 'setPollVote', { optionIndexes });
const listLeadingTexts = (memberIds) =>
  tallyPoll(trip.listDocuments('polls')[0], memberIds).options.flatMap(({ isLeading, text }) =>
    isLeading ? text : [],
  );

beforeEach(() => {
  trip = createTestTrip();
});

test.each([[['Fish']], [['Fish', ' fish ']], [['Fish', '']], [[...'abcdefghijk']]])(
  'a poll with the options %j is refused',
  (options) => {
    expect(getReason('ben', 'createPoll', { fields: { ...FIELDS, options } })).toBe(
      'invalid-input',
    );
  },
);

test('a single-choice poll takes one existing option per member until it closes', () => {
  runAs('ben', 'createPoll', { fields: FIELDS });
  expect(listLeadingTexts(['ana'])).toEqual([]);
  expect([setVote('ana', 0), setVote('ana', 1)]).toEqual([null, null]);
  expect(setVote('ana', 0, 1)).toBe('poll-vote-invalid');
  expect(setVote('ana', 3)).toBe('poll-vote-invalid');
  runAs('ben', 'setPollClosed', { isClosed: true });
  expect(setVote('ana', 0)).toBe('poll-closed');
  expect(listLeadingTexts(['ana'])).toEqual(['Curry']);
});

test('a multiple-choice poll counts each choice of current members', () => {
  runAs('ben', 'createPoll', { fields: { ...FIELDS, isMultiple: true } });
  setVote('ana', 0, 2, 2);
  setVote('cleo', 2);
  expect(listLeadingTexts(['ana', 'ben', 'cleo'])).toEqual(['Pizza']);
  expect(listLeadingTexts(['ana', 'ben'])).toEqual(['Fish', 'Pizza']);
});

test('only its author or the owner manages a poll, and nobody edits its options or votes', () => {
  runAs('ben', 'createPoll', { fields: { ...FIELDS, votes: { cleo: [0] } } });
  runAs('ben', 'updatePoll', { changes: { votes: { cleo: [0] } }, base: {} });
  expect(listLeadingTexts(['cleo'])).toEqual([]);
  const changes = { options: ['A', 'B'] };
  expect(getReason('ben', 'updatePoll', { changes, base: FIELDS })).toBe('poll-immutable');
  expect(getReason('cleo', 'setPollClosed', { isClosed: true })).toBe('author-only');
  expect(getReason('cleo', 'deletePoll')).toBe('author-only');
  expect(getReason('ana', 'deletePoll')).toBeNull();
});

test('the winner becomes one item, however many members add it', () => {
  runAs('ben', 'createPoll', { fields: FIELDS });
  setVote('ana', 1);
  expect(getReason('ana', 'addPollWinner', { optionIndex: 1 })).toBe('poll-option-not-winning');
  runAs('ben', 'setPollClosed', { isClosed: true });
  expect(getReason('ana', 'addPollWinner', { optionIndex: 0 })).toBe('poll-option-not-winning');
  runAs('ana', 'addPollWinner', { optionIndex: 1 });
  runAs('cleo', 'addPollWinner', { optionIndex: 1 });
  expect(trip.listDays()[1].items.map(({ title }) => title)).toEqual(['Curry']);
});
