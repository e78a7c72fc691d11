import { notificationSwitchInput } from '@sevenish/domain/notifications';

import { noInput } from './input.js';
import {
  claimPushToken,
  markActivityRead,
  setNotificationSwitch,
} from '../services/notifications.js';

export default {
  actions: {
    markRead: { access: 'member', input: noInput, transaction: markActivityRead },
    setSwitch: {
      access: 'member',
      input: notificationSwitchInput,
      transaction: setNotificationSwitch,
    },
  },
  triggers: {
    onPushTokenAdded: { document: 'pushTokens/{tokenId}', run: claimPushToken },
  },
};
