import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { HOUR, MINUTE } from '@sevenish/domain/durations';
import { haversineKm } from '@sevenish/domain/geo';
import neighbourhoods from '@sevenish/domain/metro/neighbourhoods';

import { cardOf, couple } from './couple.js';
import { kmOut, PICTURE } from '../support/people.js';
import { refused } from '../support/refusals.js';
import { createWorld, START } from '../support/world.js';

const ZOE = 'zoe@example.com';
const MIDNIGHT = START + 12 * HOUR;
const EIGHTEEN_AT_MIDNIGHT = { birthDate: '2009-01-12' };
const ADULT = { birthDate: '1996-05-14' };
const ABOUT = { displayName: ' Zoë ', bio: '<b>Hi</b>', interests: ['Jazz'] };

const signIn = async (world) => {
  await world.callFunction('requestCode', { phoneOrEmail: ZOE });
  await world.callFunction('verifyCode', { target: ZOE, code: world.codeFor(ZOE) });
  const user = (await world.readAll('users')).find(({ contact }) => contact === ZOE);
  return { ...user, call: (name, input) => world.call(user, name, input) };
};

describe('the age gate', () => {
  it('refuses someone until the midnight that makes them 18, with no profile and no second try', async () => {
    const world = createWorld();
    world.setTime(MIDNIGHT - 1);
    const zoe = await signIn(world);
    assert.deepEqual(await zoe.call('account.setBirthDate', EIGHTEEN_AT_MIDNIGHT), {
      isAdult: false,
    });
    await refused(zoe.call('account.setBirthDate', ADULT), 'conflict', /already set/);
    await refused(zoe.call('profile.saveAbout', ABOUT), 'forbidden');
    assert.equal((await signIn(world)).isAdult, false);
    assert.deepEqual(await world.readAll('profiles'), []);

    world.setTime(MIDNIGHT);
    assert.equal((await signIn(world)).isAdult, true);
    await zoe.call('profile.saveAbout', ABOUT);
  });

  it('stores no impossible date', async () => {
    const world = createWorld();
    const zoe = await signIn(world);
    for (const birthDate of ['1996-04-31', '2027-01-12', '1890-05-14']) {
      const { fields } = await refused(zoe.call('account.setBirthDate', { birthDate }), 'invalid');
      assert.deepEqual(Object.keys(fields), ['birthDate']);
    }
    assert.equal((await world.read(`users/${zoe.id}`)).birthDate, null);
  });

  it('takes the same date again without wiping the profile', async () => {
    const { world, ana } = await couple({ ana: ADULT });
    assert.deepEqual(await ana.call('account.setBirthDate', ADULT), { isAdult: true });
    assert.equal((await world.read(`profiles/${ana.id}`)).displayName, 'Ana');
  });
});

describe('a profile', () => {
  it('is finished once it has a name, a photo, a plan and a place, and shown once the photo is approved', async () => {
    const world = createWorld();
    const morgan = await world.member('Morgan', { role: 'moderator' });
    const zoe = await signIn(world);
    await zoe.call('account.setBirthDate', ADULT);

    const photoId = randomUUID();
    for (const [missing, action, input] of [
      [/name/, 'profile.saveAbout', ABOUT],
      [/photo/, 'photos.upload', { photoId, base64: PICTURE.toString('base64') }],
      [/plan/, 'profile.tickPlans', { templateIds: ['walk'] }],
      [/location/, 'profile.setPosition', kmOut(2)],
    ]) {
      await refused(zoe.call('profile.finishSetup'), 'conflict', missing);
      await zoe.call(action, input);
    }
    await zoe.call('profile.finishSetup');
    assert.equal(await cardOf(zoe, morgan), undefined);

    await morgan.call('moderation.approvePhoto', { photoId });
    const { cards } = await morgan.call('discover.search', {
      radiusKm: 10,
      planKind: null,
      except: [],
    });
    const [{ displayName, bio, age, distanceKm, takesMessages }] = cards;
    assert.deepEqual(
      { displayName, bio, age, distanceKm, takesMessages },
      { displayName: 'Zoë', bio: '<b>Hi</b>', age: 30, distanceKm: 2, takesMessages: false },
    );
  });

  it('shows others each edit at once', async () => {
    const { ana, ben } = await couple();
    await ana.call('profile.saveAbout', ABOUT);
    await ana.call('profile.savePrivacy', { messagePolicy: 'everyone', visible: true });
    const { displayName, interests, takesMessages } = await cardOf(ana, ben);
    assert.deepEqual([displayName, interests, takesMessages], ['Zoë', ['Jazz'], true]);

    await ana.call('profile.savePrivacy', { messagePolicy: 'everyone', visible: false });
    assert.equal(await cardOf(ana, ben), undefined);
  });

  it('records activity every 15 minutes at most', async () => {
    const { world, ana } = await couple();
    const activityAfterCallAt = async (instant) => {
      world.setTime(instant);
      await ana.call('profile.markActive');
      return (await world.read(`profiles/${ana.id}`)).lastActiveAt;
    };
    assert.equal(await activityAfterCallAt(START + 15 * MINUTE - 1), START);
    assert.equal(await activityAfterCallAt(START + 15 * MINUTE), START + 15 * MINUTE);
  });
});

describe('a location', () => {
  it('leaves the very same database from any two spots in a square of 500 m', async () => {
    const { world, ana } = await couple();
    const centre = kmOut(3);
    const databaseAfterFixOffBy = async (degrees) => {
      await ana.call('profile.setPosition', {
        lat: centre.lat + degrees,
        lng: centre.lng - degrees,
      });
      const collections = await world.firestore.listCollections();
      return Promise.all(collections.map(({ path }) => world.readAll(path)));
    };
    assert.deepEqual(await databaseAfterFixOffBy(0.002), await databaseAfterFixOffBy(-0.002));
    const { lat, lng, neighbourhood } = await world.read(`profiles/${ana.id}`);
    assert.deepEqual({ lat, lng, neighbourhood }, { ...centre, neighbourhood: null });
  });

  it('can be a neighbourhood, which a fix in another city does not replace', async () => {
    const { world, ana } = await couple();
    const picked = neighbourhoods.find(({ id }) => id === 'lincoln-park');
    await ana.call('profile.setNeighbourhood', { neighbourhoodId: picked.id });
    await refused(
      ana.call('profile.setPosition', { lat: 40.71, lng: -74 }),
      'invalid',
      /Pick a neighbourhood/,
    );
    await refused(
      ana.call('profile.setNeighbourhood', { neighbourhoodId: 'atlantis' }),
      'invalid',
      /from the list/,
    );

    const profile = await world.read(`profiles/${ana.id}`);
    assert.equal(profile.neighbourhood, picked.name);
    assert.ok(haversineKm(profile, picked) < 0.36);
  });
});
