import { useMemo } from 'react';
import { showErrorNotice } from '../../../components/Notice';
import { useProfile } from '../../../hooks/useProfiles';
import { useSession } from '../../../store/SessionProvider';
import { enqueueJourneyMutation } from '../../journeys/enqueueJourneyMutation';
import { useTripRecords } from '../../tripData/hooks/useTrip';
import { attemptEdit, useTripEditor } from '../../tripData/hooks/useTripEditor';

/** Returns the user's open conflict notices in a trip, newest first. */
export function useConflictNotices(tripId) {
  const notices = useTripRecords(tripId, 'conflictNotices');
  return useMemo(() => [...notices].sort((a, b) => b.createdAt - a.createdAt), [notices]);
}

export function useConflict(tripId, notice) {
  const { id, winnerId, recipientId, recordId, recordLabel, restoreMutation } = notice;
  const session = useSession();
  const editor = useTripEditor(tripId);
  const winner = useProfile(winnerId);
  const dismissNotice = () => editor.runMutation('dismissConflictNotice', { id });

  async function restoreOwnValue() {
    if (recordId === tripId) await enqueueJourneyMutation(session, tripId, restoreMutation);
    else editor.runMutation(restoreMutation.name, restoreMutation.args);
    dismissNotice();
  }

  return {
    message:
      winnerId === recipientId
        ? `You changed ${recordLabel} on two devices. The later change was kept.`
        : `${winner.displayName}’s change to ${recordLabel} replaced yours.`,
    isWinnerKnown: 'isDeleted' in winner,
    keepCurrentValue: () => attemptEdit(dismissNotice),
    restoreOwnValue: () => restoreOwnValue().catch(showErrorNotice),
  };
}
