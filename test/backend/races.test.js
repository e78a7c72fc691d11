import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import { PICTURE } from '../support/people.js';
import {
  addModerator,
  block,
  inDays,
  leave,
  outcomeOf,
  report,
  suspend,
} from '../support/safetySteps.js';
import { everythingIn } from '../support/storage.js';
import { createWorld } from '../support/world.js';

const slots = [inDays(2)];

const together = (...calls) => Promise.all(calls.map(outcomeOf));

const twoPeople = async () => {
  const world = createWorld();
  return { world, ana: await world.member('Ana'), ben: await world.member('Ben') };
};

const twoModerators = async () => {
  const world = createWorld();
  return { world, one: await addModerator(world), other: await addModerator(world, 'Max') };
};

const fieldIn = async (world, path, field) =>
  (await world.readAll(path)).map((record) => record[field]);

const assertOneOf = (state, validStates) =>
  assert.ok(
    validStates.some((valid) => isDeepStrictEqual(state, valid)),
    `Not a valid state: ${JSON.stringify(state)}`,
  );

const ACCEPTED = {
  answers: ['done', 'conflict'],
  invitations: ['accepted'],
  meetings: ['negotiating'],
  chatsClosedFor: [null],
};
const neverAccepted = (refusal, ...invitations) => ({
  answers: [refusal, 'done'],
  invitations,
  meetings: [],
  chatsClosedFor: [],
});
const calledOff = (invitations, chatsClosedFor) => ({
  answers: ['done', 'done'],
  invitations,
  meetings: ['cancelled'],
  chatsClosedFor,
});

/** What runs against Ben's acceptance, the state if he comes first, and the state if he does not. */
const RIVALS = {
  'his own counterproposal': [
    ({ world, ben, answer }) => world.counter(ben, answer, [inDays(3)]),
    ACCEPTED,
    neverAccepted('conflict', 'countered'),
  ],
  'a withdrawal': [
    ({ ana, answer }) => ana.call('invitations.withdraw', answer),
    ACCEPTED,
    neverAccepted('conflict', 'cancelled'),
  ],
  'a block': [
    ({ ana, ben }) => block(ana, ben),
    calledOff(['accepted'], ['block']),
    neverAccepted('gone', 'cancelled'),
  ],
  'a suspension': [
    ({ moderator, ana }) => suspend(moderator, ana),
    calledOff(['accepted'], ['suspension']),
    neverAccepted('gone', 'cancelled'),
  ],
  'a deletion': [({ ana }) => leave(ana), calledOff([], []), neverAccepted('gone')],
};

const stateAfter = async (rival, inOrder) => {
  const { world, ana, ben } = await twoPeople();
  const moderator = await addModerator(world);
  const answer = await world.invite(ana, ben, { slots });
  return {
    answers: await inOrder(
      () => outcomeOf(ben.call('invitations.accept', { ...answer, slot: slots[0] })),
      () => outcomeOf(rival({ world, ana, ben, moderator, answer })),
    ),
    invitations: await fieldIn(world, 'invitations', 'status'),
    meetings: await fieldIn(world, 'meetings', 'status'),
    chatsClosedFor: await fieldIn(world, 'conversations', 'closedFor'),
  };
};

