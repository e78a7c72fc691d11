import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';

import { INVITATION } from '@sevenish/domain/limits';
import { nextStepFor } from '@sevenish/domain/meetings';
import { aboutInput } from '@sevenish/domain/profile';

import { addSamples, isEmpty } from '../../dev/samples/addSamples.js';
import { PEOPLE } from '../../dev/samples/people.js';
import { TEST_LOGINS } from '../../dev/samples/testLogins.js';
import { directory, ports } from '../support/environment.js';
import { createWorld } from '../support/world.js';

const valuesOf = (records, field) => new Set(records.map((record) => record[field]));

describe('the sample members', () => {
  const world = createWorld({ clock: Date });
  const setup = { ports, projectId: world.projectId, directory: join(directory, world.projectId) };
  const wasEmpty = {};

  const login = async (kind) =>
    (await world.readAll('users')).find(({ contact }) => contact === TEST_LOGINS[kind].contact);
  const shownTo = async ({ id }, path) =>
    (await world.readAll(path)).filter(({ visibleTo }) => visibleTo.includes(id));

  before(async () => {
    wasEmpty.atFirst = await isEmpty(world);
    await world.member('Leftover', { contact: TEST_LOGINS.free.contact });
    world.standIns.setSwitches({ failUploads: true });

    // A receipt is checked part of the way through, when some members are already stored.
    const verify = async (receipt) => {
      wasEmpty.halfWay = await isEmpty(world);
      return world.standIns.appStore.verify(receipt);
    };
    await addSamples({ ...setup, providers: { receiptCheck: { verify } } });
    wasEmpty.atLast = await isEmpty(world);
  });

  it('count as missing until the last of them is stored', () => {
    assert.deepEqual(wasEmpty, { atFirst: true, halfWay: true, atLast: false });
  });

  it('replace what an earlier try left, and leave no pushes behind', async () => {
    const photos = await world.readAll('photos');
    assert.equal((await world.readAll('users')).length, PEOPLE.length);
    assert.equal(readdirSync(world.standIns.mediaFolder).length, 2 * photos.length);
    assert.deepEqual(world.standIns.pushes.all(), []);
  });

  it('have profiles that the app’s own form would accept', async () => {
    for (const { displayName, bio, interests } of await world.readAll('profiles'))
      assert.ok(aboutInput.safeParse({ displayName, bio, interests }).success, displayName);
  });

  it('show the free login an invitation in every state, with room to send more', async () => {
    const alex = await login('free');
    const invitations = await shownTo(alex, 'invitations');
    assert.deepEqual(
      valuesOf(invitations, 'status'),
      new Set(['pending', 'countered', 'accepted', 'declined', 'expired', 'cancelled']),
    );
    const waiting = invitations.filter(
      ({ isOpen, fromUserId }) => isOpen && fromUserId === alex.id,
    );
    assert.ok(waiting.length < INVITATION.maxOpenForFree);
  });

  it('show the free login a meeting in every state, and chats both read and unread', async () => {
    const alex = await login('free');
    const meetings = await shownTo(alex, 'meetings');
    assert.deepEqual(
      meetings.map((meeting) => nextStepFor(meeting, alex.id) ?? meeting.status).sort(),
      ['answerTimes', 'cancelled', 'confirmPlace', 'confirmed', 'done', 'negotiating', 'pickPlace'],
    );
    const chats = await shownTo(alex, 'conversations');
    assert.deepEqual(new Set(chats.map(({ unread }) => unread[alex.id] ?? 0)), new Set([0, 1]));
  });

  it('fill the first page of Discover for each test login', async () => {
    for (const kind of Object.keys(TEST_LOGINS)) {
      const search = { radiusKm: 10, planKind: null, except: [] };
      const { cards } = await world.call(await login(kind), 'discover.search', search);
      assert.equal(cards.length, 20, kind);
    }
  });

  it('give the moderator photos, reports and a suspension to look at', async () => {
    const reports = await world.readAll('reports');
    assert.ok(reports.some(({ reason }) => reason === 'underage'));
    assert.ok(reports.some(({ messages }) => messages.length > 0));
    assert.deepEqual(
      valuesOf(await world.readAll('photos'), 'status'),
      new Set(['approved', 'pending', 'rejected']),
    );
    assert.ok(valuesOf(await world.readAll('users'), 'status').has('suspended'));
  });
});
