import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY, HOUR } from '@sevenish/domain/durations';
import * as invitations from '@sevenish/domain/invitations';
import * as meetings from '@sevenish/domain/meetings';
import { Refusal } from '@sevenish/domain/refusal';
import { catchUp, nextDueAt } from '@sevenish/domain/reminders';
import * as reschedule from '@sevenish/domain/reschedule';
import fc from 'fast-check';

import { CAFE, choice, FRIDAY, invitationFor, NOW, PARK, SATURDAY } from './fixtures.js';

const PEOPLE = ['ana', 'ben'];
const RUNS = { seed: 7, numRuns: 600 };

const onInvitation =
  (rule) =>
  ({ invitation, now }, input) => ({ invitation: rule(invitation, input, now) });
const onMeeting =
  (rule) =>
  ({ meeting, now }, input) =>
    meeting && { meeting: rule(meeting, input, now) };

/** Each gives what it changes. Those that end the story are rare, so that stories run deep. */
const ACTIONS = {
  accept: {
    weight: 12,
    act: ({ invitation, now }, input) => ({
      invitation: invitations.accept(invitation, input, now),
      meeting: meetings.startMeeting(invitation, input.slot),
    }),
  },
  counter: { weight: 6, act: onInvitation(invitations.counter) },
  decline: { weight: 1, act: onInvitation(invitations.decline) },
  withdraw: { weight: 1, act: onInvitation(invitations.withdraw) },
  proposePlace: { weight: 10, act: onMeeting(meetings.proposePlace) },
  confirmPlace: { weight: 20, act: onMeeting(meetings.confirmPlace) },
  cancel: { weight: 1, act: onMeeting((meeting, _input, now) => meetings.cancel(meeting, now)) },
  requestMove: { weight: 14, act: onMeeting(reschedule.request) },
  acceptMove: { weight: 12, act: onMeeting(reschedule.accept) },
  counterMove: { weight: 5, act: onMeeting(reschedule.counter) },
  declineMove: { weight: 3, act: onMeeting(reschedule.decline) },
  withdrawMove: { weight: 3, act: onMeeting(reschedule.withdraw) },
  runJob: { weight: 4, act: onMeeting((meeting, _input, now) => catchUp(meeting, now).meeting) },
  wait: { weight: 6, act: ({ now }, { span }) => ({ now: now + span }) },
};

const spans = fc.constantFrom(HOUR, 2 * HOUR, 3 * HOUR, DAY - HOUR, DAY, 3 * DAY);
const moves = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  userId: fc.constantFrom(...PEOPLE),
  place: fc.constantFrom(CAFE, PARK),
  span: spans,
  offered: fc.uniqueArray(spans, { minLength: 1, maxLength: 3 }),
  pick: fc.nat(2),
  // How many changes behind this person's screen is.
  lag: fc.constantFrom(0, 0, 0, 0, 1, 2, 4),
});
const stories = fc.noBias(fc.array(moves, { maxLength: 120, size: 'max' }));

/** What the app would send, from a screen that shows `seen`. */
const inputFor = ({ userId, place, span, offered, pick }, seen, requestId) => {
  const proposal = seen.meeting?.proposal ?? seen.invitation.proposal;
  return {
    ...choice(userId, place, seen.meeting?.startsAt ?? null),
    span,
    requestId,
    slots: offered.map((ahead) => seen.now + ahead),
    proposalId: proposal.id,
    slot: proposal.slots[pick % proposal.slots.length],
  };
};

