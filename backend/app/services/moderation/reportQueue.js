import { PAGE_SIZE } from '@sevenish/domain/limits';
import { Refusal } from '@sevenish/domain/refusal';

import listings from '../../models/listings.js';
import moderationLog from '../../models/moderationLog.js';
import reports from '../../models/reports.js';
import { toCards } from '../people.js';
import { alreadyDecided, queuePage } from './queuePage.js';
import { suspend } from './suspension.js';

// The reported person never learns of a report, even when they are a moderator.
const isAboutCaller = ({ caller }, { reportedId }) => reportedId === caller.id;

const summaryOf = ({ id, reason, text, status, createdAt }) => ({
  id,
  reason,
  text,
  status,
  createdAt,
});

const readReport = async (context, reportId) => {
  const report = await reports.get(context, reportId);
  if (!report || isAboutCaller(context, report))
    throw new Refusal('gone', 'That report isn’t available.');
  return report;
};

export const listWaitingReports = (context, { after }) =>
  queuePage(context, {
    collection: reports,
    narrow: reports.waiting,
    after,
    isHidden: (report) => isAboutCaller(context, report),
    memberIdsOf: ({ reportedId }) => [reportedId],
    present: (report, nameOf) => ({ ...summaryOf(report), displayName: nameOf(report.reportedId) }),
  });

export const getReport = async (context, { reportId }) => {
  const report = await readReport(context, reportId);
  const { reportedId, reporterId } = report;
  const [viewer, reported, reporter, history] = await Promise.all([
    listings.get(context, context.caller.id),
    reportedId && listings.get(context, reportedId),
    reporterId && listings.get(context, reporterId),
    reportedId ? reports.find(context, reports.latestAbout(reportedId, PAGE_SIZE)) : [],
  ]);
  const [person = null] = await toCards(context, viewer, reported ? [reported] : []);

  return {
    ...summaryOf(report),
    person,
    isSuspended: reported?.standing === 'suspended',
    reporterName: reporter?.displayName ?? null,
    messages: report.messages.map(({ senderId, ...message }) => ({
      ...message,
      isFromReported: senderId === reportedId,
    })),
    otherReports: history.filter(({ id }) => id !== reportId).map(summaryOf),
  };
};

export const decideReport = async (context, { reportId, outcome }) => {
  const { status, reportedId, reason } = await readReport(context, reportId);
  if (status !== 'open') throw alreadyDecided();

  const isDismissed = outcome === 'dismissed';
  reports.update(context, reportId, { status: isDismissed ? 'dismissed' : 'actioned' });
  moderationLog.add(
    context,
    isDismissed ? 'reportDismissed' : 'reportActioned',
    reportedId,
    reason,
  );
  if (outcome === 'suspended' && reportedId)
    await suspend(context, { personId: reportedId, reason });
};
