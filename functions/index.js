import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { defineInt } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccount as runDeleteAccount } from './src/accounts/deleteAccount.js';
import { routeAction } from './src/actions.js';
import { applePrivateKey } from './src/apple/appleService.js';
import { relayAppleSignIn as runRelayAppleSignIn } from './src/apple/relayAppleSignIn.js';
import { aiApiKey } from './src/generation/aiService.js';
import { runGeneration } from './src/generation/runGeneration.js';
import { runJob } from './src/jobs/runJob.js';
import { deleteUnreferencedMedia } from './src/media/deleteMedia.js';
import { uploadMedia as runUploadMedia } from './src/media/uploadMedia.js';
import { getDependencies } from './src/platform/dependencies.js';
import { serveCallable } from './src/platform/serveCallable.js';
import { pushMutations as runPushMutations } from './src/sync/pushMutations.js';

export { openLink } from './src/links/openLink.js';

// An instance serves 80 requests at once, and by default has 256 MiB, half of which the SDKs use.
// Publishing copies photos 8 MB at a time, and a trip edit or a job can load as much.
export const callAction = serveCallable(routeAction, { memory: '1GiB' });

export const pushMutations = serveCallable(runPushMutations, {
  memory: '512MiB',
  minInstances: defineInt('PUSH_MUTATIONS_MIN_INSTANCES', { default: 1 }),
});

export const uploadMedia = serveCallable(runUploadMedia, { memory: '1GiB', concurrency: 4 });

export const deleteAccount = serveCallable(runDeleteAccount, { secrets: [applePrivateKey] });

export const relayAppleSignIn = onRequest(runRelayAppleSignIn);

export const collectMedia = onSchedule({ schedule: 'every 24 hours', timeoutSeconds: 1800 }, () =>
  deleteUnreferencedMedia(getDependencies()),
);

export const processAiJob = onDocumentCreated(
  { document: 'trips/{tripId}/aiJobs/{jobId}', retry: true, secrets: [aiApiKey] },
  (event) => runGeneration(getDependencies(), event.data.ref),
);

export const processJob = onDocumentCreated(
  { document: 'jobs/{jobId}', retry: true, timeoutSeconds: 540, memory: '512MiB' },
  (event) => runJob(getDependencies(), event.data),
);
