import { defineCollection, involving } from './collection.js';

/** The domain's Invitation, with `pairId`, `isOpen`, `dueAt`, and `visibleTo` for the rules. */
export default {
  ...defineCollection('invitations'),
  openOf: (userId) => (query) => involving(userId)(query).where('isOpen', '==', true),
  proposalsOf: (invitationId) => defineCollection(`invitations/${invitationId}/proposals`),
};
