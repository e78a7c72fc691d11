import * as z from 'zod';

import { transact } from '../context.js';
import { admit } from './access.js';
import { parseInput } from './input.js';

/**
 * One thing that the app can ask for. It has either `transaction` or `run`.
 *
 * @typedef {object} Action
 * @property {'anyone' | 'account' | 'dataOwner' | 'adult' | 'member' | 'moderator'} access
 * @property {import('zod').ZodType} input
 * @property {Function} [transaction] A service that runs in one transaction with the access check.
 * @property {Function} [run] A service that only reads, or that talks to a provider between
 *   transactions. It starts those with `context.asCaller`, which checks access again.
 */

/** @param {Action} action */
export const perform = async (action, context, { data, auth, address }) => {
  const asCaller = (work) =>
    transact(context, async (inside) => work(await admit(inside, action.access, auth)));

  if (action.transaction)
    return asCaller((inside) => action.transaction(inside, parseInput(action.input, data)));

  const admitted = await admit(context, action.access, auth);
  return action.run({ ...admitted, asCaller, address }, parseInput(action.input, data));
};

const envelope = z.strictObject({ action: z.string(), input: z.unknown().optional() });

/** Answers `{ action, input }`. The time goes back too, because the app does not trust the phone's. */
export const performFrom = async (actions, context, request) => {
  const known = envelope.refine(({ action }) => Object.hasOwn(actions, action), {
    path: ['action'],
  });
  const { action, input } = parseInput(known, request.data);
  const result = await perform(actions[action], context, { ...request, data: input ?? {} });
  return { result: result ?? null, serverTime: context.now };
};
