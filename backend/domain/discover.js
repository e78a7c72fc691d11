import * as z from 'zod';

import { planKindSchema } from './plans.js';

export const searchInput = z.strictObject({
  // Whole kilometres: a finer radius would measure the distance that a card rounds.
  radiusKm: z.int().min(1),
  planKind: planKindSchema.nullable(),
  // The people whom the app already holds. A cursor would reveal a distance and an activity time.
  except: z.array(z.uuid()).max(500),
});

/** Whether strangers may see this member at all. */
export const isOnShow = (listing) =>
  listing?.standing === 'member' && listing.visible && listing.photos.length > 0;

export const nearestThenLatest = (one, other) =>
  one.distanceKm - other.distanceKm ||
  other.lastActiveAt - one.lastActiveAt ||
  (one.id < other.id ? -1 : 1);
