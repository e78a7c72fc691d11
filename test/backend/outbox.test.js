import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { pairIdOf } from '@sevenish/domain/pair';
import fc from 'fast-check';

import { openOutbox } from '../../mobile/src/services/outbox.js';
import { THREAD_PAGE, withDelivered, withLatest } from '../../mobile/src/store/thread.js';
import { createWorld, START } from '../support/world.js';

const MESSAGES = 200;
const FAULTS = [
  'none',
  'none',
  'none',
  'disconnect',
  'lostAnswer',
  'repeatRefused',
  'dieBefore',
  'dieAfter',
  'dieWithWriteUnderWay',
];

it('200 messages through disconnects, lost answers and restarts arrive once each and in order', async () => {
  const world = createWorld();
  const [ana, ben] = [await world.member('Ana'), await world.member('Ben')];
  await world.agree(ana, ben, { startsAt: START + 1e8 });
  const conversationId = pairIdOf(ana.id, ben.id);
  const thread = world.firestore.collection(`conversations/${conversationId}/messages`);

  const draws = fc.sample(fc.noBias(fc.constantFrom(...FAULTS)), { seed: 20270108, numRuns: 5000 });
  const met = new Set();
  const disk = new Map();
  const storage = {
    keysIn: () => [...disk.keys()],
    remove: (keys) => keys.forEach((key) => disk.delete(key)),
    get: (key) => disk.get(key),
    set: async (key, value) => disk.set(key, structuredClone(value)),
  };
  const events = [];
  let underWay = null;
  let shown = withLatest(undefined, []);
  let outbox;

  const fail = (reason) => Promise.reject(Object.assign(new Error(reason), { reason }));
  const commit = async ({ body, clientId }) =>
    events.push(await world.write(ana, ben, body, { clientId }));
  const die = () => {
    outbox.close();
    start();
    return fail('noAnswer');
  };

  const database = {
    read: async ({ where }) => {
      if (draws.pop() === 'disconnect') return fail('noAnswer');
      const { docs } = await where.reduce((query, filter) => query.where(...filter), thread).get();
      // The dead app's write lands just after the new one has looked for it.
      if (underWay) await commit(underWay);
      underWay = null;
      return docs;
    },
    add: async (_, message) => {
      const fault = draws.pop();
      met.add(fault);
      if (fault === 'disconnect') return fail('noAnswer');
      if (fault === 'dieWithWriteUnderWay') underWay = message;
      if (fault === 'dieBefore' || fault === 'dieWithWriteUnderWay') return die();
      await commit(message);
      if (fault === 'lostAnswer') return fail('noAnswer');
      if (fault === 'repeatRefused') return fail('forbidden');
      return fault === 'dieAfter' ? die() : undefined;
    },
  };

  const start = () => {
    const onDelivered = (message) => (shown = withDelivered(shown, message));
    outbox = openOutbox({ storage, database, onChange: () => {}, onDelivered });
  };

  const bodies = Array.from({ length: MESSAGES }, (_, index) => `Message ${index}`);
  const checkScreen = async () => {
    const { docs } = await thread.orderBy('sentAt', 'desc').limit(THREAD_PAGE).get();
    shown = withLatest(
      shown,
      docs.map((one) => ({ ...one.data(), id: one.id, sentAt: one.get('sentAt').toMillis() })),
    );
    const onScreen = shown.messages.map(({ body }) => body).reverse();
    assert.deepEqual(onScreen, bodies.slice(0, onScreen.length));
  };

  start();
  for (const [index, body] of bodies.entries()) {
    await outbox.add({ clientId: randomUUID(), conversationId, senderId: ana.id, body });
    do await outbox.flush();
    while (disk.size > (MESSAGES - 1 - index) % 5);
    if (index % 5 === 4) await checkScreen();
  }
  assert.equal(shown.messages.length, MESSAGES);
  assert.deepEqual([...met].sort(), [...new Set(FAULTS)].sort());
  assert.ok(events.length > MESSAGES, 'Some messages were written twice.');

  for (const event of events) await world.functions.onMessageSent.run(event);
  assert.deepEqual(
    (await thread.orderBy('sentAt').get()).docs.map((one) => one.get('body')),
    bodies,
  );
  assert.equal(world.pushesTo(ben).filter(({ type }) => type === 'message').length, MESSAGES);
});
