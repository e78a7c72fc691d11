import { checkInterfaces } from '@sevenish/domain/interfaces';

/**
 * A receipt is any text that the backend's receipt check understands.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ price: string, period: 'week' | 'month' | 'year' }>} getOffer
 * @property {(buyer: { accountId: string }) => Promise<?string>} purchase The receipt, or null if cancelled.
 * @property {() => Promise<?string>} restore The receipt of the store account's purchase, if it has one.
 * @property {(listener: (receipt: string) => void) => () => void} onEntitlementChange Calls back with
 *   the current receipt, if there is one, and again at each renewal, lapse and refund.
 *
 * @typedef {object} Push
 * @property {(options: { mayAsk: boolean }) => Promise<?{ token: string, platform: string }>} register
 *   Null without permission.
 * @property {() => Promise<void>} unregister
 * @property {(listener: (data: { kind: string, targetId: string }) => void) => () => void} onReceive
 *   Calls back when a notification is tapped, also for the one that launched the app.
 */
const INTERFACES = {
  billing: {
    methods: ['getOffer', 'purchase', 'restore', 'onEntitlementChange'],
    absent: 'Premium is not available yet.',
  },
  push: {
    methods: ['register', 'unregister', 'onReceive'],
    absent: 'Push notifications are not available yet.',
  },
};

export const checkHandedIn = (handedIn) => {
  const checked = checkInterfaces(INTERFACES, handedIn);
  // With no store there are no changes to hear of, which is not a failure.
  if (!handedIn.billing) checked.billing.onEntitlementChange = () => () => {};
  return checked;
};
