import { useMemo } from 'react';
import { useProfile } from '../../hooks/useProfiles';
import { useTripRecords } from '../tripData/useTrip';
import { attemptEdit, useTripEditor } from '../tripData/useTripEditor';

/** Returns the user's open conflict notices in a trip, newest first. */
export function useConflictNotices(tripId) {
  const notices = useTripRecords(tripId, 'conflictNotices');
  return useMemo(() => [...notices].sort((a, b) => b.createdAt - a.createdAt), [notices]);
}

export function useConflict(tripId, { id, winnerId, recipientId, recordLabel, restoreMutation }) {
  const editor = useTripEditor(tripId);
  const winner = useProfile(winnerId);
  const dismissNotice = () => editor.runMutation('dismissConflictNotice', { id });
  return {
    message:
      winnerId === recipientId
        ? `You changed ${recordLabel} on two devices. The later change was kept.`
        : `${winner.displayName}’s change to ${recordLabel} replaced yours.`,
    isWinnerKnown: 'isDeleted' in winner,
    keepCurrentValue: () => attemptEdit(dismissNotice),
    restoreOwnValue: () =>
      attemptEdit(() => {
        editor.runMutation(restoreMutation.name, restoreMutation.args);
        dismissNotice();
      }),
  };
}
