import { expectHeading, expectNoText, expectText, goTo, press, type } from '../support/member';
import { openApp } from '../support/openApp';
import { premiumAccount } from '../support/samples';

const billingWith = (changes) => ({
  getOffer: async () => ({ price: '$9.99', period: 'month' }),
  purchase: async () => 'receipt',
  restore: async () => null,
  onEntitlementChange: () => () => {},
  ...changes,
});

const openPremium = async (billing) => {
  const app = await openApp({ billing });
  await goTo('Me', 'Sevenish Premium');
  return app;
};

describe('Premium', () => {
  it('says that it is not available when no Billing is handed in', async () => {
    await openPremium(undefined);
    expectText('Premium is not available yet.');
    expectNoText('Get Premium');
  });

  it('says nothing of a cancelled purchase, and toasts a failed one', async () => {
    const purchase = jest
      .fn()
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(new Error('Declined'));
    const app = await openPremium(billingWith({ purchase }));
    await press('Get Premium');
    expectNoText(/didn’t go through/);
    await press('Get Premium');
    expectText(/didn’t go through/);
    expect(app.sent('premium.redeem')).toEqual([]);
  });

  it('sends a restored receipt to the server', async () => {
    const app = await openPremium(billingWith({ restore: async () => 'old receipt' }));
    await press('Restore purchase');
    expect(app.sent('premium.redeem')).toEqual([{ receipt: 'old receipt' }]);
  });

  it('is offered for a plan of one’s own, which opens once the server has granted it', async () => {
    const app = await openApp({ billing: billingWith() });
    await goTo('Me', 'My plans', 'Write your own', 'Get Premium');
    expect(app.sent('premium.redeem')).toEqual([{ receipt: 'receipt' }]);
    expectText('Get Premium');

    await app.serverWrites(premiumAccount());
    await type('Title', 'Record shopping');
    await press('Save this plan');
    expect(app.sent('profile.saveCustomPlan')).toMatchObject([{ title: 'Record shopping' }]);
    expectHeading('My plans');
  });
});
