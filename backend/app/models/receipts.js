import { hash } from 'node:crypto';

import { defineCollection } from './collection.js';

/** One for each store purchase: `{ userId, receipt, expiresAt, dueAt }`. It is checked again at `dueAt`. */
export default {
  ...defineCollection('receipts'),
  idOf: ({ purchaseId }) => hash('sha256', purchaseId),
};
