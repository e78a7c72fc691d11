import { cancelIfOpen } from '@sevenish/domain/invitations';
import { partnerIn } from '@sevenish/domain/pair';
import { personGone, Refusal } from '@sevenish/domain/refusal';

import { having, involving, ownedBy } from '../../models/collection.js';
import conversations from '../../models/conversations.js';
import invitations from '../../models/invitations.js';
import meetings from '../../models/meetings.js';
import moderationLog from '../../models/moderationLog.js';
import pushTokens from '../../models/pushTokens.js';
import users from '../../models/users.js';
import { startChore } from '../chores.js';
import { closeConversation, openConversation } from '../conversations.js';
import { saveInvitation } from '../invitationRecords.js';
import { updateListing } from '../listings.js';
import { callOff, saveMeeting } from '../meetings.js';
import { refreshPeopleOf } from '../people.js';
import { alreadyDecided, queuePage } from './queuePage.js';

/** @type {import('../chores.js').Chore} */
export const applySuspension = {
  kind: 'applySuspension',
  run: async (context, { userId }) => {
    // A late run must not touch what was arranged after the suspension was lifted.
    const whileSuspended = (change) => async (inside, record) => {
      if ((await users.get(inside, userId))?.status !== 'suspended') return;
      await change(inside, record);
      await refreshPeopleOf(inside, partnerIn(record, userId));
    };

    await meetings.changeEach(
      context,
      meetings.upcomingOf(userId),
      whileSuspended(async (inside, stored) =>
        saveMeeting(inside, (await callOff(inside, stored, userId)).meeting),
      ),
    );
    await invitations.changeEach(
      context,
      invitations.openOf(userId),
      whileSuspended((inside, invitation) =>
        saveInvitation(inside, cancelIfOpen(invitation, inside.now)),
      ),
    );
    await conversations.changeEach(
      context,
      involving(userId),
      whileSuspended((inside, conversation) =>
        closeConversation(inside, conversation, conversation.closedFor ?? 'suspension'),
      ),
    );
  },
};

/** @type {import('../chores.js').Chore} */
export const reopenChats = {
  kind: 'reopenChats',
  run: (context, { userId }) =>
    conversations.changeEach(context, involving(userId), async (inside, conversation) => {
      if (conversation.closedFor !== 'suspension') return;
      const both = await users.getMany(inside, conversation.userIds);
      if (!both.every((user) => user?.status === 'active')) return;
      openConversation(inside, conversation);
      await refreshPeopleOf(inside, partnerIn(conversation, userId));
    }),
};

const changeStatus = (context, account, status, suspensionReason) => {
  const user = { ...account, status, suspensionReason };
  users.save(context, user);
  return updateListing(context, user.id, { user });
};

export const suspend = async (context, { personId, reason }) => {
  if (personId === context.caller.id) throw new Refusal('conflict', 'You can’t suspend yourself.');
  const user = await users.get(context, personId);
  if (user?.status === 'suspended') return;
  if (user?.status !== 'active') throw personGone();

  await changeStatus(context, user, 'suspended', reason);
  // From now on the rules would not let their app remove these at sign-out.
  const phones = await pushTokens.find(context, ownedBy(personId));
  phones.forEach(({ id }) => pushTokens.remove(context, id));
  moderationLog.add(context, 'suspended', personId, reason);
  startChore(context, applySuspension, { userId: personId });
};

export const liftSuspension = async (context, { personId }) => {
  const user = await users.get(context, personId);
  if (user?.status !== 'suspended') throw alreadyDecided();

  await changeStatus(context, user, 'active', null);
  moderationLog.add(context, 'lifted', personId);
  startChore(context, reopenChats, { userId: personId });
};

export const listSuspended = (context, { after }) =>
  queuePage(context, {
    collection: users,
    narrow: having('status', 'suspended'),
    after,
    memberIdsOf: ({ id }) => [id],
    present: ({ id, suspensionReason }, nameOf) => ({
      id,
      displayName: nameOf(id),
      reason: suspensionReason,
    }),
  });
