import { contactSchema } from '@sevenish/domain/contact';
import { SECOND } from '@sevenish/domain/durations';
import metro from '@sevenish/domain/metro/area';
import * as z from 'zod';

/** Kept in Secret Manager. env.template describes these and all the other settings. */
export const SECRETS = ['HASH_KEY', 'SMTP_URL', 'SMS_AUTHORIZATION'];

// Well inside the time that the app waits, so that it hears of a failure.
const DELIVERY_TIMEOUT = 8 * SECOND;

const text = z.string().trim().min(1);

const required = z.object({
  HASH_KEY: text.min(32),
  FIRST_MODERATOR: contactSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: text.includes('@'),
  SMS_COUNTRIES: z
    .string()
    .toUpperCase()
    .default('')
    .transform((list) => list.match(/[^,\s]+/g) ?? [metro.country])
    .pipe(z.array(z.string().regex(/^[A-Z]{2}$/))),
});

const withSms = required.extend({
  SMS_URL: z.url({ protocol: /^https?$/ }),
  SMS_AUTHORIZATION: text,
  SMS_ENCODING: z.enum(['form', 'json']),
  SMS_TO_FIELD: text,
  SMS_TEXT_FIELD: text,
  SMS_EXTRA_FIELDS: z.string().default(''),
});

export const readSettings = (env) => {
  const { data, error } = (env.SMS_URL ? withSms : required).safeParse(env);
  if (error) {
    const names = new Set(error.issues.map(({ path }) => path[0]));
    throw new Error(`These settings are missing or wrong: ${[...names].join(', ')}.`);
  }

  return {
    hashKey: data.HASH_KEY,
    firstModerator: data.FIRST_MODERATOR.target,
    smsCountries: data.SMS_COUNTRIES,
    smtp: { url: data.SMTP_URL, from: data.MAIL_FROM, timeout: DELIVERY_TIMEOUT },
    smsGateway: data.SMS_URL && {
      url: data.SMS_URL,
      authorization: data.SMS_AUTHORIZATION,
      encoding: data.SMS_ENCODING,
      toField: data.SMS_TO_FIELD,
      textField: data.SMS_TEXT_FIELD,
      extraFields: Object.fromEntries(new URLSearchParams(data.SMS_EXTRA_FIELDS)),
      timeout: DELIVERY_TIMEOUT,
    },
  };
};
