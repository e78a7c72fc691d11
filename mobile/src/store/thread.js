/**
 * A chat as the app holds it: `{ messages, hasEarlier }`, newest message first. A message whose
 * `sentAt` is null has been delivered, and the listener has yet to bring the server's copy.
 */

export const THREAD_PAGE = 30;

export const messageKey = ({ senderId, clientId }) => `${senderId} ${clientId}`;

const timeOf = ({ sentAt }) => sentAt ?? Number.MAX_SAFE_INTEGER;

/** Of several copies of a message the earliest stays, as on the server. */
const inOrderOnce = (messages) => {
  const sorted = [...messages].sort((one, other) => timeOf(other) - timeOf(one));
  const kept = new Map(sorted.map((message, index) => [messageKey(message), index]));
  return sorted.filter((message, index) => kept.get(messageKey(message)) === index);
};

export const withLatest = (thread, latest) => {
  const held = thread?.messages ?? [];
  const isWhole = latest.length < THREAD_PAGE;
  // After a long absence the latest page may not reach back to what is held, which would hide a gap.
  const joinsUp =
    !isWhole &&
    held.some((message) => message.sentAt && messageKey(message) === messageKey(latest.at(-1)));
  const kept = joinsUp ? held : held.filter(({ sentAt }) => sentAt === null);
  return {
    messages: inOrderOnce([...kept, ...latest]),
    hasEarlier: joinsUp ? thread.hasEarlier : !isWhole,
  };
};

export const withEarlier = (thread, earlier) => ({
  messages: inOrderOnce([...earlier, ...thread.messages]),
  hasEarlier: earlier.length === THREAD_PAGE,
});

export const withDelivered = (thread, { clientId, senderId, body }) => ({
  ...thread,
  messages: inOrderOnce([
    { clientId, senderId, body, sentAt: null, readAt: null },
    ...thread.messages,
  ]),
});

/** Without what was written up to `clearedAt`. */
export const since = (thread, clearedAt = 0) => {
  const messages = thread.messages.filter((message) => Math.floor(timeOf(message)) > clearedAt);
  return messages.length === thread.messages.length ? thread : { messages, hasEarlier: false };
};
