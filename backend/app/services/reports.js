import { REPORT } from '@sevenish/domain/limits';
import { pairIdOf } from '@sevenish/domain/pair';

import { blockPerson, requireOtherMember } from './blocks.js';
import { spendOwn } from './rates.js';
import messages from '../models/messages.js';
import reports from '../models/reports.js';

const fileReport = async (context, { requestId, personId, reason, text }) => {
  const thread = messages.in(pairIdOf(context.caller.id, personId));
  const [latest] = await Promise.all([
    thread.find(context, messages.latest(REPORT.keptMessages)),
    requireOtherMember(context, personId),
    spendOwn(context, 'reports'),
  ]);
  reports.save(context, {
    id: requestId,
    reporterId: context.caller.id,
    reportedId: personId,
    reason,
    text,
    messages: latest.reverse().map(messages.quote),
    isUrgent: reason === 'underage',
    status: 'open',
    createdAt: context.now,
  });
};

export const reportPerson = async (context, { alsoBlock, ...report }) => {
  if (!(await reports.get(context, report.requestId))) await fileReport(context, report);
  if (alsoBlock) await blockPerson(context, report);
};
