import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY } from '@sevenish/domain/durations';

const LONGEST_SUBSCRIPTION = 400 * DAY;

const withOneCharacterChanged = (text) => {
  const middle = Math.floor(text.length / 2);
  return [...text].with(middle, text[middle] === '0' ? '1' : '0').join('');
};

/**
 * @param {import('@sevenish/backend/app/providers/interfaces.js').ReceiptCheck} receiptCheck
 * @param {{ receipt: string, accountId: string }} subscription One that is running now.
 */
export const describeReceiptCheck = (receiptCheck, { receipt, accountId }) =>
  describe('a receipt check', () => {
    it('names the account that bought, exactly as the app gave it', async () =>
      assert.equal((await receiptCheck.verify(receipt)).accountId, accountId));

    it('gives the end of a running subscription in whole milliseconds', async () => {
      const { expiresAt } = await receiptCheck.verify(receipt);
      assert.ok(Number.isInteger(expiresAt));
      assert.ok(expiresAt > Date.now() && expiresAt < Date.now() + LONGEST_SUBSCRIPTION);
    });

    it('gives the same purchase id each time', async () => {
      const { purchaseId } = await receiptCheck.verify(receipt);
      assert.match(purchaseId, /./);
      assert.equal((await receiptCheck.verify(receipt)).purchaseId, purchaseId);
    });

    it('answers null, and no error, for a receipt that is made up or altered', async () => {
      for (const forged of ['forged', withOneCharacterChanged(receipt)])
        assert.equal(await receiptCheck.verify(forged), null);
    });
  });
