import { randomUUID } from 'node:crypto';

const COMPARISONS = {
  '==': (value, wanted) => value === wanted,
  '>': (value, wanted) => value > wanted,
  '<=': (value, wanted) => value <= wanted,
  'array-contains': (values, wanted) => values.includes(wanted),
};

/** Every query that the app has made in this file's tests. */
export const queriesMade = [];

/** The app's `database` over documents in memory, each under its path. */
export const createFakeDatabase = (initial) => {
  const documents = new Map(Object.entries(initial));
  const watchers = new Set();

  const recordAt = (path) =>
    documents.get(path) ? { ...documents.get(path), id: path.split('/').at(-1) } : null;

  const contentOf = ({ document, collection, where = [], orderBy, limit }) => {
    if (document) return recordAt(document);
    queriesMade.push({ collection, where, orderBy: orderBy ? [orderBy] : [] });
    const [sortField, direction] = orderBy ?? [];
    return [...documents.keys()]
      .filter((path) => path.replace(/\/[^/]+$/, '') === collection)
      .map(recordAt)
      .filter(
        (record) =>
          record && where.every(([field, op, value]) => COMPARISONS[op](record[field], value)),
      )
      .sort((one, other) => (one[sortField] - other[sortField]) * (direction === 'desc' ? -1 : 1))
      .slice(0, limit);
  };

  const write = async (path, fields) => {
    documents.set(path, fields);
    watchers.forEach((tell) => tell());
  };

  return {
    read: async (source) => contentOf(source),
    watch: (source, listener) => {
      const tell = () => setTimeout(() => watchers.has(tell) && listener(contentOf(source)));
      watchers.add(tell);
      tell();
      return () => watchers.delete(tell);
    },
    add: (path, fields, timeField) =>
      write(`${path}/${randomUUID()}`, { ...fields, [timeField]: Date.now() }),
    merge: (path, fields) => write(path, { ...documents.get(path), ...fields }),
    remove: (path) => write(path, null),
    reconnect: async () => {},
  };
};
