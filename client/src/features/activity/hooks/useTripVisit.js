import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useSession } from '../../../store/SessionProvider';

const SAVE_INTERVAL_MS = 2000;

const getVisitKey = (tripId) => `visit:${tripId}`;

/** Visits are timed by the server's activity entries, so the device's clock does not matter. */
function selectLatestActivityTime({ sync }, tripId) {
  const entries = Object.values(sync.caches[tripId]?.documents.activityEntries ?? {});
  return entries.reduce((latestTime, { createdAt }) => Math.max(latestTime, createdAt), 0);
}

/** Returns the server time after which other members' changes are new to the user. */
export function selectPreviousVisitTime({ deviceValues }, tripId) {
  return deviceValues[getVisitKey(tripId)]?.previousSeenAt ?? Infinity;
}

export function usePreviousVisitTime(tripId) {
  return useSelector((state) => selectPreviousVisitTime(state, tripId));
}

/** Counts the time that the caller is mounted as one visit to the trip. */
export function useTripVisit(tripId) {
  const { store, deviceValues } = useSession();
  useEffect(() => {
    const key = getVisitKey(tripId);
    const getLatestTime = () => selectLatestActivityTime(store.getState(), tripId);
    const previousSeenAt = deviceValues.getValue(key)?.seenAt ?? getLatestTime();
    let seenAt = -1;

    function saveVisit() {
      if (getLatestTime() <= seenAt) return;
      seenAt = getLatestTime();
      deviceValues.setValue(key, { previousSeenAt, seenAt });
    }

    saveVisit();
    const timer = setInterval(saveVisit, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveVisit();
    };
  }, [store, deviceValues, tripId]);
}
