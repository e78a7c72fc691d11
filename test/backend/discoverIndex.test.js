import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { RegionEntry } from '@sevenish/backend/app/models/regionEntry.js';
import regions from '@sevenish/backend/app/models/regions.js';
import {
  purgeFromIndex,
  REGION_LIMITS,
  updateIndex,
} from '@sevenish/backend/app/services/indexUpkeep.js';
import { HOUR, MINUTE } from '@sevenish/domain/durations';

import { namesSeenBy } from '../support/discover.js';
import { indexFaults } from '../support/discoverIndex.js';
import { kmOut } from '../support/people.js';
import { createWorld, START } from '../support/world.js';

/** By Firestore's own rules for the size of a stored value. */
const bytesOf = (value) => {
  if (value === null) return 1;
  if (typeof value === 'number') return 8;
  if (typeof value === 'string') return value.length + 1;
  if (Buffer.isBuffer(value)) return value.length;
  const parts = Array.isArray(value) ? value : Object.entries(value).flat();
  return parts.reduce((sum, part) => sum + bytesOf(part), 0);
};

const regionCount = async (world) => (await regions.list(world.context())).length;

describe('the upkeep of the Discover index', () => {
  it('keeps a full region under 256 KB with three times its changes, then splits even one cell', async () => {
    const world = createWorld();
    const listing = await world.read(`listings/${(await world.member('Ana')).id}`);
    const neighbours = (length) =>
      Array.from({ length }, () => RegionEntry.of({ ...listing, id: randomUUID() }));
    const join = (entries) =>
      world.transact((inside) =>
        updateIndex(
          inside,
          entries.map((to) => ({ to })),
        ),
      );
    const largest = async () => Math.max(...(await world.readAll('discoverIndex')).map(bytesOf));

    const crowd = neighbours(REGION_LIMITS.entries);
    const restless = crowd.slice(0, 3 * REGION_LIMITS.changes);
    await world.transact((inside) => regions.save(inside, 'r', RegionEntry.pack(crowd)));
    // Leaving and coming back is the largest change. Here no packing follows, as if each were late.
    for (const side of ['from', 'to']) {
      const moves = restless.map((entry) => ({ [side]: entry }));
      await world.transact((inside) => updateIndex({ ...inside, afterCommit: () => {} }, moves));
    }
    assert.ok((await largest()) < 256_000);

    await join(neighbours(1));
    assert.equal(await regionCount(world), 2);
    assert.ok((await largest()) < 120_000);
  });

  it('loses nothing when 50 members of one region change at once, and it splits meanwhile', async () => {
    const world = createWorld({ settings: { regionLimits: { entries: 30, changes: 75 } } });
    const members = [];
    while (members.length < 50) members.push(await world.member('Ana'));
    assert.equal(await regionCount(world), 1);

    world.setTime(START + HOUR);
    const changes = [
      ['profile.markActive'],
      ['profile.setPosition', kmOut(4)],
      ['profile.tickPlans', { templateIds: ['walk'] }],
      ['profile.setPosition', kmOut(-4)],
      ['profile.savePrivacy', { messagePolicy: 'everyone', visible: false }],
    ];
    await Promise.all(members.map(({ call }, place) => call(...changes[place % changes.length])));

    assert.deepEqual(await indexFaults(world), []);
    assert.ok((await regionCount(world)) > 1);
  });

  it('writes activity at most every 15 minutes', async () => {
    const world = createWorld();
    const ana = await world.member('Ana');
    const ben = await world.member('Ben');
    await world.member('Cleo', { lastActiveAt: START + 1 });
    const paths = [`profiles/${ben.id}`, `listings/${ben.id}`, 'discoverIndex/r'];
    const stored = () => Promise.all(paths.map(world.read));
    const before = await stored();

    world.setTime(START + 15 * MINUTE - 1);
    await ben.call('profile.markActive');
    assert.deepEqual(await stored(), before);

    world.setTime(START + 15 * MINUTE);
    await ben.call('profile.markActive');
    assert.deepEqual(await namesSeenBy(ana), ['Ben', 'Cleo']);
  });

  it('leaves the index alone when only a bio changes', async () => {
    const world = createWorld();
    const ana = await world.member('Ana');
    await ana.call('profile.saveAbout', { displayName: 'Ana', bio: 'New', interests: ['Art'] });
    assert.equal((await world.read('discoverIndex/r')).changeCount, 1);
  });

  it('purges every byte of a leaver, also from a region that they had moved out of', async () => {
    const world = createWorld({ settings: { regionLimits: { entries: 3, changes: 4 } } });
    const ana = await world.member('Ana');
    for (const km of [1, 8, 9]) await world.member('Ben', { km });
    await ana.call('profile.setPosition', kmOut(9));
    await ana.call('profile.savePrivacy', { messagePolicy: 'everyone', visible: false });
    const traces = async () =>
      (await world.readAll('discoverIndex')).filter(
        ({ packed, ...rest }) =>
          packed?.includes(ana.id.replaceAll('-', ''), 'hex') ||
          JSON.stringify(rest).includes(ana.id),
      ).length;

    assert.equal(await traces(), 2);
    await purgeFromIndex(world.context(), ana.id);
    assert.equal(await traces(), 0);
    assert.deepEqual(await indexFaults(world), []);
  });
});
