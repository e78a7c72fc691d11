import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY, HOUR } from '@sevenish/domain/durations';
import { cancel, confirmPlace, proposePlace } from '@sevenish/domain/meetings';
import { catchUp, nextDueAt } from '@sevenish/domain/reminders';
import * as reschedule from '@sevenish/domain/reschedule';

import { AGREED, CAFE, choice, CONFIRMED, FRIDAY, NOW, PARK, SATURDAY } from './fixtures.js';

/** All that a punctual job sends about a meeting that nobody touches again. */
const sentAbout = (stored) => {
  const dueAt = nextDueAt(stored);
  if (dueAt === null) return [];
  assert.deepEqual(catchUp(stored, dueAt - 1), { meeting: stored, owed: null });
  const { meeting, owed } = catchUp(stored, dueAt);
  return [...(owed ? [[owed, dueAt]] : []), ...sentAbout(meeting)];
};

const askToMove = (meeting, now) =>
  reschedule.request(meeting, { userId: 'ana', requestId: 'move', slots: [SATURDAY] }, now);

describe('reminders', () => {
  const REMINDED_AT = FRIDAY - 3 * HOUR;
  const REMINDED = catchUp(CONFIRMED, REMINDED_AT).meeting;

  it('go out once, three hours before a confirmed meeting', () =>
    assert.deepEqual(sentAbout(CONFIRMED), [['reminder', REMINDED_AT]]));

  it('are one nudge a day ahead while there is no place', () =>
    assert.deepEqual(sentAbout(AGREED), [['nudge', FRIDAY - DAY]]));

  it('follow a moved meeting, even when the old time had its own', () => {
    const answer = { userId: 'ben', proposalId: 'move', slot: SATURDAY };
    const moved = reschedule.accept(askToMove(REMINDED, REMINDED_AT), answer, REMINDED_AT);
    const settled = ['ana', 'ben'].reduce(
      (meeting, userId) => confirmPlace(meeting, choice(userId, CAFE, SATURDAY), REMINDED_AT),
      moved,
    );
    assert.deepEqual(sentAbout(settled), [['reminder', SATURDAY - 3 * HOUR]]);
  });

  it('are not repeated for a change of place', () => {
    const elsewhere = proposePlace(REMINDED, choice('ana', PARK), REMINDED_AT);
    assert.deepEqual(sentAbout(confirmPlace(elsewhere, choice('ben', PARK), REMINDED_AT)), []);
  });

  it('give way to word that the old time stands, when a reschedule goes unanswered', () =>
    assert.deepEqual(sentAbout(askToMove(CONFIRMED, NOW)), [['timeStands', FRIDAY - HOUR]]));

  it('still go out when the job is late, but not once the meeting has started', () => {
    assert.equal(catchUp(CONFIRMED, FRIDAY - 1).owed, 'reminder');
    assert.equal(catchUp(CONFIRMED, FRIDAY).owed, null);
  });

  it('stop when the meeting is cancelled', () =>
    assert.deepEqual(sentAbout(cancel(CONFIRMED, NOW)), []));
});
