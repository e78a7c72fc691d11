import { cpSync } from 'node:fs';

import { ports } from './environment.js';
import { createWorld } from './world.js';

// The Admin SDK cannot ask for documents of every collection at once, but the REST API can.
const everyPath = async ({ projectId }) => {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(`http://127.0.0.1:${ports.firestore}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({
      structuredQuery: {
        from: [{ allDescendants: true }],
        select: { fields: [{ fieldPath: '__name__' }] },
      },
    }),
  });
  const rows = await response.json();
  return rows.flatMap(({ document }) => document?.name.slice(root.length + 1) ?? []);
};

/** Every document of a world at any depth, by its path. */
export const everythingIn = async (world) => {
  const refs = (await everyPath(world)).map((path) => world.firestore.doc(path));
  const snapshots = await world.firestore.getAll(...refs);
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
};

/** A function that makes worlds with this one's documents and files, faster than acting them out. */
export const copierOf = async (original) => {
  const documents = Object.entries(await everythingIn(original));
  return async () => {
    const world = createWorld({ providers: { receiptCheck: original.standIns.appStore } });
    const batch = world.firestore.batch();
    documents.forEach(([path, data]) => batch.set(world.firestore.doc(path), data));
    await batch.commit();
    cpSync(original.standIns.mediaFolder, world.standIns.mediaFolder, { recursive: true });
    return world;
  };
};
