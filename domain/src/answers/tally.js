import { IDEAS_DAY_ID } from '../itinerary/index.js';
import { ANSWER_CHOICES } from './answerMutations.js';

/** Returns the member's `{ choice, reason? }`, or null. */
export function getAnswer(item, userId) {
  return item.answers?.[userId] ?? null;
}

export function hasAnswers(item, memberIds) {
  return Boolean(item.answers) && memberIds.some((userId) => getAnswer(item, userId));
}

/** Sorts `memberIds` into `{ must, happy, skip, unanswered }`. A former member does not count. */
export function tallyAnswers(item, memberIds) {
  const tally = { must: [], happy: [], skip: [], unanswered: [] };
  for (const userId of memberIds)
    tally[getAnswer(item, userId)?.choice ?? 'unanswered'].push(userId);
  return tally;
}

function getSupport(item, memberIds) {
  const getWeight = (userId) => ANSWER_CHOICES[getAnswer(item, userId)?.choice]?.weight ?? 0;
  return memberIds.reduce((sum, userId) => sum + getWeight(userId), 0);
}

/** Most support first, then the newest. */
export function sortBySupport(items, memberIds) {
  return items
    .map((item) => ({ item, support: getSupport(item, memberIds) }))
    .sort((a, b) => b.support - a.support || b.item.createdAt - a.item.createdAt)
    .map(({ item }) => item);
}

/**
 * An item is agreed when every member answered and nobody skips it, and disputed when it is one
 * member's must-do and another's skip. `unscheduledMustDos` is `[{ userId, items }]`.
 */
export function summarizeAnswers(items, memberIds) {
  const entries = sortBySupport(items, memberIds).map((item) => ({
    item,
    ...tallyAnswers(item, memberIds),
  }));
  const listItems = (isIncluded) => entries.filter(isIncluded).map(({ item }) => item);
  return {
    agreedItems: listItems(({ skip, unanswered }) => skip.length + unanswered.length === 0),
    disputedItems: listItems(({ must, skip }) => must.length > 0 && skip.length > 0),
    unscheduledMustDos: memberIds
      .map((userId) => ({
        userId,
        items: listItems(({ item, must }) => item.dayId === IDEAS_DAY_ID && must.includes(userId)),
      }))
      .filter((entry) => entry.items.length > 0),
  };
}
