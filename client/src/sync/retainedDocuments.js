import { collectionsByName } from '@roamfold/domain/mutations';

/** Keeps a collection's identity across snapshots that did not change it. */
const resultsByLiveDocuments = new WeakMap();

function mergeCollection(knownDocuments, liveDocuments, { name, paging: { field } }) {
  const heldDocuments = Object.values(knownDocuments[name] ?? {});
  const [lowestValue] = Object.values(liveDocuments)
    .map((document) => document[field])
    .sort();
  const retainedEntries = heldDocuments
    .filter((document) => document[field] <= lowestValue && !liveDocuments[document.id])
    .map((document) => [document.id, document]);
  if (retainedEntries.length === 0) return null;
  const { isFull = true, documentCount } = knownDocuments.pages?.[name] ?? {};
  const documentsById = { ...liveDocuments, ...Object.fromEntries(retainedEntries) };
  const page = {
    documentCount: Object.keys(documentsById).length,
    isFull: isFull || heldDocuments.length < documentCount,
    hasRetainedDocuments: true,
  };
  return { documentsById, page };
}

/**
 * Returns a snapshot's `documents` with the journal entries of `knownDocuments` that are older than
 * its live window, so that what was read stays on the device. They are not live: their page has
 * `hasRetainedDocuments` until further pages replace them.
 */
export function retainOlderDocuments(knownDocuments, documents) {
  const result = { ...documents };
  for (const [name, { isFull }] of Object.entries(documents.pages ?? {})) {
    const [collection, liveDocuments] = [collectionsByName[name], documents[name]];
    if (!isFull || !liveDocuments || !collection.paging.completeSize) continue;
    let merged = resultsByLiveDocuments.get(liveDocuments);
    if (!merged || merged.documentsById !== knownDocuments[name]) {
      merged = mergeCollection(knownDocuments, liveDocuments, collection);
      resultsByLiveDocuments.set(liveDocuments, merged);
    }
    if (!merged) continue;
    result[name] = merged.documentsById;
    result.pages = { ...result.pages, [name]: merged.page };
  }
  return result;
}
