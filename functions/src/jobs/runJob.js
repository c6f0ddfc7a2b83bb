import { deleteParentMedia } from '../media/deleteMedia.js';
import { sendNotification } from '../notifications/sendNotification.js';
import { deleteTripContent } from '../trips/deleteTrip.js';

/** Job name to `(dependencies, input) => Promise`. */
const JOB_HANDLERS = {
  deleteParentMedia,
  deleteTripContent,
  sendNotification,
};

/** The document is deleted only after its handler succeeds; the platform retries a failure. */
export async function runJob(dependencies, jobSnapshot) {
  const { name, input } = jobSnapshot.data();
  await JOB_HANDLERS[name](dependencies, input);
  await jobSnapshot.ref.delete();
}
