import { personInput } from '@sevenish/domain/pair';

import { openChat } from '../services/conversations.js';
import { announceMessage, markChatRead } from '../services/messages.js';

export default {
  actions: {
    open: { access: 'member', input: personInput, transaction: openChat },
    markRead: { access: 'member', input: personInput, transaction: markChatRead },
  },
  triggers: {
    onMessageSent: {
      document: 'conversations/{conversationId}/messages/{messageId}',
      run: announceMessage,
    },
  },
};
