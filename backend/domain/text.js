import * as z from 'zod';

// Controls, half characters and direction overrides. Joiners stay: emoji and Persian need them.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;

/** Text as it is counted and stored. Text that would show as nothing becomes empty. */
export const cleanText = (text) => {
  const cleaned = text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
  return VISIBLE.test(cleaned) ? cleaned : '';
};

export const cleanLine = (text) => cleanText(text).replace(/\s+/g, ' ');

// Arabic and Persian keypads type their own digits; in both sets the low four bits are the value.
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** For contacts, codes and dates: plain digits and letters, without what a paste drags along. */
export const plainCharacters = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(EASTERN_DIGIT, (digit) => digit.charCodeAt(0) % 16)
    .trim();

const bounded =
  (clean) =>
  ({ min = 0, max }) =>
    z
      .string()
      .overwrite(clean)
      .refine((text) => text.length >= min, `Use at least ${min} characters.`)
      .refine((text) => text.length <= max, `Keep it to ${max} characters.`);

export const lineSchema = bounded(cleanLine);
export const paragraphSchema = bounded(cleanText);
