import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { parseEnv } from 'node:util';

import { readSettings, SECRETS } from '@sevenish/backend/app/settings.js';

const TEMPLATE = parseEnv(
  readFileSync(new URL('../../backend/env.template', import.meta.url), 'utf8'),
);

const FILLED_IN = {
  ...TEMPLATE,
  FIRST_MODERATOR: '(312) 555-0142',
  HASH_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.com:465',
  SMS_AUTHORIZATION: 'Basic c2VjcmV0',
};
const WITH_SMS = { ...FILLED_IN, SMS_URL: 'https://sms.example.com/messages' };

const names = (env, list) =>
  assert.throws(() => readSettings(env), {
    message: `These settings are missing or wrong: ${list}.`,
  });

describe('the backend’s settings', () => {
  it('name all that the template leaves to be filled in', () =>
    names(TEMPLATE, 'HASH_KEY, FIRST_MODERATOR, SMTP_URL'));

  it('name a wrong one without quoting it', () => {
    names(
      { ...FILLED_IN, HASH_KEY: 'k'.repeat(31), SMTP_URL: 'user:password@host' },
      'HASH_KEY, SMTP_URL',
    );
    names(
      { ...FILLED_IN, MAIL_FROM: 'Sevenish', SMS_COUNTRIES: 'USA' },
      'MAIL_FROM, SMS_COUNTRIES',
    );
    names({ ...WITH_SMS, SMS_TO_FIELD: '' }, 'SMS_TO_FIELD');
  });

  it('read the first moderator as sign-in will', () =>
    assert.equal(readSettings(FILLED_IN).firstModerator, '+13125550142'));

  it('have a gateway only when its address is given', () => {
    assert.equal(readSettings(FILLED_IN).smsGateway, undefined);
    assert.deepEqual(readSettings(WITH_SMS).smsGateway.extraFields, { From: '+13125550100' });
  });

  it('text the countries that are listed, or else the metro’s own', () => {
    const countries = (SMS_COUNTRIES) => readSettings({ ...FILLED_IN, SMS_COUNTRIES }).smsCountries;
    assert.deepEqual([' us, ca ', '', undefined].map(countries), [['US', 'CA'], ['US'], ['US']]);
  });

  it('ignore the line break that ends a secret set from a file', () => {
    const fromFiles = Object.fromEntries(SECRETS.map((name) => [name, `${WITH_SMS[name]}\n`]));
    assert.deepEqual(readSettings({ ...WITH_SMS, ...fromFiles }), readSettings(WITH_SMS));
  });
});
