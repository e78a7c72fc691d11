import { partnerIn } from '@sevenish/domain/pair';
import { CUSTOM_KIND } from '@sevenish/domain/plans';

import { transact } from '../context.js';
import { ignoreAuthError } from './account.js';
import { withdrawNews } from './blocks.js';
import { startChore } from './chores.js';
import { closeConversation } from './conversations.js';
import { purgeFromIndex } from './indexUpkeep.js';
import { callOff, saveMeeting } from './meetings.js';
import { refreshPeopleOf } from './people.js';
import { removeFiles } from './photos.js';
import blocks from '../models/blocks.js';
import { everything, having, involving, ownedBy } from '../models/collection.js';
import conversations from '../models/conversations.js';
import counters from '../models/counters.js';
import invitations from '../models/invitations.js';
import meetings from '../models/meetings.js';
import messages from '../models/messages.js';
import moderationLog from '../models/moderationLog.js';
import notifications from '../models/notifications.js';
import photos from '../models/photos.js';
import plans from '../models/plans.js';
import profiles from '../models/profiles.js';
import pushTokens from '../models/pushTokens.js';
import receipts from '../models/receipts.js';
import reports from '../models/reports.js';
import skips from '../models/skips.js';
import ties from '../models/ties.js';
import users from '../models/users.js';

const NAMELESS_PLAN = { id: CUSTOM_KIND, kind: CUSTOM_KIND, title: 'A date' };

const leaveMeetings = (context, userId) =>
  meetings.changeEach(context, involving(userId), async (inside, stored) => {
    if (!partnerIn(stored, userId)) return meetings.remove(inside, stored.id);
    const { meeting } = await callOff(inside, stored, userId);
    return saveMeeting(inside, {
      ...meeting,
      plan: meeting.plan.kind === CUSTOM_KIND ? NAMELESS_PLAN : meeting.plan,
      userIds: meeting.userIds.map((id) => (id === userId ? null : id)),
      visibleTo: meeting.visibleTo.filter((id) => id !== userId),
      pairId: null,
      suggestedPlaceIds: [],
    });
  });

const removeInvitations = (context, userId) =>
  invitations.changeEach(context, involving(userId), async (inside, invitation) => {
    const proposals = invitations.proposalsOf(invitation.id);
    const partnerId = partnerIn(invitation, userId);
    (await proposals.find(inside, everything)).forEach(({ id }) => proposals.remove(inside, id));
    invitations.remove(inside, invitation.id);
    ties.setInvitation(inside, partnerId, invitation.id, null);
    await refreshPeopleOf(inside, partnerId);
  });

// Both sides of each thread go: the answers quote and name the person who left.
const removeChats = async (context, userId) => {
  await conversations.changeEach(context, involving(userId), (inside, conversation) => {
    closeConversation(inside, conversation, 'deletion');
    return refreshPeopleOf(inside, partnerIn(conversation, userId));
  });
  await conversations.eachPage(context, involving(userId), async (page) => {
    for (const { id } of page) await messages.in(id).removeAll(context, everything);
  });
  await conversations.removeAll(context, involving(userId));
};

// The files are a chore of their own, so that a MediaStore that is down keeps no photo in the queue.
const removePhotos = (context, userId) =>
  transact(context, async (inside) => {
    const own = await photos.of(inside, userId);
    own.forEach(({ id }) => photos.remove(inside, id));
    if (own.length > 0) startChore(inside, removeFiles, { keys: own.flatMap(photos.keysOf) });
  });

const leaveNotifications = (context, userId) =>
  transact(context, async (inside) => {
    const caused = await notifications.find(inside, having('actorId', userId));
    caused.forEach((notification) => withdrawNews(inside, notification, userId));
  });

const removeBlocks = async (context, userId) => {
  for (const side of ['blockerId', 'blockedId']) {
    await blocks.changeEach(context, having(side, userId), (inside, block) => {
      blocks.remove(inside, block.id);
      ties.setBlock(inside, block, false);
    });
  }
};

const anonymiseModeration = async (context, userId) => {
  const blank = (collection, field, rest) =>
    collection.changeEach(context, having(field, userId), (inside, { id }) =>
      collection.update(inside, id, { [field]: null, ...rest }),
    );
  await blank(reports, 'reporterId', { text: '', messages: [] });
  await blank(reports, 'reportedId', { text: '', messages: [] });
  await blank(moderationLog, 'moderatorId');
  await blank(moderationLog, 'subjectId');
};

const removeOwnRecords = async (context, userId) => {
  for (const collection of [plans, pushTokens, receipts, counters, notifications]) {
    await collection.removeAll(context, ownedBy(userId));
  }
  await transact(context, (inside) =>
    [profiles, skips].forEach((own) => own.remove(inside, userId)),
  );
};

const removeSignIn = ({ auth }, userId) =>
  auth.deleteUser(userId).catch(ignoreAuthError('auth/user-not-found'));

// Each step finds its own work, so a failure in one holds up no other, and all can run again.
const STEPS = [
  leaveMeetings,
  removeInvitations,
  removeChats,
  removePhotos,
  leaveNotifications,
  removeBlocks,
  anonymiseModeration,
  removeOwnRecords,
  purgeFromIndex,
  removeSignIn,
];

/** @type {import('./chores.js').Chore} */
export const eraseMember = {
  kind: 'eraseMember',
  run: async (context, { userId }) => {
    const failures = [];
    for (const step of STEPS) await step(context, userId).catch((error) => failures.push(error));
    if (failures.length > 0) throw failures[0];
    await transact(context, (inside) => [ties, users].forEach((own) => own.remove(inside, userId)));
  },
};
