import './stayLocal.js';

import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../ports.js';
import { TEST_LOGINS } from '../samples/testLogins.js';

const SETTINGS = {
  hashKey: 'a key for the emulators and nowhere else',
  firstModerator: TEST_LOGINS.moderator.contact,
  smsCountries: ['US', 'CA'],
};

/** What the backend's factory is handed on the emulators. */
export const createDependencies = ({ standIns, projectId = PROJECT_ID, settings, providers }) => {
  const app = initializeApp({ projectId }, randomUUID());
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: standIns.clock,
    settings: { ...SETTINGS, ...settings },
    providers: { ...standIns.providers, ...providers },
  };
};
