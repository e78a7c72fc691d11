import * as z from 'zod';

import { PROFILE, TEXT } from './limits.js';
import { lineSchema, paragraphSchema } from './text.js';

// prettier-ignore
export const INTERESTS = [
  'Architecture', 'Art', 'Baking', 'Board games', 'Books', 'Cats', 'Climbing', 'Coffee', 'Comedy',
  'Cooking', 'Cycling', 'Dancing', 'Dogs', 'Film', 'Gardening', 'Hiking', 'History', 'Jazz',
  'Languages', 'Live music', 'Photography', 'Running', 'Sports', 'Swimming', 'Theatre', 'Travel',
  'Video games', 'Volunteering', 'Wine', 'Yoga',
];

export const MESSAGE_POLICIES = {
  connections: 'Only people I invited or accepted',
  everyone: 'Everyone',
};

export const aboutInput = z.strictObject({
  displayName: lineSchema(TEXT.displayName).regex(/\p{L}/u, 'A name needs some letters.'),
  bio: paragraphSchema(TEXT.bio),
  interests: z
    .array(z.enum(INTERESTS))
    .min(1, 'Pick at least one interest.')
    .max(PROFILE.maxInterests, `Pick up to ${PROFILE.maxInterests} interests.`)
    .transform((interests) => [...new Set(interests)]),
});

export const privacyInput = z.strictObject({
  messagePolicy: z.enum(Object.keys(MESSAGE_POLICIES)),
  visible: z.boolean(),
});

export const positionInput = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const neighbourhoodInput = z.strictObject({ neighbourhoodId: z.string().max(100) });
