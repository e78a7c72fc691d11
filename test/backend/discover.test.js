import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { RegionEntry } from '@sevenish/backend/app/models/regionEntry.js';
import regions from '@sevenish/backend/app/models/regions.js';
import { DAY, HOUR } from '@sevenish/domain/durations';

import { namesSeenBy, searchAs } from '../support/discover.js';
import { kmOut, PICTURE } from '../support/people.js';
import { refused } from '../support/refusals.js';
import { createWorld, START } from '../support/world.js';

const PREMIUM_ENDS = START + 30 * DAY;

describe('whom Discover shows', () => {
  it('puts the nearest first, then the most recently active, then the lower id', async () => {
    const world = createWorld();
    const ana = await world.member('Ana');
    await world.member('Far', { km: 8 });
    await world.member('Away', { km: 2, lastActiveAt: START - HOUR });
    const twins = [await world.member('Tim', { km: 2 }), await world.member('Tom', { km: -2 })];
    await world.member('Near', { km: 1.5, lastActiveAt: START - DAY });

    const byId = twins.sort((a, b) => (a.id < b.id ? -1 : 1)).map(({ name }) => name);
    assert.deepEqual(await namesSeenBy(ana), ['Near', ...byId, 'Away', 'Far']);
  });

  it('leaves out the hidden, suspended, deleted and blocked, and those with no photo or plan', async () => {
    const world = createWorld();
    const ana = await world.member('Ana', { role: 'moderator' });
    const [suspended, deleted, blocked, blocker] = await Promise.all([
      ...['Suspended', 'Deleted', 'Blocked', 'Blocker', 'Shown'].map((name) => world.member(name)),
      world.member('Hidden', { visible: false }),
      world.member('Unseen', { pictures: [{ file: PICTURE, status: 'pending' }] }),
      world.member('Planless', { templateIds: [] }),
    ]);
    await ana.call('moderation.suspend', { personId: suspended.id, reason: 'fake' });
    await deleted.call('account.delete', { confirmation: 'DELETE' });
    await ana.call('safety.block', { personId: blocked.id });
    await blocker.call('safety.block', { personId: ana.id });

    assert.deepEqual(await namesSeenBy(ana), ['Shown']);
  });

  it('believes a listing over an index that has fallen behind it', async () => {
    const world = createWorld();
    const ana = await world.member('Ana');
    const changes = [
      { visible: false },
      { lat: 42.3 },
      { plans: [{ kind: 'walk' }] },
      { minAge: 60 },
    ];
    for (const change of changes) {
      const { id } = await world.member('Changed');
      await world.firestore.doc(`listings/${id}`).update(change);
    }
    await world.member('Ben', { km: 3 });

    assert.deepEqual(await namesSeenBy(ana, { planKind: 'coffee' }), ['Ben']);
  });

  it('shows someone once, even when a move lets the search find them in two places', async () => {
    const world = createWorld();
    const ana = await world.member('Ana');
    const { id } = await world.member('Ben', { km: 3 });
    const listing = { ...(await world.read(`listings/${id}`)), id };
    const entries = [listing, { ...listing, ...kmOut(1) }].map(RegionEntry.of);
    await world.transact((inside) => regions.save(inside, 'r', RegionEntry.pack(entries)));

    assert.deepEqual(await namesSeenBy(ana), ['Ben']);
  });

  it('hides two people from each other until their invitation expires', async () => {
    const world = createWorld();
    const [ana, ben] = [await world.member('Ana'), await world.member('Ben')];
    const seen = async () => [await namesSeenBy(ana), await namesSeenBy(ben)];
    await world.invite(ana, ben, { slots: [START + DAY] });

    world.setTime(START + DAY - 1);
    assert.deepEqual(await seen(), [[], []]);
    world.setTime(START + DAY);
    assert.deepEqual(await seen(), [['Ben'], ['Ana']]);
  });

  it('hides someone who declined, for 7 days and only from the person declined', async () => {
    const world = createWorld();
    const [ana, ben] = [await world.member('Ana'), await world.member('Ben')];
    await ben.call('invitations.decline', await world.invite(ana, ben, { slots: [START + DAY] }));

    assert.deepEqual(await namesSeenBy(ben), ['Ana']);
    world.setTime(START + 7 * DAY - 1);
    assert.deepEqual(await namesSeenBy(ana), []);
    world.setTime(START + 7 * DAY);
    assert.deepEqual(await namesSeenBy(ana), ['Ben']);
  });

  it('stops at 50 km with Premium, and at 10 km from the moment that it ends', async () => {
    const world = createWorld();
    const ana = await world.member('Ana', { isPremium: true });
    await Promise.all([3, 10, 10.5, 50, 50.5].map((km) => world.member(`At ${km}`, { km })));
    const reach = async (radiusKm) => {
      const page = await searchAs(ana, { radiusKm });
      return [page.radiusKm, page.cards.at(-1).displayName];
    };

    world.setTime(PREMIUM_ENDS - 1);
    assert.deepEqual(await reach(500), [50, 'At 50']);
    assert.deepEqual(await reach(9), [9, 'At 3']);
    world.setTime(PREMIUM_ENDS);
    assert.deepEqual(await reach(20), [10, 'At 10']);
    await refused(searchAs(ana, { radiusKm: 2.5 }), 'invalid');
  });

  it('filters by plan, and counts a custom plan only while its owner has Premium', async () => {
    const world = createWorld();
    const ana = await world.member('Ana');
    await world.member('Ben', { km: 1, templateIds: ['coffee', 'dessert'] });
    const authors = [
      await world.member('Cleo', { km: 2, isPremium: true }),
      await world.member('Dev', { km: 3, isPremium: true, templateIds: [] }),
    ];
    for (const author of authors) {
      const plan = { planId: randomUUID(), title: 'Kayaking', description: '' };
      await author.call('profile.saveCustomPlan', plan);
    }

    assert.deepEqual(await namesSeenBy(ana, { planKind: 'dessert' }), ['Ben']);
    assert.deepEqual(await namesSeenBy(ana, { planKind: 'custom' }), ['Cleo', 'Dev']);
    world.setTime(PREMIUM_ENDS);
    assert.deepEqual(await namesSeenBy(ana, { planKind: 'custom' }), []);
    assert.deepEqual(
      (await searchAs(ana)).cards.map(({ plans }) => plans.map(({ title }) => title)),
      [['Coffee', 'Dessert'], ['Coffee']],
    );
  });

  it('applies gender and age preferences both ways', async () => {
    const world = createWorld();
    const wishes = { gender: 'woman', seeking: ['man'], minAge: 28, maxAge: 35 };
    const man = (name, details) => world.member(name, { gender: 'man', ...details });
    const [ana] = await Promise.all([
      world.member('Ana, 30', wishes),
      man('28 today', { km: 1, birthDate: '1999-01-11', seeking: ['woman'], maxAge: 30 }),
      man('36 tomorrow', { km: 2, birthDate: '1991-01-12', minAge: 30 }),
      man('28 tomorrow', { km: 3, birthDate: '1999-01-12' }),
      man('Seeks men', { seeking: ['man', 'nonbinary'] }),
      man('Seeks older', { minAge: 31 }),
      man('Seeks younger', { maxAge: 29 }),
      world.member('A woman', { gender: 'woman' }),
      world.member('Did not say'),
    ]);

    assert.deepEqual(await namesSeenBy(ana), ['28 today', '36 tomorrow']);
    world.setTime(START + DAY);
    assert.deepEqual(await namesSeenBy(ana), ['28 today', '28 tomorrow']);
  });
});

