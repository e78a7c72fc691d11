import { defineCollection, involving } from './collection.js';

/**
 * The domain's Meeting, with `pairId`, `suggestedPlaceIds`, `isUpcoming`, `dueAt` and `visibleTo`.
 * Once new times have been proposed it has `proposalIds`, so that a late retry proposes nothing.
 */
export default {
  ...defineCollection('meetings'),
  upcomingOf: (userId) => (query) => involving(userId)(query).where('isUpcoming', '==', true),
};