/** Every state that a story passes through, each with the action that led to it. */
const play = (story) => {
  const history = [{ now: NOW, invitation: invitationFor([FRIDAY, SATURDAY]), meeting: null }];
  for (const [index, { name, lag, ...move }] of story.entries()) {
    const input = inputFor(move, history.at(-1 - lag) ?? history[0], `offer ${index}`);
    try {
      const changes = ACTIONS[name].act(history.at(-1), input);
      if (changes) history.push({ ...history.at(-1), ...changes, name, input });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return history;
};

const inEveryStory = (check) =>
  fc.assert(
    fc.property(stories, (story) => check(play(story))),
    RUNS,
  );

const current = ({ meeting, now }) => meeting && meetings.meetingAt(meeting, now);

/** The one thing that the app asks of somebody next, done willingly. */
const takeNextStep = (state) => {
  const { invitation, now } = state;
  const meeting = current(state);
  const userId = PEOPLE.find((id) =>
    meeting ? meetings.nextStepFor(meeting, id) : invitations.awaitsAnswerFrom(invitation, id),
  );
  assert.ok(userId, 'It is nobody’s turn.');

  const place = meeting?.placeId === PARK.id ? PARK : CAFE;
  const input = inputFor({ userId, place, offered: [], pick: 0 }, { ...state, meeting });
  const slot = (meeting ?? invitation).proposal?.slots.at(-1);
  const name = meeting
    ? {
        answerTimes: slot > now ? 'acceptMove' : 'declineMove',
        pickPlace: 'proposePlace',
        confirmPlace: 'confirmPlace',
      }[meetings.nextStepFor(meeting, userId)]
    : 'accept';
  return { ...state, ...ACTIONS[name].act(state, { ...input, slot }) };
};

describe('any order of two people’s actions, stale screens and passing time', () => {
  it('confirms no meeting without both people’s yes to that very time and place', () =>
    inEveryStory((history) => {
      // Kept from what each person sent, and never from what the rules stored.
      const timesAgreed = { ana: [FRIDAY, SATURDAY], ben: [] };
      let lastYes = {};
      for (const { name, input, ...state } of history) {
        if (/^(counter|requestMove)/.test(name)) timesAgreed[input.userId].push(...input.slots);
        if (/^accept/.test(name)) {
          timesAgreed[input.userId].push(input.slot);
          lastYes = {};
        }
        if (/Place$/.test(name)) lastYes[input.userId] = [input.startsAt, input.placeId];

        const { status, startsAt, placeId } = current(state) ?? {};
        if (status !== 'confirmed' && status !== 'done') continue;
        for (const userId of PEOPLE) {
          assert.ok(timesAgreed[userId].includes(startsAt));
          assert.deepEqual(lastYes[userId], [startsAt, placeId]);
        }
      }
    }));

  it('leaves all that is open at most three steps from a confirmed meeting', () =>
    inEveryStory((history) => {
      const isOpen = (state) =>
        state.meeting
          ? meetings.isUpcoming(current(state))
          : invitations.isOpen(invitations.invitationAt(state.invitation, state.now));
      for (let state of history.filter(isOpen)) {
        for (let steps = 0; current(state)?.status !== 'confirmed'; steps += 1) {
          assert.ok(steps < 3);
          state = takeNextStep(state);
        }
      }
    }));

  it('lets time alone end everything, in the same way with or without the job', () =>
    inEveryStory((history) => {
      for (const { invitation, meeting: stored, now } of history) {
        assert.ok(!invitations.isOpen(invitations.invitationAt(invitation, now + 7 * DAY)));
        if (!stored) continue;
        let meeting = stored;
        for (let runs = 0; nextDueAt(meeting) !== null; runs += 1) {
          assert.ok(runs < 3);
          ({ meeting } = catchUp(meeting, Math.max(now, nextDueAt(meeting))));
        }
        assert.ok(!meetings.isUpcoming(meeting));
        assert.equal(meeting.status, meetings.meetingAt(stored, now + 31 * DAY).status);
      }
    }));

  it('is tried with stories that reach every action and every ending', () => {
    const reached = new Set(
      fc
        .sample(stories, RUNS)
        .flatMap(play)
        .flatMap((state) => [
          state.name,
          `invitation ${invitations.invitationAt(state.invitation, state.now).status}`,
          `meeting ${current(state)?.status}`,
          `moved ${state.meeting?.rescheduleCount} times`,
        ]),
    );
    const endings = ['invitation expired', 'meeting done', 'meeting cancelled', 'moved 3 times'];
    assert.deepEqual(
      [...Object.keys(ACTIONS), ...endings].filter((one) => !reached.has(one)),
      [],
    );
  });
});
