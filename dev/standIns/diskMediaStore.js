import { mkdirSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** A MediaStore in a folder, which the stand-ins' server serves at `url`. */
export const createDiskMediaStore = ({ folder, url, shouldFail }) => {
  mkdirSync(folder, { recursive: true });
  return {
    put: async (key, file) => {
      if (shouldFail()) throw new Error('Uploads are set to fail.');
      await writeFile(join(folder, key), file);
    },
    getUrl: async (key) => `${url}/${key}`,
    remove: (key) => rm(join(folder, key), { force: true }),
  };
};
