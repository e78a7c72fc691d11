import { useIsFocused } from '@react-navigation/native';
import { PAGE_SIZE } from '@sevenish/domain/limits';
import { pairIdOf } from '@sevenish/domain/pair';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  retryClosedChats,
  useConversationQuery,
  useConversationsQuery,
  useLoadEarlierMutation,
  useMarkChatReadMutation,
  useThreadQuery,
} from '../../../store/chats';
import { selectIsConnected, selectIsInFront } from '../../../store/connection';
import { selectOutbox } from '../../../store/outbox';
import { since } from '../../../store/thread';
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

/** A chat that closed on screen, and is back in the member's list, has been opened again. */
const useReopening = (conversationId, isClosed) => {
  const dispatch = useDispatch();
  const selectFromResult = ({ data }) => ({
    isListed: data?.some(({ id }) => id === conversationId),
  });
  const { isListed } = useConversationsQuery({ limit: PAGE_SIZE }, { selectFromResult });

  useEffect(() => {
    if (isClosed && isListed) dispatch(retryClosedChats());
  }, [dispatch, isClosed, isListed]);
};

/** The chat with one person. `messages` is newest first, and starts with those still to be sent. */
export const useChat = (personId) => {
  const conversationId = pairIdOf(useUserId(), personId);
  const { data: conversation } = useConversationQuery(conversationId);
  const query = useThreadQuery(conversationId);
  const outbox = useSelector(selectOutbox);
  const [loadEarlier, { isLoading: isLoadingEarlier }] = useLoadEarlierMutation();
  const isClosed = conversation === null;
  const clearedAt = isClosed ? Infinity : conversation?.clearedAt;
  const thread = useMemo(() => query.data && since(query.data, clearedAt), [query.data, clearedAt]);
  useReopening(conversationId, isClosed);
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
