import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { directory, ports } from './environment.js';
import { onUnindexedQuery } from './indexes.js';
import { withPeople } from './people.js';
import { createLocalBackend } from '../../dev/backend/localBackend.js';

/** Monday 11 January 2027, noon in Chicago. */
export const START = Date.parse('2027-01-11T18:00:00Z');

// Thrown outside the call, because the backend logs some failures and carries on.
const failTheTest = (query) =>
  process.nextTick(() => {
    throw new Error(`firestore.indexes.json has no index for ${JSON.stringify(query)}`);
  });

/** An empty project of its own on the emulators, with the real backend and a clock that stands still. */
export const createWorld = (overrides) => {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  let now = START;
  const clock = { now: () => now };
  const backend = createLocalBackend({
    ports,
    directory: join(directory, projectId),
    projectId,
    clock,
    ...overrides,
  });
  onUnindexedQuery(backend.firestore, failTheTest);

  return {
    ...withPeople(backend),
    projectId,
    setTime: (instant) => {
      now = instant;
    },
  };
};
