import { listReadinessChecks, sortTasks } from '@roamfold/domain/readiness';
import { useMemo } from 'react';
import {
  useJourneyParts,
  useOpenParts,
  usePartRecords,
} from '../../journeys/hooks/useJourneyParts';

/**
 * Returns the `tasks` and `checks` of the trip's whole journey, each with its part's `tripId`.
 * `checks` is null until every part is on the device.
 */
export function useReadiness(tripId) {
  const parts = useJourneyParts(tripId);
  const arePartsAvailable = useOpenParts(parts);
  const bookingLists = usePartRecords(parts, 'bookings');
  const taskLists = usePartRecords(parts, 'tasks');
  const checks = useMemo(
    () => (arePartsAvailable ? listReadinessChecks(parts, bookingLists) : null),
    [arePartsAvailable, parts, bookingLists],
  );
  const tasks = taskLists.flatMap((list, index) =>
    list.map((task) => ({ ...task, tripId: parts[index].id })),
  );
  return { tasks: sortTasks(tasks), checks };
}
