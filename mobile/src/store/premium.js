import { Refusal } from '@sevenish/domain/refusal';

import { api } from './api';
import { call, requireOnline } from './calls';
import { selectUserId } from './session';

const redeem = (receipt) => call('premium.redeem', { receipt });

const orSay = (message) => (error) => {
  throw error instanceof Refusal ? error : new Refusal('unavailable', message);
};
const storeIsDown = orSay('The store isn’t answering. Please try again.');

const explainLostConfirmation = (refusal) => {
  if (!['noAnswer', 'offline'].includes(refusal.reason)) throw refusal;
  throw new Refusal(
    refusal.reason,
    'Your purchase is safe. We’ll finish it when you’re back online.',
  );
};

/** Both mutations answer `{ isPremium }`, or null when the store gave no receipt. */
export const { useOfferQuery, usePurchaseMutation, useRestorePurchaseMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      offer: build.query({
        query:
          () =>
          (_dispatch, _getState, { billing }) =>
            billing.getOffer().catch(storeIsDown),
      }),

      purchase: build.mutation({
        query:
          () =>
          async (dispatch, getState, { billing }) => {
            requireOnline(getState());
            const receipt = await billing
              .purchase({ accountId: selectUserId(getState()) })
              .catch(orSay('The purchase didn’t go through. You’re still on the free plan.'));
            return receipt && dispatch(redeem(receipt)).catch(explainLostConfirmation);
          },
      }),

      restorePurchase: build.mutation({
        query:
          () =>
          async (dispatch, _, { billing }) => {
            const receipt = await billing.restore().catch(storeIsDown);
            return receipt && dispatch(redeem(receipt));
          },
      }),
    }),
  });

/** The store repeats its current receipt to each new listener, so one that fails here is not lost. */
export const followEntitlements =
  () =>
  (dispatch, _, { billing }) =>
    billing.onEntitlementChange((receipt) => dispatch(redeem(receipt)).catch(() => {}));
