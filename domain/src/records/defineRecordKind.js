import { defineCollection } from './collections.js';
import { createDocumentStorage } from './documentStorage.js';
import { createRecordMutations } from './recordMutations.js';

function defineKindCollection({ collectionName, privateCollectionName, paging, storage }) {
  const getPrivatePath = ({ tripId, userId }) =>
    `trips/${tripId}/members/${userId}/${privateCollectionName}`;
  return defineCollection(collectionName, {
    paging,
    isIncremental: !privateCollectionName && !paging && !storage,
    ...(privateCollectionName && { getPath: getPrivatePath }),
  });
}

function getLocator({ id, dayId }) {
  return dayId ? { id, dayId } : { id };
}

/**
 * Defines a kind of trip record and its `create<name>`, `update<name>` and `delete<name>`
 * mutations. Listing the kind in `mutations/registry.js` makes it live, offline and undoable.
 *
 * @param {string} options.name PascalCase, such as "Booking".
 * @param {string} options.collectionName
 * @param {string} [options.privateCollectionName] Stores records under their member, hidden from
 *   other members and from Activity.
 * @param options.fieldsSchema A zod object of the fields that members edit.
 * @param options.getLabel `(record) => text` that names the record to every member.
 * @param {number} options.maxCount Records per trip, named `options.pluralNoun` in the message.
 * @param {string[][]} [options.fieldGroups] Fields that are only meaningful together.
 * @param {boolean} [options.isAuthorOnly] Only its author updates or deletes a record.
 * @param {boolean} [options.isUndoable] False keeps field values out of activity entries.
 * @param {{field, size}} [options.paging] See `defineCollection`.
 * @param [options.onChange] `(transaction, { id, before, after })`, after any mutation changed a
 *   record, undo included. It may make further changes.
 * @param [options.validate] `(transaction, after, before)`, last; throws a ReasonError to refuse.
 */
export function defineRecordKind(options) {
  const { name, fieldsSchema } = options;
  const collection = defineKindCollection(options);
  const isPrivate = Boolean(options.privateCollectionName);
  const kind = {
    fieldGroups: [],
    isUndoable: !isPrivate,
    storage: createDocumentStorage({ ...options, collection, isPrivate }),
    ...options,
    collection,
    isPrivate,
    createInsertMutation: (record) => ({
      name: `create${name}`,
      args: {
        ...getLocator(record),
        fields: Object.fromEntries(
          Object.entries(record).filter(([fieldName]) => fieldName in fieldsSchema.shape),
        ),
      },
    }),
    createUpdateMutation: (record, { changes, base }) => ({
      name: `update${name}`,
      args: { ...getLocator(record), changes, base },
    }),
    createDeleteMutation: (record) => ({ name: `delete${name}`, args: getLocator(record) }),
    createRestoreMutation: (record) => ({
      name: 'restoreRecord',
      args: { kindName: name, record },
    }),
  };
  kind.mutations = createRecordMutations(kind);
  return kind;
}
