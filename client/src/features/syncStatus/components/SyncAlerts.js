import { StackActions } from '@react-navigation/native';
import { dequal } from 'dequal/lite';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { showDialog } from '../../../components/Dialog';
import { showNotice } from '../../../components/Notice';
import { useSession } from '../../../store/SessionProvider';
import { selectRejectedEntries } from '../../../sync/selectors';
import { syncEvents } from '../../../sync/syncSlice';

const UNSENT_EDITS_TEXT = ' You can still copy the text of your unsent changes from Trips.';

/** Returns null when the user ended their own access. */
function describeDeparture({ title, ownerId, reason }, userId, remainingTrips) {
  if (reason === 'removed') {
    return { title: 'You’re no longer on this trip', message: `You were removed from “${title}”.` };
  }
  if (reason !== 'deleted' || ownerId === userId) return null;
  const isOtherPart = (trip) => trip.journeyId && trip.title === title && trip.ownerId === ownerId;
  if (remainingTrips.some(isOtherPart)) {
    return { title: 'A part was deleted', message: `The owner of “${title}” deleted one part.` };
  }
  return { title: 'This trip was deleted', message: `Its owner deleted “${title}”.` };
}

function useDepartureAlert(navigation) {
  const { store, userId } = useSession();
  const dispatch = useDispatch();
  const tripId = useSelector(({ sync: { departures } }) =>
    Object.keys(departures).find((id) => departures[id].reason),
  );
  // The parts of a journey depart one after another, and share one alert.
  const shownAlertRef = useRef(null);

  useEffect(() => {
    if (!tripId) {
      shownAlertRef.current = null;
      return;
    }
    const { departures, queues, listedTrips } = store.getState().sync;
    const alert = describeDeparture(departures[tripId], userId, Object.values(listedTrips ?? {}));
    const dismissDeparture = () => dispatch(syncEvents.departureDismissed(tripId));
    if (navigation.getState().routes.some(({ params }) => params?.tripId === tripId)) {
      navigation.dispatch(StackActions.popToTop());
    }
    if (!alert || dequal(alert, shownAlertRef.current)) {
      dismissDeparture();
      return;
    }
    shownAlertRef.current = alert;
    const hasUnsentEdits = Object.keys(departures).some((id) => queues[id]);
    const message = alert.message + (hasUnsentEdits ? UNSENT_EDITS_TEXT : '');
    showDialog({ ...alert, message, cancelLabel: 'OK' }).then(dismissDeparture);
  }, [tripId, store, userId, dispatch, navigation]);
}

function useRejectionAlert(navigation) {
  const rejectedCount = useSelector((state) => selectRejectedEntries(state).length);
  const previousCountRef = useRef(rejectedCount);
  useEffect(() => {
    if (rejectedCount > previousCountRef.current) {
      const action = { label: 'See why', onPress: () => navigation.navigate('ReviewChanges') };
      showNotice({ message: 'A change couldn’t be saved.', tone: 'danger', action });
    }
    previousCountRef.current = rejectedCount;
  }, [rejectedCount, navigation]);
}

/** Tells the user, on any screen, of a refused edit or a lost trip. Takes the stack's navigation. */
export function SyncAlerts({ navigation }) {
  useDepartureAlert(navigation);
  useRejectionAlert(navigation);
  return null;
}
