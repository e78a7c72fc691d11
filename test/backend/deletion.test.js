import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { describe, it } from 'node:test';

import { MINUTE } from '@sevenish/domain/durations';

import { ANA, liveFullLife } from '../support/fullLife.js';
import { kmOut, PICTURE } from '../support/people.js';
import { refused } from '../support/refusals.js';
import { leave, lift, namesFoundBy, outcomeOf, suspend, within } from '../support/safetySteps.js';
import { failSteps, hushFaults } from '../support/stepFailures.js';
import { copierOf, everythingIn } from '../support/storage.js';

const life = await liveFullLife();
const { ana, ben, rex, moderator, date } = life;
const copy = await copierOf(life.world);

const filesIn = (world) => readdirSync(world.standIns.mediaFolder);
const filesOfOthers = (await life.world.readAll('photos'))
  .filter(({ userId }) => userId !== ana.id)
  .flatMap(({ storageKey, smallKey }) => [storageKey, smallKey]);

const { seeking: _, ...ownAlone } = ANA.profile;
const SECRETS = [
  ana.id,
  ANA.name,
  '"woman"',
  ...Object.values({ ...ownAlone, ...ANA.words }).flat(),
  String(kmOut(3).lat),
  // As the Discover index packs them.
  ...[ana.id, ANA.profile.birthDate].map((text) => text.replaceAll('-', '')),
];

const bytesAsHex = (_key, value) =>
  value?.type === 'Buffer' ? Buffer.from(value.data).toString('hex') : value;

/** Everything of Ana's that a search of Firestore, Auth and the MediaStore finds, and where. */
const tracesIn = async (world) => {
  const places = { ...(await everythingIn(world)), auth: (await world.auth.listUsers()).users };
  return [
    ...Object.entries(places).flatMap(([place, data]) => {
      const text = place + JSON.stringify(data, bytesAsHex);
      return SECRETS.filter((secret) => text.includes(secret)).map((secret) => ({ place, secret }));
    }),
    ...filesIn(world)
      .filter((key) => !filesOfOthers.includes(key))
      .map((secret) => ({ place: 'media', secret })),
  ];
};

const anasWorld = async () => {
  const world = await copy();
  await world.auth.createUser({ uid: ana.id });
  return world;
};

const runLateChores = (world) => {
  world.setTime(world.clock.now() + 5 * MINUTE);
  return world.runJobs(['finishChores']);
};

const assertErased = async (world) => {
  assert.deepEqual(await tracesIn(world), []);
  assert.deepEqual(await world.readAll('chores'), []);
};

