import assert from 'node:assert/strict';
import { basename, dirname } from 'node:path/posix';
import { getMutationId, pushRequestSchema } from '@roamfold/domain/mutations';
import { commitMutations } from '../functions/src/sync/commitMutations.js';
import { getSyncStatePath } from '../functions/src/sync/syncState.js';

class ContentionError extends Error {}

export function readDocument(collections, path) {
  return collections[dirname(path)]?.[basename(path)] ?? null;
}

/**
 * The real commit logic over an in-memory store with Firestore's precondition semantics. A document
 * is immutable, so its identity is its version. `verdicts` records each mutation's outcome.
 */
export function createFakeServer({ scheduler, random, onCommit }) {
  const server = { collections: {}, verdicts: new Map(), commitListeners: new Set() };
  const waitForLatency = () => scheduler.waitForDelay(random.getInteger(1, 60));
  const getDocument = (path) => readDocument(server.collections, path);

  function applyWrites(writes) {
    const collections = { ...server.collections };
    for (const { path, data, patch } of writes) {
      const collection = (collections[dirname(path)] = { ...collections[dirname(path)] });
      if (data === null) delete collection[basename(path)];
      else collection[basename(path)] = data ?? { ...getDocument(path), ...patch };
    }
    server.collections = collections;
    onCommit(server);
    server.commitListeners.forEach((listener) => listener());
  }

  function recordVerdicts({ tripId, mutations }, [{ data: syncState }, ...writes]) {
    for (const mutation of mutations) {
      const id = getMutationId(mutation);
      const isRejected = id in syncState.rejections;
      const verdict = server.verdicts.get(id);
      const isLogged = writes.some(
        ({ path, previous }) => path === `trips/${tripId}/activityEntries/${id}` && !previous?.data,
      );
      assert(!(verdict && isLogged), `mutation ${id} was applied after its first verdict`);
      assert(!(verdict && !verdict.isRejected && isRejected), `applied mutation ${id} was refused`);
      if (!verdict) server.verdicts.set(id, { mutation, isRejected });
    }
  }

  const createStore = (request) => ({
    async getAll(paths) {
      await waitForLatency();
      return paths.map((path) => ({ data: getDocument(path) }));
    },
    async commit(writes) {
      await waitForLatency();
      if (writes.some(({ path, previous }) => previous && previous.data !== getDocument(path))) {
        throw new ContentionError();
      }
      recordVerdicts(request, writes);
      for (const { path, previous, patch } of writes) {
        assert(previous || patch || !getDocument(path), `${path} was overwritten without a read`);
      }
      applyWrites(writes);
    },
  });

  server.pushMutations = async (userId, data) => {
    const request = pushRequestSchema.parse(data);
    const call = { userId, request, receivedAt: scheduler.getNow(), authorizeAccount() {} };
    for (;;) {
      try {
        const { unexpectedErrors } = await commitMutations(createStore(request), call);
        return assert.ifError(unexpectedErrors[0]);
      } catch (error) {
        if (!(error instanceof ContentionError)) throw error;
      }
    }
  };

  /** Writes what the membership actions write. */
  server.setMembership = (tripId, userId, isMember) => {
    const otherIds = getDocument(`trips/${tripId}`).memberIds.filter((id) => id !== userId);
    const accessEndReason = isMember ? null : 'removed';
    applyWrites([
      {
        path: `trips/${tripId}`,
        patch: { memberIds: isMember ? [...otherIds, userId] : otherIds },
      },
      { path: getSyncStatePath(tripId, userId), patch: { isMember, accessEndReason } },
    ]);
  };

  return server;
}
