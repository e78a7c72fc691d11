import { startChore } from './chores.js';
import { eraseMember } from './erasure.js';
import { keyedHash } from './keyedHash.js';
import { removeListing } from './listings.js';
import bans from '../models/bans.js';
import users from '../models/users.js';

/** Takes the member out of sight at once, and promises the erasure of all the rest. */
export const deleteAccount = async (context) => {
  const { id, status, contact } = context.caller;
  users.save(context, { id, status: 'deleted' });
  if (status === 'suspended') bans.save(context, { id: keyedHash(context, contact) });
  await removeListing(context, id);
  startChore(context, eraseMember, { userId: id });
};
