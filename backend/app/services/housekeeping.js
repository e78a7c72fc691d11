import { logFault } from '../context.js';
import { runChore } from './chores.js';
import { eraseMember } from './erasure.js';
import chores from '../models/chores.js';
import codes from '../models/codes.js';
import { dueBy } from '../models/collection.js';
import counters from '../models/counters.js';
import notifications from '../models/notifications.js';
import { applySuspension, reopenChats } from './moderation/suspension.js';
import { removeFiles } from './photos.js';

const CHORES = [eraseMember, applySuspension, reopenChats, removeFiles];

export const finishChores = (context) =>
  chores.eachPage(context, dueBy(context.now), async (records) => {
    for (const record of records) {
      const chore = CHORES.find(({ kind }) => kind === record.kind);
      await runChore(context, chore, record).catch((error) =>
        logFault(`${record.kind} failed`, error),
      );
    }
  });

export const removeExpiredRecords = async (context) => {
  for (const collection of [codes, counters, notifications]) {
    await collection.removeAll(context, dueBy(context.now));
  }
};
