import { assertCondition } from '@roamfold/domain/errors';
import { previewReplan } from '@roamfold/domain/journeys';
import { getFieldChanges } from '@roamfold/domain/records';
import { tripKind } from '@roamfold/domain/trips';
import { confirmAction } from '../../../components/Dialog';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { useSession } from '../../../store/SessionProvider';
import { useTrip, useTripDocuments } from '../../tripData/hooks/useTrip';
import { enqueueJourneyMutation, undoJourneyMutation } from '../enqueueJourneyMutation';
import { describeReplan } from '../journeyTexts';
import { useJourneyParts, useOpenParts, usePartRecords } from './useJourneyParts';

/**
 * Returns `confirmReplan(baseTrip, schedule)`, which previews the schedule, applies it and offers
 * undo. Later parts of the journey move with the trip's end. It resolves to false when cancelled.
 */
export function useReplan(tripId) {
  const session = useSession();
  const trip = useTrip(tripId);
  const dayDocuments = useTripDocuments(tripId, 'days');
  const parts = useJourneyParts(tripId);
  const arePartsAvailable = useOpenParts(parts);
  const bookings = usePartRecords(parts, 'bookings').flat();

  return async function confirmReplan(baseTrip, schedule) {
    const args = getFieldChanges(tripKind, baseTrip, schedule);
    if (!args) return true;
    const preview = previewReplan({ trip, parts, dayDocuments, bookings }, schedule);
    const { partShifts } = preview;
    assertCondition(partShifts.length === 0 || arePartsAvailable, 'journey-part-unavailable');
    const isConfirmed = await confirmAction({
      title: 'Replan the trip?',
      message: describeReplan({ ...schedule, ...preview }),
      confirmLabel: 'Replan',
    });
    if (!isConfirmed) return false;

    const mutationId = await enqueueJourneyMutation(session, tripId, { name: 'replanTrip', args });
    const undoReplan = () =>
      undoJourneyMutation(session, tripId, mutationId).catch(showErrorNotice);
    showNotice({ message: 'Trip replanned', action: { label: 'Undo', onPress: undoReplan } });
    return true;
  };
}
