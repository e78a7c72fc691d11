import * as z from 'zod';

import { INVITATION, TEXT } from './limits.js';
import { personInput } from './pair.js';
import { planIdSchema } from './plans.js';
import {
  makeProposal,
  offerFields,
  requireAuthor,
  requireOpenSlot,
  requireRecipient,
} from './proposals.js';
import { Refusal } from './refusal.js';
import { paragraphSchema } from './text.js';

/**
 * @typedef {object} Invitation
 * @property {string} id
 * @property {string} fromUserId
 * @property {string} toUserId
 * @property {string[]} userIds Sender, then recipient.
 * @property {import('./plans.js').Plan} plan A copy, made when it was sent.
 * @property {string} note
 * @property {'pending' | 'countered' | 'accepted' | 'declined' | 'expired' | 'cancelled'} status
 * @property {import('./proposals.js').Proposal} proposal The newest one.
 * @property {number} createdAt
 * @property {number} updatedAt
 * @property {number} expiresAt
 */

export const sendInvitationInput = personInput.extend({
  planId: planIdSchema,
  ...offerFields,
  note: paragraphSchema(TEXT.note),
});
export const invitationAnswerInput = z.strictObject({
  invitationId: z.uuid(),
  proposalId: z.uuid(),
});
export const acceptInvitationInput = invitationAnswerInput.extend({ slot: z.int() });
export const counterInvitationInput = invitationAnswerInput.extend(offerFields);

const WHY_STALE = {
  pending: 'These times have changed. Take another look.',
  countered: 'These times have changed. Take another look.',
  accepted: 'This invitation has already been accepted.',
  declined: 'This invitation was declined.',
  expired: 'This invitation has expired.',
  cancelled: 'This invitation was withdrawn.',
};

export const isOpen = ({ status }) => status === 'pending' || status === 'countered';

/** The invitation as it stands at `now`, whether or not the expiry job has run. */
export const invitationAt = (invitation, now) =>
  isOpen(invitation) && invitation.expiresAt <= now
    ? { ...invitation, status: 'expired', updatedAt: invitation.expiresAt }
    : invitation;

export const awaitsAnswerFrom = (invitation, userId) =>
  isOpen(invitation) && invitation.proposal.byUserId !== userId;

const offering = (offer, now) => {
  const proposal = makeProposal(offer, now);
  const expiresAt = Math.min(now + INVITATION.lifetime, proposal.slots.at(-1));
  return { proposal, updatedAt: now, expiresAt };
};

const currentProposal = (invitation, { proposalId }, now) => {
  const { status, proposal } = invitationAt(invitation, now);
  if (!isOpen({ status }) || proposal.id !== proposalId) {
    throw new Refusal('conflict', WHY_STALE[status], { current: { status, proposal } });
  }
  return proposal;
};

/** @returns {Invitation} */
export const invite = ({ personId, plan, note, ...offer }, now) => ({
  id: offer.requestId,
  fromUserId: offer.userId,
  toUserId: personId,
  userIds: [offer.userId, personId],
  plan,
  note,
  status: 'pending',
  createdAt: now,
  ...offering(offer, now),
});

export const accept = (invitation, answer, now) => {
  const proposal = currentProposal(invitation, answer, now);
  requireRecipient(proposal, answer.userId);
  requireOpenSlot(proposal, answer.slot, now);
  return { ...invitation, status: 'accepted', updatedAt: now };
};

export const counter = (invitation, answer, now) => {
  requireRecipient(currentProposal(invitation, answer, now), answer.userId);
  return { ...invitation, status: 'countered', ...offering(answer, now) };
};

export const decline = (invitation, answer, now) => {
  requireRecipient(currentProposal(invitation, answer, now), answer.userId);
  return { ...invitation, status: 'declined', updatedAt: now };
};

/** Ends the invitation if it is still open, whoever's turn it is. */
export const cancelIfOpen = (invitation, now) => {
  const current = invitationAt(invitation, now);
  return isOpen(current) ? { ...current, status: 'cancelled', updatedAt: now } : current;
};

export const withdraw = (invitation, answer, now) => {
  requireAuthor(currentProposal(invitation, answer, now), answer.userId);
  return cancelIfOpen(invitation, now);
};
