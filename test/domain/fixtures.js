import assert from 'node:assert/strict';

import { DAY } from '@sevenish/domain/durations';
import { invite } from '@sevenish/domain/invitations';
import { confirmPlace, proposePlace, startMeeting } from '@sevenish/domain/meetings';

/** Monday 11 January 2027, noon in Chicago. */
export const NOW = Date.parse('2027-01-11T18:00:00Z');
export const FRIDAY = NOW + 4 * DAY;
export const SATURDAY = NOW + 5 * DAY;

export const CAFE = { id: 'cafe', name: 'The Café', area: 'The Loop', lat: 41.88, lng: -87.63 };
export const PARK = { id: 'park', name: 'The Park', area: 'Pilsen', lat: 41.85, lng: -87.66 };

/** From Ana to Ben. Its proposal's id is "first". */
export const invitationFor = (slots, now = NOW) =>
  invite(
    {
      requestId: 'first',
      userId: 'ana',
      personId: 'ben',
      plan: { id: 'coffee', kind: 'coffee', title: 'Coffee' },
      note: '',
      slots,
    },
    now,
  );

export const choice = (userId, place = CAFE, startsAt = FRIDAY) => ({
  userId,
  place,
  placeId: place.id,
  startsAt,
});

export const AGREED = startMeeting(invitationFor([FRIDAY]), FRIDAY);
export const PLACE_PROPOSED = proposePlace(AGREED, choice('ana'), NOW);
export const CONFIRMED = confirmPlace(PLACE_PROPOSED, choice('ben'), NOW);

export const refuses = (act, reason, message = /./) =>
  assert.throws(act, { name: 'Refusal', reason, message });

/** What a form would show for this input, or an empty text if it is taken. */
export const problemWith = (schema, input) =>
  schema.safeParse(input).error?.issues[0].message ?? '';
