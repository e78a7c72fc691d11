import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY } from '@sevenish/domain/durations';

import { couple } from './couple.js';
import { refused } from '../support/refusals.js';
import { START } from '../support/world.js';

const END = START + 30 * DAY;
const FREE = { isPremium: false, premiumUntil: null };
const PAID = { isPremium: true, premiumUntil: END };
const RENEWED = { isPremium: true, premiumUntil: END + 30 * DAY };

const redeem = (member, receipt) => member.call('premium.redeem', { receipt });
const down = () => Promise.reject(new Error('down'));

/** Ana has paid the store, and the backend has not heard of it yet. */
const afterPaying = async (overrides) => {
  const { world, ana, ben } = await couple(overrides);
  const store = world.standIns.appStore;
  const stateOf = async ({ id }) => {
    const { isPremium, premiumUntil } = await world.read(`users/${id}`);
    return { isPremium, premiumUntil };
  };
  const reviewedAt = async (instant) => {
    world.setTime(instant);
    await world.runJobs(['reviewPremium', 'reviewPremium']);
    return stateOf(ana);
  };
  return { world, ana, ben, store, receipt: store.buy(ana.id), stateOf, reviewedAt };
};

describe('a receipt', () => {
  it('grants Premium until the store’s date, and no longer when it is replayed', async () => {
    const { world, ana, receipt, stateOf } = await afterPaying();
    assert.deepEqual(await redeem(ana, receipt), PAID);
    world.setTime(END - 1);
    await redeem(ana, receipt);
    assert.deepEqual(await stateOf(ana), PAID);
    world.setTime(END);
    assert.equal((await redeem(ana, receipt)).isPremium, false);
  });

  it('grants nothing when it is forged, or another member’s before or after they use it', async () => {
    const { ana, ben, receipt, stateOf } = await afterPaying();
    await refused(redeem(ben, 'forged'), 'invalid', /doesn’t recognise/);
    await refused(redeem(ben, receipt), 'forbidden', /another Sevenish account/);
    await redeem(ana, receipt);
    await refused(redeem(ben, receipt), 'forbidden', /another Sevenish account/);
    assert.deepEqual([await stateOf(ana), await stateOf(ben)], [PAID, FREE]);
  });

  it('serves the first account to restore it when it was bought outside the app', async () => {
    const { ana, ben, store } = await afterPaying();
    const receipt = store.buy(null);
    assert.deepEqual(await redeem(ben, receipt), PAID);
    await refused(redeem(ana, receipt), 'forbidden');
  });

  it('is refused in plain words while the store is down, and taken afterwards', async ({
    mock,
  }) => {
    const { ana, store, receipt, stateOf } = await afterPaying();
    mock.method(store, 'verify', down, { times: 1 });
    await refused(redeem(ana, receipt), 'unavailable', /couldn’t reach the store/);
    assert.deepEqual(await stateOf(ana), FREE);
    assert.deepEqual(await redeem(ana, receipt), PAID);
  });

  it('is not taken on the app’s word when no receipt check was handed in', async () => {
    const { ana, receipt } = await afterPaying({ providers: { receiptCheck: undefined } });
    await refused(redeem(ana, receipt), 'unavailable', /not available/);
  });
});

describe('Premium', () => {
  it('follows a renewal and a refund that the app reports', async () => {
    const { ana, store, receipt } = await afterPaying();
    await redeem(ana, receipt);
    store.renew(receipt);
    assert.deepEqual(await redeem(ana, receipt), RENEWED);
    store.refund(receipt);
    assert.deepEqual(await redeem(ana, receipt), { isPremium: false, premiumUntil: START });
  });

  it('outlasts the refund of one purchase when there is another', async () => {
    const { ana, store, receipt } = await afterPaying();
    await redeem(ana, store.buy(ana.id));
    store.refund(receipt);
    assert.deepEqual(await redeem(ana, receipt), PAID);
  });

  it('is renewed without the app', async () => {
    const { ana, store, receipt, reviewedAt } = await afterPaying();
    await redeem(ana, receipt);
    store.renew(receipt);
    assert.deepEqual(await reviewedAt(END), RENEWED);
  });

  it('keeps a renewal that the app reports while the job waits for an older answer', async ({
    mock,
  }) => {
    const { ana, store, receipt, reviewedAt } = await afterPaying();
    await redeem(ana, receipt);
    const beforeRenewal = await store.verify(receipt);
    const answerLate = async () => {
      store.renew(receipt);
      await redeem(ana, receipt);
      return beforeRenewal;
    };
    mock.method(store, 'verify', answerLate, { times: 1 });
    assert.deepEqual(await reviewedAt(END), RENEWED);
  });

  it('ends within a day of a refund that the app keeps quiet about', async () => {
    const { ana, store, receipt, reviewedAt } = await afterPaying();
    await redeem(ana, receipt);
    store.refund(receipt);
    assert.deepEqual(await reviewedAt(START + DAY - 1), PAID);
    assert.deepEqual(await reviewedAt(START + DAY), { isPremium: false, premiumUntil: START });
  });

  it('lasts to its date and no longer while the store is down, and returns if it was renewed', async ({
    mock,
  }) => {
    const { ana, store, receipt, reviewedAt } = await afterPaying();
    await redeem(ana, receipt);
    store.renew(receipt);
    mock.method(store, 'verify', down);
    assert.deepEqual(await reviewedAt(END - 1), PAID);
    assert.deepEqual(await reviewedAt(END), { isPremium: false, premiumUntil: END });
    mock.restoreAll();
    assert.deepEqual(await reviewedAt(END + 1), RENEWED);
  });
});
