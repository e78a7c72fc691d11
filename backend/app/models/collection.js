import { transact } from '../context.js';

const PAGE = 200;

const toRecord = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);
const withoutId = ({ id: _, ...fields }) => fields;

/** Reads and writes of one collection, which join the context's transaction when it has one. */
export const defineCollection = (path) => {
  const collection = (context) => context.firestore.collection(path);
  const ref = (context, id) => collection(context).doc(id);
  const run = (context, query) => context.transaction?.get(query) ?? query.get();

  const getMany = async (context, ids, fieldMask) => {
    if (ids.length === 0) return [];
    const reader = context.transaction ?? context.firestore;
    const snapshots = await reader.getAll(...ids.map((id) => ref(context, id)), { fieldMask });
    return snapshots.map(toRecord);
  };

  const find = async (context, narrow) =>
    (await run(context, narrow(collection(context)))).docs.map(toRecord);

  const remove = (context, id) => context.write((batch) => batch.delete(ref(context, id)));

  /** Visits all that a query finds, a page at a time and outside any transaction. */
  const eachPage = async (context, narrow, visit) => {
    const query = narrow(collection(context)).limit(PAGE);
    let { docs } = await query.get();
    while (docs.length > 0) {
      await visit(docs.map(toRecord));
      if (docs.length < PAGE) return;
      ({ docs } = await query.startAfter(docs.at(-1)).get());
    }
  };

  return {
    getMany,
    get: async (context, id, fieldMask) => (await getMany(context, [id], fieldMask))[0],
    find,
    count: async (context, narrow) =>
      (await run(context, narrow(collection(context)).count())).data().count,

    /**
     * One page of a query, after the document with the id `after`, or from the top if that has gone.
     * Neither the page's length nor `next` betrays a record that `isHidden`.
     */
    page: async (context, narrow, { after, size, isHidden = () => false }) => {
      const query = narrow(collection(context)).limit(size + 1);
      const shown = [];
      let last = after && (await ref(context, after).get());
      do {
        const { docs } = await (last?.exists ? query.startAfter(last) : query).get();
        shown.push(...docs.map(toRecord).filter((record) => !isHidden(record)));
        last = docs[size];
      } while (last && shown.length <= size);
      return { items: shown.slice(0, size), next: shown.length > size ? shown[size - 1].id : null };
    },

    save: (context, record) =>
      context.write((batch) => batch.set(ref(context, record.id), withoutId(record))),
    update: (context, id, fields) =>
      context.write((batch) => batch.update(ref(context, id), fields)),
    merge: (context, id, fields) =>
      context.write((batch) => batch.set(ref(context, id), fields, { merge: true })),
    remove,

    eachPage,

    /** Finds and removes in one transaction, so that a record renewed meanwhile is spared. */
    removeAll: async (context, narrow) => {
      let removed;
      do {
        removed = await transact(context, async (inside) => {
          const records = await find(inside, (query) => narrow(query).limit(PAGE));
          records.forEach(({ id }) => remove(inside, id));
          return records.length;
        });
      } while (removed === PAGE);
    },

    /**
     * Gives each record that a query finds a transaction of its own, in which it is read again.
     * A failure is thrown at the end, so that one bad record holds up no other.
     */
    changeEach: async (context, narrow, change) => {
      const failures = [];
      await eachPage(context, narrow, async (records) => {
        for (const { id } of records) {
          await transact(context, async (inside) => {
            const [record] = await getMany(inside, [id]);
            if (record) await change(inside, record);
          }).catch((error) => failures.push(error));
        }
      });
      if (failures.length > 0) throw failures[0];
    },
  };
};

export const everything = (query) => query;
export const ownedBy = (userId) => (query) => query.where('userId', '==', userId);
export const involving = (userId) => (query) => query.where('userIds', 'array-contains', userId);
export const having = (field, value) => (query) => query.where(field, '==', value);
export const dueBy = (now) => (query) => query.where('dueAt', '<=', now);
