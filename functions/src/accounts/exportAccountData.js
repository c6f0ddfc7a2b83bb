import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import { defineCallable } from '../platform/defineCallable.js';
import { HOUR_MS } from '../platform/rateLimit.js';

const SMALL_DOCUMENT_PAGE_SIZE = 200;

/** A post or template comes with its snapshot, which can be megabytes, so it has a page to itself. */
function listSections(firestore, userId) {
  const user = firestore.doc(`users/${userId}`);
  const findOwn = (query, field) => query.where(field, '==', userId);
  return [
    { name: 'profile', query: findOwn(firestore.collection('users'), FieldPath.documentId()) },
    { name: 'settings', query: user.collection('private') },
    { name: 'savedPosts', query: user.collection('savedPosts') },
    { name: 'blockedAccounts', query: user.collection('userBlocks') },
    { name: 'following', query: findOwn(firestore.collection('follows'), 'followerId') },
    { name: 'followers', query: findOwn(firestore.collection('follows'), 'followeeId') },
    { name: 'likes', query: findOwn(firestore.collectionGroup('likes'), 'userId') },
    { name: 'commentLikes', query: findOwn(firestore.collectionGroup('commentLikes'), 'userId') },
    { name: 'comments', query: findOwn(firestore.collectionGroup('postComments'), 'authorId') },
    { name: 'posts', query: findOwn(firestore.collection('posts'), 'authorId'), hasSnapshot: true },
    {
      name: 'templates',
      query: findOwn(firestore.collection('templates'), 'ownerId'),
      hasSnapshot: true,
    },
  ];
}

async function readWithSnapshot(snapshot) {
  const collectionName = snapshot.get('originalChunkCount') ? 'originalChunks' : 'snapshotChunks';
  const { docs } = await snapshot.ref.collection(collectionName).get();
  return { ...snapshot.data(), snapshotChunks: docs.map((chunk) => chunk.data()) };
}

/** Returns one page of what the caller owns outside trips, as `{ section, documents, cursor }`. */
export const exportAccountData = defineCallable({
  access: 'account',
  schema: z.object({
    cursor: z
      .object({
        sectionIndex: z.number().int().min(0).max(100),
        afterPath: z
          .string()
          .max(600)
          .regex(/^[\w-]+\/[\w-]+(\/[\w-]+\/[\w-]+)?$/)
          .nullish(),
      })
      .nullish(),
  }),
  rateLimit: { name: 'exportAccountData', maxCallCount: 5000, windowMs: HOUR_MS },
  async handle({ firestore }, { userId, input: { cursor } }) {
    const sections = listSections(firestore, userId);
    const sectionIndex = Math.min(cursor?.sectionIndex ?? 0, sections.length - 1);
    const { name, query, hasSnapshot } = sections[sectionIndex];
    const pageSize = hasSnapshot ? 1 : SMALL_DOCUMENT_PAGE_SIZE;
    const pageQuery = query.orderBy(FieldPath.documentId()).limit(pageSize);
    const { docs } = await (
      cursor?.afterPath ? pageQuery.startAfter(firestore.doc(cursor.afterPath)) : pageQuery
    ).get();
    const nextSection = sections[sectionIndex + 1] ? { sectionIndex: sectionIndex + 1 } : null;
    return {
      section: name,
      documents: await Promise.all(
        docs.map((snapshot) => (hasSnapshot ? readWithSnapshot(snapshot) : snapshot.data())),
      ),
      cursor:
        docs.length === pageSize ? { sectionIndex, afterPath: docs.at(-1).ref.path } : nextSection,
    };
  },
});
