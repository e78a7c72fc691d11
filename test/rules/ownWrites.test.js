import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { allowedAmong, clientsFor } from '../support/clients.js';
import { createWorld, START } from '../support/world.js';

const world = createWorld();
const [BEN, CARL, DAN] = [randomUUID(), randomUUID(), randomUUID()];

const skipOf = (id, at = START) => ({ people: { [id]: at }, skippedUserId: id });

const appOf = async (person) => {
  const [client] = await clientsFor(world, person);
  const tokens = collection(client, 'pushTokens');
  const phone = {
    userId: person.id,
    token: 'phone-1',
    platform: 'ios',
    addedAt: serverTimestamp(),
  };
  return {
    id: person.id,
    tokens,
    account: doc(client, 'users', person.id),
    skip: (fields) => setDoc(doc(client, 'skips', person.id), fields, { merge: true }),
    addToken: (changes) => addDoc(tokens, { ...phone, ...changes }),
  };
};

const anasApp = async () => appOf(await world.member('Ana'));

describe('skips', () => {
  it('are added and renewed one at a time', async () => {
    const { id, skip } = await anasApp();
    for (const fields of [skipOf(BEN), skipOf(CARL), skipOf(CARL), skipOf(BEN, START + 1)])
      await skip(fields);
    assert.deepEqual((await world.read(`skips/${id}`)).people, { [BEN]: START + 1, [CARL]: START });
  });

  it('are refused in any other shape, in a new document and in an old one', async () => {
    const { skip } = await anasApp();
    const cases = {
      twoAtOnce: { people: { [BEN]: START, [CARL]: START }, skippedUserId: BEN },
      namingAnother: { ...skipOf(BEN), skippedUserId: CARL },
      namingNobody: { people: { [BEN]: START } },
      notAnId: skipOf('ben'),
      timeAsText: skipOf(BEN, 'today'),
      timeAsFraction: skipOf(BEN, 0.5),
      timeAsMap: skipOf(BEN, { at: START }),
      peopleAsList: { people: [BEN], skippedUserId: BEN },
      extraField: { ...skipOf(BEN), note: 'no' },
    };
    assert.deepEqual(await allowedAmong(cases, skip), []);
    await skip(skipOf(DAN));
    assert.deepEqual(await allowedAmong(cases, skip), []);
  });
});

describe('a push token', () => {
  it('is looked for, added and removed by its owner', async () => {
    const { id, tokens, addToken } = await anasApp();
    const thisPhone = query(tokens, where('userId', '==', id), where('token', '==', 'phone-1'));
    const added = await addToken();
    assert.equal((await getDocsFromServer(thisPhone)).size, 1);
    await deleteDoc(added);
    assert.equal((await getDocsFromServer(thisPhone)).size, 0);
  });

  it('is refused with a forged, extra or wrongly typed field', async () => {
    const cases = {
      honest: {},
      forAnother: { userId: BEN },
      postdated: { addedAt: Timestamp.fromDate(new Date('2100-01-01')) },
      timeAsNumber: { addedAt: START },
      empty: { token: '' },
      oversized: { token: 'x'.repeat(1025) },
      tokenAsList: { token: ['phone-1'] },
      unknownPlatform: { platform: 'pager' },
      extraField: { isPremium: true },
    };
    assert.deepEqual(await allowedAmong(cases, (await anasApp()).addToken), ['honest']);
  });
});

describe('an account', () => {
  it('cannot give itself Premium, a role or another age', async () => {
    const { account } = await anasApp();
    const cases = {
      premium: { isPremium: true, premiumUntil: 2 * START },
      role: { role: 'moderator' },
      age: { birthDate: '2000-01-01' },
    };
    assert.deepEqual(await allowedAmong(cases, (fields) => updateDoc(account, fields)), []);
  });

  it('that was made in Auth alone can write nothing, not even its own user document', async () => {
    const { account, skip, addToken } = await appOf({ id: randomUUID(), role: 'moderator' });
    const writes = {
      account: () => setDoc(account, { status: 'active', isAdult: true }),
      skip: () => skip(skipOf(BEN)),
      addToken,
    };
    assert.deepEqual(await allowedAmong(writes, (write) => write()), []);
  });
});
