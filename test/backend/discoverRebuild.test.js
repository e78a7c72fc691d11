import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';

import { RegionEntry } from '@sevenish/backend/app/models/regionEntry.js';
import regions from '@sevenish/backend/app/models/regions.js';

import { namesSeenBy } from '../support/discover.js';
import { indexFaults } from '../support/discoverIndex.js';
import { kmOut } from '../support/people.js';
import { createWorld } from '../support/world.js';

const NAMES = ['Ana', 'Ben', 'Cleo', 'Dev', 'Elif', 'Femi', 'Gus'];

describe('rebuilding the Discover index', () => {
  const world = createWorld({ settings: { regionLimits: { entries: 4, changes: 7 } } });
  const members = [];
  before(async () => {
    for (const name of NAMES) members.push(await world.member(name, { km: members.length }));
  });

  const document = (id) => world.firestore.doc(`discoverIndex/${id}`);
  const rebuild = () => world.runJobs(['rebuildDiscoverIndex']);
  const listAs = (damaged) => document('directory').set({ regions: damaged });
  const fillWith = async ({ id }, alter) => {
    const entries = (await world.readAll('listings')).flatMap(alter).map(RegionEntry.of);
    await document(id).set({ packed: RegionEntry.pack(entries) });
  };

  const DAMAGE = {
    'a lost region': ([{ id }]) => document(id).delete(),
    'entries that are out of date': ([one]) => fillWith(one, (own) => ({ ...own, minAge: 99 })),
    'entries of nobody': ([one]) => fillWith(one, (own) => ({ ...own, id: randomUUID() })),
    'entries twice, and in the wrong region': ([one]) => fillWith(one, (own) => [own, own]),
    'entries off the map': ([one]) => fillWith(one, (own) => ({ ...own, lat: 0 })),
    'bytes cut short': ([{ id }]) => document(id).update({ packed: Buffer.alloc(50, 7) }),
    'changes that are no entries': ([{ id }]) => document(id).update({ changes: { a: 'b' } }),
    'a region that is not listed': () => fillWith({ id: 'r0101' }, (own) => own),
    'a lost directory': () => document('directory').delete(),
    'a directory with a hole': (all) => listAs(all.slice(1)),
    'a directory with one id twice': (all) => listAs(all.map((one) => ({ ...one, id: 'r0' }))),
    'a directory that is no list': () => listAs('regions'),
  };

  for (const [name, damage] of Object.entries(DAMAGE)) {
    it(`repairs ${name}`, async () => {
      await damage(await regions.list(world.context()));
      assert.notDeepEqual(await indexFaults(world).catch((unreadable) => [unreadable]), []);

      await rebuild();
      assert.deepEqual(await indexFaults(world), []);
      assert.deepEqual(await namesSeenBy(members[0]), NAMES.slice(1));
    });
  }

  it('undoes no change that members make while it runs', async () => {
    await DAMAGE['a lost region'](await regions.list(world.context()));
    const moveInTurn = async () => {
      for (const { call } of members) await call('profile.setPosition', kmOut(9));
    };
    await Promise.all([rebuild(), moveInTurn()]);
    assert.deepEqual(await indexFaults(world), []);
  });
});