describe('a person’s card', () => {
  it('holds the public fields, the approved photos and nothing else', async () => {
    const world = createWorld();
    const ana = await world.member('Ana');
    const ben = await world.member('Ben', {
      km: 2.5,
      bio: 'Hello',
      gender: 'man',
      maxAge: 40,
      messagePolicy: 'everyone',
      pictures: ['pending', 'approved', 'rejected'].map((status) => ({ file: PICTURE, status })),
    });
    const { getUrl } = world.context().mediaStore;
    const card = {
      id: ben.id,
      displayName: 'Ben',
      age: 30,
      distanceKm: 3,
      bio: 'Hello',
      interests: ['Books'],
      plans: [{ id: 'coffee', kind: 'coffee', title: 'Coffee' }],
      takesMessages: true,
      photoUrls: [await getUrl(ben.photos[1].storageKey)],
      avatarUrl: await getUrl(ben.photos[1].smallKey),
    };

    assert.deepEqual(await ana.call('discover.people', { personIds: [ben.id] }), [card]);
    assert.deepEqual(await searchAs(ana), {
      cards: [{ ...card, wasSkipped: false }],
      hasMore: false,
      radiusKm: 10,
    });
  });

  it('stays, once they hide, only for those who know them and are not blocked', async () => {
    const world = createWorld();
    const ben = await world.member('Ben', { messagePolicy: 'everyone' });
    const viewers = await Promise.all(
      ['Invited', 'Chatting', 'Blocked', 'Stranger'].map((name) => world.member(name)),
    );
    const [invited, chatting, blocked] = viewers;
    for (const guest of [invited, blocked])
      await world.invite(ben, guest, { slots: [START + DAY] });
    await chatting.call('chats.open', { personId: ben.id });
    await ben.call('safety.block', { personId: blocked.id });
    const cardCounts = async () => {
      const personIds = [ben.id, randomUUID()];
      const answers = viewers.map((viewer) => viewer.call('discover.people', { personIds }));
      return (await Promise.all(answers)).map(({ length }) => length);
    };

    assert.deepEqual(await cardCounts(), [1, 1, 0, 1]);
    await ben.call('profile.savePrivacy', { messagePolicy: 'everyone', visible: false });
    assert.deepEqual(await cardCounts(), [1, 1, 0, 0]);
  });
});
