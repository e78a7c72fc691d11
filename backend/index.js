import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { createBackend } from './app/createBackend.js';
import { createSmsGateway } from './app/providers/smsGateway.js';
import { createSmtpMail } from './app/providers/smtpMail.js';
import { readSettings, SECRETS } from './app/settings.js';
import { createOperatorProviders, OPERATOR_SECRETS } from './operator.js';

setGlobalOptions({
  region: 'us-central1',
  // A process takes 100 MB to load and serves up to 80 calls at once: tight in the default 256 MiB.
  memory: '512MiB',
  secrets: [...SECRETS, ...OPERATOR_SECRETS],
});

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
  finishChores,
  removeExpiredRecords,
  removeOldSkips,
  rebuildDiscoverIndex,
  expireInvitations,
  advanceMeetings,
  reviewPremium,
} = createBackend(() => {
  const { smtp, smsGateway, ...settings } = readSettings(process.env);
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    settings,
    providers: {
      mail: createSmtpMail(smtp),
      sms: smsGateway && createSmsGateway(smsGateway),
      ...createOperatorProviders(process.env),
    },
  };
});
