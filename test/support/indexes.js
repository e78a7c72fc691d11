import { readFileSync } from 'node:fs';

import { watchTraffic } from './firestoreTraffic.js';

const { indexes, fieldOverrides } = JSON.parse(
  readFileSync(new URL('../../backend/firestore.indexes.json', import.meta.url)),
);

const EQUALS = ['==', 'in'];
const CONTAINS = ['array-contains', 'array-contains-any'];
const DOCUMENT_ID = '__name__';

const isExempt = (collection, field) =>
  fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collection &&
      (fieldPath === '*' || `${field}.`.startsWith(`${fieldPath}.`)),
  );

const directionOf = (order) => (order === 'DESCENDING' ? 'desc' : 'asc');

/** An index serves a query when it has the matched fields, in any order, and then the sorted ones. */
const serves = ({ fields }, matched, sorted) =>
  fields.length === matched.length + sorted.length &&
  fields.every(({ fieldPath, order, arrayConfig }, place) => {
    if (place < matched.length) {
      return matched.some(
        ([field, op]) => field === fieldPath && CONTAINS.includes(op) === Boolean(arrayConfig),
      );
    }
    const [field, direction = 'asc'] = sorted[place - matched.length];
    return field === fieldPath && Boolean(order) && direction === directionOf(order);
  });

/**
 * Whether firestore.indexes.json lets production answer a query. It errs on the strict side: it
 * counts on Firestore to merge indexes only for plain equalities.
 *
 * @param {{ collection: string, where?: [string, string][], orderBy?: [string, ('asc' | 'desc')?][] }} query
 *   `collection` is a name or a path.
 */
export const isIndexed = ({ collection: path, where = [], orderBy = [] }) => {
  const collection = path.split('/').at(-1);
  const [filters, orders] = [where, orderBy].map((clauses) =>
    clauses.filter(([field]) => field !== DOCUMENT_ID),
  );
  const matched = filters.filter(([, op]) => [...EQUALS, ...CONTAINS].includes(op));
  // A range sorts by its field, whether or not the query says so.
  const ranged = new Set(filters.filter((one) => !matched.includes(one)).map(([field]) => field));
  orders.forEach(([field]) => ranged.delete(field));
  const sorted = [...orders, ...[...ranged].sort().map((field) => [field])];

  const used = [...matched, ...sorted];
  const isSimple = used.length === 1 || used.every(([, op]) => EQUALS.includes(op));
  if (isSimple && !used.some(([field]) => isExempt(collection, field))) return true;
  return indexes.some(
    (index) => index.collectionGroup === collection && serves(index, matched, sorted),
  );
};

const OPERATORS = {
  EQUAL: '==',
  IS_NULL: '==',
  IN: 'in',
  ARRAY_CONTAINS: 'array-contains',
  ARRAY_CONTAINS_ANY: 'array-contains-any',
};

const clausesOf = ({ compositeFilter, fieldFilter, unaryFilter }) => {
  if (compositeFilter) return compositeFilter.filters.flatMap(clausesOf);
  const { field, op } = fieldFilter ?? unaryFilter;
  return [[field.fieldPath, OPERATORS[op] ?? op]];
};

const toQuery = ({ from, where, orderBy = [] }) => ({
  collection: from[0].collectionId,
  where: where ? clausesOf(where) : [],
  orderBy: orderBy.map(({ field, direction }) => [field.fieldPath, directionOf(direction)]),
});

/** Calls `report` with each query of this client that the emulator answers and production would not. */
export const onUnindexedQuery = (firestore, report) =>
  watchTraffic(firestore, ({ request }) => {
    const { structuredQuery } = request.structuredAggregationQuery ?? request;
    const query = structuredQuery && toQuery(structuredQuery);
    if (query && !isIndexed(query)) report(query);
  });
