import { randomUUID } from 'node:crypto';
import { firestore, readCollection } from '../testing/backend.js';
import { deleteLargeMatches } from './scans.js';

test('large documents are deleted at most eight to a commit', async () => {
  const collection = firestore.collection(`posts/${randomUUID()}/snapshotChunks`);
  await Promise.all(Array.from({ length: 17 }, () => collection.add({})));
  const createBatch = jest.spyOn(firestore, 'batch');
  await deleteLargeMatches(collection);
  expect(createBatch).toHaveBeenCalledTimes(3);
  expect(await readCollection(collection.path)).toEqual([]);
});
