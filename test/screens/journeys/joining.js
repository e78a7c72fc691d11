import { fieldRefusal } from '@sevenish/domain/refusal';

import { expectHeading, expectText, press, type } from '../support/member';
import { openApp } from '../support/openApp';
import { phone } from '../support/phone';
import { account, profile } from '../support/samples';

const NEWCOMER = account({ birthDate: null, isAdult: false, isSetUp: false });

describe('joining', () => {
  it('signs in with a code, and stays on Welcome after a wrong one', async () => {
    const target = 'mia@example.test';
    const verifyCode = ({ code }) =>
      code === '123456' ? { token: 'token' } : Promise.reject(fieldRefusal('code', 'Wrong code.'));
    const app = await openApp({
      userId: null,
      answers: { requestCode: { target, resendAfter: 60_000 }, verifyCode },
    });

    await type('Phone number or e-mail', target);
    await press('Send me a code');
    expect(app.sent('requestCode')).toEqual([{ phoneOrEmail: target }]);

    await type('6-digit code', '000000');
    await press('Sign in');
    expectText('Wrong code.');

    await type('6-digit code', '123456');
    await press('Sign in');
    expectHeading('Discover');
  });

  it('shows the terms, with the operator’s name, before sign-in', async () => {
    await openApp({ userId: null });
    await press('Terms');
    expectText(/^Lakefront Dates runs Sevenish/);
    await press('Back');
    expectText('Send me a code');
  });

  it('checks the age with a minor, refuses them and signs them out', async () => {
    const app = await openApp({ documents: NEWCOMER });
    await type('Month', '3');
    await type('Day', '2');
    await type('Year', '2009');
    await press('Continue');
    expectHeading('You’re 17. Is that right?');
    await press('Yes, that’s right');
    expect(app.sent('account.setBirthDate')).toEqual([{ birthDate: '2009-03-02' }]);

    await app.serverWrites(account({ birthDate: '2009-03-02', isAdult: false }));
    expectHeading('Sevenish is for adults');
    await press('Back to the start');
    expectText('Send me a code');
  });

  it('lets a newcomer sign out before giving a birth date', async () => {
    await openApp({ documents: NEWCOMER });
    await press('Account');
    await press('Sign out');
    expectText('Send me a code');
  });

  it('saves each step of set-up, and asks for push only at its end', async () => {
    const app = await openApp({
      documents: { ...account({ isSetUp: false }), ...profile({ displayName: '', interests: [] }) },
    });
    await type('Name', 'Zoë');
    await press('Dogs', 'checkbox');
    await press('Continue');
    expect(app.sent('profile.saveAbout')).toEqual([
      { displayName: 'Zoë', bio: '', interests: ['Dogs'] },
    ]);

    await press('Walk', 'checkbox');
    await press('Continue');
    expect(app.sent('profile.tickPlans')).toEqual([{ templateIds: ['coffee', 'walk'] }]);
    expect(phone.permissions).toEqual({});

    await press('Everyone', 'radio');
    await press('Start meeting people');
    expect(app.sent('profile.savePrivacy')).toEqual([{ messagePolicy: 'everyone', visible: true }]);
    expect(phone.permissions).toEqual({ push: true });

    await app.serverWrites(account());
    expectHeading('Discover');
  });
});
