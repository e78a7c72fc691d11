import * as z from 'zod';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Controls, half characters and direction overrides. Joiners stay: emoji and Persian need them.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu;
// Unicode calls the Hangul fillers letters, but they show as nothing.
const BLANK_LETTER = /\u115f|\u1160|\u3164|\uffa0/g;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

const visiblePart = (text) => text.replace(INVISIBLE, '').trim();

/** Text as it is counted and stored. Text that would show as nothing becomes empty. */
export const cleanText = (text) => {
  const cleaned = text
    .replace(LINE_BREAK, '\n')
    .replace(UNPRINTABLE, '')
    .replace(BLANK_LETTER, '')
    .normalize('NFC')
    .trim();
  return /[^\s\p{M}]/u.test(visiblePart(cleaned)) ? cleaned : '';
};

export const cleanLine = (text) => cleanText(text).replace(/\s+/g, ' ');

// Many keypads type their own script's digits. Unicode keeps each set in a row, from 0 to 9.
const valueOfDigit = (digit) => {
  const codePoint = digit.codePointAt(0);
  let before = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - before - 1))) before += 1;
  return before % 10;
};

/** For contacts, codes and dates: plain digits and letters, without what a paste drags along. */
export const plainCharacters = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, valueOfDigit)
    .trim();

// Far longer text is refused uncleaned, because normalising a long run of accents takes minutes.
const MAX_UNCLEANED = 5000;

const bounded =
  (clean) =>
  ({ min = 0, max }) => {
    const tooLong = `Keep it to ${max} characters.`;
    return z
      .string()
      .max(MAX_UNCLEANED, { error: tooLong, abort: true })
      .overwrite(clean)
      .refine((text) => visiblePart(text).length >= min, `Use at least ${min} characters.`)
      .refine((text) => text.length <= max, tooLong);
  };

export const lineSchema = bounded(cleanLine);
export const paragraphSchema = bounded(cleanText);
