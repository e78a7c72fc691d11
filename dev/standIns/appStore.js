import { randomUUID } from 'node:crypto';

import { DAY } from '@sevenish/domain/durations';

const PERIOD = 30 * DAY;

/** An app store that charges nothing. Billing buys from it and the receipt check asks it. */
export const createAppStore = ({ journal, clock, shouldFail }) => {
  const find = (receipt) => journal.all().findLast((purchase) => purchase.receipt === receipt);
  const change = (receipt, expiresAt) => journal.add({ ...find(receipt), expiresAt });

  return {
    buy: (accountId) => {
      if (shouldFail()) throw new Error('Purchases are set to fail.');
      const receipt = randomUUID();
      journal.add({
        receipt,
        purchaseId: randomUUID(),
        accountId,
        expiresAt: clock.now() + PERIOD,
      });
      return receipt;
    },
    renew: (receipt) => change(receipt, Math.max(find(receipt).expiresAt, clock.now()) + PERIOD),
    refund: (receipt) => change(receipt, clock.now()),
    latestReceiptOf: (accountId) =>
      journal.all().findLast((purchase) => purchase.accountId === accountId)?.receipt ?? null,
    verify: async (receipt) => find(receipt) ?? null,
  };
};
