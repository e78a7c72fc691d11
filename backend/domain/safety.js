import * as z from 'zod';

import { TEXT } from './limits.js';
import { personInput } from './pair.js';
import { paragraphSchema } from './text.js';

export const REPORT_REASONS = {
  fake: 'Fake profile',
  offensive: 'Offensive content',
  underage: 'Under 18',
  harassment: 'Harassment',
  other: 'Something else',
};

export const reportInput = personInput.extend({
  requestId: z.uuid(),
  reason: z.enum(Object.keys(REPORT_REASONS), 'Pick a reason.'),
  text: paragraphSchema(TEXT.report),
  alsoBlock: z.boolean(),
});
