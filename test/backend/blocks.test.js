import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { NO_PREFERENCES } from '@sevenish/domain/preferences';

import { refused } from '../support/refusals.js';
import {
  addModerator,
  block,
  inDays,
  leave,
  namesFoundBy,
  openChat,
  outcomeOf,
  suspend,
  unblock,
} from '../support/safetySteps.js';
import { createWorld } from '../support/world.js';

const slots = [inDays(3)];

const twoStrangers = async (anasDetails, bensDetails) => {
  const world = createWorld();
  const ana = await world.member('Ana', { messagePolicy: 'everyone', ...anasDetails });
  const ben = await world.member('Ben', { messagePolicy: 'everyone', ...bensDetails });
  return { world, ana, ben };
};

/** Two people with a confirmed date, a chat and an open invitation. */
const aCouple = async () => {
  const { world, ana, ben } = await twoStrangers();
  const { meetingId } = await world.confirm(ana, ben, { startsAt: inDays(2) });
  await world.say(ana, ben, 'Hi');
  const answer = await world.invite(ben, ana, { slots });
  return { world, ana, ben, meetingId, answer };
};

/** What this person's app would list. */
const shownTo = async (world, { id }) => {
  const shown = [];
  for (const name of ['invitations', 'meetings', 'conversations', 'notifications']) {
    for (const { visibleTo, userId, status, kind, actorId } of await world.readAll(name)) {
      if ((visibleTo ?? [userId]).includes(id))
        shown.push(`${name}: ${status ?? kind}${actorId ? ', with a name' : ''}`);
    }
  }
  return shown;
};

const DATE_IS_OFF = ['meetings: cancelled', 'notifications: meetingCancelled'];

const canSee = async (member, { id }) =>
  (await member.call('discover.people', { personIds: [id] })).length === 1;

const tryToReach = async (world, from, to) => [
  await outcomeOf(openChat(from, to)),
  await outcomeOf(world.invite(from, to, { slots })),
];

