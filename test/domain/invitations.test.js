import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY } from '@sevenish/domain/durations';
import {
  accept,
  awaitsAnswerFrom,
  cancelIfOpen,
  counter,
  decline,
  invitationAt,
  withdraw,
} from '@sevenish/domain/invitations';
import { offerFields } from '@sevenish/domain/proposals';

import { FRIDAY, invitationFor, NOW, problemWith, refuses, SATURDAY } from './fixtures.js';

const SENT = invitationFor([SATURDAY, FRIDAY]);
const answer = (userId, more) => ({
  userId,
  proposalId: 'first',
  slot: FRIDAY,
  requestId: 'second',
  slots: [NOW + 20 * DAY],
  ...more,
});

const statusesAround = (invitation, edge) =>
  [edge - 1, edge, edge + 1].map((now) => invitationAt(invitation, now).status);

describe('offered times', () => {
  it('are one to three, all different, and kept in order', () => {
    assert.match(problemWith(offerFields.slots, []), /at least one/);
    assert.equal(problemWith(offerFields.slots, [1, 2, 3]), '');
    assert.match(problemWith(offerFields.slots, [1, 2, 3, 4]), /up to 3/);
    assert.match(problemWith(offerFields.slots, [1, 1]), /only once/);
    assert.deepEqual(SENT.proposal.slots, [FRIDAY, SATURDAY]);
  });

  it('run from just after now to exactly 30 days ahead', () => {
    refuses(() => invitationFor([NOW - 1]), 'invalid', /passed/);
    refuses(() => invitationFor([FRIDAY, NOW]), 'invalid', /passed/);
    assert.equal(invitationFor([NOW + 1, NOW + 30 * DAY - 1, NOW + 30 * DAY]).status, 'pending');
    refuses(() => invitationFor([NOW + 30 * DAY + 1]), 'invalid', /30 days/);
  });
});

describe('an invitation', () => {
  it('expires at its last slot', () =>
    assert.deepEqual(statusesAround(SENT, SATURDAY), ['pending', 'expired', 'expired']));

  it('expires seven days after its last update, if that is sooner', () => {
    const distant = invitationFor([NOW + 20 * DAY]);
    assert.deepEqual(statusesAround(distant, NOW + 7 * DAY), ['pending', 'expired', 'expired']);
    const countered = counter(distant, answer('ben'), NOW + 6 * DAY);
    assert.deepEqual(statusesAround(countered, NOW + 13 * DAY), [
      'countered',
      'expired',
      'expired',
    ]);
  });

  it('is answered only by the recipient of the newest times, and withdrawn only by their author', () => {
    const countered = counter(SENT, answer('ben', { slots: [FRIDAY] }), NOW);
    for (const [invitation, author, recipient] of [
      [SENT, 'ana', 'ben'],
      [countered, 'ben', 'ana'],
    ]) {
      const by = (userId) => answer(userId, { proposalId: invitation.proposal.id });
      for (const act of [accept, counter, decline])
        refuses(() => act(invitation, by(author), NOW), 'forbidden');
      refuses(() => withdraw(invitation, by(recipient), NOW), 'forbidden');

      assert.equal(accept(invitation, by(recipient), NOW).status, 'accepted');
      assert.equal(decline(invitation, by(recipient), NOW).status, 'declined');
      assert.equal(withdraw(invitation, by(author), NOW).status, 'cancelled');
      assert.ok(awaitsAnswerFrom(invitation, recipient) && !awaitsAnswerFrom(invitation, author));
    }
  });

  it('refuses an answer to older times, and gives the current ones', () => {
    const countered = counter(SENT, answer('ben'), NOW);
    assert.throws(() => accept(countered, answer('ana'), NOW), {
      reason: 'conflict',
      details: { current: { status: 'countered', proposal: countered.proposal } },
    });
  });

  it('is accepted only for an offered time that is still to come', () => {
    refuses(() => accept(SENT, answer('ben', { slot: FRIDAY + 1 }), NOW), 'invalid', /offered/);
    assert.equal(accept(SENT, answer('ben'), FRIDAY - 1).status, 'accepted');
    refuses(() => accept(SENT, answer('ben'), FRIDAY), 'invalid', /passed/);
    assert.equal(accept(SENT, answer('ben', { slot: SATURDAY }), FRIDAY).status, 'accepted');
  });

  it('stays as it ended, and says how when it is answered again', () => {
    for (const [ended, words] of [
      [accept(SENT, answer('ben'), NOW), /accepted/],
      [decline(SENT, answer('ben'), NOW), /declined/],
      [withdraw(SENT, answer('ana'), NOW), /withdrawn/],
      [invitationAt(SENT, SATURDAY), /expired/],
    ]) {
      assert.deepEqual(cancelIfOpen(ended, NOW + 40 * DAY), ended);
      refuses(() => counter(ended, answer('ben'), SATURDAY), 'conflict', words);
    }
  });
});
