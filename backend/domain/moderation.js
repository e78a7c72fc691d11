import * as z from 'zod';

import { contactSchema } from './contact.js';
import { personInput } from './pair.js';
import { photoRef, REJECT_REASONS } from './photos.js';

export const SUSPENSION_REASONS = {
  fake: 'The profile doesn’t seem to be genuine.',
  offensive: 'The account shared offensive content.',
  underage: 'The account seems to belong to someone under 18.',
  harassment: 'The account harassed another member.',
  other: 'The account broke our community standards.',
};

/** `after` is the id of the last item of the page before. */
export const pageInput = z.strictObject({ after: z.uuid().nullable() });

export const rejectPhotoInput = photoRef.extend({
  reason: z.enum(Object.keys(REJECT_REASONS), 'Pick a reason.'),
});

export const reportRef = z.strictObject({ reportId: z.uuid() });

/** "suspended" actions the report and suspends its subject, as one decision. */
export const reportDecisionInput = reportRef.extend({
  outcome: z.enum(['suspended', 'actioned', 'dismissed']),
});

export const suspendInput = personInput.extend({
  reason: z.enum(Object.keys(SUSPENSION_REASONS), 'Pick a reason.'),
});

export const grantRoleInput = z.strictObject({ phoneOrEmail: contactSchema });
