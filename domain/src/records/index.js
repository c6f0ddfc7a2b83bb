export { computeCollectionHead, getHeadLocation, isMatchingHead } from './collectionHeads.js';
export { defineCollection, systemCollections } from './collections.js';
export { defineRecordKind } from './defineRecordKind.js';
export { createDocumentOverlay } from './documentOverlay.js';
export { getFieldChanges, pickFields } from './fields.js';
export { packDocument, unpackDocument } from './packedFields.js';
export { resolveFieldChanges } from './resolveFieldChanges.js';
export { createTransaction, DOCUMENT_FORMAT_VERSION, listChangedFields } from './transaction.js';
export { getExpiryTime, HISTORY_RETENTION_DAY_COUNT } from './retention.js';
