import { createServices } from '@sevenish/mobile/src/services/createServices';
import { createFirebase } from '@sevenish/mobile/src/services/firebase';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createBilling } from './billing';
import { createPush } from './push';
import { ask, host, ports } from './standInServer';
import { PROJECT_ID } from '../ports';

const firebase = createFirebase({ projectId: PROJECT_ID, apiKey: 'emulator' });
connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
connectFunctionsEmulator(firebase.functions, host, ports.functions);

const currentAccountId = async () => {
  await firebase.auth.authStateReady();
  return firebase.auth.currentUser?.uid;
};

export const services = createServices({
  firebase,
  billing: createBilling({ ask, currentAccountId }),
  push: createPush(),
  operator: { name: 'Sevenish', supportEmail: 'help@sevenish.test' },
  reportCrash: (error) => console.error('Crash report:', error),
});
