import { randomInt } from 'node:crypto';
import { isIPv6 } from 'node:net';

import { DAY } from '@sevenish/domain/durations';
import { CODE } from '@sevenish/domain/limits';
import { fieldRefusal } from '@sevenish/domain/refusal';
import { describeWait } from '@sevenish/domain/words';

import { transact } from '../context.js';
import { issueToken, openAccount } from './account.js';
import { keyedHash } from './keyedHash.js';
import { outageRefusal } from './outage.js';
import { refund, spend, waitRefusal } from './rates.js';
import codes from '../models/codes.js';

const REMEMBER_TRIES_FOR = DAY;

const readRecord = async (context, target) => {
  const id = keyedHash(context, target);
  const stored = await codes.get(context, id);
  return {
    id,
    codeHash: null,
    sentAt: 0,
    wrongTries: 0,
    lockedUntil: 0,
    ...stored,
    dueAt: context.now + REMEMBER_TRIES_FOR,
  };
};

const lockedOut = (context, until) => waitRefusal(context, 'Too many wrong codes.', until);
const wrongCode = () => fieldRefusal('code', 'That code isn’t right. Check it and try again.');
const expiredCode = () => fieldRefusal('code', 'That code has expired. Ask for a new one.');

// One home or phone holds a whole /64 of IPv6 addresses, so it is the network that is counted.
const networkOf = (address) => {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
};

const deliver = ({ mail, sms }, { channel, target }, code) => {
  const text = `Your Sevenish code is ${code}. It works for ${describeWait(CODE.lifetime)}. Don't share it.`;
  return channel === 'sms'
    ? sms.send({ to: target, text })
    : mail.send({ to: target, subject: 'Your Sevenish code', text });
};

export const requestCode = async (context, { phoneOrEmail: contact }) => {
  const { now, settings } = context;
  const { target } = contact;
  if (contact.channel === 'sms' && !settings.smsCountries.includes(contact.country)) {
    throw fieldRefusal('phoneOrEmail', 'We can’t text that country. Use your e-mail address.');
  }

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  const contactKey = keyedHash(context, target);
  const addressKey = keyedHash(context, networkOf(context.address));
  const uses = {
    contactCodesHourly: contactKey,
    contactCodesDaily: contactKey,
    addressCodesHourly: addressKey,
    addressCodesDaily: addressKey,
  };

  const earlier = await transact(context, async (inside) => {
    const record = await readRecord(inside, target);
    const resendAt = record.sentAt + CODE.resendAfter;
    if (now < record.lockedUntil) throw lockedOut(inside, record.lockedUntil);
    if (now < resendAt)
      throw waitRefusal(inside, 'We’ve just sent you a code.', resendAt, { target });
    await spend(inside, uses);
    codes.save(inside, { ...record, codeHash: keyedHash(inside, target, code), sentAt: now });
    return { codeHash: record.codeHash, sentAt: record.sentAt };
  });

  try {
    await deliver(context, contact, code);
  } catch (error) {
    await transact(context, async (inside) => {
      await refund(inside, uses);
      codes.save(inside, { ...(await readRecord(inside, target)), ...earlier });
    });
    throw outageRefusal(
      error,
      'A code was not delivered',
      'We couldn’t send your code. Check what you typed and try again.',
    );
  }
  return { target, resendAfter: CODE.resendAfter };
};

/** Returns its refusal, because throwing would undo the count of wrong tries. */
const checkCode = async (context, target, code) => {
  const { now } = context;
  const record = await readRecord(context, target);
  if (now < record.lockedUntil) return { refusal: lockedOut(context, record.lockedUntil) };
  if (!record.codeHash || now >= record.sentAt + CODE.lifetime) return { refusal: expiredCode() };

  if (record.codeHash === keyedHash(context, target, code)) {
    codes.remove(context, record.id);
    return { user: await openAccount(context, target) };
  }

  const wrongTries = record.wrongTries + 1;
  if (wrongTries < CODE.maxWrongTries) {
    codes.save(context, { ...record, wrongTries });
    return { refusal: wrongCode() };
  }
  const lockedUntil = now + CODE.lockFor;
  codes.save(context, { ...record, codeHash: null, wrongTries: 0, lockedUntil });
  return { refusal: lockedOut(context, lockedUntil) };
};

export const verifyCode = async (context, { target: { target }, code }) => {
  const { user, refusal } = await transact(context, (inside) => checkCode(inside, target, code));
  if (refusal) throw refusal;
  return { token: await issueToken(context, user) };
};
