import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Android's JPEG encoder turns transparency black, so such a photo is left for the server to lay on white.
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp'];

export const encodePhoto = async ({ uri, mimeType }, fit) => {
  const editor = ImageManipulator.manipulate(uri);
  const upright = await editor.renderAsync();
  const image = await editor.resize(fit(upright)).renderAsync();
  const format = MAY_BE_TRANSPARENT.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: 0.85, base64: true })).base64;
};