describe('calls made at the same moment', { concurrency: true }, () => {
  it('leave a free member five of ten invitations', async () => {
    const { world, ana, ben } = await twoPeople();
    const people = [ben];
    while (people.length < 10) people.push(await world.member(`Guest ${people.length}`));

    const answers = await together(...people.map((person) => world.invite(ana, person, { slots })));
    assert.deepEqual(answers.sort(), [...Array(5).fill('done'), ...Array(5).fill('premium')]);
    assert.equal((await world.readAll('invitations')).length, 5);
    assert.equal(world.standIns.pushes.all().length, 5);
  });

  it('leave one invitation when two people invite each other', async () => {
    const { world, ana, ben } = await twoPeople();
    const answers = await together(
      world.invite(ana, ben, { slots }),
      world.invite(ben, ana, { slots }),
    );
    assert.deepEqual(answers.sort(), ['conflict', 'done']);
    assert.equal((await world.readAll('invitations')).length, 1);
  });

  for (const [rivalName, [rival, ifFirst, ifSecond]] of Object.entries(RIVALS)) {
    it(`end as if made in turn when Ben’s acceptance meets ${rivalName}`, async () => {
      const acceptFirst = async (accept, other) => [await accept(), await other()];
      const acceptSecond = async (accept, other) => (await acceptFirst(other, accept)).reverse();
      const atOnce = (accept, other) => Promise.all([accept(), other()]);

      assert.deepEqual(await stateAfter(rival, acceptFirst), ifFirst);
      assert.deepEqual(await stateAfter(rival, acceptSecond), ifSecond);
      assertOneOf(await stateAfter(rival, atOnce), [ifFirst, ifSecond]);
    });
  }

  it('never confirm a place that was changed meanwhile', async () => {
    const { world, ana, ben } = await twoPeople();
    const choice = await world.agree(ana, ben, { startsAt: slots[0] });
    await ana.call('meetings.proposePlace', choice);
    const path = `meetings/${choice.meetingId}`;
    const [, otherPlaceId] = (await world.read(path)).suggestedPlaceIds;

    await together(
      ben.call('meetings.confirmPlace', choice),
      ana.call('meetings.proposePlace', { ...choice, placeId: otherPlaceId }),
    );
    const { status, placeId, confirmedByA, confirmedByB } = await world.read(path);
    assert.deepEqual(
      [status, placeId, confirmedByA, confirmedByB],
      ['negotiating', otherPlaceId, true, false],
    );
  });

  it('leave nothing of someone who is invited, blocked and reported as they delete their account', async () => {
    const { world, ana, ben } = await twoPeople();
    const carl = await world.member('Carl');
    await together(
      world.invite(ben, ana, { slots }),
      report(carl, ana, { alsoBlock: true }),
      leave(ana),
    );
    assert.ok(!JSON.stringify(await everythingIn(world)).includes(ana.id));
  });

  it('let one of two moderators decide a photo', async () => {
    const { world, one, other } = await twoModerators();
    const ana = await world.member('Ana', { pictures: [{ file: PICTURE, status: 'pending' }] });
    const photoId = ana.photos[0].id;
    const answers = await together(
      one.call('moderation.approvePhoto', { photoId }),
      other.call('moderation.rejectPhoto', { photoId, reason: 'noFace' }),
    );
    const state = [
      answers,
      (await world.read(`photos/${photoId}`)).status,
      await fieldIn(world, 'moderationLog', 'decision'),
      world.pushesTo(ana).map(({ type }) => type),
    ];
    assertOneOf(state, [
      [['done', 'conflict'], 'approved', ['photoApproved'], ['photoApproved']],
      [['conflict', 'done'], 'rejected', ['photoRejected'], ['photoRejected']],
    ]);
  });

  it('let one of two moderators decide a report', async () => {
    const { world, one, other } = await twoModerators();
    const ana = await world.member('Ana');
    const reportId = await report(one, ana);
    const answers = await together(
      one.call('moderation.decideReport', { reportId, outcome: 'suspended' }),
      other.call('moderation.decideReport', { reportId, outcome: 'dismissed' }),
    );
    const state = [
      answers,
      (await world.read(`users/${ana.id}`)).status,
      (await fieldIn(world, 'moderationLog', 'decision')).sort(),
    ];
    assertOneOf(state, [
      [['done', 'conflict'], 'suspended', ['reportActioned', 'suspended']],
      [['conflict', 'done'], 'active', ['reportDismissed']],
    ]);
  });

  it('leave one moderator when two remove each other', async () => {
    const { world, one, other } = await twoModerators();
    await together(
      one.call('moderation.revokeRole', { personId: other.id }),
      other.call('moderation.revokeRole', { personId: one.id }),
    );
    assert.deepEqual((await fieldIn(world, 'users', 'role')).sort(), ['member', 'moderator']);
  });
});
