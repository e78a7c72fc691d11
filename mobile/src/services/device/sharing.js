import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** @returns {Promise<'shared' | 'copied'>} */
export const shareText = async (message) => {
  await Share.share({ message });
  return 'shared';
};

/** @param {{ name: string, mimeType: string, content: string | Uint8Array }} file */
export const shareFile = async ({ name, mimeType, content }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
};
