import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY, HOUR } from '@sevenish/domain/durations';
import { NOTIFICATION_KINDS } from '@sevenish/domain/notifications';
import { findPlace } from '@sevenish/domain/places';
import { Timestamp } from 'firebase-admin/firestore';

import { askToMove, couple, FRIDAY, SATURDAY } from './couple.js';
import { PICTURE } from '../support/people.js';
import { START } from '../support/world.js';

const KINDS = Object.keys(NOTIFICATION_KINDS);
const PRIVATE_WORDS = 'Only for your eyes';
const PENDING = { file: PICTURE, status: 'pending' };
const BUSY = {
  ana: { isPremium: true, pictures: [{ file: PICTURE }, PENDING, PENDING] },
  ben: { role: 'moderator' },
};

/** One date in which everything happens that anybody is told of. */
const liveThroughEverything = async ({ world, ana, ben }) => {
  await ben.call('moderation.approvePhoto', { photoId: ana.photos[1].id });
  await ben.call('moderation.rejectPhoto', { photoId: ana.photos[2].id, reason: 'noFace' });

  const invitation = await world.invite(ana, ben, { slots: [SATURDAY], note: PRIVATE_WORDS });
  const countered = await world.counter(ben, invitation, [FRIDAY]);
  const { meetingId } = await ana.call('invitations.accept', { ...countered, slot: FRIDAY });
  await world.say(ana, ben, PRIVATE_WORDS);
  world.setTime(FRIDAY - DAY);
  await world.runJobs(['advanceMeetings']);

  const [placeId] = (await world.read(`meetings/${meetingId}`)).suggestedPlaceIds;
  const choice = { meetingId, placeId, startsAt: FRIDAY };
  await ana.call('meetings.proposePlace', choice);
  await ben.call('meetings.confirmPlace', choice);
  world.setTime(FRIDAY - 3 * HOUR);
  await world.runJobs(['advanceMeetings']);

  await ben.call('meetings.declineMove', await askToMove(ana, choice, [SATURDAY]));
  await ben.call('meetings.acceptMove', {
    ...(await askToMove(ana, choice, [SATURDAY])),
    slot: SATURDAY,
  });
  await ben.call('meetings.cancel', { meetingId });
  return choice;
};

/** Stores a token as the app would, and gives back its trigger to run. */
const register = async (world, { id: userId }, token, addedAt = START) => {
  const { id: tokenId } = await world.firestore
    .collection('pushTokens')
    .add({ userId, token, platform: 'ios', addedAt: Timestamp.fromMillis(addedAt) });
  return () => world.functions.onPushTokenAdded.run({ params: { tokenId } });
};

describe('notifications', { concurrency: true }, () => {
  it('tell the right person of every kind of event, lead to its screen, and hold no words or place', async () => {
    const people = await couple(BUSY);
    const { world, ana, ben, news } = people;
    const { meetingId, placeId } = await liveThroughEverything(people);

    assert.equal(
      news(ana).join(' '),
      'photoApproved photoRejected counterproposal nudge meetingConfirmed reminder timeStands meetingMoved meetingCancelled',
    );
    assert.equal(
      news(ben).join(' '),
      'invitationReceived invitationAccepted message nudge placeProposed reminder moveProposed moveProposed',
    );
    const [, rejection, counterproposal] = world.pushesTo(ana);
    assert.match(rejection.body, /can’t see your face/);
    assert.equal(counterproposal.body, 'Ben proposed another day');

    const pushes = world.standIns.pushes.all();
    const targets = {
      invitation: [meetingId],
      meeting: [meetingId],
      chat: [ana.id],
      photo: ana.photos.map(({ id }) => id),
    };
    for (const { data } of pushes)
      assert.ok(targets[NOTIFICATION_KINDS[data.kind].opens].includes(data.targetId), data.kind);

    const activity = await world.readAll('notifications');
    assert.deepEqual(new Set(activity.map(({ kind }) => kind)), new Set(KINDS));
    for (const secret of [PRIVATE_WORDS, placeId, findPlace(placeId).name])
      assert.ok(!JSON.stringify([pushes, activity]).includes(secret), secret);
  });

  it('raise no push and no badge for a kind that is switched off', async () => {
    const people = await couple(BUSY);
    const { world, ana, ben, news } = people;
    for (const kind of KINDS)
      await Promise.all(
        [ana, ben].map((one) => one.call('notifications.setSwitch', { kind, isOn: false })),
      );
    await ben.call('notifications.setSwitch', { kind: 'reminder', isOn: true });
    await liveThroughEverything(people);

    assert.deepEqual([news(ana), news(ben)], [[], ['reminder']]);
    const unread = (await world.readAll('notifications')).filter(({ readAt }) => readAt === null);
    assert.deepEqual(
      unread.map(({ kind }) => kind),
      ['reminder'],
    );
  });

  it('are marked read for whoever opens Activity, and nobody else', async () => {
    const { world, ana, ben } = await couple();
    await world.agree(ana, ben, { startsAt: FRIDAY });
    await ben.call('notifications.markRead');
    const activity = await world.readAll('notifications');
    assert.deepEqual(Object.fromEntries(activity.map(({ userId, readAt }) => [userId, readAt])), {
      [ana.id]: null,
      [ben.id]: START,
    });
  });

  it('reach Activity, and fail no action, when the push fails or there is no sender', async () => {
    for (const push of [{ send: () => Promise.reject(new Error('down')) }, undefined]) {
      const { world, ana, ben } = await couple({ providers: { push } });
      await world.invite(ana, ben, { slots: [FRIDAY] });
      assert.equal((await world.readAll('notifications')).length, 1);
    }
  });

  it('hold up no action for ever when the sender never answers', async () => {
    const { world, ana, ben } = await couple({
      providers: { push: { send: () => new Promise(() => {}) } },
    });
    assert.ok((await world.invite(ana, ben, { slots: [FRIDAY] })).invitationId);
  });

  it('go to all of a member’s phones, and not to one that has changed hands', async () => {
    const { world, ana, ben } = await couple();
    const triggers = [
      await register(world, ana, 'shared phone'),
      await register(world, ben, 'tablet'),
      await register(world, ben, 'shared phone', START + 1),
    ];
    for (const trigger of [...triggers.toReversed(), ...triggers]) await trigger();
    await world.agree(ana, ben, { startsAt: FRIDAY });

    const phonesOf = (member) =>
      world
        .pushesTo(member)[0]
        .devices.map(({ token }) => token)
        .sort();
    assert.deepEqual([phonesOf(ana), phonesOf(ben)], [[], ['shared phone', 'tablet']]);
  });
});
