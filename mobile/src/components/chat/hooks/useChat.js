import { useIsFocused } from '@react-navigation/native';
import { pairIdOf } from '@sevenish/domain/pair';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  useConversationQuery,
  useLoadEarlierMutation,
  useMarkChatReadMutation,
  useThreadQuery,
} from '../../../store/chats';
import { selectIsConnected, selectIsInFront } from '../../../store/connection';
import { selectOutbox } from '../../../store/outbox';
import { useUserId } from '../../auth/hooks/useAccount';

const useReadReceipts = (personId, thread) => {
  const isFocused = useIsFocused();
  const isReading = useSelector(
    (state) => isFocused && selectIsConnected(state) && selectIsInFront(state),
  );
  const [markChatRead] = useMarkChatReadMutation({ selectFromResult: () => ({}) });
  const newestUnreadId = thread?.messages.find(
    ({ senderId, readAt }) => senderId === personId && !readAt,
  )?.id;

  useEffect(() => {
    if (isReading && newestUnreadId) markChatRead({ personId });
  }, [isReading, newestUnreadId, personId, markChatRead]);
};

/** The chat with one person. `messages` is newest first, and starts with those still to be sent. */
export const useChat = (personId) => {
  const conversationId = pairIdOf(useUserId(), personId);
  const { data: conversation } = useConversationQuery(conversationId);
  const query = useThreadQuery(conversationId);
  const outbox = useSelector(selectOutbox);
  const [loadEarlier, { isLoading: isLoadingEarlier }] = useLoadEarlierMutation();
  const isClosed = conversation === null;
  const thread = isClosed ? undefined : query.data;
  useReadReceipts(personId, thread);

  const messages = useMemo(() => {
    const sent = thread?.messages ?? [];
    const isUnsent = (message) =>
      message.conversationId === conversationId &&
      !sent.some(({ clientId }) => clientId === message.clientId);
    return [...outbox.filter(isUnsent).reverse(), ...sent];
  }, [thread, outbox, conversationId]);

  const showEarlier = () => {
    if (thread?.hasEarlier && !isLoadingEarlier)
      loadEarlier({ conversationId, before: thread.messages.at(-1).sentAt });
  };

  return { conversationId, conversation, isClosed, query, messages, showEarlier };
};
