import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY, HOUR } from '@sevenish/domain/durations';
import { coarseGrid, haversineKm, homeGrid } from '@sevenish/domain/geo';
import { inMetro, metroDate, metroInstant } from '@sevenish/domain/metroTime';
import { placesFor, suggestPlaces } from '@sevenish/domain/places';
import { PLAN_KINDS, PLAN_TEMPLATES } from '@sevenish/domain/plans';
import { preferencesInput } from '@sevenish/domain/preferences';
import { slotProblem } from '@sevenish/domain/proposals';
import { suggestTimes } from '@sevenish/domain/suggestedTimes';
import fc from 'fast-check';

import { NOW } from './fixtures.js';

describe('suggested times', () => {
  const suggested = (wish, now = NOW) =>
    suggestTimes({ mine: [], theirs: [], myMeetings: [], ...wish }, now)
      .map((slot) => inMetro(slot).toFormat('ccc d HH:mm'))
      .join(', ');

  it('put coffee by day, a film in the evening and an outing at the weekend', () => {
    assert.equal(suggested({ kind: 'coffee' }), 'Tue 12 15:00, Wed 13 15:00, Thu 14 15:00');
    assert.equal(suggested({ kind: 'film' }), 'Mon 11 19:30, Tue 12 19:30, Wed 13 19:30');
    assert.equal(suggested({ kind: 'outing' }), 'Sat 16 11:00, Sun 17 11:00, Sat 23 11:00');
  });

  it('leave four hours to answer', () => {
    const lastMoment = metroInstant('2027-01-11', '19:30') - 4 * HOUR;
    assert.match(suggested({ kind: 'film' }, lastMoment), /^Mon 11/);
    assert.match(suggested({ kind: 'film' }, lastMoment + 1), /^Tue 12/);
  });

  it('are when both are usually free', () =>
    assert.equal(
      suggested({
        kind: 'coffee',
        mine: ['Tue afternoon', 'Wed morning', 'Sun afternoon'],
        theirs: ['Wed morning', 'Thu afternoon', 'Sun afternoon'],
      }),
      'Wed 13 10:00, Sun 17 15:00, Wed 20 10:00',
    ));

  it('are the sender’s own when the two share none', () =>
    assert.equal(
      suggested({ kind: 'film', mine: ['Fri evening'], theirs: ['Tue evening'] }),
      'Fri 15 19:30, Fri 22 19:30, Fri 29 19:30',
    ));

  it('miss the sender’s own meetings', () =>
    assert.equal(
      suggested({ kind: 'film', myMeetings: [{ startsAt: metroInstant('2027-01-12', '18:00') }] }),
      'Mon 11 19:30, Wed 13 19:30, Thu 14 19:30',
    ));

  it('keep their hour across both clock changes', () => {
    const from = (date) => suggested({ kind: 'dinner' }, metroInstant(date, '09:00'));
    assert.equal(from('2027-03-13'), 'Sat 13 19:00, Sun 14 19:00, Mon 15 19:00');
    assert.equal(from('2027-11-06'), 'Sat 6 19:00, Sun 7 19:00, Mon 8 19:00');
  });

  it('are always three that can be sent, on different days', () => {
    const usualTimes = fc.subarray(preferencesInput.shape.usualTimes.element.options);
    const wishes = fc.record({
      kind: fc.constantFrom(...PLAN_KINDS.map(({ id }) => id)),
      mine: usualTimes,
      theirs: usualTimes,
    });
    fc.assert(
      fc.property(wishes, fc.integer({ min: NOW, max: NOW + 365 * DAY }), (wish, now) => {
        const slots = suggestTimes({ ...wish, myMeetings: [] }, now);
        assert.deepEqual(
          slots.map((slot) => slotProblem(slot, now)),
          [null, null, null],
        );
        assert.equal(new Set(slots.map(metroDate)).size, 3);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('suggested places', () => {
  const NORTH = coarseGrid.centreOf({ row: 3, column: -1 });
  const SOUTH = coarseGrid.centreOf({ row: -3, column: 0 });

  it('are three that fit the plan, and cafés for a member’s own', () => {
    for (const { id } of PLAN_TEMPLATES) {
      const fits = suggestPlaces(id, [NORTH, SOUTH]).map(({ kinds }) => kinds.includes(id));
      assert.deepEqual(fits, [true, true, true], id);
    }
    assert.deepEqual(
      suggestPlaces('custom', [NORTH, SOUTH]),
      suggestPlaces('coffee', [NORTH, SOUTH]),
    );
  });

  it('ask less of whoever travels farther than any other place would', () => {
    const longerJourney = (place) => Math.max(haversineKm(NORTH, place), haversineKm(SOUTH, place));
    const suggested = suggestPlaces('coffee', [NORTH, SOUTH]);
    const others = placesFor('coffee').filter((place) => !suggested.includes(place));
    assert.ok(Math.max(...suggested.map(longerJourney)) <= Math.min(...others.map(longerJourney)));
    assert.deepEqual(suggestPlaces('coffee', [SOUTH, NORTH]), suggested);
  });

  it('are the same from every home in a square of 3 km', () => {
    const { row, column } = homeGrid.cellOf(NORTH);
    const steps = [-2, -1, 0, 1, 2];
    for (const { id } of PLAN_TEMPLATES) {
      for (const [north, east] of steps.flatMap((one) => steps.map((other) => [one, other]))) {
        const home = homeGrid.centreOf({ row: row + north, column: column + east });
        assert.deepEqual(suggestPlaces(id, [home, SOUTH]), suggestPlaces(id, [NORTH, SOUTH]));
      }
    }
  });
});
