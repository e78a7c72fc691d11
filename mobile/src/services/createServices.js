import { createAccountStorage } from './accountStorage';
import { createCache } from './cache';
import { createDatabase } from './database';
import { checkHandedIn } from './interfaces';
import { createServer } from './server';

/**
 * All that the app needs from outside itself.
 *
 * @param {object} handedIn
 * @param {import('./interfaces').Billing} [handedIn.billing]
 * @param {import('./interfaces').Push} handedIn.push
 * @param {{ name: string, supportEmail: string }} handedIn.operator
 * @param {(error: Error) => void} handedIn.reportCrash
 */
export const createServices = ({ firebase, billing, push, operator, reportCrash }) => {
  const storage = createAccountStorage(reportCrash);
  return {
    ...checkHandedIn({ billing, push }),
    server: createServer(firebase),
    database: createDatabase(firebase),
    storage,
    cache: createCache(storage),
    operator,
    reportCrash,
  };
};
