import { readFileSync } from 'node:fs';
import { after } from 'node:test';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { ports } from './environment.js';

const rules = readFileSync(new URL('../../backend/firestore.rules', import.meta.url), 'utf8');
const environments = [];

// The SDK logs every write that is denied.
setLogLevel('silent');
after(() => Promise.all(environments.map((environment) => environment.cleanup())));

/** Firestore as each person's app has it, under the rules. Null stands for someone signed out. */
export const clientsFor = async ({ projectId }, ...people) => {
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: '127.0.0.1', port: ports.firestore, rules },
  });
  environments.push(environment);
  return people.map((person) =>
    (person
      ? environment.authenticatedContext(person.id, { role: person.role })
      : environment.unauthenticatedContext()
    ).firestore(),
  );
};

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );

/** The names of those cases that the rules let `attempt` through with. */
export const allowedAmong = async (cases, attempt) => {
  const allowed = [];
  for (const [name, value] of Object.entries(cases)) {
    if (await isAllowed(attempt(value))) allowed.push(name);
  }
  return allowed;
};
