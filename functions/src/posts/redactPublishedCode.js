import { createRedactor, redactPublishedContent } from '@roamfold/domain/publishing';
import { pickFields } from '@roamfold/domain/records';
import { FieldValue } from 'firebase-admin/firestore';
import { retryOnContention } from '../platform/contention.js';
import { forEachMatchConcurrently } from '../platform/scans.js';
import { storeTemplate } from '../templates/storeTemplate.js';
import { readOriginalTemplate } from '../templates/templateSource.js';

async function readIds(query) {
  return (await query.select().get()).docs.map(({ id }) => id);
}

/** `withdrawalCount` makes readers reload the snapshot chunks that they have cached. */
async function redactPost({ firestore }, postId, redactText) {
  const post = await firestore.doc(`posts/${postId}`).get();
  if (!post.exists) return;
  const { docs: chunks } = await post.ref.collection('snapshotChunks').get();
  const changedChunks = chunks
    .map((chunk) => [chunk, redactPublishedContent(chunk.get('sections'), redactText)])
    .filter(([, sections]) => sections);
  const card = redactPublishedContent(pickFields(post.data(), ['title', 'caption']), redactText);
  if (!card && changedChunks.length === 0) return;

  const fields = { ...card, withdrawalCount: FieldValue.increment(1) };
  const batch = firestore.batch().update(post.ref, fields, { lastUpdateTime: post.updateTime });
  for (const [{ ref, updateTime }, sections] of changedChunks) {
    batch.update(ref, { sections }, { lastUpdateTime: updateTime });
  }
  await batch.commit();
}

/** A private template only records the code, which is removed when it becomes public. */
async function redactTemplate(dependencies, templateId, redactText) {
  const template = (await dependencies.firestore.doc(`templates/${templateId}`).get()).data();
  if (!template) return;
  const { title, sections } = await readOriginalTemplate(dependencies, template);
  if (redactPublishedContent({ title, sections }, redactText)) {
    await storeTemplate(dependencies, { userId: template.ownerId, templateId });
  }
}

async function readJourneyTripIds({ firestore }, tripId) {
  const journeyId = (await firestore.doc(`trips/${tripId}`).get()).get('journeyId');
  if (!journeyId) return [tripId];
  return readIds(firestore.collection('trips').where('journeyId', '==', journeyId));
}

async function redactTripPublications(dependencies, tripId, redactText) {
  const { firestore } = dependencies;
  const templateIds = await readIds(
    firestore.collection('templateSources').where('tripId', '==', tripId),
  );
  for (const templateId of templateIds) await redactTemplate(dependencies, templateId, redactText);
  for (const sourceId of [tripId, ...templateIds]) {
    const query = firestore
      .collection('postSources')
      .where('sourceIds', 'array-contains', sourceId);
    await forEachMatchConcurrently(query.select(), ({ id }) =>
      retryOnContention(() => redactPost(dependencies, id, redactText)),
    );
  }
}

/** A job that removes a booking's new code from the posts and templates made from its journey. */
export async function redactPublishedCode(dependencies, { tripId, bookingId }) {
  const booking = await dependencies.firestore.doc(`trips/${tripId}/bookings/${bookingId}`).get();
  if (!booking.exists) return;
  const redactText = createRedactor([booking.data()]);
  for (const partId of await readJourneyTripIds(dependencies, tripId)) {
    await redactTripPublications(dependencies, partId, redactText);
  }
}
