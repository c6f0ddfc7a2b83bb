import { z } from 'zod/v3';
import { assertCondition } from '../errors/index.js';
import { idSchema } from '../validation/index.js';
import { resolveFieldChanges } from './resolveFieldChanges.js';

const locatorSchema = z.object({ id: idSchema, dayId: idSchema.optional() });

/** A mutation is `{ schema, apply }`. `apply` returns what Activity shows after the member's name. */
export function createRecordMutations(kind) {
  function getWritableRecord(transaction, locator) {
    const record = transaction.getRecord(kind, locator);
    assertCondition(
      !kind.isAuthorOnly || record.authorId === transaction.userId,
      'author-only',
      `${kind.name} ${record.id} was not written by user ${transaction.userId}`,
    );
    return record;
  }

  return {
    [`create${kind.name}`]: {
      schema: z.object({ id: idSchema, fields: kind.fieldsSchema }),
      apply(transaction, { id, fields }) {
        transaction.assertRecordAbsent(kind, id);
        return `added ${kind.getLabel(transaction.insertRecord(kind, { ...fields, id }))}`;
      },
    },
    [`update${kind.name}`]: {
      schema: locatorSchema.extend({
        changes: kind.fieldsSchema.partial(),
        base: z.record(z.unknown()),
      }),
      apply(transaction, { changes, base, ...locator }) {
        const record = getWritableRecord(transaction, locator);
        const fields = resolveFieldChanges(transaction, { kind, record, changes, base });
        return `edited ${kind.getLabel(transaction.updateRecord(kind, record, fields))}`;
      },
    },
    [`delete${kind.name}`]: {
      schema: locatorSchema,
      apply(transaction, locator) {
        if (!transaction.findRecord(kind, locator)) return 'deleted an item';
        const record = getWritableRecord(transaction, locator);
        transaction.deleteRecord(kind, record);
        return `deleted ${kind.getLabel(record)}`;
      },
    },
  };
}
