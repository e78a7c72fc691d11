import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { describe, it } from 'node:test';

import sharp from 'sharp';

import { couple } from './couple.js';
import { refused } from '../support/refusals.js';

const EIGHT_MEGABYTES = 8 * 1024 * 1024;

const { world, ana } = await couple();

const plain = (width, height, background = 'blue', channels = 3) =>
  sharp({ create: { width, height, channels, background } });

/** Blue, 60 wide and 80 high, and red in its top left quarter. */
const UPRIGHT = await plain(60, 80)
  .composite([{ input: await plain(30, 40, 'red').png().toBuffer(), gravity: 'northwest' }])
  .png()
  .toBuffer();

/** The copies that are stored for a file. */
const upload = async (file) => {
  const photoId = randomUUID();
  const own = await ana.call('photos.upload', { photoId, base64: file.toString('base64') });
  const [large, small] = await Promise.all(
    [own.at(-1).url, own.at(-1).smallUrl].map((url) =>
      readFile(join(world.standIns.mediaFolder, basename(url))),
    ),
  );
  await ana.call('photos.remove', { photoId });
  return { large, small };
};

const shapeOf = async (file) => {
  const { format, space, width, height } = await sharp(file).metadata();
  return `${format} ${space} ${width}×${height}`;
};

const quartersOf = async (file) => {
  const pixels = await sharp(file).resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  return [0, 3, 6, 9].map((start) => [...pixels.subarray(start, start + 3)]);
};

const assertUpright = async (image, what) => {
  const { large } = await upload(await image.toBuffer());
  assert.equal(await shapeOf(large), 'jpeg srgb 60×80', what);
  const areRed = (await quartersOf(large)).map(([red, , blue]) => red > blue);
  assert.deepEqual(areRed, [true, false, false, false], what);
};

describe('an uploaded photo', () => {
  it('comes out upright from all eight EXIF orientations', async () => {
    // How a camera stores the pixels for orientations 1 to 8: mirrored or not, then turned.
    const stored = [0, 0, 180, 180, 270, 270, 90, 90];
    for (const [index, angle] of stored.entries()) {
      const orientation = index + 1;
      const mirrored = await sharp(UPRIGHT).flop([2, 4, 5, 7].includes(orientation)).toBuffer();
      await assertUpright(
        sharp(mirrored).rotate(angle).withMetadata({ orientation }).jpeg(),
        `orientation ${orientation}`,
      );
    }
  });

  it('comes out the same from PNG, WebP, CMYK and progressive JPEG', async () => {
    await assertUpright(sharp(UPRIGHT).toColourspace('rgb16').png(), '16-bit PNG');
    await assertUpright(sharp(UPRIGHT).webp(), 'WebP');
    await assertUpright(sharp(UPRIGHT).removeAlpha().toColourspace('cmyk').jpeg(), 'CMYK');
    await assertUpright(sharp(UPRIGHT).jpeg({ progressive: true }), 'progressive');
  });

  it('is white where it was transparent', async () => {
    const { large } = await upload(await plain(60, 80, 'transparent', 4).png().toBuffer());
    assert.deepEqual((await quartersOf(large))[0], [255, 255, 255]);
  });

  it('is shrunk whole from 48 megapixels and from a panorama', async () => {
    const shapesFrom = async (width, height) => {
      const { large, small } = await upload(
        await plain(width, height).jpeg({ optimiseCoding: false }).toBuffer(),
      );
      return Promise.all([large, small].map(shapeOf));
    };
    assert.deepEqual(await shapesFrom(6000, 8000), ['jpeg srgb 1080×1440', 'jpeg srgb 240×320']);
    assert.deepEqual(await shapesFrom(16_000, 1000), ['jpeg srgb 1440×90', 'jpeg srgb 320×20']);
  });

  it('loses its GPS position and all other metadata', async () => {
    const metadataIn = async (file) => {
      const found = await sharp(file).metadata();
      return ['exif', 'icc', 'xmp'].filter((kind) => found[kind]);
    };
    const file = await sharp(UPRIGHT)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 55/1' } })
      .withIccProfile('p3')
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Home</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    const { large, small } = await upload(file);
    assert.deepEqual(await Promise.all([file, large, small].map(metadataIn)), [
      ['exif', 'icc', 'xmp'],
      [],
      [],
    ]);
  });

  it('may have 8 MB and not a byte more', async () => {
    const paddedTo = (bytes) => Buffer.concat([UPRIGHT], bytes);
    await upload(paddedTo(EIGHT_MEGABYTES));
    await refused(upload(paddedTo(EIGHT_MEGABYTES + 1)), 'invalid', /over 8 MB/);
  });

  it('may have 50 megapixels and not a row more', async () => {
    const withRows = (rows) => plain(10_000, rows).jpeg({ optimiseCoding: false }).toBuffer();
    await upload(await withRows(5000));
    await refused(upload(await withRows(5001)), 'invalid', /over 50 megapixels/);
  });

  it('is refused by name when it is HEIC', () =>
    refused(upload(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')), 'invalid', /HEIC/));

  it('is refused when empty, cut off, or another kind of file', async () => {
    await refused(upload(Buffer.alloc(0)), 'invalid', /empty/);
    for (const format of ['jpeg', 'png', 'webp']) {
      const whole = await sharp(UPRIGHT).resize(600).toFormat(format).toBuffer();
      await refused(upload(whole.subarray(0, whole.length * 0.7)), 'invalid', /can’t read/);
    }
    for (const text of [
      '%PDF-1.7',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ])
      await refused(upload(Buffer.from(text)), 'invalid', /can’t read/);
  });
});
