import { once } from 'node:events';

import listings from '@sevenish/backend/app/models/listings.js';
import users from '@sevenish/backend/app/models/users.js';
import { issueToken } from '@sevenish/backend/app/services/account.js';
import cors from 'cors';
import express from 'express';

const RECENT = 12;
const MAX_ACCOUNTS = 200;

export const moveClock = async ({ standIns, runJobs }, by) => {
  standIns.setSwitches({ clockOffset: standIns.switches().clockOffset + by });
  await runJobs();
};

const listAccounts = async (context) => {
  const accounts = await users.find(context, (query) =>
    query.orderBy('createdAt', 'desc').limit(MAX_ACCOUNTS),
  );
  const members = await listings.getMany(
    context,
    accounts.map(({ id }) => id),
  );
  return accounts.map(({ id, contact }, index) => ({
    id,
    contact,
    name: members[index]?.displayName,
  }));
};

/** What the dev panel and the app's stand-ins can ask for, each as POST /name. */
const commandsOf = (backend) => {
  const { codes, pushes, appStore, switches, setSwitches, clock } = backend.standIns;
  const recent = (journal) => journal.all().slice(-RECENT).reverse();
  return {
    overview: async () => ({
      ...switches(),
      now: clock.now(),
      codes: recent(codes),
      pushes: recent(pushes),
      accounts: await listAccounts(backend.context()),
    }),
    setSwitches,
    moveClock: ({ by }) => moveClock(backend, by),
    tokenFor: async ({ contact }) =>
      issueToken(backend, await users.findByContact(backend.context(), contact)),
    buy: ({ accountId }) => appStore.buy(accountId),
    latestReceipt: ({ accountId }) => appStore.latestReceiptOf(accountId),
    renew: ({ receipt }) => appStore.renew(receipt),
    refund: ({ receipt }) => appStore.refund(receipt),
  };
};

export const serveStandIns = async (backend, { ports, lanAddress }) => {
  const appOrigins = ['localhost', '127.0.0.1', lanAddress]
    .filter(Boolean)
    .map((host) => `http://${host}:${ports.app}`);
  const app = express()
    .use(cors({ origin: appOrigins }), express.json())
    .use('/media', express.static(backend.standIns.mediaFolder, { immutable: true, maxAge: '1d' }));

  for (const [name, command] of Object.entries(commandsOf(backend))) {
    app.post(`/${name}`, async ({ body }, response) =>
      response.json((await command(body)) ?? null),
    );
  }
  app.use((_request, response) => response.status(404).type('text').send('not found'));
  app.use((error, _request, response, _next) => response.status(500).json(error.message));

  const server = app.listen(ports.standIns, lanAddress ? '0.0.0.0' : '127.0.0.1');
  await once(server, 'listening');
  return server;
};
