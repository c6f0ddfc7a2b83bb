import { mergeRemovedDays } from '../itinerary/index.js';
import { defineRecordKind } from '../records/index.js';
import { tripFieldsSchema } from './tripSchemas.js';

const INVITATION_FIELD_NAMES = ['title', 'destinationName', 'startDate', 'endDate'];

function handleTripChange(transaction, { id, before, after }) {
  if (!before) return;
  if (before.dayIds !== after.dayIds) mergeRemovedDays(transaction, before, after.dayIds);
  const canHaveInvitations = after.sentInvitationCount > 0 || Boolean(after.journeyId);
  const isPreviewChanged = INVITATION_FIELD_NAMES.some((name) => before[name] !== after[name]);
  if (transaction.isAuthoritative && canHaveInvitations && isPreviewChanged) {
    transaction.enqueueJob('refreshInvitations', { journeyId: after.journeyId ?? id });
  }
}

/** The trip document as a record, so that its fields get conflict handling and undo. */
export const tripKind = defineRecordKind({
  name: 'Trip',
  collectionName: 'trips',
  fieldsSchema: tripFieldsSchema,
  fieldGroups: [
    ['startDate', 'endDate', 'legs', 'dayIds'],
    ['currencyCode', 'budgetAmount'],
  ],
  getLabel: () => 'the trip details',
  storage: {
    read: (transaction) => transaction.getTrip(),
    write: ({ documents, tripId }, _before, after) => documents.set('trips', tripId, after),
  },
  onChange: handleTripChange,
});
