import { createInterface } from 'node:readline/promises';

import { checkProviders } from '@sevenish/backend/app/providers/interfaces.js';
import { createOperatorProviders } from '@sevenish/backend/operator.js';

import { describeMediaStore } from './mediaStore.js';
import { describePushSender } from './pushSender.js';
import { describeReceiptCheck } from './receiptCheck.js';

const USAGE = `Tries what backend/operator.js hands in, with its settings from the environment:
  node test/contracts/operator.js mediaStore
  node test/contracts/operator.js push <your phone's token> <ios or android>
  node test/contracts/operator.js receiptCheck <a running subscription's receipt> <its buyer's user id>`;

const askOperator = async (body) => {
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question(`Does the phone show “${body}”? (y/n) `);
  terminal.close();
  return /^y/i.test(answer);
};

const [name, ...values] = process.argv.slice(2);
const provider = checkProviders(createOperatorProviders(process.env))[name];

if (name === 'mediaStore') {
  describeMediaStore(provider);
} else if (name === 'push' && values.length === 2) {
  const [token, platform] = values;
  describePushSender(provider, { device: { token, platform }, hasShown: askOperator });
} else if (name === 'receiptCheck' && values.length === 2) {
  const [receipt, accountId] = values;
  describeReceiptCheck(provider, { receipt, accountId });
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
