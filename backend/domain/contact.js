import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';

import metro from './metro/area.js';
import { plainCharacters } from './text.js';

/** @typedef {{ channel: 'mail' | 'sms', target: string, country?: string }} Contact */

const MAX_PASTE = 400;
const ONE_AT_A_TIME = 'Enter just one phone number or e-mail address.';
const MISTYPED_EMAIL = 'That e-mail address doesn’t look right. Check it for typos and spaces.';
const MISTYPED_PHONE = 'That phone number doesn’t look right. Include the area code.';

const emailSchema = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/^[^.@]+(\.[^.@]+)*@.+\.[a-z][^.]+$/);

// Only what is clearly marked is removed. "ana smith@example.com" is a typo, not smith's address.
const BRACKETED = /<[^<>]*>|\([^()]*\)|\[[^[\]]*\]/g;
const LEAD_IN = /^[^@]*(?:e-?mail:|:\s|\s(?:is|at|to)\s)/i;
const SIGN_OFF = /[,;!]\s[^@]*$/;
const PUNCTUATION_AROUND = /^["'“‘«<(\s]+|["'”’»>).,;!?\s]+$/g;
const LINK = /\b(?:mailto|tel):([^\s?>)]+)(?:\?[^\s>)]*)?/gi;

// Not decodeURIComponent, which throws at a stray percent sign.
const decodeLink = (_link, address) =>
  address.replace(/%([2-7][\da-f])/gi, (_escape, hex) => String.fromCharCode(parseInt(hex, 16)));

const emailsIn = (text) =>
  text
    .replace(BRACKETED, (bracketed) => `\n${bracketed.slice(1, -1)}\n`)
    .split(/[\r\n\t]/)
    .filter((line) => line.includes('@'))
    .map((line) =>
      line
        .replace(LEAD_IN, '')
        .replace(SIGN_OFF, '')
        .replace(PUNCTUATION_AROUND, '')
        .replaceAll('’', "'")
        .toLowerCase(),
    );

const readEmail = (text) => {
  const [target, another] = new Set(emailsIn(text));
  if (another || /@.+@/.test(target)) return { problem: ONE_AT_A_TIME };
  return emailSchema.safeParse(target).success
    ? { channel: 'mail', target }
    : { problem: MISTYPED_EMAIL };
};

// Searched in parts, because the library takes digits after a comma for an extension.
const phonesIn = (text) =>
  text
    .split(/[,;]/)
    .flatMap((part) => findPhoneNumbersInText(part, metro.country))
    .map(({ number }) => number);

const readPhone = (text) => {
  const found = phonesIn(text);
  const phone = found[0] ?? parsePhoneNumberFromString(text.replace(/^00/, '+'), metro.country);
  if (found.some(({ number }) => number !== phone.number)) return { problem: ONE_AT_A_TIME };
  return phone?.isValid()
    ? { channel: 'sms', target: phone.number, country: phone.country }
    : { problem: MISTYPED_PHONE };
};

const readContact = (typed) => {
  const text = plainCharacters(typed).replace(LINK, decodeLink);
  if (text.includes('@')) return readEmail(text);
  if (/\d{3}/.test(text.replace(/\W/g, ''))) return readPhone(text);
  return { problem: 'Enter your phone number or e-mail address.' };
};

/** Reads what was typed or pasted as a {@link Contact}, whose target identifies the account. */
export const contactSchema = z
  .string()
  .max(MAX_PASTE, ONE_AT_A_TIME)
  .transform((text, context) => {
    const { problem, ...contact } = readContact(text);
    if (problem) context.addIssue(problem);
    return contact;
  });
