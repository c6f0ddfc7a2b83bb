const RECENT_TRIP_COUNT = 20;

async function readBookings(tripSnapshots) {
  const results = await Promise.all(
    tripSnapshots.map(({ ref }) =>
      ref.collection('bookings').select('confirmationCode', 'title').get(),
    ),
  );
  return results.flatMap(({ docs }) =>
    docs.map((booking) => ({ ...booking.data(), path: booking.ref.path })),
  );
}

/**
 * Returns the codes of a `templateSources` document as `{ confirmationCode, path }`. One without a
 * digit that was since edited out of its booking was a word typed by mistake, and is left out.
 */
function listRememberedCodes({ codes = [], bookingPaths = [] }, currentBookings) {
  const isCorrected = ({ confirmationCode, path }) =>
    !/\d/.test(confirmationCode) &&
    currentBookings.some(
      (booking) => booking.path === path && booking.confirmationCode !== confirmationCode,
    );
  return codes
    .map((confirmationCode, index) => ({ confirmationCode, path: bookingPaths[index] ?? null }))
    .filter((code) => !isCorrected(code));
}

function serializeCodes(bookings) {
  const getKey = ({ confirmationCode, path }) => `${path} ${confirmationCode}`;
  const uniqueBookings = [
    ...new Map(bookings.map((booking) => [getKey(booking), booking])).values(),
  ];
  return {
    codes: uniqueBookings.map(({ confirmationCode }) => confirmationCode),
    bookingPaths: uniqueBookings.map(({ path }) => path),
  };
}

/**
 * Resolves to the `bookings` whose codes a template must not show to others. Only trips that `userId`
 * is still a member of are read, so redaction never reveals a code that they could not see.
 * `createRecord(redactions)` returns the server-only document that keeps the source journey's codes
 * and those found in the text, for when their trip is gone.
 */
export async function readTemplateCodes({ firestore }, { userId, templateId, sourceTripId }) {
  const [stored, { docs: trips }] = await Promise.all([
    firestore.doc(`templateSources/${templateId}`).get(),
    firestore
      .collection('trips')
      .where('memberIds', 'array-contains', userId)
      .select('journeyId', 'endDate')
      .get(),
  ]);
  const tripId = stored.get('tripId') ?? sourceTripId ?? null;
  const journeyId = trips.find(({ id }) => id === tripId)?.get('journeyId');
  const isSource = (trip) =>
    trip.id === tripId || (journeyId && trip.get('journeyId') === journeyId);
  const recentTrips = trips
    .filter((trip) => !isSource(trip))
    .sort((first, second) => second.get('endDate').localeCompare(first.get('endDate')))
    .slice(0, RECENT_TRIP_COUNT);
  const bookingLists = await Promise.all([trips.filter(isSource), recentTrips].map(readBookings));
  const [sourceBookings, recentBookings] = bookingLists.map((bookings) =>
    bookings.filter(({ confirmationCode }) => confirmationCode),
  );
  const keptBookings = [
    ...listRememberedCodes(stored.data() ?? {}, bookingLists.flat()),
    ...sourceBookings,
  ];
  return {
    bookings: [...keptBookings, ...recentBookings],
    createRecord(redactions) {
      const foundBookings = recentBookings.filter(({ confirmationCode }) =>
        redactions.some(({ code }) => code === confirmationCode),
      );
      return { tripId, ...serializeCodes([...keptBookings, ...foundBookings]) };
    },
  };
}
