import { pairIdOf, partnerIn } from '@sevenish/domain/pair';

import { transact } from '../context.js';
import { notify } from './notifications.js';
import conversations from '../models/conversations.js';
import messages from '../models/messages.js';
import notifications from '../models/notifications.js';

// Locks only what it finds. A query under lock would also hold up the messages being written.
const findThenLock = async (context, thread, narrow) => {
  const found = await thread.find({ ...context, transaction: undefined }, narrow);
  const ids = found.map(({ id }) => id);
  return (await thread.getMany(context, ids)).filter(Boolean);
};

/** A retry after a lost answer writes a message again. Only the first copy stays. */
const keepFirstCopy = async (context, thread, message) => {
  const copies = await findThenLock(context, thread, messages.copiesOf(message));
  const [first, ...repeats] = copies.sort((one, other) => one.sentAt - other.sentAt);
  repeats.forEach(({ id }) => thread.remove(context, id));
  return first;
};

/** Triggers come late, twice and out of order, so this decides only by what is stored. */
export const announceMessage = (context, { conversationId, messageId }) =>
  transact(context, async (inside) => {
    const thread = messages.in(conversationId);
    const [conversation, written] = await Promise.all([
      conversations.get(inside, conversationId),
      thread.get(inside, messageId),
    ]);
    if (!conversation || !written) return;

    const message = await keepFirstCopy(inside, thread, written);
    if (message.isAnnounced || conversation.closedFor) return;
    thread.update(inside, message.id, { isAnnounced: true });

    const { senderId } = message;
    const recipientId = partnerIn(conversation, senderId);
    const quote = messages.quote(message);
    const isUnread = message.readAt === null;
    conversations.update(inside, conversationId, {
      lastMessage:
        conversation.lastMessage?.sentAt > quote.sentAt ? conversation.lastMessage : quote,
      unread: {
        ...conversation.unread,
        [recipientId]: (conversation.unread[recipientId] ?? 0) + Number(isUnread),
      },
      updatedAt: inside.now,
    });
    if (isUnread)
      await notify(inside, {
        userId: recipientId,
        kind: 'message',
        targetId: senderId,
        actorId: senderId,
      });
  });

export const markChatRead = async (context, { personId }) => {
  const { caller, now } = context;
  const conversation = await conversations.get(context, pairIdOf(caller.id, personId));
  if (!conversation || conversation.closedFor) return;

  const thread = messages.in(conversation.id);
  const [unread, notification] = await Promise.all([
    findThenLock(context, thread, messages.unreadFrom(personId)),
    notifications.get(
      context,
      notifications.idOf({ userId: caller.id, kind: 'message', targetId: personId }),
    ),
  ]);
  unread.forEach(({ id }) => thread.update(context, id, { readAt: now }));
  conversations.update(context, conversation.id, {
    unread: { ...conversation.unread, [caller.id]: 0 },
  });
  if (notification?.readAt === null)
    notifications.update(context, notification.id, { readAt: now });
};
