import { standingOf } from '@sevenish/domain/account';
import { Refusal } from '@sevenish/domain/refusal';

import { findUser } from '../services/account.js';

/** The standings that each level of access lets in. "anyone" needs no account at all. */
const ADMITTED = {
  account: ['newcomer', 'underage', 'adult', 'member'],
  // Not the underage: deleting the account would let them give another birth date.
  dataOwner: ['newcomer', 'adult', 'member', 'suspended'],
  adult: ['adult', 'member'],
  member: ['member'],
  moderator: ['member'],
};

/** Adds the caller to the context. A token lives for an hour, so what is stored has the last word. */
export const admit = async (context, access, auth) => {
  if (access === 'anyone') return context;

  const caller = auth ? await findUser(context, auth.uid) : null;
  const standing = standingOf(caller);
  if (standing === 'deleted') throw new Refusal('signedOut', 'Please sign in again.');

  const hasRole =
    access !== 'moderator' || (caller.role === 'moderator' && auth.token.role === 'moderator');
  if (!ADMITTED[access].includes(standing) || !hasRole) {
    throw new Refusal('forbidden', 'Your account can’t do that.');
  }
  return { ...context, caller };
};
