/**
 * @typedef {object} Unsent
 * @property {string} clientId
 * @property {string} conversationId
 * @property {string} senderId
 * @property {string} body
 * @property {'queued' | 'tried' | 'refused'} state A message that was tried may have arrived.
 */

const KEY = 'outbox';

/** One account's unsent messages. Each is stored before it is sent, and they go out in order, once. */
export const openOutbox = ({ storage, database, onChange, onDelivered }) => {
  let isOpen = true;
  let flushing = Promise.resolve();

  /** @returns {Unsent[]} */
  const all = () => (isOpen && storage.get(KEY)) || [];
  const without = (clientId) => all().filter((message) => message.clientId !== clientId);

  const save = async (messages) => {
    if (!isOpen) return;
    const saved = storage.set(KEY, messages);
    onChange(messages);
    await saved;
  };

  const mark = ({ clientId }, state) =>
    save(all().map((message) => (message.clientId === clientId ? { ...message, state } : message)));

  const isDelivered = async (message) => {
    const { clientId, conversationId, senderId, body } = message;
    const collection = `conversations/${conversationId}/messages`;
    const where = [
      ['senderId', '==', senderId],
      ['clientId', '==', clientId],
    ];
    const hasArrived = async () => (await database.read({ collection, where })).length > 0;

    if (message.state === 'tried' && (await hasArrived())) return true;
    await mark(message, 'tried');
    try {
      await database.add(collection, { clientId, senderId, body, readAt: null }, 'sentAt');
      return true;
    } catch (error) {
      if (error.reason !== 'forbidden') throw error;
      // Firestore repeats a write whose answer was lost, and the rules refuse the repeat.
      return hasArrived();
    }
  };

  const sendAll = async () => {
    const next = all().find(({ state }) => state !== 'refused');
    if (!next) return;
    if (!(await isDelivered(next))) {
      await mark(next, 'refused');
    } else if (isOpen) {
      onDelivered(next);
      await save(without(next.clientId));
    }
    await sendAll();
  };

  // Without an answer the message keeps its place, and the next flush tries it again.
  const flush = () => (flushing = flushing.then(sendAll).catch(() => {}));

  onChange(all());
  return {
    flush,
    add: (message) => save([...without(message.clientId), { state: 'queued', ...message }]),
    remove: (clientId) => save(without(clientId)),
    close: () => {
      isOpen = false;
    },
  };
};
