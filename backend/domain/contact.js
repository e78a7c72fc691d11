import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';

import metro from './metro/area.js';
import { plainCharacters } from './text.js';

/** @typedef {{ channel: 'mail' | 'sms', target: string, country?: string }} Contact */

const MAX_PASTE = 400;
const ONE_AT_A_TIME = 'Enter just one phone number or e-mail address.';
const emailSchema = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/\.[a-z][^.@]+$/);

// Only a marked wrapper is removed. "ana smith@example.com" is a typo, not smith's address.
const unwrapEmail = (text) =>
  (text.match(/<([^<>]+)>/)?.[1] ?? text)
    .replace(/^[^@]*:\s*/, '')
    .replace(/(@[^?]*)\?.*$/, '$1')
    .replace(/^["'“‘(\s]+|["'”’).,;\s]+$/g, '')
    .replace('’', "'");

const readEmail = (text) => {
  if (text.split('@').length > 2) return { problem: ONE_AT_A_TIME };
  const target = unwrapEmail(text).toLowerCase();
  return emailSchema.safeParse(target).success
    ? { channel: 'mail', target }
    : { problem: 'That e-mail address doesn’t look right. Check it for typos and spaces.' };
};

const readPhone = (text) => {
  const found = findPhoneNumbersInText(text, metro.country);
  if (found.length > 1) return { problem: ONE_AT_A_TIME };
  const phone = found[0]?.number ?? parsePhoneNumberFromString(text, metro.country);
  return phone?.isValid()
    ? { channel: 'sms', target: phone.number, country: phone.country }
    : { problem: 'That phone number doesn’t look right. Include the area code.' };
};

const readContact = (text) => {
  if (text.includes('@')) return readEmail(text);
  if (/\d{3}/.test(text.replace(/\W/g, ''))) return readPhone(text);
  return { problem: 'Enter your phone number or e-mail address.' };
};

/** Reads what was typed or pasted as a {@link Contact}, whose target identifies the account. */
export const contactSchema = z
  .string()
  .max(MAX_PASTE, ONE_AT_A_TIME)
  .transform((text, context) => {
    const { problem, ...contact } = readContact(plainCharacters(text));
    if (problem) context.addIssue(problem);
    return contact;
  });
