import { awaitsAnswerFrom } from '@sevenish/domain/invitations';

const PILLS = {
  pending: { label: 'Waiting for an answer', tone: 'accent' },
  countered: { label: 'You proposed another day', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined' },
  expired: { label: 'Expired' },
  cancelled: { label: 'Withdrawn' },
};

export const invitationPill = (invitation, userId) => {
  if (!awaitsAnswerFrom(invitation, userId)) return PILLS[invitation.status];
  const label =
    invitation.status === 'countered'
      ? 'Your turn · another day proposed'
      : 'Your turn · pick a time';
  return { label, tone: 'waiting' };
};
