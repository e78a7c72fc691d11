import { onDocumentCreated } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { createContext } from './context.js';
import { checkProviders } from './providers/interfaces.js';
import { callable } from './routes/callable.js';
import { features, signInActions } from './routes/index.js';
import { perform, performFrom } from './routes/perform.js';

/**
 * @typedef {object} Dependencies
 * @property {import('firebase-admin/firestore').Firestore} firestore
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {{ now: () => number }} clock
 * @property {{ hashKey: string, firstModerator: string, smsCountries: string[] }} settings
 * @property {import('./providers/interfaces.js').Providers} providers
 */

const JOB_TIMEOUT_SECONDS = 540;

// Other faults are logged without their message. This one's names the setting or method to supply.
const startUp = (loadDependencies) => {
  try {
    const { providers, ...rest } = loadDependencies();
    return { ...rest, ...checkProviders(providers) };
  } catch (error) {
    logger.write({ severity: 'CRITICAL', message: `The backend cannot start. ${error.message}` });
    throw error;
  }
};

/**
 * Builds every Cloud Function.
 *
 * @param {() => Dependencies} loadDependencies Called on first use, as a deploy has no secrets.
 */
export const createBackend = (loadDependencies) => {
  let dependencies;
  const newContext = () => {
    dependencies ??= startUp(loadDependencies);
    return createContext(dependencies);
  };

  const functions = {};

  for (const [name, action] of Object.entries(signInActions)) {
    functions[name] = callable({}, (request) => perform(action, newContext(), request));
  }

  for (const [feature, routes] of Object.entries(features)) {
    const { actions, options = {}, triggers = {}, jobs = {} } = routes;
    functions[feature] = callable(options, (request) =>
      performFrom(actions, newContext(), request),
    );

    for (const [name, { document, run }] of Object.entries(triggers)) {
      functions[name] = onDocumentCreated({ document, retry: true }, ({ params }) =>
        run(newContext(), params),
      );
    }
    for (const [name, { schedule, run }] of Object.entries(jobs)) {
      functions[name] = onSchedule({ schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, () =>
        run(newContext()),
      );
    }
  }

  return functions;
};
