import { useNavigation } from '@react-navigation/native';
import { getTripStatus } from '@roamfold/domain/time';
import { getCurrentDayIndex } from '@roamfold/domain/trips';
import { useEffect, useState } from 'react';

function getInitialDayId(trip, now) {
  return trip.dayIds[getTripStatus(trip, now) === 'ongoing' ? getCurrentDayIndex(trip, now) : 0];
}

/**
 * The itinerary day in view, which outlives a change of tab. Setting it scrolls the itinerary. An
 * ongoing trip opens on today, and the route's `dayId` parameter is applied once.
 */
export function useVisibleDayId(trip, linkedDayId) {
  const navigation = useNavigation();
  const [dayId, setDayId] = useState(() => getInitialDayId(trip, new Date()));
  if (linkedDayId && linkedDayId !== dayId) setDayId(linkedDayId);
  useEffect(() => {
    if (linkedDayId) navigation.setParams({ dayId: undefined });
  }, [linkedDayId, navigation]);
  return [dayId, setDayId];
}
