import * as z from 'zod';

import { contactSchema } from './contact.js';
import { CODE } from './limits.js';
import { plainCharacters } from './text.js';

const HINT = `Enter the ${CODE.digits} digits that we sent you.`;
const DIGIT_RUNS = [/\d+/g, /\d(?:[\s.\p{Pd}]{0,3}\d)*/gu];
// A pasted text message can begin with its sender, whose short number is as long as a code.
const NAMED_CODE = new RegExp(`code is \\d{${CODE.digits}}\\b`, 'g');

/** Finds the code in "123456", "123 456" or a whole pasted message. Null unless there is just one. */
export const findCode = (text) => {
  const plain = plainCharacters(text);
  const runs =
    plain.match(NAMED_CODE) ?? DIGIT_RUNS.flatMap((pattern) => plain.match(pattern) ?? []);
  const codes = new Set(
    runs.map((run) => run.replace(/\D/g, '')).filter((digits) => digits.length === CODE.digits),
  );
  return codes.size === 1 ? [...codes][0] : null;
};

export const requestCodeInput = z.strictObject({ phoneOrEmail: contactSchema });

export const verifyCodeInput = z.strictObject({
  target: contactSchema,
  code: z.string().max(1000, HINT).transform(findCode).refine(Boolean, HINT),
});
