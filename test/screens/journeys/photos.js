import { randomUUID } from 'node:crypto';

import { UNREADABLE_HEIC } from '@sevenish/domain/photos';
import { Refusal } from '@sevenish/domain/refusal';

import { expectNoText, expectText, goTo, press } from '../support/member';
import { openApp } from '../support/openApp';
import { imagePicker, phone } from '../support/phone';
import { PHOTO_ID, photoOf } from '../support/samples';

const PORTRAIT = {
  uri: 'portrait',
  fileName: 'IMG_1.HEIC',
  mimeType: 'image/heic',
  width: 3024,
  height: 4032,
};
const STICKER = { uri: 'sticker', fileName: null, mimeType: 'image/png', width: 600, height: 400 };

const accept = ({ photoId }) => [photoOf(PHOTO_ID), photoOf(photoId, 'pending')];

const pick = async (picks, upload = accept) => {
  phone.picks = picks;
  const app = await openApp({ answers: { 'photos.upload': upload } });
  await goTo('Me', 'Edit profile', 'Add photo 2');
  return app;
};

describe('photos', () => {
  it('are shrunk but never enlarged, keep their transparency, and show as pending', async () => {
    const app = await pick([PORTRAIT, STICKER]);
    expect(imagePicker.launchImageLibraryAsync.mock.calls).toMatchObject([[{ selectionLimit: 5 }]]);
    expect(app.sent('photos.upload').map(({ base64 }) => base64)).toEqual([
      'portrait at 1080x1440 as jpeg',
      'sticker at 600x400 as webp',
    ]);
    expectText('Pending');
  });

  it('are not sent when the picker is cancelled, or the phone cannot read the file', async () => {
    const app = await pick(null);
    expectNoText('Failed');

    phone.picks = [{ ...PORTRAIT, width: 0 }];
    await press('Add photo 2');
    expectText(UNREADABLE_HEIC);
    expectNoText('Retry');
    expect(app.sent('photos.upload')).toEqual([]);
  });

  it('are sent again under the same id after a failed upload', async () => {
    const app = await pick([PORTRAIT], () =>
      Promise.reject(new Refusal('unavailable', 'It failed.')),
    );
    app.answers['photos.upload'] = accept;
    await press('Retry');

    const [first, second] = app.sent('photos.upload');
    expect(second).toEqual(first);
    expectText('Pending');
  });

  it('can be put in another order', async () => {
    const otherId = randomUUID();
    const photos = [photoOf(PHOTO_ID), photoOf(otherId)];
    const app = await openApp({ answers: { 'photos.list': photos, 'photos.reorder': photos } });
    await goTo('Me', 'Edit profile', 'Photo 2', 'Make it my first photo');
    expect(app.sent('photos.reorder')).toEqual([{ photoIds: [otherId, PHOTO_ID] }]);
  });
});
