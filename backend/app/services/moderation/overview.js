import { queuePage } from './queuePage.js';
import moderationLog from '../../models/moderationLog.js';
import photos from '../../models/photos.js';
import reports from '../../models/reports.js';

export const countWaiting = async (context) => {
  const [photoCount, reportCount, aboutCaller] = await Promise.all([
    photos.count(context, photos.waiting),
    reports.count(context, reports.waiting),
    reports.count(context, reports.openAbout(context.caller.id)),
  ]);
  return { photos: photoCount, reports: reportCount - aboutCaller };
};

export const listDecisions = (context, { after }) =>
  queuePage(context, {
    collection: moderationLog,
    narrow: moderationLog.newestFirst,
    after,
    isHidden: (entry) =>
      entry.subjectId === context.caller.id && moderationLog.concernsReport(entry),
    memberIdsOf: ({ moderatorId, subjectId }) => [moderatorId, subjectId],
    present: ({ id, moderatorId, subjectId, decision, reason, createdAt }, nameOf) => ({
      id,
      decision,
      reason,
      createdAt,
      moderatorName: nameOf(moderatorId),
      subjectName: nameOf(subjectId),
    }),
  });
