import { collectionsByName } from '@roamfold/domain/mutations';

/** Android cannot read a value over about 2 MB. Shards also keep each write small. */
const SHARD_COUNT = 8;
const MAX_PAGED_DOCUMENT_COUNT = 200;
const MAX_JOURNAL_CHARACTER_COUNT = 1_000_000;

const characterCountsByDocument = new WeakMap();

function getCharacterCount(document) {
  if (!characterCountsByDocument.has(document)) {
    characterCountsByDocument.set(document, JSON.stringify(document).length);
  }
  return characterCountsByDocument.get(document);
}

/** Returns the `[id, document]` pairs to store. Of a paged collection, these are the newest. */
function listStoredEntries(documentsById, paging) {
  const entries = Object.entries(documentsById);
  if (!paging) return entries;
  if (!paging.completeSize) return entries.slice(0, MAX_PAGED_DOCUMENT_COUNT);
  let characterCount = 0;
  return entries
    .sort(([, first], [, second]) => (first[paging.field] > second[paging.field] ? -1 : 1))
    .filter(([, document]) => {
      characterCount += getCharacterCount(document);
      return characterCount <= MAX_JOURNAL_CHARACTER_COUNT;
    });
}

function getShardIndex(id) {
  return [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0) % SHARD_COUNT;
}

/** Splits a trip's documents into a Map from `collection:shardIndex` to documents by id. */
export function splitIntoShards(documents) {
  const shards = new Map();
  for (const [collection, documentsById] of Object.entries(documents)) {
    const paging = collectionsByName[collection]?.paging;
    for (const [id, document] of listStoredEntries(documentsById, paging)) {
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
