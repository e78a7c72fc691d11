import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { PICTURE } from '../support/people.js';
import { refused } from '../support/refusals.js';
import {
  addModerator,
  block,
  inDays,
  lift,
  namesFoundBy,
  openChat,
  report,
  suspend,
} from '../support/safetySteps.js';
import { createWorld } from '../support/world.js';

const atTheDesk = async () => {
  const world = createWorld();
  const moderator = await addModerator(world);
  return {
    world,
    moderator,
    ana: await world.member('Ana', { messagePolicy: 'everyone' }),
    ben: await world.member('Ben'),
    list: (name, after = null) => moderator.call(`moderation.${name}`, { after }),
    tick: () => world.setTime(world.clock.now() + 1),
  };
};

const idsOn = ({ items }) => items.map(({ id }) => id);
const statusesIn = async (world, path) =>
  (await world.readAll(path)).map(({ status }) => status).sort();
const countOpenChats = async (world) =>
  (await world.readAll('conversations')).filter(({ visibleTo }) => visibleTo.length > 0).length;

describe('the queues', () => {
  it('list photos oldest first, and page on though the last one shown has been decided', async () => {
    const { world, moderator, list, tick } = await atTheDesk();
    const ids = [];
    while (ids.length < 22) {
      tick();
      const { photos } = await world.member('New', {
        pictures: [{ file: PICTURE, status: 'pending' }],
      });
      ids.push(photos[0].id);
    }

    const first = await list('photos');
    assert.deepEqual(idsOn(first), ids.slice(0, 20));
    await moderator.call('moderation.approvePhoto', { photoId: first.next });
    const second = await list('photos', first.next);
    assert.deepEqual([idsOn(second), second.next], [ids.slice(20), null]);
    assert.deepEqual(await moderator.call('moderation.counts'), { photos: 21, reports: 0 });
  });

  it('list underage reports first, and the rest oldest first', async () => {
    const { moderator, ana, ben, list, tick } = await atTheDesk();
    const ids = [];
    while (ids.length < 22) {
      tick();
      ids.push(
        await (ids.length < 20 ? report(ana, ben) : report(ben, ana, { reason: 'underage' })),
      );
    }

    const first = await list('reports');
    const second = await list('reports', first.next);
    assert.deepEqual(idsOn(first), [...ids.slice(20), ...ids.slice(0, 18)]);
    assert.deepEqual([idsOn(second), second.next], [ids.slice(18, 20), null]);
    assert.deepEqual(await moderator.call('moderation.counts'), { photos: 0, reports: 22 });
  });

  it('give a moderator no sign of a report about them, not even a short page', async () => {
    const { world, moderator, ana, ben, list, tick } = await atTheDesk();
    const reportId = await report(ben, moderator);
    tick();
    for (let filed = 0; filed < 20; filed += 1) await report(ana, ben);

    const page = await list('reports');
    assert.deepEqual(
      [page.items.length, page.next, idsOn(page).includes(reportId)],
      [20, null, false],
    );
    assert.equal((await moderator.call('moderation.counts')).reports, 20);
    const decision = { reportId, outcome: 'dismissed' };
    await refused(moderator.call('moderation.report', { reportId }), 'gone');
    await refused(moderator.call('moderation.decideReport', decision), 'gone');
    await (await addModerator(world, 'Max')).call('moderation.decideReport', decision);
    assert.deepEqual(await list('log'), { items: [], next: null });
  });

  it('log who decided what, newest first and once each', async () => {
    const { moderator, ana, ben, list, tick } = await atTheDesk();
    const reportId = await report(ana, ben, { reason: 'fake' });
    const grant = () => moderator.call('moderation.grantRole', { phoneOrEmail: ana.contact });
    for (const decide of [
      () => moderator.call('moderation.decideReport', { reportId, outcome: 'dismissed' }),
      () => suspend(moderator, ben),
      () => suspend(moderator, ben),
      () => lift(moderator, ben),
      grant,
      grant,
      () => moderator.call('moderation.revokeRole', { personId: ana.id }),
    ]) {
      tick();
      await decide();
    }

    const { items } = await list('log');
    assert.deepEqual(
      items.map((row) => [row.moderatorName, row.decision, row.subjectName, row.reason]),
      [
        ['Morgan', 'roleRevoked', 'Ana', null],
        ['Morgan', 'roleGranted', 'Ana', null],
        ['Morgan', 'lifted', 'Ben', null],
        ['Morgan', 'suspended', 'Ben', 'harassment'],
        ['Morgan', 'reportDismissed', 'Ben', 'fake'],
      ],
    );
  });
});

