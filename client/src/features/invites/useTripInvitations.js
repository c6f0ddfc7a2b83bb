import { MAX_PENDING_INVITATION_COUNT } from '@roamfold/domain/invites';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** Returns the trip's unanswered invitations. */
export function useTripInvitations(tripId) {
  const where = [['tripId', '==', tripId]];
  return useLiveQuery({ path: 'invitations', where, limit: MAX_PENDING_INVITATION_COUNT }) ?? [];
}
