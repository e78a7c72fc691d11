import { PHOTO } from '@sevenish/domain/limits';
import { UNREADABLE_HEIC, UNREADABLE_PHOTO } from '@sevenish/domain/photos';
import { Refusal } from '@sevenish/domain/refusal';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from './encodePhoto';

/** @returns {Promise<{ uri: string, fileName: ?string, mimeType: ?string }[]>} Empty when cancelled. */
export const pickPhotos = async (selectionLimit) => {
  const options = {
    mediaTypes: ['images'],
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
  };
  const { assets } = await launchImageLibraryAsync(options).catch(() => {
    throw new Refusal('invalid', UNREADABLE_PHOTO);
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({ uri, fileName, mimeType }));
};

const fitToServerCopy = ({ width, height }) => {
  const scale = Math.min(1, PHOTO.sides.large / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
};

/** @returns {Promise<string>} The photo at the size that the server keeps, in base64. */
export const shrinkPhoto = (picked) =>
  encodePhoto(picked, fitToServerCopy).catch(() => {
    const isHeic = /hei[cf]$/i.test(picked.fileName ?? picked.mimeType);
    throw new Refusal('invalid', isHeic ? UNREADABLE_HEIC : UNREADABLE_PHOTO);
  });
