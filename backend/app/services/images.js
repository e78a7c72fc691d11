import { PHOTO } from '@sevenish/domain/limits';
import { UNREADABLE_HEIC, UNREADABLE_PHOTO } from '@sevenish/domain/photos';
import { fieldRefusal } from '@sevenish/domain/refusal';

const MAX_PIXELS = PHOTO.maxMegapixels * 1e6;
const JPEG_QUALITY = 80;

// Checked first, so that a stranger's file never reaches sharp's decoders for SVG, TIFF and the rest.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei|hev|mif1)/s;

const refuse = (message) => {
  throw fieldRefusal('base64', message);
};
const refuseUnreadable = () => refuse(UNREADABLE_PHOTO);

const decode = async (file) => {
  const signature = file.toString('latin1', 0, 12);
  if (HEIC.test(signature)) refuse(UNREADABLE_HEIC);
  if (!JPEG_PNG_OR_WEBP.test(signature)) refuseUnreadable();

  // Loaded here, so that only the process that handles photos pays for it.
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (width * height > MAX_PIXELS) {
    refuse(`That photo is over ${PHOTO.maxMegapixels} megapixels. Pick a smaller one.`);
  }

  const shrink = (source, side) =>
    sharp(source, { autoOrient: true, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
      .catch(refuseUnreadable);

  const large = await shrink(file, PHOTO.sides.large);
  return { large, small: await shrink(large, PHOTO.sides.small) };
};

// An interlaced photo of 50 megapixels takes 450 MB to decode, so uploads take turns.
let lastTurn = Promise.resolve();

/** The large and the small copy of an upload: upright, in sRGB, on white, and with no metadata. */
export const makeCopies = (file) => {
  const copies = lastTurn.then(() => decode(file));
  lastTurn = copies.catch(() => {});
  return copies;
};
