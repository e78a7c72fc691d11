import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { allowedAmong, clientsFor, isAllowed } from '../support/clients.js';
import { liveFullLife } from '../support/fullLife.js';
import { block, within } from '../support/safetySteps.js';
import { copierOf, everythingIn } from '../support/storage.js';

const life = await liveFullLife();
const { ana, ben, sam, moderator, date } = life;
const copy = await copierOf(life.world);
const stored = await everythingIn(life.world);

// Only the account changes, so the rules must hold before any clean-up has run.
const anaWith = (fields) => [ana, (world) => world.firestore.doc(`users/${ana.id}`).update(fields)];

/** Who asks for Ana's documents, and what has happened in their copy of the world. */
const ACTORS = {
  signedOut: [null],
  withoutAccount: [ana, (world) => world.firestore.doc(`users/${ana.id}`).delete()],
  forged: [{ id: randomUUID(), role: 'moderator' }],
  stranger: [sam],
  owner: [ana],
  partner: [ben],
  blocked: [ben, (world) => block(within(world, ana), ben)],
  suspended: anaWith({ status: 'suspended' }),
  deleted: anaWith({ status: 'deleted' }),
  underage: anaWith({ isAdult: false }),
  moderator: [moderator],
};

const OWNER = ['owner'];
const PAIR = ['owner', 'partner'];
const readBy = (people) => ({ get: people, list: people });
const own = (field) => ({ ...readBy(OWNER), filter: () => where(field, '==', ana.id) });
const shared = (people) => ({
  ...readBy(people),
  filter: (id) => where('visibleTo', 'array-contains', id),
});

/** Who may do what. Everyone and everything left out is denied. `filter` is how the app lists it. */
const TABLE = {
  users: { get: ['withoutAccount', 'owner', 'suspended', 'deleted', 'underage'] },
  profiles: { get: OWNER },
  photos: own('userId'),
  plans: own('userId'),
  notifications: own('userId'),
  blocks: own('blockerId'),
  skips: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  pushTokens: { ...own('userId'), create: OWNER, delete: OWNER },
  invitations: shared(PAIR),
  proposals: readBy(PAIR),
  // The blocked person sees that the date is off.
  meetings: shared([...PAIR, 'blocked']),
  conversations: shared(PAIR),
  messages: { ...readBy(PAIR), create: PAIR },
  bans: {},
  chores: {},
  codes: {},
  counters: {},
  discoverIndex: {},
  listings: {},
  moderationLog: {},
  receipts: {},
  reports: {},
  ties: {},
};

/** What makes a stored document one that this person could well have written just now. */
const FRESH = {
  pushTokens: () => ({ addedAt: serverTimestamp() }),
  messages: (id) => ({ senderId: id, sentAt: serverTimestamp() }),
};

const collectionOf = (path) => path.split('/').at(-2);

const isAnas = ([path, { userId, blockerId, reporterId }]) => {
  const ownerId = userId ?? blockerId ?? reporterId;
  return ownerId ? ownerId === ana.id : path.includes(ana.id) || path.includes(date.meetingId);
};

const exampleOf = (name) =>
  Object.entries(stored).find((entry) => collectionOf(entry[0]) === name && isAnas(entry)) ?? [
    `${name}/${ana.id}`,
    { userId: ana.id },
  ];

const tryEverything = async ({ world, client, id }, name) => {
  const [path, example] = exampleOf(name);
  const { isAnnounced: _, ...fields } = { ...example, ...FRESH[name]?.(id) };
  const [asServer, asApp] = [world.firestore.doc(path), doc(client, path)];
  const filters = TABLE[name].filter ? [TABLE[name].filter(id)] : [];
  const list = () => getDocsFromServer(query(asApp.parent, ...filters));
  const before = await asServer.get();

  const may = {
    get: await isAllowed(getDocFromServer(asApp)),
    list: (await isAllowed(list())) && (await list()).docs.some(({ ref }) => ref.path === path),
  };
  await asServer.delete();
  may.create = await isAllowed(setDoc(asApp, fields));
  await asServer.set(before.data() ?? example);
  may.update = await isAllowed(setDoc(asApp, fields));
  may.delete = await isAllowed(deleteDoc(asApp));
  if (!before.exists) await asServer.delete();
  return may;
};

const actors = await Promise.all(
  Object.entries(ACTORS).map(async ([label, [person, prepare]]) => {
    const world = await copy();
    await prepare?.(world);
    const [client] = await clientsFor(world, person);
    return { label, world, client, id: (person ?? ana).id };
  }),
);

describe('the rules', () => {
  it('are tabled for every collection that the models, the rules or the data know', () => {
    const backend = join(import.meta.dirname, '../../backend');
    const namesIn = (file, pattern) =>
      [...readFileSync(join(backend, file), 'utf8').matchAll(pattern)].map(([, name]) => name);
    const known = new Set([
      ...readdirSync(join(backend, 'app/models')).flatMap((file) =>
        namesIn(`app/models/${file}`, /defineCollection\(.*?(\w+)['`]\)/g),
      ),
      ...namesIn('firestore.rules', /match \/(?!databases\/)([^/\s]+)/g),
      ...Object.keys(stored).map(collectionOf),
    ]);
    assert.deepEqual(Object.keys(TABLE).sort(), [...known].sort());
  });

  for (const [name, { filter: _, ...expected }] of Object.entries(TABLE)) {
    it(`open ${name} to those in the table and to nobody else`, async () => {
      const results = await Promise.all(actors.map((actor) => tryEverything(actor, name)));
      const allowed = Object.keys(results[0])
        .map((operation) => [
          operation,
          actors.filter((_, index) => results[index][operation]).map(({ label }) => label),
        ])
        .filter(([, labels]) => labels.length > 0);
      assert.deepEqual(Object.fromEntries(allowed), expected);
    });
  }

  it('let neither a member nor a moderator list everyone’s documents, or someone else’s', async () => {
    const tooWide = ({ client }) => ({
      ...Object.fromEntries(
        Object.keys(TABLE).map((name) => [name, collectionGroup(client, name)]),
      ),
      shownToBen: query(collection(client, 'meetings'), TABLE.meetings.filter(ben.id)),
      evenIfClosed: query(
        collection(client, 'conversations'),
        where('userIds', 'array-contains', ana.id),
      ),
      whoBlockedAna: query(collection(client, 'blocks'), where('blockedId', '==', ana.id)),
      whoSkippedAna: query(collection(client, 'skips'), where('skippedUserId', '==', ana.id)),
    });
    for (const actor of actors.filter(({ label }) => ['owner', 'moderator'].includes(label))) {
      assert.deepEqual(await allowedAmong(tooWide(actor), getDocsFromServer), []);
    }
  });
});
