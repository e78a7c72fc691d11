import '../backend/stayLocal.js';

import { createBackend } from '@sevenish/backend/app/createBackend.js';

import { createDependencies } from '../backend/dependencies.js';
import { createStandIns } from '../standIns/index.js';

// The jobs are left out: the emulator cannot run them, so dev/start.js does.
export const {
  requestCode,
  verifyCode,
  account,
  profile,
  photos,
  discover,
  invitations,
  meetings,
  chats,
  notifications,
  premium,
  safety,
  moderation,
  onMessageSent,
  onPushTokenAdded,
} = createBackend(() =>
  createDependencies({
    standIns: createStandIns({
      directory: process.env.STAND_INS_DIRECTORY,
      url: process.env.STAND_INS_URL,
      print: console.log,
    }),
  }),
);
