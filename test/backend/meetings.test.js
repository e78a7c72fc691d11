import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { HOUR } from '@sevenish/domain/durations';
import { findPlace } from '@sevenish/domain/places';

import { askToMove, couple, FRIDAY, SATURDAY } from './couple.js';
import { refused } from '../support/refusals.js';

/** Ana, who has Premium, and Ben after the step `reached`, with no news so far. */
const onFriday = async (reached) => {
  const people = await couple({ ana: { isPremium: true } });
  const { world, ana, ben } = people;
  const choice = await world[reached](ana, ben, { startsAt: FRIDAY });
  world.standIns.pushes.clear();
  const stored = async (...fields) => {
    const meeting = await world.read(`meetings/${choice.meetingId}`);
    return fields.map((field) => meeting[field]);
  };
  return { ...people, choice, stored };
};

describe('a meeting', () => {
  it('is confirmed by both people’s yes to a place, and each hears once', async () => {
    const { ana, ben, news, choice, stored } = await onFriday('agree');
    await ana.call('meetings.proposePlace', choice);
    await ana.call('meetings.proposePlace', choice);
    assert.deepEqual(await stored('status'), ['negotiating']);
    await ben.call('meetings.confirmPlace', choice);
    await ben.call('meetings.confirmPlace', choice);

    const { name, lat, lng } = findPlace(choice.placeId);
    assert.deepEqual(await stored('status', 'placeName', 'placeLat', 'placeLng'), [
      'confirmed',
      name,
      lat,
      lng,
    ]);
    assert.deepEqual([news(ana), news(ben)], [['meetingConfirmed'], ['placeProposed']]);
  });

  it('takes no yes to a place that was replaced, or that is not on the list', async () => {
    const { ana, ben, choice, stored } = await onFriday('agree');
    const [[, placeId]] = await stored('suggestedPlaceIds');
    await ana.call('meetings.proposePlace', choice);
    await ana.call('meetings.proposePlace', { ...choice, placeId });

    const { current } = await refused(ben.call('meetings.confirmPlace', choice), 'conflict');
    assert.deepEqual([current.status, current.placeId], ['negotiating', placeId]);
    await refused(
      ben.call('meetings.proposePlace', { ...choice, placeId: 'my-flat' }),
      'invalid',
      /from the list/,
    );
  });

  it('is cancelled by a free member, and the other hears once', async () => {
    const { ana, ben, news, choice, stored } = await onFriday('confirm');
    await ben.call('meetings.cancel', { meetingId: choice.meetingId });
    await ben.call('meetings.cancel', { meetingId: choice.meetingId });
    assert.deepEqual(await stored('status', 'isUpcoming'), ['cancelled', false]);
    assert.deepEqual(news(ana), ['meetingCancelled']);
  });

  it('is over three hours after its start, before any job has run', async () => {
    const { world, ben, choice } = await onFriday('confirm');
    world.setTime(FRIDAY + 3 * HOUR);
    await refused(ben.call('meetings.cancel', { meetingId: choice.meetingId }), 'conflict', /over/);
  });
});

describe('rescheduling', () => {
  it('needs Premium to ask', async () => {
    const { ben, choice } = await onFriday('confirm');
    await refused(askToMove(ben, choice, [SATURDAY]), 'premium');
  });

  it('moves the meeting once a free partner accepts, and both confirm the place again', async () => {
    const { ana, ben, news, choice, stored } = await onFriday('confirm');
    const answer = await askToMove(ana, choice, [SATURDAY]);
    assert.deepEqual(await stored('status', 'rescheduleCount'), ['negotiating', 1]);

    await ben.call('meetings.acceptMove', { ...answer, slot: SATURDAY });
    assert.deepEqual([news(ana), news(ben)], [['meetingMoved'], ['moveProposed']]);
    await refused(ana.call('meetings.confirmPlace', choice), 'conflict');
    await ana.call('meetings.confirmPlace', { ...choice, startsAt: SATURDAY });
    assert.deepEqual(await stored('status'), ['negotiating']);
    await ben.call('meetings.confirmPlace', { ...choice, startsAt: SATURDAY });
    assert.deepEqual(await stored('status', 'startsAt'), ['confirmed', SATURDAY]);
  });

  it('lets a free partner counter, and keeps the old time when that is withdrawn', async () => {
    const { ana, ben, news, choice, stored } = await onFriday('confirm');
    const answer = await askToMove(ana, choice, [SATURDAY]);
    const counter = { ...answer, requestId: randomUUID(), slots: [SATURDAY + HOUR] };
    await ben.call('meetings.counterMove', counter);
    await ben.call('meetings.counterMove', counter);
    await ben.call('meetings.withdrawMove', { ...answer, proposalId: counter.requestId });

    assert.deepEqual(await stored('status', 'startsAt', 'rescheduleCount'), [
      'confirmed',
      FRIDAY,
      1,
    ]);
    assert.deepEqual(news(ana), ['moveProposed', 'timeStands']);
  });

  it('asks once when the request is sent again, even after it was declined', async () => {
    const { ana, ben, news, choice, stored } = await onFriday('confirm');
    const answer = await askToMove(ana, choice, [SATURDAY]);
    await askToMove(ana, choice, [SATURDAY], answer.proposalId);
    await ben.call('meetings.declineMove', answer);
    await askToMove(ana, choice, [SATURDAY], answer.proposalId);

    assert.deepEqual(await stored('status', 'startsAt', 'rescheduleCount'), [
      'confirmed',
      FRIDAY,
      1,
    ]);
    assert.deepEqual([news(ana), news(ben)], [['timeStands'], ['moveProposed']]);
  });

  it('ends an hour before the old time, and the job then tells both that it stands', async () => {
    const { world, ana, ben, news, choice, stored } = await onFriday('confirm');
    const answer = await askToMove(ana, choice, [SATURDAY]);
    world.setTime(FRIDAY - HOUR);
    const { current } = await refused(
      ben.call('meetings.acceptMove', { ...answer, slot: SATURDAY }),
      'conflict',
    );
    assert.equal(current.status, 'confirmed');

    await world.runJobs(['advanceMeetings', 'advanceMeetings']);
    assert.deepEqual(await stored('status', 'startsAt', 'proposal'), ['confirmed', FRIDAY, null]);
    assert.deepEqual([news(ana), news(ben)], [['timeStands'], ['moveProposed', 'timeStands']]);
  });
});
