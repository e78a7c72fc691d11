import { randomUUID } from 'node:crypto';

import { MINUTE } from '@sevenish/domain/durations';

import { transact } from '../context.js';
import chores from '../models/chores.js';

/**
 * Work that one transaction cannot hold. It may run more than once.
 *
 * @typedef {{ kind: string, run: (context: object, input: object) => Promise<void> }} Chore
 */

// Longer than any call may run, so that the job takes over only what has been abandoned.
const TAKE_OVER_AFTER = 5 * MINUTE;

/** Writes a chore down, for the job to do unless its record is removed first. */
export const promiseChore = (context, { kind }, input) => {
  const record = { id: randomUUID(), kind, input, dueAt: context.now + TAKE_OVER_AFTER };
  chores.save(context, record);
  return record;
};

export const runChore = async (context, chore, { id, input }) => {
  await chore.run(context, input);
  await transact(context, (inside) => chores.remove(inside, id));
};

/** Writes a chore down with this transaction, and does it straight afterwards. */
export const startChore = (context, chore, input) => {
  const record = promiseChore(context, chore, input);
  context.afterCommit(chore.kind, (after) => runChore(after, chore, record));
};
