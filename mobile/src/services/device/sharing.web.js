import { setStringAsync } from 'expo-clipboard';

export const shareText = async (text) => {
  if (!navigator.share) {
    await setStringAsync(text);
    return 'copied';
  }
  // Closing the share sheet rejects, and is no failure.
  await navigator.share({ text }).catch(() => {});
  return 'shared';
};

export const shareFile = async ({ name, mimeType, content }) => {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};
