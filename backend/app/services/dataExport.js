import { partnerIn } from '@sevenish/domain/pair';

import { listOwnPhotos } from './photos.js';
import { spendOwn } from './rates.js';
import blocks from '../models/blocks.js';
import { having, involving, ownedBy } from '../models/collection.js';
import conversations from '../models/conversations.js';
import invitations from '../models/invitations.js';
import meetings from '../models/meetings.js';
import messages from '../models/messages.js';
import moderationLog from '../models/moderationLog.js';
import notifications from '../models/notifications.js';
import plans from '../models/plans.js';
import profiles from '../models/profiles.js';
import pushTokens from '../models/pushTokens.js';
import receipts from '../models/receipts.js';
import reports from '../models/reports.js';
import skips from '../models/skips.js';

// Fields are named one by one: bookkeeping such as `visibleTo` would give away another's block.
const pick = (fields) => (record) =>
  Object.fromEntries(fields.split(' ').map((field) => [field, record[field]]));

const listOf = (collection, narrow, fields) => async (context, userId) =>
  (await collection.find(context, narrow(userId))).map(pick(fields));

const ownInvitations = async (context, userId) =>
  Promise.all(
    (await invitations.find(context, involving(userId))).map(async (invitation) => ({
      ...pick('fromUserId toUserId plan status createdAt')(invitation),
      myNote: invitation.fromUserId === userId ? invitation.note : '',
      myProposals: (
        await invitations.proposalsOf(invitation.id).find(context, having('byUserId', userId))
      ).map(pick('slots createdAt')),
    })),
  );

const ownMessages = async (context, userId) =>
  Promise.all(
    (await conversations.find(context, involving(userId))).map(async (conversation) => ({
      withUserId: partnerIn(conversation, userId),
      sent: (await messages.in(conversation.id).find(context, having('senderId', userId)))
        .map(messages.quote)
        .sort((one, other) => one.sentAt - other.sentAt)
        .map(pick('body sentAt')),
    })),
  );

const decisionsAbout = async (context, userId) =>
  (await moderationLog.find(context, having('subjectId', userId)))
    .filter((entry) => !moderationLog.concernsReport(entry))
    .map(pick('decision reason createdAt'));

const SECTIONS = {
  account: ({ caller }) =>
    pick(
      'id contact birthDate role status suspensionReason premiumUntil mutedKinds termsAcceptedAt createdAt',
    )(caller),
  profile: profiles.get,
  photos: listOwnPhotos,
  plans: listOf(plans, ownedBy, 'templateId customTitle customDescription createdAt'),
  invitations: ownInvitations,
  meetings: listOf(meetings, involving, 'userIds plan startsAt placeName status rescheduleCount'),
  messages: async (context, userId) =>
    (await ownMessages(context, userId)).filter(({ sent }) => sent.length > 0),
  skips: async (context, userId) => (await skips.get(context, userId))?.people ?? {},
  blocks: listOf(
    blocks,
    (userId) => having('blockerId', userId),
    'blockedId blockedName createdAt',
  ),
  reports: listOf(
    reports,
    (userId) => having('reporterId', userId),
    'reportedId reason text createdAt',
  ),
  moderation: decisionsAbout,
  notifications: listOf(notifications, ownedBy, 'kind createdAt readAt'),
  phones: listOf(pushTokens, ownedBy, 'platform token'),
  purchases: listOf(receipts, ownedBy, 'expiresAt'),
};

export const exportData = async (context) => {
  await context.asCaller((inside) => spendOwn(inside, 'dataDownloads'));
  const sections = Object.entries(SECTIONS).map(async ([name, read]) => [
    name,
    await read(context, context.caller.id),
  ]);
  return Object.fromEntries(await Promise.all(sections));
};
