import { readdir, readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { expect, test } from './support/fixtures.js';
import { openFromMe } from './support/scenes.js';
import { PICTURE } from '../support/people.js';

const canvas = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });
const photosInOrder = async (world) =>
  (await world.readAll('photos')).sort((one, other) => one.order - other.order);

test('a failed upload offers Retry and leaves no file, and photos can be reordered and removed', async ({
  world,
  phoneOf,
}) => {
  const phone = await openFromMe(await phoneOf(await world.member('Ana')), 'Edit profile');
  const files = () => readdir(world.standIns.mediaFolder);

  world.standIns.setSwitches({ failUploads: true });
  await phone.pickPhoto(PICTURE);
  await phone.sees('That photo didn’t upload');
  expect(await files()).toHaveLength(2);

  world.standIns.setSwitches({ failUploads: false });
  await phone.tap('Back');
  await phone.tap('Retry');
  await phone.tap(/^Edit profile/);
  await phone.tap('Photo 2, Pending');
  await phone.tap('Make it my first photo');
  await phone.tap('Photo 2');
  await phone.tap('Remove photo');
  await phone.tap('Remove');
  await expect(phone.control('button', /^Photo \d/)).toHaveAccessibleName('Photo 1, Pending');
  expect(await files()).toHaveLength(2);
});

test('photos as cameras and editors save them come out upright and right, and other files get a message', async ({
  world,
  phoneOf,
}) => {
  const phone = await openFromMe(await phoneOf(await world.member('Ana')), 'Edit profile');
  const upload = async (number, ...file) => {
    await phone.pickPhoto(...file);
    await expect(phone.control('button', `Photo ${number}, Pending`)).toBeVisible();
    const stored = sharp(
      await readFile(
        `${world.standIns.mediaFolder}/${(await photosInOrder(world)).at(-1).storageKey}`,
      ),
    );
    const { width, height, exif } = await stored.metadata();
    return {
      width,
      height,
      exif,
      darkest: Math.min(...(await stored.stats()).channels.map(({ min }) => min)),
    };
  };

  const sideways = canvas(8000, 6000, 'teal')
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
  expect(await upload(2, await sideways.jpeg().toBuffer())).toMatchObject({
    width: 1080,
    height: 1440,
    exif: undefined,
  });
  expect(
    await upload(3, await canvas(60, 80, '#0000').png().toBuffer(), 'me.png', 'image/png'),
  ).toMatchObject({ darkest: 255 });
  const panorama = await canvas(9000, 900, 'teal')
    .toColourspace('cmyk')
    .jpeg({ progressive: true })
    .toBuffer();
  expect(await upload(4, panorama)).toMatchObject({ width: 1440, height: 144 });

  const whole = await sharp({
    create: { width: 400, height: 400, channels: 3, noise: { type: 'gaussian' } },
  })
    .jpeg()
    .toBuffer();
  const refusals = [
    [
      [Buffer.from('....ftypheic....'), 'IMG_1.HEIC', 'image/heic'],
      'HEIC photos can’t be read here',
    ],
    [[Buffer.alloc(0)], 'We can’t read that file as a photo'],
    [[Buffer.from('a shopping list')], 'We can’t read that file as a photo'],
    [[whole.subarray(0, whole.length / 2)], 'We can’t read that file as a photo'],
  ];
  for (const [file, message] of refusals) {
    await phone.pickPhoto(...file);
    await phone.sees(message);
    await phone.tap('Discard photo');
  }
  expect(await photosInOrder(world)).toHaveLength(4);
});

test('Edit profile asks before losing changes, counts as the server does, and keeps markup as text', async ({
  world,
  phoneOf,
}) => {
  const ana = await world.member('Ana');
  const phone = await openFromMe(await phoneOf(ana), 'Edit profile');
  await phone.type('Name', "<b>O'Neil</b>");
  await phone.type('Bio (optional)', '😀'.repeat(151));
  await phone.sees('302 / 300');
  await phone.tap('Save profile');
  await phone.sees('Keep it to 300 characters.');
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await phone.type('Bio (optional)', '😀'.repeat(150));
  await phone.tap('Everyone', 'radio');
  await phone.tap(/^Show me in Discover/, 'switch');
  await phone.tap('Save profile');
  await phone.sees("<b>O'Neil</b>");
  await phone.sees('You’re hidden from Discover');
  expect(await world.read(`profiles/${ana.id}`)).toMatchObject({
    bio: '😀'.repeat(150),
    messagePolicy: 'everyone',
    visible: false,
  });
});
