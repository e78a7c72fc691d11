import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { findCode } from '@sevenish/domain/signIn';

import { createAppStore } from './appStore.js';
import { createDiskMediaStore } from './diskMediaStore.js';
import { openJournal } from './journal.js';

const DEFAULT_SWITCHES = { failUploads: false, failPurchases: false, clockOffset: 0 };

/** Local versions of every provider, and the means to watch and steer them. */
export const createStandIns = ({ directory, url, print, clock: baseClock = Date }) => {
  mkdirSync(directory, { recursive: true });
  const journals = ['codes', 'pushes', 'purchases', 'switches'].map((name) =>
    openJournal(join(directory, `${name}.jsonl`)),
  );
  const [codes, pushes, purchases, switchChanges] = journals;

  const switches = () => Object.assign({}, DEFAULT_SWITCHES, ...switchChanges.all());
  const clock = { now: () => baseClock.now() + switches().clockOffset };
  const mediaFolder = join(directory, 'media');
  const appStore = createAppStore({
    journal: purchases,
    clock,
    shouldFail: () => switches().failPurchases,
  });

  const codeSender = {
    send: async ({ to, text }) => {
      const code = findCode(text);
      codes.add({ to, code });
      print?.(`Sign-in code for ${to}: ${code}`);
    },
  };

  return {
    providers: {
      mail: codeSender,
      sms: codeSender,
      push: { send: async (userId, type, payload) => pushes.add({ userId, type, ...payload }) },
      mediaStore: createDiskMediaStore({
        folder: mediaFolder,
        url: `${url}/media`,
        shouldFail: () => switches().failUploads,
      }),
      receiptCheck: appStore,
    },
    clock,
    codes,
    pushes,
    appStore,
    mediaFolder,
    switches,
    setSwitches: switchChanges.add,
    reset: () => {
      journals.forEach((journal) => journal.clear());
      readdirSync(mediaFolder).forEach((key) => rmSync(join(mediaFolder, key), { force: true }));
    },
  };
};
