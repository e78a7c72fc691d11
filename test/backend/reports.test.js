import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { Timestamp } from 'firebase-admin/firestore';

import { refused } from '../support/refusals.js';
import {
  addModerator,
  block,
  inDays,
  namesFoundBy,
  openChat,
  report,
  suspend,
} from '../support/safetySteps.js';
import { everythingIn } from '../support/storage.js';
import { createWorld, START } from '../support/world.js';

const setScene = async () => {
  const world = createWorld();
  const ana = await world.member('Ana');
  const ben = await world.member('Ben', { messagePolicy: 'everyone' });
  const moderator = await addModerator(world);
  const view = (reportId) => moderator.call('moderation.report', { reportId });
  const decide = (reportId, outcome) =>
    moderator.call('moderation.decideReport', { reportId, outcome });
  return { world, ana, ben, moderator, view, decide };
};

describe('a report', () => {
  it('shows a moderator the profile, the last 20 messages and the earlier reports', async () => {
    const { world, ana, ben, view, decide } = await setScene();
    await decide(await report(ana, ben, { reason: 'fake' }), 'dismissed');
    await openChat(ana, ben);
    const said = Array.from({ length: 21 }, (_, index) => ({
      body: `Line ${index}`,
      sentAt: START + index,
      isFromReported: index % 2 === 1,
    }));
    for (const { body, sentAt, isFromReported } of said) {
      const [from, to] = isFromReported ? [ben, ana] : [ana, ben];
      await world.say(from, to, body, { sentAt: Timestamp.fromMillis(sentAt) });
    }
    await block(ben, ana);

    const shown = await view(
      await report(ana, ben, { reason: 'harassment', text: 'He won’t stop' }),
    );
    assert.deepEqual(
      [shown.person.displayName, shown.reporterName, shown.text],
      ['Ben', 'Ana', 'He won’t stop'],
    );
    assert.deepEqual(shown.messages, said.slice(1));
    assert.deepEqual(
      shown.otherReports.map(({ reason, status }) => [reason, status]),
      [['fake', 'dismissed']],
    );
    assert.doesNotMatch(JSON.stringify(shown), /@example|1996-05-14|"lat"|lastActiveAt/);
  });

  it('changes nothing that the reported person could notice', async () => {
    const { world, ana, ben } = await setScene();
    const before = await everythingIn(world);
    await report(ana, ben);
    const after = Object.entries(await everythingIn(world)).filter(
      ([path]) => !/^(reports|counters)\//.test(path),
    );
    assert.deepEqual(Object.fromEntries(after), before);
    assert.deepEqual(world.pushesTo(ben), []);
  });

  it('can block as well, and is filed once when it is sent twice', async () => {
    const { world, ana, ben } = await setScene();
    const requestId = await report(ana, ben, { alsoBlock: true });
    await report(ana, ben, { alsoBlock: true, requestId });
    assert.deepEqual(
      (await world.readAll('counters')).map(({ count }) => count),
      [1],
    );
    assert.deepEqual(await namesFoundBy(ben), []);
  });

  it('can be about someone who is blocked or suspended, but not about oneself', async () => {
    const { ana, ben, moderator, view } = await setScene();
    await block(ana, ben);
    await suspend(moderator, ben);
    assert.equal((await view(await report(ana, ben))).isSuspended, true);
    await refused(report(ana, ana), 'gone');
  });

  it('is one of at most 20 in a day, after which a block still works', async () => {
    const { world, ana, ben } = await setScene();
    for (let filed = 0; filed < 20; filed += 1) await report(ana, ben);
    await refused(report(ana, ben), 'wait', /24 hours/);
    await block(ana, ben);
    world.setTime(inDays(1));
    await report(ana, ben);
  });

  for (const [outcome, status, isSuspended] of [
    ['dismissed', 'dismissed', false],
    ['actioned', 'actioned', false],
    ['suspended', 'actioned', true],
  ]) {
    it(`leaves the queue for good with the outcome "${outcome}"`, async () => {
      const { ana, ben, moderator, view, decide } = await setScene();
      const reportId = await report(ana, ben);
      await decide(reportId, outcome);
      await refused(decide(reportId, 'suspended'), 'conflict', /already been decided/);
      const shown = await view(reportId);
      assert.deepEqual([shown.status, shown.isSuspended], [status, isSuspended]);
      assert.equal((await moderator.call('moderation.counts')).reports, 0);
    });
  }
});
