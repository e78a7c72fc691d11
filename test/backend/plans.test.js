import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { DAY } from '@sevenish/domain/durations';

import { cardOf, couple, FRIDAY } from './couple.js';
import { refused } from '../support/refusals.js';
import { START } from '../support/world.js';

const PREMIUM = { isPremium: true };

const titlesOf = async (person, viewer) =>
  (await cardOf(person, viewer)).plans.map(({ title }) => title);

const write = async (member, title, planId = randomUUID()) => {
  await member.call('profile.saveCustomPlan', { planId, title, description: '' });
  return planId;
};

describe('plans from the catalogue', () => {
  it('are shown as last ticked, once each and in the catalogue’s order', async () => {
    const { ana, ben } = await couple();
    await ana.call('profile.tickPlans', { templateIds: ['walk', 'film', 'walk'] });
    assert.deepEqual(await titlesOf(ana, ben), ['Film', 'Walk']);
  });
});

describe('a member’s own plan', () => {
  it('needs Premium', async () => {
    const { ana } = await couple();
    await refused(write(ana, 'Kayaking'), 'premium');
  });

  it('is written, edited and removed, apart from what is ticked', async () => {
    const { ana, ben } = await couple({ ana: PREMIUM });
    const planId = await write(ana, 'Kayaking');
    await write(ana, 'Kayaking at dawn', planId);
    await ana.call('profile.tickPlans', { templateIds: ['film'] });
    assert.deepEqual(await titlesOf(ana, ben), ['Kayaking at dawn', 'Film']);

    await ana.call('profile.removeCustomPlan', { planId });
    assert.deepEqual(await titlesOf(ana, ben), ['Film']);
  });

  it('keeps its place among the others when it is edited, and is one of three at most', async () => {
    const { world, ana, ben } = await couple({ ana: PREMIUM });
    const planIds = [];
    for (const title of ['First', 'Second', 'Third']) {
      world.setTime(START + planIds.length);
      planIds.push(await write(ana, title));
    }
    await refused(write(ana, 'Fourth'), 'conflict', /3 plans/);
    await write(ana, 'Still first', planIds[0]);
    assert.deepEqual(await titlesOf(ana, ben), ['Still first', 'Second', 'Third', 'Coffee']);
  });

  it('cannot be changed or removed by someone who has seen its id', async () => {
    const { world, ana, ben } = await couple({ ana: PREMIUM, ben: PREMIUM });
    const planId = await write(ana, 'Kayaking');
    await refused(write(ben, 'Mine now', planId), 'gone');
    await ben.call('profile.removeCustomPlan', { planId });
    assert.equal((await world.read(`plans/${planId}`)).customTitle, 'Kayaking');
  });

  it('is hidden from the moment Premium lapses, and back when it returns', async () => {
    const { world, ana, ben } = await couple({ ana: PREMIUM });
    const planId = await write(ana, 'Kayaking');
    const inviteToIt = () => world.invite(ben, ana, { planId, slots: [FRIDAY + 30 * DAY] });
    const foundByFilter = async () =>
      (await ben.call('discover.search', { radiusKm: 10, planKind: 'custom', except: [] })).cards
        .length;

    world.setTime(START + 30 * DAY - 1);
    assert.equal(await foundByFilter(), 1);

    world.setTime(START + 30 * DAY);
    assert.equal(await foundByFilter(), 0);
    assert.deepEqual(await titlesOf(ana, ben), ['Coffee']);
    await refused(inviteToIt(), 'invalid', /no longer open/);
    await refused(write(ana, 'Edited', planId), 'premium');

    await ana.call('premium.redeem', { receipt: world.standIns.appStore.buy(ana.id) });
    assert.equal(await foundByFilter(), 1);
    const { invitationId } = await inviteToIt();
    assert.equal((await world.read(`invitations/${invitationId}`)).plan.title, 'Kayaking');
  });
});
