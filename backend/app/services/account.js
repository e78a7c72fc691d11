import { standingOf } from '@sevenish/domain/account';
import { birthDateProblem, isAdultOn } from '@sevenish/domain/age';
import { metroDate } from '@sevenish/domain/metroTime';
import { fieldRefusal, Refusal } from '@sevenish/domain/refusal';

import { keyedHash } from './keyedHash.js';
import { updateListing } from './listings.js';
import bans from '../models/bans.js';
import profiles from '../models/profiles.js';
import users from '../models/users.js';

export const findUser = users.get;

export const ignoreAuthError = (code) => (error) => {
  if (error.code !== code) throw error;
};

/** Stores the verdict on a birth date. Only an adult gets a profile. */
const judgeAge = async (context, account) => {
  const user = { ...account, isAdult: isAdultOn(metroDate(context.now), account.birthDate) };
  users.save(context, user);
  if (user.isAdult) {
    const profile = profiles.blank(user.id, context.now);
    profiles.save(context, profile);
    await updateListing(context, user.id, { user, profile, photos: [], plans: [] });
  }
  return user;
};

const createAccount = async (context, contact) => {
  const ban = await bans.get(context, keyedHash(context, contact));
  const user = {
    ...users.blank(contact, context.now),
    ...(contact === context.settings.firstModerator && { role: 'moderator' }),
    ...(ban && { status: 'suspended', suspensionReason: 'other' }),
  };
  users.save(context, user);
  if (ban) bans.remove(context, ban.id);
  return user;
};

/** The one account of a contact that has just been proved. */
export const openAccount = async (context, contact) => {
  const user = await users.findByContact(context, contact);
  if (!user) return createAccount(context, contact);
  return standingOf(user) === 'underage' ? judgeAge(context, user) : user;
};

/** Auth holds no contact, so no other way of signing in can lead to this account. */
export const issueToken = async ({ auth }, { id, role }) => {
  await auth.createUser({ uid: id }).catch(ignoreAuthError('auth/uid-already-exists'));
  await auth.setCustomUserClaims(id, { role });
  return auth.createCustomToken(id);
};

export const setBirthDate = async (context, { birthDate }) => {
  const { caller } = context;
  if (caller.birthDate === birthDate) return { isAdult: caller.isAdult };
  if (caller.birthDate) throw new Refusal('conflict', 'Your birth date is already set.');

  const problem = birthDateProblem(metroDate(context.now), birthDate);
  if (problem) throw fieldRefusal('birthDate', problem);
  const { isAdult } = await judgeAge(context, { ...caller, birthDate });
  return { isAdult };
};
