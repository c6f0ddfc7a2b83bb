import { joinDetails } from '@roamfold/domain/text';
import { formatLocalDateTime } from '@roamfold/domain/time';

const PRIVATE_OPTION = {
  value: 'private',
  label: 'Only me',
  icon: 'lock-closed-outline',
  hint: 'Nobody else can see this entry or its photos.',
};
const MEMBERS_OPTION = {
  value: 'members',
  label: 'Trip members',
  icon: 'people-outline',
  hint: 'Everyone on this trip can read it. Nobody else can publish it.',
};
const PUBLISHABLE_OPTION = {
  value: 'publishable',
  label: 'May be published',
  icon: 'earth-outline',
  hint: 'Members can read it, and it can be part of the trip’s public story.',
};
const SOLO_PUBLISHABLE_HINT = 'Nobody sees it until you publish it or invite someone to this trip.';

export function listVisibilityOptions(trip, currentVisibility) {
  return trip.type === 'group' || currentVisibility === 'members'
    ? [PRIVATE_OPTION, MEMBERS_OPTION, PUBLISHABLE_OPTION]
    : [PRIVATE_OPTION, { ...PUBLISHABLE_OPTION, hint: SOLO_PUBLISHABLE_HINT }];
}

/** "Gion · Tue 1 Jun, 18:30" */
export function formatEntryCaption({ placeName, takenAt }) {
  return joinDetails(placeName, formatLocalDateTime(takenAt));
}

/** Names a group of `groupEntriesByDate`. */
export function formatJournalDay({ date, dayNumber }, { startDate }) {
  if (dayNumber) return `Day ${dayNumber}`;
  return date < startDate ? 'Before the trip' : 'After the trip';
}
