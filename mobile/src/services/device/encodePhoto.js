import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Android's JPEG encoder turns transparency black, so such a photo is left for the server to lay on white.
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp'];

export const encodePhoto = async ({ uri, mimeType }, fit) => {
  const format = MAY_BE_TRANSPARENT.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const editor = ImageManipulator.manipulate(uri);
  const upright = await editor.renderAsync();
  const fitted = await editor.resize(fit(upright)).renderAsync();
  const { base64 } = await fitted.saveAsync({ format, compress: 0.85, base64: true });
  // A decoded photo can take 200 MB, too much to leave to the garbage collector six times over.
  [editor, upright, fitted].forEach((holder) => holder.release());
  return base64;
};
