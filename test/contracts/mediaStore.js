import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import sharp from 'sharp';

const jpegOf = (background) =>
  sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** @param {import('@sevenish/backend/app/providers/interfaces.js').MediaStore} mediaStore */
export const describeMediaStore = (mediaStore) =>
  describe('a MediaStore', () => {
    const store = async (test, colour) => {
      const [key, file] = [`${randomUUID()}.jpg`, await jpegOf(colour)];
      await mediaStore.put(key, file);
      test.after(() => mediaStore.remove(key));
      return { key, file, url: await mediaStore.getUrl(key) };
    };

    it('serves each file unchanged, as a JPEG, to whoever has its address', async (test) => {
      for (const { file, url } of [await store(test, 'red'), await store(test, 'blue')]) {
        const response = await fetch(url);
        assert.equal(response.headers.get('content-type'), 'image/jpeg');
        assert.deepEqual(Buffer.from(await response.arrayBuffer()), file);
      }
    });

    it('answers "not found" for a removed file, at its old address and a new one', async (test) => {
      const [removed, kept] = [await store(test, 'red'), await store(test, 'blue')];
      const statusAt = async (url) => (await fetch(url)).status;
      // Fetched first, so that a cache in front of the store has to forget it too.
      assert.equal(await statusAt(removed.url), 200);
      await mediaStore.remove(removed.key);

      assert.equal(await statusAt(removed.url), 404);
      assert.equal(await statusAt(await mediaStore.getUrl(removed.key)), 404);
      assert.equal(await statusAt(kept.url), 200);
    });

    it('removes a file that is not there without complaint', () =>
      assert.doesNotReject(mediaStore.remove(`${randomUUID()}.jpg`)));
  });
