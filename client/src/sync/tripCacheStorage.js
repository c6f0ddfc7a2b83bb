import { isSameShard, joinShards, splitIntoShards } from './cacheShards.js';

/** Of about five million that a device offers; the rest is kept for the queue and drafts. */
const MAX_CACHE_CHARACTER_COUNT = 3_500_000;
const HEADER_KEY_PREFIX = 'tripHeader:';

const getShardKeyPrefix = (tripId) => `tripShard:${tripId}:`;

/**
 * Stores each trip's last server state. The header holds the sync state and is written last, so a
 * stored sync state never claims an edit that the stored documents lack.
 */
export function createTripCacheStorage({ storage, clock, store }) {
  /** Trip id to `{ savedAt, characterCount }`. */
  const usageByTrip = new Map();
  /** Trip id to shard name to `{ shard, characterCount }`, for trips that are in memory. */
  const writtenShardsByTrip = new Map();

  async function removeTrip(tripId) {
    writtenShardsByTrip.delete(tripId);
    await storage.removeKeys([HEADER_KEY_PREFIX + tripId]);
    await storage.removeKeys(await storage.listKeys(getShardKeyPrefix(tripId)));
    usageByTrip.delete(tripId);
  }

  /** Removes the least recently saved trip that is not in use. Resolves to whether there was one. */
  async function evictTrip() {
    const [candidate] = [...usageByTrip]
      .filter(([tripId]) => !store.getState().sync.caches[tripId])
      .sort(([, first], [, second]) => first.savedAt - second.savedAt);
    if (candidate) await removeTrip(candidate[0]);
    return Boolean(candidate);
  }

  async function listShardNames(tripId) {
    const keyPrefix = getShardKeyPrefix(tripId);
    return (await storage.listKeys(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  async function writeShards(tripId, shards) {
    const getKey = (shardName) => getShardKeyPrefix(tripId) + shardName;
    const previousShards =
      writtenShardsByTrip.get(tripId) ??
      new Map((await listShardNames(tripId)).map((shardName) => [shardName, {}]));
    writtenShardsByTrip.delete(tripId);

    const writeShard = async ([shardName, shard]) => {
      const previous = previousShards.get(shardName);
      if (isSameShard(shard, previous?.shard)) return [shardName, previous];
      const characterCount = await storage.writeState(getKey(shardName), shard);
      return [shardName, { shard, characterCount }];
    };
    const emptiedNames = [...previousShards.keys()].filter((shardName) => !shards.has(shardName));
    const [, ...writtenShards] = await Promise.all([
      storage.removeKeys(emptiedNames.map(getKey)),
      ...[...shards].map(writeShard),
    ]);
    writtenShardsByTrip.set(tripId, new Map(writtenShards));
    return sumCharacterCounts(writtenShards);
  }

  return {
    evictTrip,
    getSavedAt: (tripId) => usageByTrip.get(tripId)?.savedAt ?? 0,
    releaseTrip: (tripId) => writtenShardsByTrip.delete(tripId),

    async loadUsage() {
      const keys = await storage.listKeys(HEADER_KEY_PREFIX);
      for (const header of await Promise.all(keys.map(storage.readState))) {
        const { tripId, savedAt, characterCount } = header;
        usageByTrip.set(tripId, { savedAt, characterCount });
      }
    },

    /** Resolves to `{ documents, syncState }`, or null when the trip is not stored. */
    async readTrip(tripId) {
      const header = await storage.readState(HEADER_KEY_PREFIX + tripId);
      if (!header) return null;
      const shardNames = await listShardNames(tripId);
      const shards = await Promise.all(
        shardNames.map((shardName) => storage.readState(getShardKeyPrefix(tripId) + shardName)),
      );
      return { documents: joinShards(shardNames, shards), syncState: header.syncState };
    },

    async saveTrip(tripId, { documents, syncState }) {
      if (!syncState?.isMember) return removeTrip(tripId);
      const characterCount = await writeShards(tripId, splitIntoShards(documents));
      const usage = { savedAt: clock.getNow(), characterCount };
      await storage.writeState(HEADER_KEY_PREFIX + tripId, { tripId, syncState, ...usage });
      usageByTrip.set(tripId, usage);
      let canEvict = true;
      while (canEvict && sumCharacterCounts(usageByTrip) > MAX_CACHE_CHARACTER_COUNT) {
        canEvict = await evictTrip();
      }
    },
  };
}

function sumCharacterCounts(entries) {
  return [...entries].reduce((sum, [, { characterCount }]) => sum + characterCount, 0);
}
