import App from '@sevenish/mobile/App';
import { createAccountStorage } from '@sevenish/mobile/src/services/accountStorage';
import { createCache } from '@sevenish/mobile/src/services/cache';
import { createExpoPush } from '@sevenish/mobile/src/services/expoPush';
import { checkHandedIn } from '@sevenish/mobile/src/services/interfaces';
import { render } from '@testing-library/react-native';

import { createFakeDatabase } from './database';
import { happen } from './member';
import { account, ANSWERS, ME, profile } from './samples';
import { createFakeServer } from './server';

export const reportCrash = jest.fn();

/** Starts the whole app, by default for a free member with two people nearby. */
export const openApp = async ({ documents, answers, billing, userId = ME } = {}) => {
  const database = createFakeDatabase({ ...account(), ...profile(), ...documents });
  const server = createFakeServer({ ...ANSWERS, ...answers }, userId);
  const storage = createAccountStorage(reportCrash);
  const services = {
    ...checkHandedIn({ billing, push: createExpoPush() }),
    server,
    database,
    storage,
    cache: createCache(storage),
    operator: { name: 'Lakefront Dates', supportEmail: 'help@example.test' },
    reportCrash,
  };

  render(<App services={services} />);
  await happen();

  return {
    answers: server.answers,
    sent: server.sent,
    stored: (collection) => database.read({ collection }),
    /** Writes documents as the server would. */
    serverWrites: (changed) =>
      happen(() => Object.entries(changed).forEach((entry) => database.merge(...entry))),
  };
};
