import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { HOUR } from '@sevenish/domain/durations';
import {
  cancel,
  clashesWith,
  confirmPlace,
  meetingAt,
  nextStepFor,
  proposePlace,
} from '@sevenish/domain/meetings';
import * as reschedule from '@sevenish/domain/reschedule';

import {
  AGREED,
  CAFE,
  choice,
  CONFIRMED,
  FRIDAY,
  NOW,
  PARK,
  PLACE_PROPOSED,
  refuses,
  SATURDAY,
} from './fixtures.js';

const stepsOf = (meeting) => ['ana', 'ben'].map((userId) => nextStepFor(meeting, userId));
const statusesAround = (meeting, edge) =>
  [edge - 1, edge, edge + 1].map((now) => meetingAt(meeting, now).status);

describe('a meeting', () => {
  it('is confirmed once one has proposed a place and the other has confirmed it', () => {
    assert.deepEqual(stepsOf(AGREED), ['pickPlace', 'pickPlace']);
    assert.deepEqual(stepsOf(PLACE_PROPOSED), [null, 'confirmPlace']);
    assert.equal(confirmPlace(PLACE_PROPOSED, choice('ana'), NOW).status, 'negotiating');
    assert.equal(CONFIRMED.status, 'confirmed');
  });

  it('is confirmed when both propose the same place', () =>
    assert.deepEqual(proposePlace(PLACE_PROPOSED, choice('ben'), NOW), CONFIRMED));

  it('needs the other’s yes again after a new place', () => {
    for (const meeting of [PLACE_PROPOSED, CONFIRMED]) {
      const elsewhere = proposePlace(meeting, choice('ben', PARK), NOW);
      assert.deepEqual(stepsOf(elsewhere), ['confirmPlace', null]);
      assert.equal(elsewhere.placeName, PARK.name);
    }
  });

  it('refuses a yes to another place or another time', () => {
    refuses(() => confirmPlace(AGREED, choice('ben'), NOW), 'conflict');
    refuses(() => confirmPlace(PLACE_PROPOSED, choice('ben', PARK), NOW), 'conflict');
    refuses(() => confirmPlace(PLACE_PROPOSED, choice('ben', CAFE, SATURDAY), NOW), 'conflict');
  });

  it('keeps its confirmed place from the moment it starts', () => {
    assert.equal(proposePlace(CONFIRMED, choice('ben', PARK), FRIDAY - 1).placeId, PARK.id);
    refuses(() => proposePlace(CONFIRMED, choice('ben', PARK), FRIDAY), 'conflict', /started/);
  });

  it('is done three hours after its start, or cancelled if it was not confirmed', () => {
    const end = FRIDAY + 3 * HOUR;
    assert.deepEqual(statusesAround(CONFIRMED, end), ['confirmed', 'done', 'done']);
    assert.deepEqual(statusesAround(PLACE_PROPOSED, end), [
      'negotiating',
      'cancelled',
      'cancelled',
    ]);
  });

  it('can be cancelled until it is over, and not revived', () => {
    const cancelled = cancel(CONFIRMED, FRIDAY + 3 * HOUR - 1);
    refuses(() => confirmPlace(cancelled, choice('ben'), NOW), 'conflict', /cancelled/);
    refuses(() => cancel(CONFIRMED, FRIDAY + 3 * HOUR), 'conflict', /over/);
  });

  it('clashes with a time up to two hours either side of it', () =>
    assert.deepEqual(
      [-2 * HOUR - 1, -2 * HOUR, 2 * HOUR, 2 * HOUR + 1].map((gap) =>
        clashesWith(FRIDAY + gap, CONFIRMED),
      ),
      [false, true, true, false],
    ));
});

describe('a reschedule', () => {
  const OFFER = { userId: 'ana', requestId: 'move', slots: [SATURDAY] };
  const ASKED = reschedule.request(CONFIRMED, OFFER, NOW);
  const answer = (userId, more) => ({ userId, proposalId: 'move', slot: SATURDAY, ...more });

  it('reopens negotiation and is counted at once', () => {
    assert.deepEqual(
      [ASKED.status, ASKED.rescheduleCount, ASKED.startsAt],
      ['negotiating', 1, FRIDAY],
    );
    assert.deepEqual(stepsOf(ASKED), [null, 'answerTimes']);
  });

  it('is only for a confirmed meeting, and for another time', () => {
    for (const meeting of [PLACE_PROPOSED, ASKED])
      refuses(() => reschedule.request(meeting, OFFER, NOW), 'conflict', /Only a confirmed/);
    refuses(
      () => reschedule.request(CONFIRMED, { ...OFFER, slots: [FRIDAY] }, NOW),
      'invalid',
      /already have/,
    );
  });

  it('can be asked for until exactly two hours before', () => {
    const askAt = (now) => reschedule.request(CONFIRMED, OFFER, now);
    assert.equal(askAt(FRIDAY - 2 * HOUR - 1).status, 'negotiating');
    assert.equal(askAt(FRIDAY - 2 * HOUR).status, 'negotiating');
    refuses(() => askAt(FRIDAY - 2 * HOUR + 1), 'conflict', /2 hours before/);
  });

  it('can be asked for three times, whatever the answers were', () => {
    const askInVain = (meeting) =>
      reschedule.decline(reschedule.request(meeting, OFFER, NOW), answer('ben'), NOW);
    const askedThrice = askInVain(askInVain(askInVain(CONFIRMED)));
    refuses(() => askInVain(askedThrice), 'conflict', /3 times/);
  });

  it('keeps the place when accepted, and both confirm it again', () => {
    const moved = reschedule.accept(ASKED, answer('ben'), NOW);
    assert.deepEqual([moved.startsAt, moved.placeId], [SATURDAY, CAFE.id]);
    assert.deepEqual(stepsOf(moved), ['confirmPlace', 'confirmPlace']);
    refuses(() => reschedule.accept(ASKED, answer('ana'), NOW), 'forbidden');
  });

  it('passes the turn when countered, without being counted again', () => {
    const offer = answer('ben', { requestId: 'back', slots: [SATURDAY + HOUR] });
    const countered = reschedule.counter(ASKED, offer, NOW);
    assert.deepEqual(stepsOf(countered), ['answerTimes', null]);
    assert.equal(countered.rescheduleCount, 1);
    refuses(() => reschedule.accept(countered, answer('ana'), NOW), 'conflict');
  });

  it('leaves the old time standing when declined, withdrawn or unanswered an hour before', () => {
    const asBefore = { ...CONFIRMED, rescheduleCount: 1 };
    assert.deepEqual(reschedule.decline(ASKED, answer('ben'), NOW), asBefore);
    assert.deepEqual(reschedule.withdraw(ASKED, answer('ana'), NOW), asBefore);
    assert.deepEqual(statusesAround(ASKED, FRIDAY - HOUR), [
      'negotiating',
      'confirmed',
      'confirmed',
    ]);
    refuses(() => reschedule.accept(ASKED, answer('ben'), FRIDAY - HOUR), 'conflict');
    assert.equal(meetingAt(ASKED, SATURDAY).status, 'done');
  });

  it('freezes the place while it is open', () =>
    refuses(() => proposePlace(ASKED, choice('ben', PARK), NOW), 'conflict'));
});
