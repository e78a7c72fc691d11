import { standingOf } from '@sevenish/domain/account';
import { fieldRefusal, Refusal } from '@sevenish/domain/refusal';

import { having } from '../../models/collection.js';
import moderationLog from '../../models/moderationLog.js';
import users from '../../models/users.js';
import { ignoreAuthError } from '../account.js';
import { alreadyDecided, queuePage } from './queuePage.js';

// Whoever has no Auth user gets their claim when they next sign in.
const setClaim = ({ auth }, userId, role) =>
  auth.setCustomUserClaims(userId, { role }).catch(ignoreAuthError('auth/user-not-found'));

const requireMemberWith = async (context, { target }) => {
  const user = await users.findByContact(context, target);
  if (standingOf(user) === 'member') return user;
  throw fieldRefusal(
    'phoneOrEmail',
    'No member signs in with that. Ask them to finish signing up first.',
  );
};

export const grantRole = async (context, { phoneOrEmail }) => {
  // The claim goes first: their app asks for a new token as soon as it sees the stored role.
  await setClaim(context, (await requireMemberWith(context, phoneOrEmail)).id, 'moderator');

  await context.asCaller(async (inside) => {
    const { id, role } = await requireMemberWith(inside, phoneOrEmail);
    if (role === 'moderator') return;
    users.update(inside, id, { role: 'moderator' });
    moderationLog.add(inside, 'roleGranted', id);
  });
};

export const revokeRole = async (context, { personId }) => {
  // So there is always one moderator left.
  if (personId === context.caller.id)
    throw new Refusal('conflict', 'Ask another moderator to remove you.');
  if ((await users.get(context, personId))?.role !== 'moderator') throw alreadyDecided();

  users.update(context, personId, { role: 'member' });
  moderationLog.add(context, 'roleRevoked', personId);
  context.afterCommit('Removing a claim', (after) => setClaim(after, personId, 'member'));
};

export const listModerators = (context, { after }) =>
  queuePage(context, {
    collection: users,
    narrow: having('role', 'moderator'),
    after,
    memberIdsOf: ({ id }) => [id],
    present: ({ id }, nameOf) => ({ id, displayName: nameOf(id) }),
  });
