import { cancelIfOpen } from '@sevenish/domain/invitations';
import { endOf } from '@sevenish/domain/meetings';
import { pairIdOf } from '@sevenish/domain/pair';
import { personGone } from '@sevenish/domain/refusal';

import { closeConversation } from './conversations.js';
import { saveInvitation } from './invitationRecords.js';
import { callOff, saveMeeting } from './meetings.js';
import { lookUpPerson, refreshPeopleOf } from './people.js';
import blocks from '../models/blocks.js';
import { having } from '../models/collection.js';
import conversations from '../models/conversations.js';
import invitations from '../models/invitations.js';
import meetings from '../models/meetings.js';
import notifications from '../models/notifications.js';
import ties from '../models/ties.js';
import users from '../models/users.js';

/** Anyone whom the caller may have met, even if they are now hidden, blocking or suspended. */
export const requireOtherMember = async (context, personId) => {
  const user = await users.get(context, personId);
  if (!user?.isSetUp || personId === context.caller.id) throw personGone();
};

/** Removes a notification, unless it says that the leaver cancelled a date: that stays, nameless. */
export const withdrawNews = (context, { id, kind, actorId }, leaverId) =>
  kind === 'meetingCancelled' && actorId === leaverId
    ? notifications.update(context, id, { actorId: null })
    : notifications.remove(context, id);

const separate = async (context, { blockerId, blockedId }) => {
  const pairId = pairIdOf(blockerId, blockedId);
  const [pairInvitations, pairMeetings, conversation, ...news] = await Promise.all([
    invitations.find(context, having('pairId', pairId)),
    meetings.find(context, having('pairId', pairId)),
    conversations.get(context, pairId),
    notifications.find(context, notifications.between(blockerId, blockedId)),
    notifications.find(context, notifications.between(blockedId, blockerId)),
  ]);

  news.flat().forEach((notification) => withdrawNews(context, notification, blockerId));
  if (conversation) closeConversation(context, conversation, 'block');
  for (const invitation of pairInvitations) {
    saveInvitation(context, { ...cancelIfOpen(invitation, context.now), visibleTo: [] });
  }
  for (const stored of pairMeetings) {
    const { meeting } = await callOff(context, stored, blockerId);
    // Even if it was cancelled before the block: the other person may not have seen that yet.
    const mayTurnUp = endOf(meeting) > context.now ? meeting.visibleTo : [];
    saveMeeting(context, { ...meeting, visibleTo: mayTurnUp.filter((id) => id !== blockerId) });
  }
  await Promise.all([blockerId, blockedId].map((userId) => refreshPeopleOf(context, userId)));
};

export const blockPerson = async (context, { personId }) => {
  const block = { blockerId: context.caller.id, blockedId: personId };
  const id = blocks.idOf(block);
  const [earlier, { person }] = await Promise.all([
    blocks.get(context, id),
    lookUpPerson(context, personId),
    requireOtherMember(context, personId),
  ]);
  if (earlier) return;

  blocks.save(context, {
    ...block,
    id,
    blockedName: person?.displayName ?? null,
    createdAt: context.now,
  });
  ties.setBlock(context, block, true);
  await separate(context, block);
};

export const unblockPerson = async (context, { personId }) => {
  const block = await blocks.get(
    context,
    blocks.idOf({ blockerId: context.caller.id, blockedId: personId }),
  );
  if (!block) return;
  blocks.remove(context, block.id);
  ties.setBlock(context, block, false);
  await refreshPeopleOf(context, block.blockerId);
};
