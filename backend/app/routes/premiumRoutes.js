import { receiptInput } from '@sevenish/domain/premium';

import { redeemReceipt, reviewPremium } from '../services/premium.js';

export default {
  actions: {
    redeem: { access: 'member', input: receiptInput, run: redeemReceipt },
  },
  jobs: {
    reviewPremium: { schedule: 'every 15 minutes', run: reviewPremium },
  },
};
