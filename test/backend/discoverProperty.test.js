import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { DAY, HOUR, MINUTE } from '@sevenish/domain/durations';
import { homeGrid } from '@sevenish/domain/geo';
import fc from 'fast-check';

import { bruteForceSearch } from '../support/bruteForceSearch.js';
import { allCardsFor, skip } from '../support/discover.js';
import { indexFaults } from '../support/discoverIndex.js';
import { createWorld, START } from '../support/world.js';

const MEMBERS = 12;
const SETTINGS = { regionLimits: { entries: 2, changes: 2 } };
const KINDS = ['coffee', 'walk', 'dessert'];
const GENDERS = ['woman', 'man', 'nonbinary'];

const mostly = (usual, other) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, { arbitrary: other, weight: 1 });
const within = (cells) => fc.integer({ min: 0 - cells, max: cells });

// A third live in one cell, and a third so close that distances tie across the edges of regions.
const home = fc
  .oneof(...[0, 2, 40].map((cells) => fc.record({ row: within(cells), column: within(cells) })))
  .map(homeGrid.centreOf);
const someone = fc.nat(MEMBERS - 1);

const action = (name, input = fc.constant({})) => fc.record({ name: fc.constant(name), input });
const change = fc.tuple(
  someone,
  fc.oneof(
    { arbitrary: action('profile.setPosition', home), weight: 4 },
    { arbitrary: action('skip', fc.array(someone, { minLength: 3, maxLength: 5 })), weight: 3 },
    { arbitrary: action('profile.markActive'), weight: 2 },
    action('profile.tickPlans', fc.record({ templateIds: fc.subarray(KINDS) })),
    action(
      'profile.savePrivacy',
      fc.record({ messagePolicy: fc.constant('everyone'), visible: fc.boolean() }),
    ),
    action(
      'profile.savePreferences',
      fc.record({
        gender: fc.constantFrom(null, ...GENDERS),
        seeking: fc.subarray(GENDERS),
        minAge: mostly(null, fc.constant(25)),
        maxAge: mostly(null, fc.constant(28)),
        usualTimes: fc.constant([]),
      }),
    ),
    ...['block', 'invite', 'beDeclined'].map((name) => action(name, someone)),
    action('writeOwnPlan'),
    action('wait', fc.constantFrom(12 * HOUR, 3 * DAY, 30 * DAY)),
    action('account.delete', fc.constant({ confirmation: 'DELETE' })),
  ),
);
const filters = fc.record({
  radiusKm: fc.constantFrom(1, 10, 50),
  planKind: mostly(null, fc.constantFrom('custom', ...KINDS)),
});
const perMember = (arbitrary) => fc.array(arbitrary, { minLength: MEMBERS, maxLength: MEMBERS });

const stepsOf = (world, members, member) => {
  const invite = (other) =>
    world.invite(member, members[other], { slots: [world.clock.now() + 2 * DAY] });
  return {
    invite,
    beDeclined: async (other) => members[other].call('invitations.decline', await invite(other)),
    skip: async (others) => {
      for (const other of others) {
        world.setTime(world.clock.now() + MINUTE);
        await skip(world, member, members[other]);
      }
    },
    block: (other) => member.call('safety.block', { personId: members[other].id }),
    wait: async (time) => world.setTime(world.clock.now() + time),
    writeOwnPlan: async () => {
      const plan = { planId: randomUUID(), title: 'Kayaking', description: '' };
      await member.call('premium.redeem', { receipt: world.standIns.appStore.buy(member.id) });
      await member.call('profile.saveCustomPlan', plan);
    },
  };
};

const ignoreRefusal = (error) => {
  if (!error.details?.reason) throw error;
};

const agreesAfter = async (homes, changes, searches) => {
  const world = createWorld({ settings: SETTINGS });
  const members = [];
  for (const [place, point] of homes.entries()) {
    const details = {
      home: point,
      gender: GENDERS[place % 3],
      birthDate: `${1994 + place}-01-20`,
      lastActiveAt: START - (place % 4) * HOUR,
    };
    members.push(await world.member(`Number ${place}`, details));
  }

  for (const [who, { name, input }] of changes) {
    world.setTime(world.clock.now() + 10 * MINUTE);
    const step = stepsOf(world, members, members[who])[name];
    await (step ? step(input) : members[who].call(name, input)).catch(ignoreRefusal);
  }

  const expectedFor = await bruteForceSearch(world);
  const compare = async (viewer, place) => {
    const cards = await allCardsFor(viewer, searches[place]).catch(ignoreRefusal);
    assert.deepEqual(
      cards?.map(({ displayName }) => displayName),
      expectedFor(viewer.id, searches[place]),
    );
  };
  await Promise.all(members.map(compare));
  assert.deepEqual(await indexFaults(world), []);
  return (await world.read('discoverIndex/directory')).regions;
};

describe('Discover against a brute-force search', () => {
  it('gives every member the same people in the same order, after any changes', async () => {
    const regions = [];
    const changes = fc.array(change, { minLength: 20, maxLength: 30 });
    await fc.assert(
      fc.asyncProperty(perMember(home), changes, perMember(filters), async (...history) => {
        regions.push(...(await agreesAfter(...history)));
      }),
      { seed: 7, numRuns: Number(process.env.DISCOVER_RUNS ?? 3), endOnFailure: true },
    );

    const isSplitBy = (side) => new Set(regions.map((region) => `${region[side]}`)).size > 1;
    assert.ok(['row', 'column', 'lot'].every(isSplitBy), 'The runs must split along every side.');
  });
});
