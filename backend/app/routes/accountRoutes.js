import { deleteAccountInput } from '@sevenish/domain/account';
import { birthDateInput } from '@sevenish/domain/age';

import { noInput } from './input.js';
import { setBirthDate } from '../services/account.js';
import { exportData } from '../services/dataExport.js';
import { deleteAccount } from '../services/deletion.js';
import { finishChores, removeExpiredRecords } from '../services/housekeeping.js';

export default {
  actions: {
    setBirthDate: { access: 'account', input: birthDateInput, transaction: setBirthDate },
    exportData: { access: 'dataOwner', input: noInput, run: exportData },
    delete: { access: 'dataOwner', input: deleteAccountInput, transaction: deleteAccount },
  },
  jobs: {
    finishChores: { schedule: 'every 5 minutes', run: finishChores },
    removeExpiredRecords: { schedule: 'every 60 minutes', run: removeExpiredRecords },
  },
};
