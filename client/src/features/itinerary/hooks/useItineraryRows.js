import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBookingEntries } from '../../bookings/hooks/useBookingEntries';
import { buildItineraryRows } from '../itineraryRows';

const MAX_FONT_SCALE = 2;

/** The rest are on the Ideas screen, so that the days stay within reach. */
const LISTED_IDEA_COUNT = 5;

/** Returns the list's rows, and the two controls that decide which rows there are. */
export function useItineraryRows({ id: tripId, memberIds }, days, ideasDay) {
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const bookingEntriesByDate = useBookingEntries(tripId);
  const [areIdeasExpanded, setAreIdeasExpanded] = useState(false);
  const [selectedMemberId, setPlanMemberId] = useState(null);
  const isFilterValid = memberIds.length > 1 && memberIds.includes(selectedMemberId);
  const planMemberId = isFilterValid ? selectedMemberId : null;
  const ideas = areIdeasExpanded ? ideasDay.items : null;

  const rows = useMemo(
    () =>
      buildItineraryRows(days, {
        fontScale,
        bookingEntriesByDate,
        ideas: ideas?.slice(0, LISTED_IDEA_COUNT),
        memberIds,
        planMemberId,
      }),
    [days, fontScale, bookingEntriesByDate, ideas, memberIds, planMemberId],
  );
  return { rows, areIdeasExpanded, setAreIdeasExpanded, planMemberId, setPlanMemberId };
}
