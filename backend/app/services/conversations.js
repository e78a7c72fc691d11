import { pairIdOf } from '@sevenish/domain/pair';
import { Refusal } from '@sevenish/domain/refusal';

import { approach } from './people.js';
import { spendOwn } from './rates.js';
import conversations from '../models/conversations.js';

export const closeConversation = (context, { id }, closedFor) =>
  conversations.update(context, id, { visibleTo: [], closedFor });

// The messages from before a block stay stored, for a report, but are not shown again.
const freshStart = ({ lastMessage, clearedAt }) => ({
  clearedAt: lastMessage?.sentAt ?? clearedAt,
  lastMessage: null,
  unread: {},
});

export const openConversation = (context, conversation) =>
  conversations.save(context, {
    lastMessage: null,
    unread: {},
    clearedAt: 0,
    createdAt: context.now,
    updatedAt: 0,
    ...conversation,
    ...(conversation.closedFor === 'block' && freshStart(conversation)),
    visibleTo: conversation.userIds,
    closedFor: null,
  });

/** An accepted invitation opens the pair's chat, whatever their message policies. */
export const connect = async (context, { id: invitationId, pairId, userIds, fromUserId }) =>
  openConversation(context, {
    id: pairId,
    userIds,
    openedBy: fromUserId,
    ...(await conversations.get(context, pairId)),
    invitationId,
    updatedAt: context.now,
  });

export const openChat = async (context, { personId }) => {
  const userIds = [context.caller.id, personId];
  const id = pairIdOf(...userIds);
  const earlier = await conversations.get(context, id);
  if (earlier && !earlier.closedFor) return;

  const { person } = await approach(context, personId);
  if (person.messagePolicy !== 'everyone') {
    throw new Refusal(
      'forbidden',
      `${person.displayName} chats once a plan is agreed. Send an invitation.`,
    );
  }
  await spendOwn(context, 'newChats');
  openConversation(context, {
    ...earlier,
    id,
    userIds,
    openedBy: context.caller.id,
    invitationId: null,
    updatedAt: 0,
  });
};
