import { personInput } from '@sevenish/domain/pair';
import { reportInput } from '@sevenish/domain/safety';

import { blockPerson, unblockPerson } from '../services/blocks.js';
import { reportPerson } from '../services/reports.js';

export default {
  actions: {
    block: { access: 'member', input: personInput, transaction: blockPerson },
    unblock: { access: 'member', input: personInput, transaction: unblockPerson },
    report: { access: 'member', input: reportInput, transaction: reportPerson },
  },
};
