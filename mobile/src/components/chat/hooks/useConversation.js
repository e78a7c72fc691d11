import { PAGE_SIZE } from '@sevenish/domain/limits';
import { pairIdOf } from '@sevenish/domain/pair';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import {
  retryClosedChats,
  useConversationQuery,
  useConversationsQuery,
} from '../../../store/chats';
import { useUserId } from '../../auth/hooks/useAccount';

/** The conversation with one person. Only what was sent after its `clearedAt` is shown. */
export const useConversation = (personId) => {
  const dispatch = useDispatch();
  const conversationId = pairIdOf(useUserId(), personId);
  const { data: conversation } = useConversationQuery(conversationId);
  const selectFromResult = ({ data }) => ({
    isListed: data?.some(({ id }) => id === conversationId),
  });
  const { isListed } = useConversationsQuery({ limit: PAGE_SIZE }, { selectFromResult });
  const isClosed = conversation === null;

  // A chat that closed on screen, and is back in the member's list, has been opened again.
  useEffect(() => {
    if (isClosed && isListed) dispatch(retryClosedChats());
  }, [dispatch, isClosed, isListed]);

  return { conversationId, isClosed, clearedAt: isClosed ? Infinity : conversation?.clearedAt };
};
