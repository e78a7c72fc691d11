import { meetingRef, placeChoiceInput } from '@sevenish/domain/meetings';
import {
  acceptRescheduleInput,
  counterRescheduleInput,
  rescheduleAnswerInput,
  rescheduleInput,
} from '@sevenish/domain/reschedule';

import {
  advanceMeetings,
  cancelMeeting,
  confirmPlace,
  proposePlace,
} from '../services/meetings.js';
import {
  acceptMove,
  counterMove,
  declineMove,
  requestMove,
  withdrawMove,
} from '../services/reschedule.js';

export default {
  actions: {
    proposePlace: { access: 'member', input: placeChoiceInput, transaction: proposePlace },
    confirmPlace: { access: 'member', input: placeChoiceInput, transaction: confirmPlace },
    cancel: { access: 'member', input: meetingRef, transaction: cancelMeeting },
    reschedule: { access: 'member', input: rescheduleInput, transaction: requestMove },
    acceptMove: { access: 'member', input: acceptRescheduleInput, transaction: acceptMove },
    counterMove: { access: 'member', input: counterRescheduleInput, transaction: counterMove },
    declineMove: { access: 'member', input: rescheduleAnswerInput, transaction: declineMove },
    withdrawMove: { access: 'member', input: rescheduleAnswerInput, transaction: withdrawMove },
  },
  jobs: {
    advanceMeetings: { schedule: 'every 5 minutes', run: advanceMeetings },
  },
};
