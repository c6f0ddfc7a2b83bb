import { readFileSync } from 'node:fs';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const DEFAULT_FIELD_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];
const ORDER_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

/** A field inherits the override of its map, and then that of its collection. */
function listFieldIndexes(collectionId, fieldPath) {
  const overrides = fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === collectionId,
  );
  const [override] = [fieldPath, fieldPath.split('.')[0], '*'].flatMap((path) =>
    overrides.filter((candidate) => candidate.fieldPath === path),
  );
  return (override?.indexes ?? DEFAULT_FIELD_INDEXES).map(({ queryScope, ...mode }) => ({
    queryScope,
    fields: [{ fieldPath, ...mode }],
  }));
}

/** Returns the `equalities` that an index serves in the sort order `orders`, or null if unusable. */
function listServedFilters({ fields }, equalities, orders) {
  const prefixLength = fields.length - orders.length;
  const hasOrder = orders.every(([fieldPath, direction = 'asc'], index) => {
    const field = fields[prefixLength + index];
    return field?.fieldPath === fieldPath && field.order === ORDER_BY_DIRECTION[direction];
  });
  const findFilter = ({ fieldPath, arrayConfig }) =>
    equalities.find(
      ([path, operator]) =>
        path === fieldPath && operator.startsWith('array') === Boolean(arrayConfig),
    );
  const servedFilters = fields.slice(0, prefixLength).map(findFilter);
  // An unordered query sorts by ascending id, and ids follow the direction of the last field.
  const hasIdOrder = orders.length > 0 || fields.at(-1).order !== 'DESCENDING';
  return hasOrder && hasIdOrder && servedFilters.every(Boolean) ? servedFilters : null;
}

/**
 * Whether production could run a query with firestore.indexes.json, which the emulator ignores.
 * Firestore merges indexes that share the sort order and together cover the equality filters.
 */
export function hasIndex({ collectionId, isGroup = false, where = [], orderBy = [] }) {
  const equalities = where.filter(([, operator]) => EQUALITY_OPERATORS.includes(operator));
  const orders = [...orderBy];
  for (const [fieldPath] of where.filter((filter) => !equalities.includes(filter))) {
    if (!orders.some(([path]) => path === fieldPath)) orders.push([fieldPath]);
  }
  if (equalities.length + orders.length === 0) return true;

  const servedFilterLists = [...equalities, ...orders]
    .flatMap(([fieldPath]) => listFieldIndexes(collectionId, fieldPath))
    .concat(indexes.filter(({ collectionGroup }) => collectionGroup === collectionId))
    .filter(({ queryScope }) => queryScope === (isGroup ? 'COLLECTION_GROUP' : 'COLLECTION'))
    .map((index) => listServedFilters(index, equalities, orders))
    .filter(Boolean);
  const servedFilters = servedFilterLists.flat();
  return (
    servedFilterLists.length > 0 && equalities.every((filter) => servedFilters.includes(filter))
  );
}
