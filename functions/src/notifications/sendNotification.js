import assert from 'node:assert';
import { NOTIFICATION_KIND_LABELS } from '@roamfold/domain/notifications';
import { DOCUMENT_FORMAT_VERSION, getExpiryTime } from '@roamfold/domain/records';
import { Timestamp } from 'firebase-admin/firestore';
import { hasBlockBetween } from '../accounts/blocks.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { retryOnContention } from '../platform/contention.js';
import { readSnapshots } from '../platform/lookups.js';
import { isLiveUser } from '../profiles/people.js';

export function getNotificationReference(firestore, recipientId, { kind, key }) {
  return firestore.doc(`users/${recipientId}/notifications/${kind}_${key}`);
}

async function deliverNotification(dependencies, recipientId, notification) {
  const { firestore, getNow } = dependencies;
  const { kind, actorId, target = {}, subject = null, excerpt = null } = notification;
  const reference = getNotificationReference(firestore, recipientId, notification);
  const [[previous, recipient, settings], isBlocked] = await Promise.all([
    firestore.getAll(
      reference,
      firestore.doc(`users/${recipientId}`),
      firestore.doc(`users/${recipientId}/private/settings`),
    ),
    hasBlockBetween(dependencies, actorId, recipientId),
  ]);
  const isMuted = settings.get('mutedNotificationKinds')?.includes(kind);
  if (previous.exists || !isLiveUser(recipient) || isMuted || isBlocked) return;
  await reference.create({
    formatVersion: DOCUMENT_FORMAT_VERSION,
    kind,
    actorId,
    target,
    subject,
    excerpt,
    isRead: false,
    createdAt: getNow(),
    expiresAt: Timestamp.fromMillis(getExpiryTime(getNow())),
  });
}

/** Jobs run in any order, so the job that removes a source's notifications may have run already. */
async function isSourceDeleted({ firestore }, { actorId, target }) {
  const { postId, commentId } = target ?? {};
  const paths = [
    `users/${actorId}`,
    postId && `posts/${postId}`,
    commentId && `posts/${postId}/postComments/${commentId}`,
  ];
  const snapshots = await readSnapshots(firestore, paths.filter(Boolean));
  return snapshots.some((snapshot) => !snapshot.exists || snapshot.get('isDeleted'));
}

/** The job handler. It skips the actor, deleted accounts and content, muted kinds and blocks. */
export async function sendNotification(dependencies, { recipientIds, ...notification }) {
  if (await isSourceDeleted(dependencies, notification)) return;
  const deliverTo = (recipientId) =>
    retryOnContention(() => deliverNotification(dependencies, recipientId, notification));
  await Promise.all(recipientIds.filter((id) => id !== notification.actorId).map(deliverTo));
}

/**
 * Adds a notification to `writer` (a batch or transaction), so it is sent only if that commits.
 *
 * @param {keyof NOTIFICATION_KIND_LABELS} notification.kind
 * @param {string} notification.key A recipient gets one notification per kind and key.
 * @param {string} notification.actorId
 * @param {string[]} notification.recipientIds
 * @param {object} [notification.target] The ids that open it, such as `{ tripId }`.
 * @param {string} [notification.subject] The title of the trip or post.
 * @param {string} [notification.excerpt] Quoted text, which may hold stored mentions.
 */
export function enqueueNotification(firestore, writer, notification) {
  const { kind } = notification;
  assert(NOTIFICATION_KIND_LABELS[kind], `kind must be in NOTIFICATION_KIND_LABELS, got ${kind}`);
  enqueueJob(firestore, writer, 'sendNotification', notification);
}
