import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { DAY, HOUR } from '@sevenish/domain/durations';

import { couple, FRIDAY } from './couple.js';
import { START } from '../support/world.js';

const A_FULL_PAGE = 200;

const runTwiceAt = async (world, instant, job) => {
  world.setTime(instant);
  await world.runJobs([job, job]);
};

const valuesOf = async (world, collection, field) => [
  ...new Set((await world.readAll(collection)).map((record) => record[field])),
];

/** Makes a collection of one record longer than a page. */
const fillWithCopies = async (world, collection) => {
  const [{ id: _, ...record }] = await world.readAll(collection);
  const batch = world.firestore.batch();
  for (let copies = 0; copies < A_FULL_PAGE; copies += 1)
    batch.set(world.firestore.doc(`${collection}/${randomUUID()}`), record);
  await batch.commit();
};

describe('the invitations’ job', () => {
  it('expires an invitation at its last slot, and leaves an answered one alone', async () => {
    const { world, ana, ben } = await couple();
    await world.agree(ana, ben, { startsAt: FRIDAY });
    await world.invite(ana, ben, { slots: [FRIDAY] });
    const statusesAt = async (instant) => {
      await runTwiceAt(world, instant, 'expireInvitations');
      return (await valuesOf(world, 'invitations', 'status')).sort();
    };
    assert.deepEqual(await statusesAt(FRIDAY - 1), ['accepted', 'pending']);
    assert.deepEqual(await statusesAt(FRIDAY), ['accepted', 'expired']);
  });
});

describe('the meetings’ job', () => {
  for (const { reached, kind, sentAt, open, closed } of [
    {
      reached: 'confirm',
      kind: 'reminder',
      sentAt: FRIDAY - 3 * HOUR,
      open: 'confirmed',
      closed: 'done',
    },
    {
      reached: 'agree',
      kind: 'nudge',
      sentAt: FRIDAY - DAY,
      open: 'negotiating',
      closed: 'cancelled',
    },
  ]) {
    it(`sends both one ${kind} for a ${open} meeting, and closes it as ${closed}`, async () => {
      const { world, ana, ben, news } = await couple();
      await world[reached](ana, ben, { startsAt: FRIDAY });
      const outcomeAt = async (instant) => {
        world.standIns.pushes.clear();
        await runTwiceAt(world, instant, 'advanceMeetings');
        return [...(await valuesOf(world, 'meetings', 'status')), news(ana), news(ben)];
      };
      assert.deepEqual(await outcomeAt(sentAt - 1), [open, [], []]);
      assert.deepEqual(await outcomeAt(sentAt), [open, [kind], [kind]]);
      assert.deepEqual(await outcomeAt(FRIDAY + 3 * HOUR - 1), [open, [], []]);
      assert.deepEqual(await outcomeAt(FRIDAY + 3 * HOUR), [closed, [], []]);
    });
  }

  it('lets no damaged record hold up the others, and still reports it', async () => {
    const { world, ana, ben } = await couple();
    const { meetingId } = await world.confirm(ana, ben, { startsAt: FRIDAY });
    await world.firestore
      .doc('meetings/damaged')
      .set({ status: 'confirmed', startsAt: FRIDAY + 4 * HOUR, dueAt: START });
    world.setTime(FRIDAY + 3 * HOUR);
    await assert.rejects(world.runJobs(['advanceMeetings']));
    assert.equal((await world.read(`meetings/${meetingId}`)).status, 'done');
  });
});

describe('one run of a job', { concurrency: true }, () => {
  for (const [job, collection, begin] of [
    [
      'expireInvitations',
      'invitations',
      ({ world, ana, ben }) => world.invite(ana, ben, { slots: [FRIDAY] }),
    ],
    [
      'advanceMeetings',
      'meetings',
      ({ world, ana, ben }) => world.agree(ana, ben, { startsAt: FRIDAY }),
    ],
  ]) {
    it(`ends more ${collection} than fit a page`, async () => {
      const people = await couple();
      const { world } = people;
      await begin(people);
      await fillWithCopies(world, collection);
      world.setTime(FRIDAY + DAY);
      await world.runJobs([job]);
      assert.deepEqual(await valuesOf(world, collection, 'dueAt'), [null]);
    });
  }

  it('asks the store about more receipts than fit a page', async ({ mock }) => {
    const { world } = await couple();
    const verify = mock.method(world.standIns.appStore, 'verify');
    await world.firestore
      .collection('receipts')
      .add({ userId: randomUUID(), receipt: 'paid', dueAt: START });
    await fillWithCopies(world, 'receipts');
    await world.runJobs(['reviewPremium']);
    assert.equal(verify.mock.callCount(), A_FULL_PAGE + 1);
  });
});
