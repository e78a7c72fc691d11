import { isOpen } from '@sevenish/domain/invitations';
import { INVITATION } from '@sevenish/domain/limits';
import { partnerIn } from '@sevenish/domain/pair';

import invitations from '../models/invitations.js';
import ties from '../models/ties.js';

const tieOf = (invitation, userId) => {
  const personId = partnerIn(invitation, userId);
  if (isOpen(invitation)) {
    const state = invitation.fromUserId === userId ? 'sent' : 'received';
    return { personId, state, until: invitation.expiresAt };
  }
  if (invitation.status === 'declined' && invitation.proposal.byUserId === userId) {
    return {
      personId,
      state: 'declined',
      until: invitation.updatedAt + INVITATION.pauseAfterDecline,
    };
  }
  return null;
};

/** Every change to an invitation is stored through here, so that both people's ties follow it. */
export const saveInvitation = (context, invitation) => {
  const open = isOpen(invitation);
  invitations.save(context, {
    ...invitation,
    isOpen: open,
    dueAt: open ? invitation.expiresAt : null,
  });
  for (const userId of invitation.userIds) {
    ties.setInvitation(context, userId, invitation.id, tieOf(invitation, userId));
  }
};
