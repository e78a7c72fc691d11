/**
 * @typedef {object} Unsent
 * @property {string} clientId
 * @property {string} conversationId
 * @property {string} senderId
 * @property {string} body
 * @property {number} order
 * @property {'queued' | 'tried' | 'refused'} state A message that was tried may have arrived.
 */

// A record for each message, so that two browser tabs cannot overwrite each other's.
const FOLDER = 'outbox';

/** One account's unsent messages. Each is stored before it is sent, and they go out in order, once. */
export const openOutbox = ({ storage, database, onChange, onDelivered }) => {
  let isOpen = true;
  let flushing = Promise.resolve();

  /** @returns {Unsent[]} */
  const all = () =>
    storage
      .keysIn(FOLDER)
      .map(storage.get)
      .sort((one, other) => one.order - other.order);

  const save = async (message) => {
    if (!isOpen) return;
    const saved = storage.set(`${FOLDER}/${message.clientId}`, message);
    onChange(all());
    await saved;
  };

  const remove = (clientId) => {
    storage.remove([`${FOLDER}/${clientId}`]);
    onChange(all());
  };

  const isDelivered = async (message) => {
    const { clientId, conversationId, senderId, body } = message;
    const collection = `conversations/${conversationId}/messages`;
    const where = [
      ['senderId', '==', senderId],
      ['clientId', '==', clientId],
    ];
    const hasArrived = async () => (await database.read({ collection, where })).length > 0;

    if (message.state === 'tried' && (await hasArrived())) return true;
    await save({ ...message, state: 'tried' });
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
    const next = isOpen && all().find(({ state }) => state !== 'refused');
    if (!next) return;
    if (!(await isDelivered(next))) {
      await save({ ...next, state: 'refused' });
    } else if (isOpen) {
      onDelivered(next);
      remove(next.clientId);
    }
    await sendAll();
  };

  onChange(all());
  return {
    // Without an answer the message keeps its place, and the next flush tries it again.
    flush: () => (flushing = flushing.then(sendAll).catch(() => {})),
    add: (message) => save({ state: 'queued', ...message, order: (all().at(-1)?.order ?? 0) + 1 }),
    remove,
    close: () => {
      isOpen = false;
    },
  };
};
