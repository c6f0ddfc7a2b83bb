import { assertCondition } from '@roamfold/domain/errors';
import { previewReplan } from '@roamfold/domain/journeys';
import { getFieldChanges } from '@roamfold/domain/records';
import { tripKind } from '@roamfold/domain/trips';
import { confirmAction } from '../../components/Dialog';
import { showNotice } from '../../components/Notice';
import { useSession } from '../../store/SessionProvider';
import { useTrip, useTripDocuments } from '../tripData/useTrip';
import { attemptEdit } from '../tripData/useTripEditor';
import { describeReplan } from './journeyTexts';
import { useJourneyParts, useOpenParts, usePartRecords } from './useJourneyParts';

/**
 * Returns `confirmReplan(baseTrip, schedule)`, which previews the schedule, applies it and offers
 * undo. Later parts of the journey move with the trip's end. It resolves to false when cancelled.
 */
export function useReplan(tripId) {
  const { engine } = useSession();
  const trip = useTrip(tripId);
  const dayDocuments = useTripDocuments(tripId, 'days');
  const parts = useJourneyParts(tripId);
  const arePartsAvailable = useOpenParts(parts);
  const bookings = usePartRecords(parts, 'bookings').flat();

  /** Returns the function that undoes it. */
  function replanPart(part, schedule) {
    const args = getFieldChanges(tripKind, part, schedule);
    const activityId = engine.enqueueMutation(part.id, { name: 'replanTrip', args });
    return () => engine.enqueueMutation(part.id, { name: 'undoActivity', args: { activityId } });
  }

  return async function confirmReplan(baseTrip, schedule) {
    if (!getFieldChanges(tripKind, baseTrip, schedule)) return true;
    const preview = previewReplan({ trip, parts, dayDocuments, bookings }, schedule);
    const { partShifts } = preview;
    assertCondition(partShifts.length === 0 || arePartsAvailable, 'journey-part-unavailable');
    const isConfirmed = await confirmAction({
      title: 'Replan the trip?',
      message: describeReplan({ ...schedule, ...preview }),
      confirmLabel: 'Replan',
    });
    if (!isConfirmed) return false;

    const undoSteps = [
      replanPart(baseTrip, schedule),
      ...partShifts.map((shift) => replanPart(shift.part, shift.schedule)),
    ];
    const undoReplan = () => attemptEdit(() => undoSteps.forEach((undoStep) => undoStep()));
    showNotice({ message: 'Trip replanned', action: { label: 'Undo', onPress: undoReplan } });
    return true;
  };
}
