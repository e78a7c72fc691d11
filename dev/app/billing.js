/**
 * Billing against the stand-in app store, where each member has a store account of their own.
 *
 * @param {{ ask: Function, currentAccountId: () => Promise<?string> }} store
 */
export const createBilling = ({ ask, currentAccountId }) => {
  const listeners = new Set();
  const restore = async () => ask('latestReceipt', { accountId: await currentAccountId() });

  return {
    getOffer: async () => ({ price: '$9.99', period: 'month' }),
    purchase: (buyer) => ask('buy', buyer),
    restore,
    onEntitlementChange: (listener) => {
      listeners.add(listener);
      restore().then(
        (receipt) => receipt && listeners.has(listener) && listener(receipt),
        () => {},
      );
      return () => listeners.delete(listener);
    },

    /** For the dev panel: has the store "renew" or "refund" the member's purchase. */
    simulate: async (event) => {
      const receipt = await restore();
      if (!receipt) return;
      await ask(event, { receipt });
      listeners.forEach((listener) => listener(receipt));
    },
  };
};
