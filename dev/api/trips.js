import { randomBytes, randomUUID } from 'node:crypto';

import { createInviteCode, INVITE_CODE_LENGTH } from '@roamfold/domain/invites';
import { createTripArguments } from '@roamfold/domain/testing';
import { addDaysToDate, getLocalDate } from '@roamfold/domain/time';

const DEFAULT_START_DAY_OFFSET = 30;

/** Returns the calendar date `dayOffset` days from today in `timezone`. */
export function getRelativeDate(dayOffset, timezone = 'UTC') {
  return addDaysToDate(getLocalDate(new Date(), timezone), dayOffset);
}

/**
 * Creates a trip that `members` have joined, and returns its id. By default it is an upcoming
 * group trip to Lisbon, of `dayCount` days whose ids are "day-1", "day-2" and so on.
 */
export async function createTrip(owner, { tripId = randomUUID(), members = [], ...fields } = {}) {
  const startDate = getRelativeDate(DEFAULT_START_DAY_OFFSET);
  await owner.pushMutation(tripId, 'createTrip', createTripArguments({ startDate, ...fields }));
  if (members.length > 0) {
    const code = createInviteCode(randomBytes(INVITE_CODE_LENGTH));
    await owner.call('claimInviteCode', { tripId, code });
    for (const member of members) await member.call('joinTrip', { code });
  }
  return tripId;
}
