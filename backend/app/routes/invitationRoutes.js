import {
  acceptInvitationInput,
  counterInvitationInput,
  invitationAnswerInput,
  sendInvitationInput,
} from '@sevenish/domain/invitations';
import { personInput } from '@sevenish/domain/pair';

import {
  acceptInvitation,
  counterInvitation,
  declineInvitation,
  expireInvitations,
  sendInvitation,
  withdrawInvitation,
} from '../services/invitations.js';
import { suggestTimesWith } from '../services/suggestedTimes.js';

export default {
  actions: {
    send: { access: 'member', input: sendInvitationInput, transaction: sendInvitation },
    accept: { access: 'member', input: acceptInvitationInput, transaction: acceptInvitation },
    counter: { access: 'member', input: counterInvitationInput, transaction: counterInvitation },
    decline: { access: 'member', input: invitationAnswerInput, transaction: declineInvitation },
    withdraw: { access: 'member', input: invitationAnswerInput, transaction: withdrawInvitation },
    suggestTimes: { access: 'member', input: personInput, run: suggestTimesWith },
  },
  jobs: {
    expireInvitations: { schedule: 'every 15 minutes', run: expireInvitations },
  },
};
