import { requestCodeInput, verifyCodeInput } from '@sevenish/domain/signIn';

import { requestCode, verifyCode } from '../services/signIn.js';

export default {
  requestCode: { access: 'anyone', input: requestCodeInput, run: requestCode },
  verifyCode: { access: 'anyone', input: verifyCodeInput, run: verifyCode },
};
