import { standingOf } from '@sevenish/domain/account';
import { fieldRefusal, Refusal } from '@sevenish/domain/refusal';

import { having } from '../../models/collection.js';
import moderationLog from '../../models/moderationLog.js';
import users from '../../models/users.js';
import { requireActive } from '../people.js';
import { alreadyDecided, queuePage } from './queuePage.js';

export const grantRole = async (context, { phoneOrEmail }) => {
  const user = await users.findByContact(context, phoneOrEmail.target);
  if (standingOf(user) !== 'member') {
    throw fieldRefusal(
      'phoneOrEmail',
      'No member signs in with that. Ask them to finish signing up first.',
    );
  }
  // The claim goes first: their app asks for a new token as soon as it sees the stored role.
  await context.auth.setCustomUserClaims(user.id, { role: 'moderator' });
  if (user.role === 'moderator') return;

  await context.asCaller(async (inside) => {
    await requireActive(inside, user.id);
    users.update(inside, user.id, { role: 'moderator' });
    moderationLog.add(inside, 'roleGranted', user.id);
  });
};

export const revokeRole = async (context, { personId }) => {
  // So there is always one moderator left.
  if (personId === context.caller.id)
    throw new Refusal('conflict', 'Ask another moderator to remove you.');
  if ((await users.get(context, personId))?.role !== 'moderator') throw alreadyDecided();

  users.update(context, personId, { role: 'member' });
  moderationLog.add(context, 'roleRevoked', personId);
  context.afterCommit('Removing a claim', ({ auth }) =>
    auth.setCustomUserClaims(personId, { role: 'member' }),
  );
};

export const listModerators = (context, { after }) =>
  queuePage(context, {
    collection: users,
    narrow: having('role', 'moderator'),
    after,
    memberIdsOf: ({ id }) => [id],
    present: ({ id }, nameOf) => ({ id, displayName: nameOf(id) }),
  });
