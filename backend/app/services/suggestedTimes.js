import { PLAN_KINDS } from '@sevenish/domain/plans';
import { personGone } from '@sevenish/domain/refusal';
import { suggestTimes } from '@sevenish/domain/suggestedTimes';

import { lookUpPerson } from './people.js';
import meetings from '../models/meetings.js';

/** For every kind of plan at once, so that the sheet never waits. Their meetings are not even read. */
export const suggestTimesWith = async (context, { personId }) => {
  const [{ viewer, person }, myMeetings] = await Promise.all([
    lookUpPerson(context, personId),
    meetings.find(context, meetings.upcomingOf(context.caller.id)),
  ]);
  if (!person) throw personGone();

  const wish = { mine: viewer.usualTimes, theirs: person.usualTimes, myMeetings };
  return Object.fromEntries(
    PLAN_KINDS.map(({ id }) => [id, suggestTimes({ ...wish, kind: id }, context.now)]),
  );
};
