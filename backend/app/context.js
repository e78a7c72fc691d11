import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

/**
 * What every service is given: the backend's dependencies and providers, and these.
 *
 * @typedef {object} Context
 * @property {number} now
 * @property {object} [caller] The calling member's user document.
 * @property {import('firebase-admin/firestore').Transaction} [transaction]
 * @property {(write: Function) => void} [write] Only inside {@link transact}; models call it.
 * @property {(name: string, effect: (context: Context) => Promise) => void} [afterCommit]
 */

const MAX_ATTEMPTS = 10;

/** @returns {Context} */
export const createContext = ({ clock, ...dependencies }) => ({
  ...dependencies,
  now: clock.now(),
});

/** Leaves out the message, where a provider or a library may have quoted a contact or a token. */
export const logFault = (event, error) =>
  logger.write({
    severity: 'ERROR',
    message: event,
    fault: { name: error?.name, code: error?.code, stack: error?.stack?.match(/^ +at .*$/gm) },
  });

const attempt = async (context, transaction, work) => {
  const writes = [];
  const effects = [];
  const result = await work({
    ...context,
    transaction,
    write: (write) => writes.push(write),
    afterCommit: (name, effect) => effects.push({ name, effect }),
  });
  writes.forEach((write) => write(transaction));
  return { result, effects };
};

// When one of several parallel reads loses a lock, another may report first that the transaction
// is closed. The SDK tries again only if it hears of the abort.
const retryIfClosed = (error) => {
  const isClosed =
    error.code === GrpcStatus.INVALID_ARGUMENT && /transaction.*closed/i.test(error.message);
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
};

/**
 * Runs `work` in one transaction. Its writes wait until it returns, so services may call each other
 * in any order, but a read never sees an earlier write of the same transaction.
 * What is left to `afterCommit` runs once, and its failure does not fail the work.
 */
export const transact = async (context, work) => {
  const { result, effects } = await context.firestore.runTransaction(
    (transaction) => attempt(context, transaction, work).catch(retryIfClosed),
    { maxAttempts: MAX_ATTEMPTS },
  );

  await Promise.all(
    effects.map(({ name, effect }) =>
      effect(context).catch((error) => logFault(`${name} failed`, error)),
    ),
  );
  return result;
};
