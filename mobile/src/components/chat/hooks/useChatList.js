import { userIdsOf } from '@sevenish/domain/pair';
import { shallowEqual, useSelector } from 'react-redux';

import { useConversationsQuery } from '../../../store/chats';
import { selectChatsWithRefusals } from '../../../store/outbox';
import { usePaged } from '../../ui/hooks/usePaged';

/** The member's chats. One with a refused message stays listed, even if it has closed, so that they learn of it. */
export const useChatList = () => {
  const query = usePaged(useConversationsQuery);
  const refusedIn = useSelector(selectChatsWithRefusals, shallowEqual);
  const open = query.data ?? [];
  const closed = refusedIn
    .filter((id) => !open.some((chat) => chat.id === id))
    .map((id) => ({ id, userIds: userIdsOf(id), unread: {} }));

  return {
    query,
    chats: [...closed, ...open],
    refusedIn,
  };
};
