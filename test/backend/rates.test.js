import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { DAY, HOUR, MINUTE } from '@sevenish/domain/durations';
import { RATES } from '@sevenish/domain/limits';
import places from '@sevenish/domain/metro/places';

import { couple, FRIDAY } from './couple.js';
import { kmOut, PICTURE } from '../support/people.js';
import { refused } from '../support/refusals.js';
import { createWorld, START } from '../support/world.js';

const requestCode = (world, phoneOrEmail, forwardedFor = '203.0.113.7') =>
  world.functions.requestCode.run({
    data: { phoneOrEmail },
    rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
  });

const codeForAna = ({ world }) => requestCode(world, 'ana@example.com');
const codeForAnyone = ({ world }, forwardedFor) =>
  requestCode(world, `${randomUUID()}@example.com`, forwardedFor);
const stranger = (world) => world.member('Cam', { messagePolicy: 'everyone' });

/** For each rate: how many, in how long, and the `turn`th use of it. */
const USES = {
  contactCodesHourly: [5, HOUR, codeForAna],
  contactCodesDaily: [15, DAY, codeForAna],
  addressCodesHourly: [60, HOUR, codeForAnyone],
  addressCodesDaily: [300, DAY, codeForAnyone],
  invitations: [
    40,
    DAY,
    async ({ world, ana }) => world.invite(ana, await stranger(world), { slots: [FRIDAY] }),
  ],
  proposals: [
    120,
    DAY,
    async ({ world, ana }) =>
      world.counter(ana, await world.invite(await stranger(world), ana, { slots: [FRIDAY] }), [
        FRIDAY + HOUR,
      ]),
  ],
  newChats: [
    20,
    DAY,
    async ({ world, ana }) => ana.call('chats.open', { personId: (await stranger(world)).id }),
  ],
  uploads: [
    40,
    DAY,
    ({ ana }) =>
      ana.call('photos.upload', { photoId: randomUUID(), base64: PICTURE.toString('base64') }),
  ],
  reports: [
    20,
    DAY,
    async ({ world, ana }) =>
      ana.call('safety.report', {
        personId: (await stranger(world)).id,
        requestId: randomUUID(),
        reason: 'fake',
        text: '',
        alsoBlock: false,
      }),
  ],
  locationChanges: [30, DAY, ({ ana, turn }) => ana.call('profile.setPosition', kmOut(turn))],
  receiptChecks: [
    60,
    HOUR,
    ({ world, ana }) =>
      ana.call('premium.redeem', { receipt: world.standIns.appStore.buy(ana.id) }),
  ],
  dataDownloads: [5, DAY, ({ ana }) => ana.call('account.exportData')],
};

/** Stands in for that many more calls, once the first has been made. */
const addUses = async (world, rate, uses) => {
  const { id, count } = (await world.readAll('counters')).find((one) =>
    one.id.startsWith(`${rate}_`),
  );
  await world.firestore.doc(`counters/${id}`).update({ count: count + uses });
};

describe('a rate limit', () => {
  for (const [rate, [max, window, useOnce]] of Object.entries(USES)) {
    it(`stops ${rate} at ${max}, and says how long to wait`, async () => {
      const world = createWorld();
      const ana = await world.member('Ana');
      const useAt = (instant, turn) => {
        world.setTime(instant);
        return useOnce({ world, ana, turn });
      };
      await useAt(START, 1);
      await addUses(world, rate, max - 2);
      await useAt(START + MINUTE, 2);
      const { retryAfter } = await refused(
        useAt(START + window - 1, 3),
        'wait',
        /a lot of .+ in 1 second\./,
      );
      assert.equal(retryAfter, 1);
      await useAt(START + window, 3);
    });
  }

  it('counts new places among the suggestions, and still lets a place be confirmed', async () => {
    const { world, ana, ben } = await couple();
    const choice = await world.agree(ana, ben, { startsAt: FRIDAY });
    const at = (index) => ({ ...choice, placeId: places[index].id });
    await ana.call('meetings.proposePlace', at(0));
    await addUses(world, 'proposals', RATES.proposals.max);
    await refused(ana.call('meetings.proposePlace', at(1)), 'wait');
    await ben.call('meetings.proposePlace', at(1));
    await ana.call('meetings.confirmPlace', at(1));
  });

  it('does not count a fresh fix from the same spot as a change of location', async () => {
    const { world, ana } = await couple();
    await ana.call('profile.setPosition', kmOut(0));
    assert.deepEqual(await world.readAll('counters'), []);
  });

  it('counts codes by the address that Google saw, and an IPv6 network as one', async () => {
    for (const [first, same, other] of [
      ['203.0.113.7', '198.51.100.1, 203.0.113.7', '203.0.113.7, 203.0.113.8'],
      ['2001:db8::1', '2001:db8:0:0:a:b:c:d', '2001:db8:0:1::1'],
    ]) {
      const world = createWorld();
      await codeForAnyone({ world }, first);
      await addUses(world, 'addressCodesHourly', RATES.addressCodesHourly.max);
      await refused(codeForAnyone({ world }, same), 'wait');
      await codeForAnyone({ world }, other);
    }
  });
});
