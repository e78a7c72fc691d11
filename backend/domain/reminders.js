import { MEETING } from './limits.js';
import { endOf, isUpcoming, meetingAt, rescheduleDeadline } from './meetings.js';

const PROMPTS = {
  confirmed: { kind: 'reminder', before: MEETING.remindBefore, sentFor: 'remindedFor' },
  negotiating: { kind: 'nudge', before: MEETING.nudgeBefore, sentFor: 'nudgedFor' },
};

const unsentPrompt = (meeting) => {
  const prompt = PROMPTS[meeting.status];
  if (!prompt || meeting.proposal || meeting[prompt.sentFor] === meeting.startsAt) return null;
  return { ...prompt, dueAt: meeting.startsAt - prompt.before };
};

/** When time alone next changes this meeting. Null once it has ended. */
export const nextDueAt = (meeting) => {
  if (!isUpcoming(meeting)) return null;
  if (meeting.proposal) return rescheduleDeadline(meeting);
  return unsentPrompt(meeting)?.dueAt ?? endOf(meeting);
};

/** Brings a meeting up to `now`, with the kind of notification that both people are owed, if any. */
export const catchUp = (stored, now) => {
  const current = meetingAt(stored, now);
  const prompt = unsentPrompt(current);
  const isDue = prompt !== null && prompt.dueAt <= now;
  const meeting = isDue ? { ...current, [prompt.sentFor]: current.startsAt } : current;

  if (now >= meeting.startsAt) return { meeting, owed: null };
  if (stored.proposal && !meeting.proposal) return { meeting, owed: 'timeStands' };
  return { meeting, owed: isDue ? prompt.kind : null };
};
