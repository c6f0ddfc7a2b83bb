import { z } from 'zod/v3';
import { tripKind } from '../trips/index.js';
import { idSchema } from '../validation/index.js';
import { updateMediaParents } from './mediaDocuments.js';

const setTripCover = {
  isUndoable: false,
  schema: z.object({ coverKey: idSchema.nullable() }),
  apply(transaction, { coverKey }) {
    const trip = transaction.getTrip();
    updateMediaParents(transaction, {
      parentPath: `trips/${transaction.tripId}`,
      previousKeys: trip.coverKey ? [trip.coverKey] : [],
      keys: coverKey ? [coverKey] : [],
    });
    transaction.updateRecord(tripKind, trip, { coverKey });
    return coverKey ? 'changed the cover photo' : 'removed the cover photo';
  },
};

export const coverMutations = { setTripCover };
