import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { TEXT } from '@sevenish/domain/limits';
import { pairIdOf } from '@sevenish/domain/pair';
import { paragraphSchema } from '@sevenish/domain/text';
import {
  addDoc,
  collection,
  getDocsFromServer,
  query,
  serverTimestamp,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { allowedAmong, clientsFor, isAllowed } from '../support/clients.js';
import {
  addModerator,
  block,
  inDays,
  lift,
  openChat,
  suspend,
  unblock,
} from '../support/safetySteps.js';
import { createWorld, START } from '../support/world.js';

const world = createWorld();

/** Ana, who takes messages only from her connections, and Ben, each with their side of the thread. */
const pair = async (bensPolicy) => {
  const people = [
    await world.member('Ana'),
    await world.member('Ben', { messagePolicy: bensPolicy }),
  ];
  const path = `conversations/${pairIdOf(...people.map(({ id }) => id))}/messages`;
  const clients = await clientsFor(world, ...people);
  return people.map((person, index) => {
    const thread = collection(clients[index], path);
    const send = (changes) => {
      const message = {
        clientId: randomUUID(),
        senderId: person.id,
        body: 'Hi',
        sentAt: serverTimestamp(),
        readAt: null,
        ...changes,
      };
      return addDoc(
        thread,
        Object.fromEntries(Object.entries(message).filter(([, value]) => value !== undefined)),
      );
    };
    return { ...person, thread, send };
  });
};

const chattingPair = async () => {
  const [ana, ben] = await pair('everyone');
  await openChat(ana, ben);
  return [ana, ben];
};

const whoCanWrite = (ana, ben) => allowedAmong({ ana, ben }, ({ send }) => send());

describe('who may write a message', () => {
  it('takes an accepted invitation when both allow only their connections', async () => {
    const [ana, ben] = await pair('connections');
    assert.deepEqual(await whoCanWrite(ana, ben), []);
    const answer = await world.invite(ana, ben, { slots: [inDays(1)] });
    assert.deepEqual(await whoCanWrite(ana, ben), []);
    await ben.call('invitations.accept', { ...answer, slot: inDays(1) });
    assert.deepEqual(await whoCanWrite(ana, ben), ['ana', 'ben']);
  });

  it('follows the recipient’s policy as it changes, and lets the opener always be answered', async () => {
    const [ana, ben] = await pair('everyone');
    assert.deepEqual(await whoCanWrite(ana, ben), []);
    await openChat(ana, ben);
    assert.deepEqual(await whoCanWrite(ana, ben), ['ana', 'ben']);
    await ben.call('profile.savePrivacy', { messagePolicy: 'connections', visible: true });
    assert.deepEqual(await whoCanWrite(ana, ben), ['ben']);
  });

  it('is neither of the two after a block, even once it is lifted', async () => {
    const [ana, ben] = await chattingPair();
    await block(ben, ana);
    assert.deepEqual(await whoCanWrite(ana, ben), []);
    assert.deepEqual(
      await allowedAmong({ ana, ben }, ({ thread }) => getDocsFromServer(thread)),
      [],
    );
    await unblock(ben, ana);
    assert.deepEqual(await whoCanWrite(ana, ben), []);
  });

  it('is neither of the two for as long as one is suspended', async () => {
    const [ana, ben] = await chattingPair();
    const moderator = await addModerator(world);
    await suspend(moderator, ben);
    assert.deepEqual(await whoCanWrite(ana, ben), []);
    await lift(moderator, ben);
    assert.deepEqual(await whoCanWrite(ana, ben), ['ana', 'ben']);
  });

  it('is neither of the two from the moment that one is marked deleted', async () => {
    const [ana, ben] = await chattingPair();
    await world.firestore.doc(`users/${ben.id}`).set({ status: 'deleted' });
    assert.deepEqual(await whoCanWrite(ana, ben), []);
  });
});

describe('a message', () => {
  it('is refused with a forged, missing, extra or wrongly typed field', async () => {
    const [ana, ben] = await chattingPair();
    const cases = {
      honest: {},
      forgedSender: { senderId: ben.id },
      backdated: { sentAt: Timestamp.fromMillis(0) },
      postdated: { sentAt: Timestamp.fromDate(new Date('2100-01-01')) },
      timeAsNumber: { sentAt: START },
      alreadyRead: { readAt: START },
      alreadyAnnounced: { isAnnounced: true },
      noClientId: { clientId: undefined },
      noSender: { senderId: undefined },
      noBody: { body: undefined },
      noTime: { sentAt: undefined },
      noReadAt: { readAt: undefined },
      longClientId: { clientId: randomUUID().repeat(2) },
      clientIdAsNumber: { clientId: 7 },
      bodyAsNumber: { body: 7 },
      bodyAsList: { body: ['Hi'] },
      bodyAsMap: { body: { text: 'Hi' } },
    };
    assert.deepEqual(await allowedAmong(cases, ana.send), ['honest']);
  });

  it('is too long or empty for the rules exactly when it is for the form', async () => {
    const [ana] = await chattingPair();
    const bodies = { empty: '', blank: ' \n\t ', oneLetter: 'k' };
    for (const character of ['a', 'é', '李', '😀', '👩‍👩‍👧']) {
      bodies[`${character} to the limit`] = character.repeat(TEXT.message.max / character.length);
      bodies[`${character} over it`] = `${bodies[`${character} to the limit`]}a`;
    }
    const fitting = Object.keys(bodies).filter(
      (name) => paragraphSchema(TEXT.message).safeParse(bodies[name]).success,
    );
    assert.equal(fitting.length, 6);
    assert.deepEqual(await allowedAmong(bodies, (body) => ana.send({ body })), fitting);
  });

  it('can be found by its sender before it is sent again', async () => {
    const [ana] = await chattingPair();
    const clientId = randomUUID();
    await Promise.all([ana.send({ clientId }), ana.send()]);
    const copies = query(
      ana.thread,
      where('senderId', '==', ana.id),
      where('clientId', '==', clientId),
    );
    assert.equal((await getDocsFromServer(copies)).size, 1);
  });

  it('cannot be marked read by its recipient’s app', async () => {
    const [ana, ben] = await chattingPair();
    await ana.send();
    const [{ ref }] = (await getDocsFromServer(ben.thread)).docs;
    assert.equal(await isAllowed(updateDoc(ref, { readAt: START })), false);
  });
});
