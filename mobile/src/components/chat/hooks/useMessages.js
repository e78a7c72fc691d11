import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import {
  useLoadEarlierMutation,
  useMarkChatReadMutation,
  useThreadQuery,
} from '../../../store/chats';
import { selectOutbox } from '../../../store/outbox';
import { since } from '../../../store/thread';
import { useIsWatched } from '../../ui/hooks/useIsWatched';

const useReadReceipts = (personId, messages) => {
  const isReading = useIsWatched();
  const [markChatRead] = useMarkChatReadMutation({ selectFromResult: () => ({}) });
  const newestUnreadId = messages.find(
    ({ senderId, readAt }) => senderId === personId && !readAt,
  )?.id;

  useEffect(() => {
    if (isReading && newestUnreadId) markChatRead({ personId });
  }, [isReading, newestUnreadId, personId, markChatRead]);
};

/** `messages` is newest first, and starts with those still to be sent. */
export const useMessages = ({ conversationId, personId, clearedAt }) => {
  const query = useThreadQuery(conversationId);
  const [loadEarlier, { isLoading }] = useLoadEarlierMutation();
  const { messages: sent, hasEarlier } = since(query.data ?? { messages: [] }, clearedAt);
  const unsent = useSelector(selectOutbox).filter(
    (message) =>
      message.conversationId === conversationId &&
      !sent.some(({ clientId }) => clientId === message.clientId),
  );
  useReadReceipts(personId, sent);

  const showEarlier = () => {
    if (hasEarlier && !isLoading) loadEarlier({ conversationId, before: sent.at(-1).sentAt });
  };
  return { query, messages: [...unsent.reverse(), ...sent], showEarlier };
};
