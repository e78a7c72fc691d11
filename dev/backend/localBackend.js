import { createContext, transact } from '@sevenish/backend/app/context.js';
import { createBackend } from '@sevenish/backend/app/createBackend.js';
import { features } from '@sevenish/backend/app/routes/index.js';

import { createDependencies } from './dependencies.js';
import { createStandIns } from '../standIns/index.js';

const JOBS = Object.values(features).flatMap(({ jobs = {} }) => Object.keys(jobs));

/** The real backend, run inside this process against the Auth and Firestore emulators. */
export const createLocalBackend = ({ ports, directory, clock, ...overrides }) => {
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;

  const standIns = createStandIns({ directory, clock, url: `http://127.0.0.1:${ports.standIns}` });
  const { providers, ...dependencies } = createDependencies({ standIns, ...overrides });
  const functions = createBackend(() => ({ providers, ...dependencies }));
  const context = () => createContext({ ...dependencies, ...providers });

  const callFunction = (name, data, { auth, address = '127.0.0.1' } = {}) =>
    functions[name].run({ data, auth, rawRequest: { headers: {}, ip: address } });

  return {
    ...dependencies,
    standIns,
    functions,
    context,
    callFunction,
    transact: (work) => transact(context(), work),

    /** Calls "feature.action" with a token for `{ id, role }`, or signed out when that is null. */
    call: async (caller, name, input) => {
      const [feature, action] = name.split('.');
      const auth = caller ? { uid: caller.id, token: { role: caller.role } } : undefined;
      return (await callFunction(feature, { action, input }, { auth })).result;
    },

    runJobs: async (names = JOBS) => {
      for (const name of names) await functions[name].run({});
    },
  };
};
