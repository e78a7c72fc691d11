import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY, HOUR } from '@sevenish/domain/durations';

import { allCardsFor, searchAs, skip } from '../support/discover.js';
import { createWorld, START } from '../support/world.js';

/** A viewer, and others who each live half a kilometre further away. */
const inARow = async (names, overrides) => {
  const world = createWorld(overrides);
  const ana = await world.member('Ana', { isPremium: true });
  const others = [];
  for (const name of names) others.push(await world.member(name, { km: others.length / 2 }));
  return { world, ana, others };
};

const queueOf = async (viewer) =>
  (await allCardsFor(viewer)).map(({ displayName, wasSkipped }) =>
    wasSkipped ? `${displayName} again` : displayName,
  );

describe('skipping and paging in Discover', () => {
  it('shows skipped people after everyone else, oldest skip first', async () => {
    const { world, ana, others } = await inARow(['Ben', 'Cleo', 'Dev', 'Elif']);
    const [ben, cleo, dev] = others;
    await skip(world, ana, ben, START - HOUR);
    await skip(world, ana, cleo, START - 3 * HOUR);
    await skip(world, ana, dev, START - 2 * HOUR);
    assert.deepEqual(await queueOf(ana), ['Elif', 'Cleo again', 'Dev again', 'Ben again']);

    await dev.call('safety.block', { personId: ana.id });
    assert.deepEqual(await queueOf(ana), ['Elif', 'Cleo again', 'Ben again']);
  });

  it('gives a skipped person their place back after exactly 24 hours', async () => {
    const { world, ana, others } = await inARow(['Ben', 'Cleo']);
    await skip(world, ana, others[0]);

    world.setTime(START + DAY - 1);
    assert.deepEqual(await queueOf(ana), ['Cleo', 'Ben again']);
    world.setTime(START + DAY);
    assert.deepEqual(await queueOf(ana), ['Ben', 'Cleo']);
  });

  it('never repeats or drops anyone, though people move between one page and the next', async () => {
    const names = Array.from({ length: 43 }, (_, place) => `Number ${place}`);
    const settings = { regionLimits: { entries: 8, changes: 10 } };
    const { world, ana, others } = await inARow(names, { settings });
    const moveTo = async (mover, { id }) => {
      const { lat, lng } = await world.read(`profiles/${id}`);
      await mover.call('profile.setPosition', { lat, lng });
    };

    // As the app does: it asks again while it still holds three cards, having skipped the rest.
    const shown = [];
    const turnPage = async () => {
      const { cards } = await searchAs(ana, { except: shown.slice(-3).map(({ id }) => id) });
      const fresh = cards.filter(({ wasSkipped }) => !wasSkipped);
      for (const card of [...shown.slice(-3), ...fresh].slice(0, -3)) await skip(world, ana, card);
      shown.push(...fresh);
      return fresh.length;
    };

    assert.equal(await turnPage(), 20);
    await moveTo(others[0], others[30]);
    await moveTo(others[42], ana);
    assert.deepEqual([await turnPage(), await turnPage()], [20, 3]);
    assert.deepEqual(
      shown.map(({ displayName }) => displayName),
      [...names.slice(0, 20), names[42], ...names.slice(20, 42)],
    );
  });

  it('clears away skips that have run out, and keeps the rest', async () => {
    const { world, ana, others } = await inARow(['Ben', 'Cleo']);
    const [ben, cleo] = others;
    await skip(world, ana, ben, START - DAY);
    await skip(world, ana, cleo, START - DAY + 1);
    await skip(world, ben, ana, START - DAY);

    await world.runJobs(['removeOldSkips']);
    assert.deepEqual(await world.readAll('skips'), [
      { id: ana.id, people: { [cleo.id]: START - DAY + 1 }, skippedUserId: cleo.id },
    ]);
  });
});
