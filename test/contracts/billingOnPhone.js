// Tries the Billing that mobile/operator.js hands in. For one run, set "main" in mobile/package.json
// to "../test/contracts/billingOnPhone.js", and open a development build on a phone with a new
// sandbox store account. The results show in Expo's terminal.
import { billing } from '@sevenish/mobile/operator.js';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { billingChecks } from './billing.js';

const tryBilling = async (accountId) => {
  console.log('Cancel the first purchase, and complete the second.');
  if ((await billing.purchase({ accountId })) !== null)
    throw new Error('A cancelled purchase must answer null.');

  for (const [sentence, check] of Object.entries(billingChecks(billing, { accountId }))) {
    console.log(`Checking that it ${sentence}`);
    await check();
  }
  console.log(`All passed. For the receipt check’s test: ${await billing.restore()} ${accountId}`);
};

registerRootComponent(() => null);
tryBilling(randomUUID()).catch(console.error);
