import { assertCondition } from '../errors/index.js';
import { logDeletions, writeActivityEntry } from '../history/index.js';
import { createDocumentOverlay, createTransaction } from '../records/index.js';
import { parseInput } from '../validation/index.js';
import { getMutationId } from './protocol.js';
import { mutationsByName } from './registry.js';

/**
 * Applies `mutation` to the overlay `documents`, wholly or not at all: a refusal throws a
 * ReasonError and writes nothing. The caller has checked membership.
 *
 * @param {{tripId, userId, now, isAuthoritative}} context
 * @returns {{summary: string, changes: {kind, id, before, after}[]}}
 */
export function applyMutation(documents, mutation, context) {
  const definition = mutationsByName.get(mutation.name);
  assertCondition(definition, 'unknown-mutation', `mutation ${mutation.name} is not defined`);
  const transaction = createTransaction(createDocumentOverlay(documents.get), {
    ...context,
    mutationId: getMutationId(mutation),
    updatedAt: mutation.updatedAt,
  });

  const summary = definition.apply(transaction, parseInput(definition.schema, mutation.args));
  transaction.listChanges().forEach((change) => change.kind.onChange?.(transaction, change));
  const changes = transaction.listChanges();
  for (const { kind, before, after } of changes) {
    if (after) kind.validate?.(transaction, after, before);
  }
  writeActivityEntry(transaction, { summary, isUndoable: definition.isUndoable ?? true });
  logDeletions(transaction);

  for (const { collection, id, document } of transaction.documents.listWrites()) {
    documents.set(collection, id, document);
  }
  return { summary, changes };
}
