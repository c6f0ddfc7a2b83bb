import { createSlice } from '@reduxjs/toolkit';
import { dequal } from 'dequal/lite';
import { listenWithRetry } from './listenWithRetry.js';
import { createScope } from './scope.js';

const REFRESH_INTERVAL_MS = 30_000;
const EXPIRY_MS = 75_000;
const EXPIRY_CHECK_INTERVAL_MS = 5000;
const THROTTLE_MS = 1000;
const NO_LOCATION = { tab: null, dayId: null, recordId: null };

/** Trip id to the other members' `{ userId, isPresent, lastSeenAt, tab, dayId, recordId }`. */
export const presenceSlice = createSlice({
  name: 'presence',
  initialState: {},
  reducers: {
    presenceChanged(state, { payload: { tripId, members } }) {
      if (members.length > 0) state[tripId] = members;
      else delete state[tripId];
    },
  },
});

/**
 * Publishes where the user is in a trip and tracks the other members, until `leave()`.
 * Presence is never queued: an old location is worse than none.
 */
function joinTrip(context, tripId, getLocation) {
  const { database, connectivity, appState, clock, store, userId, clientId } = context;
  const scope = createScope(clock);
  const path = `trips/${tripId}/presence`;
  let documents = [];
  let serverClockOffsetMs = 0;
  let isThrottled = false;
  let isWriteDue = false;

  function writePresence(isActive) {
    if (!connectivity.getIsOnline()) return;
    const seenAt = database.createServerTimestamp();
    const presence = { ...(isActive ? getLocation() : NO_LOCATION), clientId, isActive, seenAt };
    // Refused once the member is removed or signed out; the document then expires.
    database.setDocument(`${path}/${userId}`, presence).catch(() => {});
  }

  function publishLocation() {
    isWriteDue = isThrottled;
    if (isThrottled || !appState.getIsForeground()) return;
    isThrottled = true;
    writePresence(true);
    scope.setTimer(() => {
      isThrottled = false;
      if (isWriteDue) publishLocation();
    }, THROTTLE_MS);
  }

  function describeMember({ id, isActive, seenAt, tab, dayId, recordId }) {
    const lastSeenAt = seenAt - serverClockOffsetMs;
    return isActive && connectivity.getIsOnline() && clock.getNow() - lastSeenAt < EXPIRY_MS
      ? { userId: id, isPresent: true, lastSeenAt: null, tab, dayId, recordId }
      : { userId: id, isPresent: false, lastSeenAt, ...NO_LOCATION };
  }

  function updateMembers() {
    const members = documents.filter(({ id }) => id !== userId).map(describeMember);
    if (dequal(members, store.getState().presence[tripId] ?? [])) return;
    store.dispatch(presenceSlice.actions.presenceChanged({ tripId, members }));
  }

  function receiveDocuments(nextDocuments) {
    const [previous, own] = [documents, nextDocuments].map((list) =>
      list.find(({ id }) => id === userId),
    );
    // A new timestamp from this run was just written, so it shows the server's clock.
    if (
      own?.clientId === clientId &&
      own.isActive &&
      own.seenAt &&
      own.seenAt !== previous?.seenAt
    ) {
      serverClockOffsetMs = own.seenAt - clock.getNow();
    }
    // The account's other device left and cleared the shared document.
    if (own && !own.isActive && own.clientId !== clientId) publishLocation();
    documents = nextDocuments;
    updateMembers();
  }

  const startListener = (observer) => database.listenToQuery({ path }, observer);
  scope.addCleanup(listenWithRetry(clock, startListener, { onData: receiveDocuments }));
  scope.addCleanup(connectivity.subscribe(publishLocation));
  scope.addCleanup(connectivity.subscribe(updateMembers));
  scope.addCleanup(
    appState.subscribe((isForeground) => (isForeground ? publishLocation() : writePresence(false))),
  );
  scope.setRepeatingTimer(publishLocation, REFRESH_INTERVAL_MS);
  scope.setRepeatingTimer(updateMembers, EXPIRY_CHECK_INTERVAL_MS);
  // Deferred, so that the first write already holds the location that the screen sets.
  scope.setTimer(publishLocation, 0);
  scope.addCleanup(() => {
    writePresence(false);
    receiveDocuments([]);
  });

  return { leave: context.scope.addCleanup(scope.close), publishLocation };
}

export function createPresence(context) {
  const locations = new Map();
  const joinedTrips = new Map();
  const getLocation = (tripId) => locations.get(tripId) ?? NO_LOCATION;

  return {
    /** Returns the function that leaves. */
    joinTrip(tripId) {
      const joinedTrip = joinTrip(context, tripId, () => getLocation(tripId));
      joinedTrips.set(tripId, joinedTrip);
      return () => {
        if (joinedTrips.get(tripId) === joinedTrip) joinedTrips.delete(tripId);
        joinedTrip.leave();
      };
    },
    /** Takes any of `tab`, `dayId` and `recordId`. */
    updateLocation(tripId, fields) {
      const location = { ...getLocation(tripId), ...fields };
      if (dequal(location, getLocation(tripId))) return;
      locations.set(tripId, location);
      joinedTrips.get(tripId)?.publishLocation();
    },
  };
}