describe('deleting an account', () => {
  it('leaves nothing of the person, where a search found everything before', async () => {
    const world = await anasWorld();
    const found = await tracesIn(world);
    assert.deepEqual(
      SECRETS.filter((one) => !found.some(({ secret }) => secret === one)),
      [],
    );
    assert.equal(found.filter(({ place }) => place === 'auth').length, 1);
    assert.equal(found.filter(({ place }) => place === 'media').length, 6);

    await leave(within(world, ana));
    await assertErased(world);
    assert.deepEqual(filesIn(world).sort(), filesOfOthers.toSorted());
  });

  it('finishes by itself whichever step fails', async (test) => {
    hushFaults(test);
    const rehearsal = await anasWorld();
    const steps = failSteps(test, rehearsal, () => false);
    await leave(within(rehearsal, ana));

    // Step 0 marks the account. If that fails, the call fails and the person tries again.
    const failing = Array.from({ length: steps.count - 1 }, (_, index) => index + 1);
    assert.ok(failing.length > 20);
    await Promise.all(
      failing.map(async (failingStep) => {
        const world = await anasWorld();
        failSteps(test, world, (step) => step === failingStep);
        await leave(within(world, ana));
        assert.equal((await world.readAll('chores')).length, 1, `step ${failingStep}`);
        await runLateChores(world);
        await assertErased(world);
      }),
    );
  });

  it('hides the person at once, and finishes though the process dies again and again', async (test) => {
    hushFaults(test);
    const world = await anasWorld();
    let diesAt = 1;
    const steps = failSteps(test, world, (step) => step >= diesAt);
    await leave(within(world, ana));

    assert.ok(!(await namesFoundBy(within(world, life.sam))).includes(ANA.name));
    assert.deepEqual(await world.call(ben, 'discover.people', { personIds: [ana.id] }), []);
    await refused(world.call(ana, 'photos.list'), 'signedOut');

    while ((await world.readAll('chores')).length > 0) {
      assert.ok(diesAt < 100, 'The chores never end.');
      [steps.count, diesAt] = [0, diesAt + 1];
      await runLateChores(world);
    }
    await assertErased(world);
  });

  it('erases all but the files while the MediaStore is down', async (test) => {
    hushFaults(test);
    const world = await anasWorld();
    failSteps(test, world, (_step, method) => method === 'remove');
    await leave(within(world, ana));
    assert.deepEqual([...new Set((await tracesIn(world)).map(({ place }) => place))], ['media']);
  });

  for (const [ending, isCleanUpLost] of [
    ['ends', false],
    ['dies before it cleans up', true],
  ]) {
    it(`leaves no file of an upload that was in flight and then ${ending}`, async (test) => {
      hushFaults(test);
      const world = await anasWorld();
      const { mediaStore } = world.standIns.providers;
      const { put } = mediaStore;
      let isDead = false;
      failSteps(test, world, (_step, method) => isDead && method === 'remove');
      const putAfterDeletion = async (key, file) => {
        await leave(within(world, ana));
        isDead = isCleanUpLost;
        await put(key, file);
      };
      test.mock.method(mediaStore, 'put', putAfterDeletion, { times: 1 });

      const upload = { photoId: randomUUID(), base64: PICTURE.toString('base64') };
      await refused(world.call(ana, 'photos.upload', upload), 'signedOut');
      assert.equal((await tracesIn(world)).length, isCleanUpLost ? 2 : 0);
      isDead = false;
      await runLateChores(world);
      await assertErased(world);
    });
  }

  it('cancels their date and tells the other person, with no name', async () => {
    const world = await anasWorld();
    await leave(within(world, ana));
    const { status, visibleTo, plan } = await world.read(`meetings/${date.meetingId}`);
    assert.deepEqual([status, visibleTo, plan.title], ['cancelled', [ben.id], 'A date']);
    assert.deepEqual(
      world.pushesTo(ben).map(({ type }) => type),
      ['meetingCancelled'],
    );
  });

  it('keeps the news of a date that they cancelled just before', async () => {
    const world = await anasWorld();
    await world.call(ana, 'meetings.cancel', { meetingId: date.meetingId });
    await leave(within(world, ana));
    const news = (await world.readAll('notifications')).filter(({ userId }) => userId === ben.id);
    assert.deepEqual(
      news.map(({ kind }) => kind),
      ['meetingCancelled'],
    );
    await assertErased(world);
  });

  it('removes a meeting once both people have left', async () => {
    const world = await anasWorld();
    for (const person of [ana, ben]) await leave(within(world, person));
    assert.deepEqual(await world.readAll('meetings'), []);
  });

  it('keeps the reason and outcome of reports by and about the person', async () => {
    const world = await anasWorld();
    await world.call(moderator, 'moderation.decideReport', {
      reportId: life.reportId,
      outcome: 'actioned',
    });
    await leave(within(world, ana));
    const kept = (await world.readAll('reports')).map((one) => [
      one.reason,
      one.status,
      one.reporterId,
      one.reportedId,
    ]);
    assert.deepEqual(kept.sort(), [
      ['offensive', 'actioned', rex.id, null],
      ['other', 'open', null, rex.id],
    ]);
    assert.equal(
      (await world.call(moderator, 'moderation.report', { reportId: life.reportId })).person,
      null,
    );
  });

  it('takes a moderator’s id out of the log, and keeps their decisions', async () => {
    const world = await anasWorld();
    await leave(within(world, moderator));
    assert.deepEqual(
      (await world.readAll('moderationLog')).map(({ moderatorId }) => moderatorId),
      [null, null],
    );
  });
});

describe('signing up again after a deletion', () => {
  const comeBack = async (world) => {
    const { target } = await world.callFunction('requestCode', { phoneOrEmail: ana.contact });
    await world.callFunction('verifyCode', { target, code: world.codeFor(target) });
    return within(
      world,
      (await world.readAll('users')).find(({ contact }) => contact === target),
    );
  };
  const passAgeGate = (user) =>
    outcomeOf(user.call('account.setBirthDate', { birthDate: '1990-01-01' }));

  it('starts from nothing', async () => {
    const world = await anasWorld();
    await leave(within(world, ana));
    const again = await comeBack(world);
    assert.notEqual(again.id, ana.id);
    assert.equal(await passAgeGate(again), 'done');
  });

  it('does not end a suspension, however often it is tried, until a moderator lifts it', async () => {
    const world = await anasWorld();
    await suspend(within(world, moderator), ana);
    await leave(within(world, ana));
    await assertErased(world);

    await leave(await comeBack(world));
    const third = await comeBack(world);
    assert.equal(await passAgeGate(third), 'forbidden');
    await lift(within(world, moderator), third);
    assert.equal(await passAgeGate(third), 'done');
  });
});
