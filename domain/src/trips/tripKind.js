import { mergeRemovedDays } from '../itinerary/index.js';
import { defineRecordKind } from '../records/index.js';
import { tripFieldsSchema } from './tripSchemas.js';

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
  onChange(transaction, { before, after }) {
    if (before && before.dayIds !== after.dayIds) {
      mergeRemovedDays(transaction, before, after.dayIds);
    }
  },
});
