import { MAX_PENDING_INVITATION_COUNT } from '@roamfold/domain/invites';
import { useJourneyParts } from '../../journeys/hooks/useJourneyParts';
import { usePartQueries } from '../../journeys/hooks/usePartQueries';

function createInvitationQuery(tripId) {
  const where = [['tripId', '==', tripId]];
  return { path: 'invitations', where, limit: MAX_PENDING_INVITATION_COUNT };
}

/** Returns the unanswered invitations to the trip or to any other part of its journey. */
export function useTripInvitations(tripId) {
  return usePartQueries(useJourneyParts(tripId), createInvitationQuery) ?? [];
}
