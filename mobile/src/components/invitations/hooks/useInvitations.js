import { awaitsAnswerFrom, invitationAt, isOpen } from '@sevenish/domain/invitations';

import {
  useEndedInvitationsQuery,
  useInvitationQuery,
  useOpenInvitationsQuery,
} from '../../../store/invitations';
import { useUserId } from '../../auth/hooks/useAccount';
import { useNow } from '../../ui/hooks/useNow';
import { usePaged } from '../../ui/hooks/usePaged';

/** `lapsed` have expired by the clock, though the server's job has yet to say so. */
export const useOpenInvitations = () => {
  const userId = useUserId();
  const now = useNow();
  const query = useOpenInvitationsQuery();
  const current = (query.data ?? []).map((invitation) => invitationAt(invitation, now));
  return {
    query,
    open: current.filter(isOpen),
    lapsed: current.filter((invitation) => !isOpen(invitation)),
    myTurn: current.filter((invitation) => awaitsAnswerFrom(invitation, userId)),
  };
};

/** The sections of Received or Sent. `myField` is the field that names the member in that tab. */
export const useInvitationSections = (myField) => {
  const userId = useUserId();
  const { query, open, lapsed, myTurn } = useOpenInvitations();
  const ended = usePaged(useEndedInvitationsQuery, { myField });
  const inTab = (invitations) => invitations.filter((invitation) => invitation[myField] === userId);
  const earlier = (ended.data ?? []).filter(
    ({ id }) => !query.data?.some((other) => other.id === id),
  );

  return {
    query: query.data ? ended : query,
    onEndReached: ended.loadMore,
    sections: [
      { title: 'Your turn', data: inTab(myTurn) },
      {
        title: 'Their turn',
        data: inTab(open.filter((invitation) => !myTurn.includes(invitation))),
      },
      { title: 'Earlier', data: inTab([...lapsed, ...earlier]) },
    ],
  };
};

export const useInvitation = (invitationId) => {
  const now = useNow();
  const query = useInvitationQuery(invitationId);
  const listed = useOpenInvitationsQuery().data?.find(({ id }) => id === invitationId);
  const stored = listed ?? query.currentData;
  return { invitation: stored && invitationAt(stored, now), query: { ...query, data: stored } };
};
