import { MAX_DAY_ITEM_COUNT } from '@roamfold/domain/itinerary';
import { HISTORY_RETENTION_DAY_COUNT } from '@roamfold/domain/records';
import { MAX_MEMBER_COUNT } from '@roamfold/domain/trips';

export const tripMessages = {
  'not-a-member': 'You’re not a member of this trip.',
  'owner-only': 'Only the trip’s owner can do this.',
  'author-only': 'Only the person who wrote this can change it.',
  'trip-deleted': 'This trip has been deleted.',
  'trip-unavailable': 'This trip isn’t available on this device.',
  'trip-full': `This trip is full. A trip can have up to ${MAX_MEMBER_COUNT} members.`,
  'invite-code-unknown': 'That code doesn’t match a trip. Check it, or ask for a new one.',
  'invite-code-taken': 'We couldn’t make a new code. Please try again.',
  'record-deleted': 'This item has been deleted.',
  'record-exists': 'This is already in the trip.',
  'record-limit': ({ maxCount, pluralNoun }) =>
    `A trip can have up to ${maxCount.toLocaleString('en-US')} ${pluralNoun}.`,
  'day-full': `That day is full. A day can have up to ${MAX_DAY_ITEM_COUNT} items.`,
  'day-too-large': 'That’s more than one day can hold. Move or delete some items first.',
  'mutation-too-large': 'That’s too much to save in one go. Try it in smaller parts.',
  'queue-full': 'Too many changes are waiting on this device. Reconnect to send them first.',
  'unknown-mutation': 'Roamfold can’t save this kind of change yet. Try again later.',
  'history-unavailable': `Changes can be undone for ${HISTORY_RETENTION_DAY_COUNT} days after they are saved.`,
  'undo-unavailable': 'This change has been undone already.',
  'undo-conflict': 'This can’t be undone, because it has been changed since.',
};