describe('a block', () => {
  it('hides each from the other, and tells both open apps to look again', async () => {
    const { world, ana, ben } = await twoStrangers();
    await world.member('Carl');
    await block(ana, ben);
    for (const [one, other] of [
      [ana, ben],
      [ben, ana],
    ]) {
      assert.deepEqual(await namesFoundBy(one), ['Carl']);
      assert.equal(await canSee(one, other), false);
      assert.deepEqual(await tryToReach(world, one, other), ['gone', 'gone']);
      assert.equal((await world.read(`users/${one.id}`)).peopleRevision, 1);
    }
    assert.deepEqual(world.pushesTo(ben), []);
  });

  it('leaves the blocked person only a cancelled date, with no name and no word of a block', async () => {
    const { world, ana, ben, meetingId } = await aCouple();
    const earlierPushes = world.pushesTo(ben).length;
    await block(ana, ben);
    await block(ana, ben);

    assert.deepEqual(await shownTo(world, ana), []);
    assert.deepEqual(await shownTo(world, ben), DATE_IS_OFF);
    const pushes = world.pushesTo(ben).slice(earlierPushes);
    assert.equal(pushes.length, 1);
    const received = [
      pushes,
      await world.read(`meetings/${meetingId}`),
      await world.read(`users/${ben.id}`),
    ];
    assert.doesNotMatch(JSON.stringify(received), /\bAna\b|"block/);
    assert.deepEqual(
      (await world.readAll('blocks')).map(({ blockedName }) => blockedName),
      ['Ben'],
    );
  });

  it('does not hide a cancellation that came just before it', async () => {
    const { world, ana, ben, meetingId } = await aCouple();
    await ana.call('meetings.cancel', { meetingId });
    await block(ana, ben);
    assert.deepEqual(await shownTo(world, ben), DATE_IS_OFF);
  });

  it('hides a past date from both', async () => {
    const { world, ana, ben } = await aCouple();
    world.setTime(inDays(4));
    await block(ana, ben);
    assert.deepEqual([await shownTo(world, ana), await shownTo(world, ben)], [[], []]);
  });

  it('is answered like a suspension, a deletion, a hidden profile and a mismatch', async () => {
    const { world, ana, ben } = await twoStrangers();
    const others = [
      await world.member('Hidden', { visible: false }),
      await world.member('Choosy', { minAge: 60 }),
    ];
    const [suspended, deleted] = [await world.member('Sid'), await world.member('Del')];
    await block(ben, ana);
    await suspend(await addModerator(world), suspended);
    await leave(deleted);

    const answersFrom = async (person) => [
      await refused(world.invite(ana, person, { slots }), 'gone'),
      await refused(openChat(ana, person), 'gone'),
    ];
    const whenBlocked = await answersFrom(ben);
    for (const person of [...others, suspended, deleted])
      assert.deepEqual(await answersFrom(person), whenBlocked);
  });

  it('cannot be aimed at oneself', async () => {
    const { ana } = await twoStrangers();
    await refused(block(ana, ana), 'gone');
  });
});

describe('unblocking', () => {
  it('lets the two start again, and revives nothing', async () => {
    const { world, ana, ben, answer } = await aCouple();
    await block(ana, ben);
    await unblock(ana, ben);

    assert.deepEqual([await shownTo(world, ana), await shownTo(world, ben)], [[], DATE_IS_OFF]);
    assert.equal((await world.read(`invitations/${answer.invitationId}`)).status, 'cancelled');
    assert.deepEqual([await namesFoundBy(ana), await namesFoundBy(ben)], [['Ben'], ['Ana']]);
    assert.deepEqual(await tryToReach(world, ben, ana), ['done', 'done']);
  });

  it('lifts only one’s own block', async () => {
    const { ana, ben } = await twoStrangers();
    await block(ana, ben);
    await block(ben, ana);
    await unblock(ana, ben);
    assert.deepEqual([await namesFoundBy(ana), await namesFoundBy(ben)], [[], []]);
    await unblock(ben, ana);
    assert.deepEqual(await namesFoundBy(ana), ['Ben']);
  });
});

describe('who may reach a member', () => {
  const setVisible = (member, visible) =>
    member.call('profile.savePrivacy', { messagePolicy: 'everyone', visible });

  it('is no stranger while their visibility is off', async () => {
    const { world, ana, ben } = await twoStrangers();
    await setVisible(ana, false);
    assert.deepEqual(await namesFoundBy(ben), []);
    assert.equal(await canSee(ben, ana), false);
    assert.deepEqual(await tryToReach(world, ben, ana), ['gone', 'gone']);
    await setVisible(ana, true);
    assert.deepEqual(await tryToReach(world, ben, ana), ['done', 'done']);
  });

  it('still includes those whom they already know, whatever they switch off or prefer', async () => {
    const { ana, ben, answer } = await aCouple();
    await setVisible(ben, false);
    await ben.call('profile.savePreferences', { ...NO_PREFERENCES, minAge: 60 });
    assert.equal(await canSee(ana, ben), true);
    await openChat(ana, ben);
    await ana.call('invitations.accept', { ...answer, slot: slots[0] });
  });

  it('is by invitation only when they take messages from connections', async () => {
    const { world, ana, ben } = await twoStrangers({ messagePolicy: 'connections' });
    assert.deepEqual(await tryToReach(world, ben, ana), ['forbidden', 'done']);
  });

  for (const [what, preference, outcome] of [
    ['excludes another gender', { seeking: ['woman'] }, 'gone'],
    ['excludes someone a year too young', { minAge: 31 }, 'gone'],
    ['excludes someone a year too old', { maxAge: 29 }, 'gone'],
    ['includes someone who just fits', { seeking: ['man'], minAge: 30, maxAge: 30 }, 'done'],
  ]) {
    it(`${what}, for new chats and invitations in both directions`, async () => {
      const { world, ana, ben } = await twoStrangers(preference, { gender: 'man' });
      const carl = await world.member('Carl', { gender: 'man' });
      assert.deepEqual(await tryToReach(world, ana, ben), [outcome, outcome]);
      assert.deepEqual(await tryToReach(world, carl, ana), [outcome, outcome]);
    });
  }
});
