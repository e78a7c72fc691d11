import { DAY, SECOND } from '@sevenish/domain/durations';
import { describeNotification } from '@sevenish/domain/notifications';

import { transact } from '../context.js';
import { having, ownedBy } from '../models/collection.js';
import listings from '../models/listings.js';
import notifications from '../models/notifications.js';
import pushTokens from '../models/pushTokens.js';
import users from '../models/users.js';

const KEEP_FOR = 30 * DAY;

// The member whose action caused the push is waiting for their answer meanwhile.
const PUSH_TIMEOUT = 4 * SECOND;

const unlessSlow = (sending) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PUSH_TIMEOUT, new DOMException('Too slow.', 'TimeoutError'));
    sending.then(resolve, reject).finally(() => clearTimeout(timer));
  });

const sendPush = async (context, notification) => {
  const { userId, kind, targetId, actorId } = notification;
  const [tokens, actor] = await Promise.all([
    pushTokens.find(context, ownedBy(userId)),
    actorId && listings.get(context, actorId),
  ]);
  await context.push.send(userId, kind, {
    body: describeNotification(notification, actor?.displayName),
    data: { kind, targetId },
    devices: tokens.map(({ token, platform }) => ({ token, platform })),
  });
};

/**
 * Call it in the transaction that makes the event, so that one event is one notification.
 * A kind that is switched off is listed in Activity as already read, and goes no further.
 */
export const notify = async (
  context,
  { userId, kind, targetId, actorId = null, reason = null },
) => {
  const { now } = context;
  const recipient = await users.get(context, userId);
  if (recipient?.status !== 'active') return;

  const isMuted = recipient.mutedKinds.includes(kind);
  const notification = { userId, kind, targetId, actorId, reason };
  notifications.save(context, {
    ...notification,
    id: notifications.idOf(notification),
    createdAt: now,
    readAt: isMuted ? now : null,
    dueAt: now + KEEP_FOR,
  });
  if (!isMuted) context.afterCommit('A push', (after) => unlessSlow(sendPush(after, notification)));
};

export const markActivityRead = async (context) => {
  const unread = await notifications.find(context, notifications.unreadOf(context.caller.id));
  unread.forEach(({ id }) => notifications.update(context, id, { readAt: context.now }));
};

export const setNotificationSwitch = (context, { kind, isOn }) => {
  const others = context.caller.mutedKinds.filter((muted) => muted !== kind);
  users.update(context, context.caller.id, { mutedKinds: isOn ? others : [...others, kind] });
};

/** A phone that changed hands with no connection could not remove its token from the old account. */
export const claimPushToken = (context, { tokenId }) =>
  transact(context, async (inside) => {
    const claim = await pushTokens.get(inside, tokenId);
    if (!claim) return;
    const claims = await pushTokens.find(inside, having('token', claim.token));
    claims
      .sort((one, other) => other.addedAt.toMillis() - one.addedAt.toMillis())
      .slice(1)
      .forEach(({ id }) => pushTokens.remove(inside, id));
  });
