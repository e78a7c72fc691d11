import * as z from 'zod';

import { PHOTO } from './limits.js';

export const REJECT_REASONS = {
  noFace: 'We can’t see your face clearly.',
  notYou: 'It doesn’t seem to be a photo of you.',
  explicit: 'It shows nudity or violence.',
  child: 'It shows a child.',
  advert: 'It shows contact details or an advert.',
};

const MAX_BYTES = PHOTO.maxMegabytes * 1024 * 1024;
const decodedSize = (base64) => (base64.length / 4) * 3 - (base64.slice(-2).split('=').length - 1);

export const photoRef = z.strictObject({ photoId: z.uuid() });

export const uploadInput = photoRef.extend({
  base64: z
    .string()
    .min(1, 'That file is empty. Pick another photo.')
    .refine(
      (base64) => decodedSize(base64) <= MAX_BYTES,
      `That photo is over ${PHOTO.maxMegabytes} MB. Pick a smaller one.`,
    ),
});

export const photoOrderInput = z.strictObject({ photoIds: z.array(z.uuid()).max(PHOTO.maxCount) });

export const UNREADABLE_PHOTO = 'We can’t read that file as a photo. Pick a JPEG, PNG or WebP.';
export const UNREADABLE_HEIC = 'HEIC photos can’t be read here. Save it as a JPEG and try again.';
