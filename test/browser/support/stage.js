import { once } from 'node:events';

import { inMetro } from '@sevenish/domain/metroTime';
import express from 'express';

import { createLocalBackend } from '../../../dev/backend/localBackend.js';
import { moveClock, serveStandIns } from '../../../dev/standIns/server.js';
import { withPeople } from '../../support/people.js';

/** Serves a web build and the stand-ins, beside emulators that are already up. */
export const openStage = async ({ ports, directory, webBuild }) => {
  const backend = createLocalBackend({ ports, directory });
  const site = express()
    .use(express.static(webBuild, { maxAge: '1h' }))
    .use((_request, response) => response.sendFile('index.html', { root: webBuild }))
    .listen(ports.app, '127.0.0.1');
  await once(site, 'listening');
  const standInServer = await serveStandIns(backend, { ports });

  return {
    ...withPeople(backend),
    origin: `http://127.0.0.1:${ports.app}`,
    /** 7 PM in the metro, this many days from its today. */
    evening: (days) =>
      inMetro(backend.clock.now()).plus({ days }).set({ hour: 19 }).startOf('hour').toMillis(),
    moveClock: (by) => moveClock(backend, by),
    close: () => [site, standInServer].forEach((server) => server.close().closeAllConnections()),
  };
};
