import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { DAY } from '@sevenish/domain/durations';
import { metroInstant } from '@sevenish/domain/metroTime';
import { pairIdOf } from '@sevenish/domain/pair';
import { NO_PREFERENCES } from '@sevenish/domain/preferences';

import { couple, FRIDAY, SATURDAY } from './couple.js';
import { refused } from '../support/refusals.js';
import { START } from '../support/world.js';

const ON_FRIDAY = { slots: [FRIDAY] };
const IN_THREE_WEEKS = { slots: [START + 21 * DAY] };

const stored = (world, { invitationId }) => world.read(`invitations/${invitationId}`);

describe('sending an invitation', () => {
  it('makes one, with one notification, however often it is sent', async () => {
    const { world, ana, ben, news } = await couple();
    const input = {
      requestId: randomUUID(),
      personId: ben.id,
      planId: 'coffee',
      note: ' Hi! ',
      ...ON_FRIDAY,
    };
    assert.deepEqual(
      await ana.call('invitations.send', input),
      await ana.call('invitations.send', input),
    );
    assert.deepEqual(
      (await world.readAll('invitations')).map(({ status, note }) => [status, note]),
      [['pending', 'Hi!']],
    );
    assert.deepEqual(news(ben), ['invitationReceived']);
  });

  it('takes a plan of either person, and keeps it when it is unticked', async () => {
    const { world, ana, ben } = await couple({ ana: { templateIds: ['film'] } });
    await refused(
      world.invite(ana, ben, { planId: 'walk', ...ON_FRIDAY }),
      'invalid',
      /no longer open/,
    );
    const answer = await world.invite(ana, ben, { planId: 'film', ...ON_FRIDAY });
    await ana.call('profile.tickPlans', { templateIds: ['walk'] });
    const { meetingId } = await ben.call('invitations.accept', { ...answer, slot: FRIDAY });
    assert.equal((await world.read(`meetings/${meetingId}`)).plan.title, 'Film');
  });

  it('waits for the pair’s open one to end, which it does before any job has run', async () => {
    const { world, ana, ben } = await couple();
    const answer = await world.invite(ana, ben, IN_THREE_WEEKS);
    world.setTime(START + 7 * DAY - 1);
    await refused(world.invite(ana, ben, IN_THREE_WEEKS), 'conflict', /already have/);
    await refused(world.invite(ben, ana, IN_THREE_WEEKS), 'conflict', /already have/);

    world.setTime(START + 7 * DAY);
    await refused(ben.call('invitations.decline', answer), 'conflict', /expired/);
    await world.invite(ben, ana, IN_THREE_WEEKS);
    await world.runJobs(['expireInvitations']);
    await refused(world.invite(ana, ben, IN_THREE_WEEKS), 'conflict', /already have/);
  });

  it('stops at five waiting for a free member, countered ones included, and not for Premium', async () => {
    const { world, ana, ben } = await couple();
    const inviteAnother = async () => world.invite(ana, await world.member('Cam'), ON_FRIDAY);
    await world.invite(await world.member('Dee'), ana, ON_FRIDAY);
    const countered = await world.counter(ben, await world.invite(ana, ben, ON_FRIDAY), [SATURDAY]);
    for (let sent = 1; sent < 5; sent += 1) await inviteAnother();
    await refused(inviteAnother(), 'premium', /5 invitations waiting/);

    await ben.call('invitations.withdraw', countered);
    await inviteAnother();
    await ana.call('premium.redeem', { receipt: world.standIns.appStore.buy(ana.id) });
    await inviteAnother();
  });

  it('is refused both ways when either does not want to meet the other', async () => {
    const { world, ana, ben } = await couple({ ben: { gender: 'man' } });
    await ana.call('profile.savePreferences', { ...NO_PREFERENCES, seeking: ['woman'] });
    await refused(world.invite(ana, ben, ON_FRIDAY), 'gone');
    await refused(world.invite(ben, ana, ON_FRIDAY), 'gone');
  });
});

