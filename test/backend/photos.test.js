import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { HOUR } from '@sevenish/domain/durations';

import { cardOf, couple } from './couple.js';
import { PICTURE } from '../support/people.js';
import { refused } from '../support/refusals.js';
import { createWorld, START } from '../support/world.js';

const upload = (member, photoId = randomUUID()) =>
  member.call('photos.upload', { photoId, base64: PICTURE.toString('base64') });

const pictures = (count) => ({ pictures: Array(count).fill({ file: PICTURE }) });
const down = () => Promise.reject(new Error('down'));

const orphansIn = async (world) => {
  const keys = (await world.readAll('photos')).flatMap((one) => [one.storageKey, one.smallKey]);
  return readdirSync(world.standIns.mediaFolder).filter((file) => !keys.includes(file));
};

describe('uploading a photo', () => {
  it('adds it last, pending and unseen by others', async () => {
    const { ana, ben } = await couple();
    assert.deepEqual(
      (await upload(ana)).map(({ status }) => status),
      ['approved', 'pending'],
    );
    assert.equal((await cardOf(ana, ben)).photoUrls.length, 1);
  });

  it('stops at six', async () => {
    const { ana } = await couple({ ana: pictures(5) });
    assert.equal((await upload(ana)).length, 6);
    await refused(upload(ana), 'conflict', /6 photos/);
  });

  it('leaves no file when it fails halfway, and adds one photo however often it is retried', async ({
    mock,
  }) => {
    const { world, ana } = await couple();
    const photoId = randomUUID();
    mock.method(world.standIns.providers.mediaStore, 'put').mock.mockImplementationOnce(down, 1);
    await refused(upload(ana, photoId), 'unavailable', /didn’t upload/);
    assert.deepEqual(await orphansIn(world), []);

    await upload(ana, photoId);
    assert.equal((await upload(ana, photoId)).length, 2);
    assert.deepEqual(await orphansIn(world), []);
  });

  it('is tidied up later when the store is too broken to remove what it took', async ({ mock }) => {
    const { world, ana } = await couple();
    const { mediaStore } = world.standIns.providers;
    mock.method(mediaStore, 'put').mock.mockImplementationOnce(down, 1);
    mock.method(mediaStore, 'remove', down, { times: 2 });
    await refused(upload(ana), 'unavailable');
    await upload(ana);
    const filesBefore = readdirSync(world.standIns.mediaFolder);
    const [orphan] = await orphansIn(world);
    assert.ok(orphan);

    world.setTime(START + HOUR);
    await world.runJobs(['finishChores']);
    assert.deepEqual(
      readdirSync(world.standIns.mediaFolder),
      filesBefore.filter((file) => file !== orphan),
    );
  });

  it('never replaces an approved photo’s bytes', async () => {
    const { world, ana } = await couple();
    await upload(ana, ana.photos[0].id);
    const { status, storageKey } = await world.read(`photos/${ana.photos[0].id}`);
    assert.equal(status, 'approved');
    assert.deepEqual(readFileSync(join(world.standIns.mediaFolder, storageKey)), PICTURE);
  });

  it('says that photos are not available when no store was handed in', async () => {
    const ana = await createWorld({ providers: { mediaStore: undefined } }).member(
      'Ana',
      pictures(0),
    );
    await refused(upload(ana), 'unavailable', /not available/);
  });
});

describe('a member’s photos', () => {
  it('are shown in the order that their owner gives', async () => {
    const { ana, ben } = await couple({ ana: pictures(3) });
    const photoIds = ana.photos.map(({ id }) => id).reverse();
    await ana.call('photos.reorder', { photoIds });
    await refused(
      ana.call('photos.reorder', { photoIds: photoIds.with(0, photoIds[1]) }),
      'conflict',
    );

    const own = await ana.call('photos.list');
    assert.deepEqual(
      own.map(({ id }) => id),
      photoIds,
    );
    assert.deepEqual(
      (await cardOf(ana, ben)).photoUrls,
      own.map(({ url }) => url),
    );
  });

  it('are removed with their files, all but the last', async () => {
    const { world, ana, ben } = await couple({ ana: pictures(2) });
    const [last] = await ana.call('photos.remove', { photoId: ana.photos[0].id });
    assert.deepEqual((await cardOf(ana, ben)).photoUrls, [last.url]);
    assert.deepEqual(await orphansIn(world), []);
    await refused(ana.call('photos.remove', { photoId: last.id }), 'conflict', /needs a photo/);
  });
});
