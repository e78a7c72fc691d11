import { DAY } from '@sevenish/domain/durations';
import { hasPremium } from '@sevenish/domain/premium';
import { fieldRefusal, Refusal } from '@sevenish/domain/refusal';

import { logFault, transact } from '../context.js';
import { updateListing } from './listings.js';
import { outageRefusal } from './outage.js';
import { spendOwn } from './rates.js';
import { dueBy, ownedBy } from '../models/collection.js';
import receipts from '../models/receipts.js';
import users from '../models/users.js';

// A refund counts within this time even if the app never mentions it.
const CHECK_AGAIN_AFTER = DAY;

/** Stores what the store said of one purchase. The member's best purchase decides their Premium. */
const recordPurchase = async (context, member, { id, receipt, expiresAt }) => {
  const { now } = context;
  const others = (await receipts.find(context, ownedBy(member.id))).filter(
    (other) => other.id !== id,
  );
  const dueAt = expiresAt > now ? Math.min(expiresAt, now + CHECK_AGAIN_AFTER) : null;
  receipts.save(context, { id, userId: member.id, receipt, expiresAt, dueAt });

  const premiumUntil = Math.max(expiresAt, ...others.map((other) => other.expiresAt));
  const premium = { premiumUntil, isPremium: hasPremium({ premiumUntil }, now) };
  users.update(context, member.id, premium);
  await updateListing(context, member.id, { user: { ...member, ...premium } });
  return premium;
};

const askStore = async ({ receiptCheck }, receipt) => {
  try {
    return await receiptCheck.verify(receipt);
  } catch (error) {
    throw outageRefusal(
      error,
      'A receipt was not checked',
      'We couldn’t reach the store. Try again soon.',
    );
  }
};

export const redeemReceipt = async (context, { receipt }) => {
  await context.asCaller((inside) => spendOwn(inside, 'receiptChecks'));
  const purchase = await askStore(context, receipt);
  if (!purchase) throw fieldRefusal('receipt', 'The store doesn’t recognise that purchase.');

  return context.asCaller(async (inside) => {
    const id = receipts.idOf(purchase);
    // A purchase with no buyer, or whose buyer's account is deleted, goes to the first to restore it.
    const [claim, buyer] = await Promise.all([
      receipts.get(inside, id),
      purchase.accountId ? users.get(inside, purchase.accountId) : null,
    ]);
    const ownerId = claim?.userId ?? buyer?.id ?? inside.caller.id;
    if (ownerId !== inside.caller.id) {
      throw new Refusal('forbidden', 'That purchase belongs to another Sevenish account.');
    }
    return recordPurchase(inside, inside.caller, { id, receipt, expiresAt: purchase.expiresAt });
  });
};

const checkAgain = async (context, { id, userId, receipt, expiresAt }) => {
  const purchase = await context.receiptCheck.verify(receipt);
  await transact(context, async (inside) => {
    const [member, stored] = await Promise.all([
      users.get(inside, userId),
      receipts.get(inside, id),
    ]);
    if (!member || member.status === 'deleted') return;
    // The app may have reported a renewal or a refund while the store was answering.
    if (stored?.expiresAt !== expiresAt) return;
    await recordPurchase(inside, member, {
      id,
      receipt,
      expiresAt: purchase?.expiresAt ?? inside.now,
    });
  });
};

/** Finds renewals and refunds, and ends Premium on its date even when the store cannot be reached. */
export const reviewPremium = async (context) => {
  await receipts.eachPage(context, dueBy(context.now), async (due) => {
    for (const record of due) {
      await checkAgain(context, record).catch((error) =>
        logFault('A receipt was not checked', error),
      );
    }
  });
  await users.changeEach(context, users.lapsedBy(context.now), (inside, user) =>
    users.update(inside, user.id, { isPremium: hasPremium(user, inside.now) }),
  );
};
