import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import counters from '@sevenish/backend/app/models/counters.js';
import { DAY, HOUR, MINUTE } from '@sevenish/domain/durations';

import { addModerator, inDays, suspend } from '../support/safetySteps.js';
import { failSteps, hushFaults } from '../support/stepFailures.js';
import { createWorld, START } from '../support/world.js';

const countsAfter = async (world, time) => {
  world.setTime(START + time);
  await world.runJobs(['removeExpiredRecords']);
  const kept = await Promise.all(['codes', 'counters', 'notifications'].map(world.readAll));
  return kept.map(({ length }) => length);
};

describe('housekeeping', () => {
  it('removes codes, counters and notifications when their time is up, and no sooner', async () => {
    const world = createWorld();
    await world.callFunction('requestCode', { phoneOrEmail: 'new@example.com' });
    await world.invite(await world.member('Ana'), await world.member('Ben'), {
      slots: [inDays(1)],
    });

    assert.deepEqual(await countsAfter(world, HOUR - 1), [1, 5, 1]);
    assert.deepEqual(await countsAfter(world, HOUR), [1, 3, 1]);
    assert.deepEqual(await countsAfter(world, DAY - 1), [1, 3, 1]);
    assert.deepEqual(await countsAfter(world, DAY), [0, 0, 1]);
    assert.deepEqual(await countsAfter(world, 30 * DAY - 1), [0, 0, 1]);
    assert.deepEqual(await countsAfter(world, 30 * DAY), [0, 0, 0]);
  });

  it('removes more than one transaction’s worth in a run', async () => {
    const world = createWorld();
    await world.transact((inside) => {
      for (let index = 0; index < 201; index += 1)
        counters.save(inside, { id: `old${index}`, dueAt: START });
    });
    assert.deepEqual(await countsAfter(world, 0), [0, 0, 0]);
  });

  it('finishes a suspension whose process died', async (test) => {
    const world = createWorld();
    const [ana, moderator] = [await world.member('Ana'), await addModerator(world)];
    const { meetingId } = await world.confirm(ana, await world.member('Ben'), {
      startsAt: inDays(1),
    });
    const status = async () => (await world.read(`meetings/${meetingId}`)).status;

    hushFaults(test);
    failSteps(test, world, (step) => step > 0 && world.clock.now() === START);
    await suspend(moderator, ana);
    assert.equal(await status(), 'confirmed');
    world.setTime(START + 5 * MINUTE);
    await world.runJobs(['finishChores']);
    assert.equal(await status(), 'cancelled');
  });
});
