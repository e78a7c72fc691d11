import { requirePremium } from '@sevenish/domain/premium';
import * as rules from '@sevenish/domain/reschedule';

import { readOwnMeeting, saveAndTellPartner } from './meetings.js';
import { spendOwn } from './rates.js';

const step =
  (rule, kind) =>
  async (context, { meetingId, ...input }) => {
    const stored = await readOwnMeeting(context, meetingId);
    const { proposalIds = [] } = stored;
    if (proposalIds.includes(input.requestId)) return;

    const meeting = rule(stored, { ...input, userId: context.caller.id }, context.now);
    if (meeting.proposal) {
      await spendOwn(context, 'proposals');
      meeting.proposalIds = [...proposalIds, meeting.proposal.id];
    }
    await saveAndTellPartner(context, meeting, kind);
  };

export const requestMove = (context, input) => {
  requirePremium(context.caller, context.now, 'Rescheduling');
  return step(rules.request, 'moveProposed')(context, input);
};

export const counterMove = step(rules.counter, 'moveProposed');
export const acceptMove = step(rules.accept, 'meetingMoved');
export const declineMove = step(rules.decline, 'timeStands');
export const withdrawMove = step(rules.withdraw, 'timeStands');
