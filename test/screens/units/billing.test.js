import { createBilling } from '../../../dev/app/billing';
import { createAppStore } from '../../../dev/standIns/appStore';
import { billingChecks } from '../../contracts/billing';

const purchases = [];
const appStore = createAppStore({
  journal: { add: (purchase) => purchases.push(purchase), all: () => purchases },
  clock: Date,
  shouldFail: () => false,
});
const COMMANDS = { buy: appStore.buy, latestReceipt: appStore.latestReceiptOf };

describe('the stand-in Billing', () => {
  const billing = createBilling({
    ask: async (command, { accountId }) => COMMANDS[command](accountId),
    currentAccountId: async () => 'mia',
  });
  it.each(Object.entries(billingChecks(billing, { accountId: 'mia' })))('%s', (_, check) =>
    check(),
  );
});