describe('a suspension', () => {
  it('hides the person, cancels invitations both ways and dates to come, and closes chats', async () => {
    const { world, moderator, ana, ben, list } = await atTheDesk();
    const [carl, dan] = [await world.member('Carl'), await world.member('Dan')];
    await world.confirm(ana, ben, { startsAt: inDays(1) });
    await world.confirm(ana, ben, { startsAt: inDays(3) });
    await world.invite(ana, carl, { slots: [inDays(4)] });
    await world.invite(dan, ana, { slots: [inDays(4)] });
    world.setTime(inDays(2));
    await suspend(moderator, ana);

    assert.deepEqual(await namesFoundBy(carl), ['Ben', 'Dan']);
    assert.deepEqual(await ben.call('discover.people', { personIds: [ana.id] }), []);
    assert.deepEqual(await statusesIn(world, 'invitations'), [
      'accepted',
      'accepted',
      'cancelled',
      'cancelled',
    ]);
    assert.deepEqual(await statusesIn(world, 'meetings'), ['cancelled', 'done']);
    assert.equal(world.pushesTo(ben).filter(({ type }) => type === 'meetingCancelled').length, 1);
    assert.equal(await countOpenChats(world), 0);
    assert.deepEqual((await list('suspended')).items, [
      { id: ana.id, displayName: 'Ana', reason: 'harassment' },
    ]);
  });

  it('forgets the person’s phones, which they could no longer do by signing out', async () => {
    const { world, moderator, ana, ben } = await atTheDesk();
    for (const { id } of [ana, ben])
      await world.firestore.collection('pushTokens').add({ userId: id });
    await suspend(moderator, ana);
    assert.deepEqual(
      (await world.readAll('pushTokens')).map(({ userId }) => userId),
      [ben.id],
    );
  });

  it('once lifted gives back the profile and the chats, but no date', async () => {
    const { world, moderator, ana, ben, list } = await atTheDesk();
    await world.confirm(ana, ben, { startsAt: inDays(1) });
    await suspend(moderator, ana);
    await lift(moderator, ana);

    assert.deepEqual(await namesFoundBy(ben), ['Ana']);
    assert.equal(await countOpenChats(world), 1);
    assert.deepEqual(await statusesIn(world, 'meetings'), ['cancelled']);
    assert.deepEqual(idsOn(await list('suspended')), []);
    await refused(lift(moderator, ana), 'conflict');
  });

  it('once lifted opens no chat that a block or another suspension keeps closed', async () => {
    const { world, moderator, ana, ben } = await atTheDesk();
    const carl = await world.member('Carl');
    for (const person of [ben, carl]) await openChat(person, ana);
    await block(carl, ana);
    for (const person of [ana, ben]) await suspend(moderator, person);
    await lift(moderator, ana);
    assert.equal(await countOpenChats(world), 0);
    await lift(moderator, ben);
    assert.equal(await countOpenChats(world), 1);
  });

  it('cannot be a moderator’s own', async () => {
    const { moderator } = await atTheDesk();
    await refused(suspend(moderator, moderator), 'conflict', /yourself/);
  });
});

describe('the moderator role', () => {
  const claimOf = async ({ auth }, { id }) => (await auth.getUser(id)).customClaims.role;

  it('goes at sign-up to the contact in the settings, and to no other', async () => {
    const world = createWorld({ settings: { firstModerator: 'first@example.com' } });
    for (const [target, role] of [
      ['first@example.com', 'moderator'],
      ['second@example.com', 'member'],
    ]) {
      await world.callFunction('requestCode', { phoneOrEmail: target });
      await world.callFunction('verifyCode', { target, code: world.codeFor(target) });
      const user = (await world.readAll('users')).find(({ contact }) => contact === target);
      assert.deepEqual([user.role, await claimOf(world, user)], [role, role]);
    }
  });

  it('is granted and revoked as both a claim and a stored role', async () => {
    const { world, moderator, ana, list } = await atTheDesk();
    const team = async () =>
      (await list('team')).items.map(({ displayName }) => displayName).sort();
    await world.auth.createUser({ uid: ana.id });

    await moderator.call('moderation.grantRole', { phoneOrEmail: ana.contact.toUpperCase() });
    assert.deepEqual([await claimOf(world, ana), await team()], ['moderator', ['Ana', 'Morgan']]);
    await moderator.call('moderation.revokeRole', { personId: ana.id });
    assert.deepEqual([await claimOf(world, ana), await team()], ['member', ['Morgan']]);
  });

  it('is not granted to an unknown or suspended contact, nor given up by its holder', async () => {
    const { moderator, ben } = await atTheDesk();
    await suspend(moderator, ben);
    for (const phoneOrEmail of ['nobody@example.com', ben.contact]) {
      await refused(
        moderator.call('moderation.grantRole', { phoneOrEmail }),
        'invalid',
        /No member/,
      );
    }
    await refused(moderator.call('moderation.revokeRole', { personId: moderator.id }), 'conflict');
  });
});
