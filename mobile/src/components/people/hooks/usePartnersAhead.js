import { PAGE_SIZE } from '@sevenish/domain/limits';
import { partnerIn } from '@sevenish/domain/pair';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useConversationsQuery } from '../../../store/chats';
import { useOpenInvitationsQuery } from '../../../store/invitations';
import { useUpcomingMeetingsQuery } from '../../../store/meetings';
import { savedCardOf } from '../../../store/people';
import { useAccount } from '../../auth/hooks/useAccount';

/** Saves the cards of everyone in the member's lists, so that each tab has its names at once, and offline. */
export const usePartnersAhead = () => {
  const dispatch = useDispatch();
  const { id: userId, peopleRevision } = useAccount();
  const { data: invitations } = useOpenInvitationsQuery();
  const { data: meetings } = useUpcomingMeetingsQuery();
  const { data: conversations } = useConversationsQuery({ limit: PAGE_SIZE });

  useEffect(() => {
    const shared = [invitations, meetings, conversations].flatMap((list) => list ?? []);
    const partnerIds = shared.map((one) => partnerIn(one, userId)).filter(Boolean);
    partnerIds.forEach((personId) => dispatch(savedCardOf(personId)));
  }, [dispatch, userId, invitations, meetings, conversations, peopleRevision]);
};
