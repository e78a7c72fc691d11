import { strToU8, zipSync } from 'fflate';

import { noAnswer, withDeadline } from './deadline';

// Nothing else in the export is a number this large.
const SMALLEST_INSTANT = 1e12;

const withReadableTimes = (_key, value) =>
  typeof value === 'number' && value >= SMALLEST_INSTANT ? new Date(value).toISOString() : value;

const download = async (url) => {
  const response = await fetch(url, { cache: 'no-store' }).catch(() => null);
  if (!response?.ok) throw noAnswer();
  return new Uint8Array(await response.arrayBuffer());
};

/** A ZIP file of a member's exported data and their photos. */
export const dataArchiveOf = async ({ photos, ...data }) => {
  const files = {};
  const photoList = [];
  for (const { url, status, rejectReason } of photos) {
    const file = `photos/${photoList.length + 1}.jpg`;
    files[file] = [await withDeadline(download(url)), { level: 0 }];
    photoList.push({ file, status, rejectReason });
  }
  files['data.json'] = strToU8(
    JSON.stringify({ ...data, photos: photoList }, withReadableTimes, 2),
  );
  return { name: 'sevenish-data.zip', mimeType: 'application/zip', content: zipSync(files) };
};
