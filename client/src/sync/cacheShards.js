import { collectionsByName } from '@roamfold/domain/mutations';

/** Android cannot read a value over about 2 MB. Shards also keep each write small. */
const SHARD_COUNT = 8;
const MAX_PAGED_DOCUMENT_COUNT = 200;

function getShardIndex(id) {
  return [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0) % SHARD_COUNT;
}

/** Splits a trip's documents into a Map from `collection:shardIndex` to documents by id. */
export function splitIntoShards(documents) {
  const shards = new Map();
  for (const [collection, documentsById] of Object.entries(documents)) {
    const maxCount = collectionsByName[collection]?.paging ? MAX_PAGED_DOCUMENT_COUNT : Infinity;
    for (const [id, document] of Object.entries(documentsById).slice(0, maxCount)) {
      const shardName = `${collection}:${getShardIndex(id)}`;
      if (!shards.has(shardName)) shards.set(shardName, {});
      shards.get(shardName)[id] = document;
    }
  }
  return shards;
}

export function joinShards(shardNames, shards) {
  const documents = {};
  shardNames.forEach((shardName, index) => {
    const [collection] = shardName.split(':');
    documents[collection] = Object.assign(documents[collection] ?? {}, shards[index]);
  });
  return documents;
}

export function isSameShard(firstShard, secondShard = {}) {
  const ids = Object.keys({ ...firstShard, ...secondShard });
  return ids.every((id) => firstShard[id] === secondShard[id]);
}
