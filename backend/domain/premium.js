import * as z from 'zod';

import { DISCOVER } from './limits.js';
import { Refusal } from './refusal.js';

export const receiptInput = z.strictObject({ receipt: z.string().min(1).max(20_000) });

/** The date decides, not `isPremium`, which a job brings up to date a little later. */
export const hasPremium = ({ premiumUntil }, now) => premiumUntil > now;

export const requirePremium = (user, now, feature) => {
  if (!hasPremium(user, now)) throw new Refusal('premium', `${feature} is part of Premium.`);
};

export const maxRadiusKm = (user, now) =>
  hasPremium(user, now) ? DISCOVER.premiumRadiusKm : DISCOVER.freeRadiusKm;
