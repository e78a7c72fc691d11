import { Refusal } from '@sevenish/domain/refusal';
import {
  addDoc,
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';

import { noAnswer, withDeadline } from './deadline';

/**
 * What to read: one document, or a query.
 *
 * @typedef {{ document: string } | { collection: string, where?: any[][], orderBy?: string[], limit?: number }} Source
 */

const isDenied = ({ code }) => code === 'permission-denied';

/** What the rules hide, after a block for one, is the same to the app as what is not there. */
const nothingIn = (source) => (source.document ? null : []);

const toRecord = (snapshot) => {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
};

const contentOf = (snapshot) => {
  if (snapshot.docs)
    return snapshot.docs.filter(({ metadata }) => !metadata.hasPendingWrites).map(toRecord);
  return snapshot.exists() ? toRecord(snapshot) : null;
};

const refuseWrite = (error) =>
  Promise.reject(isDenied(error) ? new Refusal('forbidden', 'That isn’t allowed.') : noAnswer());

/** Firestore, as plain data that the server has confirmed. A write waits for as long as it is offline. */
export const createDatabase = ({ firestore }) => {
  const targetOf = (source) =>
    source.document
      ? doc(firestore, source.document)
      : query(
          collection(firestore, source.collection),
          ...(source.where ?? []).map((filter) => where(...filter)),
          ...(source.orderBy ? [orderBy(...source.orderBy)] : []),
          ...(source.limit ? [limit(source.limit)] : []),
        );

  const hidden = new Set();

  /** @param {Source} source */
  const watch = (source, listener, onFault) => {
    let stop;
    const onError = (error) => {
      if (!isDenied(error)) return onFault(error);
      hidden.add(listen);
      return listener(nothingIn(source));
    };
    // Offline, Firestore's own cache says "empty", which must not replace what the app has saved.
    const onNext = (snapshot) => snapshot.metadata.fromCache || listener(contentOf(snapshot));
    const listen = () => {
      hidden.delete(listen);
      stop = onSnapshot(targetOf(source), { includeMetadataChanges: true }, onNext, onError);
    };

    listen();
    return () => {
      hidden.delete(listen);
      stop();
    };
  };

  return {
    /** @param {Source} source */
    read: (source) =>
      withDeadline((source.document ? getDocFromServer : getDocsFromServer)(targetOf(source))).then(
        contentOf,
        (error) => (isDenied(error) ? nothingIn(source) : Promise.reject(noAnswer())),
      ),

    watch,

    /** Firestore ends a listener that the rules refuse. This starts those again. */
    retryHidden: () => [...hidden].forEach((listen) => listen()),

    /** Adds a document, with the server's time in `timeField`. */
    add: (path, fields, timeField) =>
      addDoc(collection(firestore, path), { ...fields, [timeField]: serverTimestamp() }).catch(
        refuseWrite,
      ),
    merge: (path, fields) =>
      setDoc(doc(firestore, path), fields, { merge: true }).catch(refuseWrite),
    remove: (path) => withDeadline(deleteDoc(doc(firestore, path)).catch(refuseWrite)),

    /** On a phone Firestore does not see the network return, and can wait a minute to try again. */
    reconnect: () => disableNetwork(firestore).then(() => enableNetwork(firestore)),
  };
};
