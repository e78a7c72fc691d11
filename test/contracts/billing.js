import { receiptInput } from '@sevenish/domain/premium';

const ensure = (isSo, otherwise) => {
  if (!isSo) throw new Error(otherwise);
};

const ensureReceipt = (receipt) =>
  ensure(
    receiptInput.safeParse({ receipt }).success,
    `The server would refuse this as a receipt: ${JSON.stringify(receipt)}`,
  );

const firstReceiptFrom = async (billing) => {
  let stop;
  const receipt = await new Promise((resolve) => (stop = billing.onEntitlementChange(resolve)));
  stop();
  return receipt;
};

/**
 * What a Billing must do, as checks to run in order with a store account that has bought nothing.
 * They use nothing of Node's, because a real store answers only on a phone: see billingOnPhone.js.
 *
 * @param {import('@sevenish/mobile/src/services/interfaces').Billing} billing
 * @returns {Record<string, () => Promise<void>>}
 */
export const billingChecks = (billing, { accountId }) => ({
  'offers a price as text, for a week, a month or a year': async () => {
    const { price, period } = await billing.getOffer();
    ensure(typeof price === 'string' && /\p{Nd}/u.test(price), `The price is ${price}.`);
    ensure(['week', 'month', 'year'].includes(period), `The period is ${period}.`);
  },

  'restores null, and no error, before any purchase': async () =>
    ensure((await billing.restore()) === null, 'It answered something else.'),

  'gives a receipt for a purchase': async () =>
    ensureReceipt(await billing.purchase({ accountId })),

  'restores that purchase': async () => ensureReceipt(await billing.restore()),

  'repeats the receipt to each new listener, but not to one that has stopped': async () => {
    let calls = 0;
    const stop = billing.onEntitlementChange(() => (calls += 1));
    stop();
    const callsAtStop = calls;

    ensureReceipt(await firstReceiptFrom(billing));
    ensureReceipt(await firstReceiptFrom(billing));
    ensure(calls === callsAtStop, 'A stopped listener was called.');
  },
});