describe('answering an invitation', () => {
  it('with yes starts the meeting and opens the chat, once', async () => {
    const { world, ana, ben, news } = await couple();
    const answer = await world.invite(ana, ben, { slots: [FRIDAY, SATURDAY] });
    const { meetingId } = await ben.call('invitations.accept', { ...answer, slot: SATURDAY });
    await refused(
      ben.call('invitations.accept', { ...answer, slot: FRIDAY }),
      'conflict',
      /already been accepted/,
    );

    const { status, startsAt, suggestedPlaceIds } = await world.read(`meetings/${meetingId}`);
    assert.deepEqual([status, startsAt, suggestedPlaceIds.length], ['negotiating', SATURDAY, 3]);
    const chat = await world.read(`conversations/${pairIdOf(ana.id, ben.id)}`);
    assert.deepEqual([chat.invitationId, chat.visibleTo], [answer.invitationId, [ana.id, ben.id]]);
    assert.deepEqual(news(ana), ['invitationAccepted']);
  });

  it('with another day passes the turn, keeps the history, and tells the other once', async () => {
    const { world, ana, ben, news } = await couple();
    const answer = await world.invite(ana, ben, ON_FRIDAY);
    const counter = { ...answer, requestId: randomUUID(), slots: [SATURDAY] };
    await ben.call('invitations.counter', counter);
    await ben.call('invitations.counter', counter);

    const { current } = await refused(
      ana.call('invitations.withdraw', answer),
      'conflict',
      /changed/,
    );
    assert.deepEqual([current.status, current.proposal.slots], ['countered', [SATURDAY]]);
    const history = await world.readAll(`invitations/${answer.invitationId}/proposals`);
    assert.deepEqual(history.flatMap(({ slots }) => slots).sort(), [FRIDAY, SATURDAY]);
    assert.deepEqual(news(ana), ['counterproposal']);
    await ana.call('invitations.accept', {
      ...answer,
      proposalId: current.proposal.id,
      slot: SATURDAY,
    });
  });

  it('with no keeps the sender from asking again for seven days', async () => {
    const { world, ana, ben } = await couple();
    const answer = await world.invite(ana, ben, ON_FRIDAY);
    await ben.call('invitations.decline', answer);
    assert.equal((await stored(world, answer)).status, 'declined');

    await refused(world.invite(ana, ben, IN_THREE_WEEKS), 'wait', /7 days/);
    world.setTime(START + 7 * DAY - 1);
    await refused(world.invite(ana, ben, IN_THREE_WEEKS), 'wait', /1 second/);
    world.setTime(START + 7 * DAY);
    await world.invite(ana, ben, IN_THREE_WEEKS);
  });

  it('with no leaves whoever said it free to change their mind', async () => {
    const { world, ana, ben } = await couple();
    await ben.call('invitations.decline', await world.invite(ana, ben, ON_FRIDAY));
    await world.invite(ben, ana, ON_FRIDAY);
    await refused(world.invite(ana, ben, ON_FRIDAY), 'conflict', /already have/);
  });
});

describe('suggested times', () => {
  it('suit both people and miss my meetings, but tell nothing of theirs', async () => {
    const { world, ana, ben } = await couple({
      ana: { usualTimes: ['Tue evening', 'Wed evening'] },
      ben: { usualTimes: ['Wed evening', 'Thu evening'] },
    });
    const wednesdays = ['01-13', '01-20', '01-27', '02-03'].map((day) =>
      metroInstant(`2027-${day}`, '19:30'),
    );
    await world.agree(ana, await world.member('Cam'), { startsAt: wednesdays[0] });

    const filmTimes = async (me, them) =>
      (await me.call('invitations.suggestTimes', { personId: them.id })).film;
    assert.deepEqual(await filmTimes(ana, ben), wednesdays.slice(1));
    assert.deepEqual(await filmTimes(ben, ana), wednesdays.slice(0, 3));
  });
});
