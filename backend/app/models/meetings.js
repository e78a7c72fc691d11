import { defineCollection, involving } from './collection.js';

/** The domain's Meeting, with `pairId`, `suggestedPlaceIds`, `isUpcoming`, `dueAt` and `visibleTo`. */
export default {
  ...defineCollection('meetings'),
  upcomingOf: (userId) => (query) => involving(userId)(query).where('isUpcoming', '==', true),
};
