import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { DAY, HOUR, MINUTE } from '@sevenish/domain/durations';
import { metroDate, metroDays, metroInstant } from '@sevenish/domain/metroTime';
import { describeWait } from '@sevenish/domain/words';

for (const zone of ['America/Chicago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  describe(`metro time, on a device in ${zone}`, () => {
    before(() => {
      process.env.TZ = zone;
    });

    it('changes the date at the metro’s midnight', () => {
      const midnight = Date.parse('2027-01-12T06:00:00Z');
      assert.equal(metroDate(midnight - 1), '2027-01-11');
      assert.equal(metroDate(midnight), '2027-01-12');
    });

    it('keeps seven in the evening at seven across both clock changes', () => {
      assert.equal(metroInstant('2027-03-13', '19:00'), Date.parse('2027-03-14T01:00:00Z'));
      assert.equal(metroInstant('2027-03-14', '19:00'), Date.parse('2027-03-15T00:00:00Z'));
      assert.equal(metroInstant('2027-11-06', '19:00'), Date.parse('2027-11-07T00:00:00Z'));
      assert.equal(metroInstant('2027-11-07', '19:00'), Date.parse('2027-11-08T01:00:00Z'));
    });

    it('has no instant for the skipped hour, or for a day that does not exist', () => {
      assert.equal(metroInstant('2027-03-14', '02:00'), null);
      assert.equal(metroInstant('2027-03-14', '02:59'), null);
      assert.equal(
        metroInstant('2027-03-14', '03:00') - metroInstant('2027-03-14', '01:59'),
        MINUTE,
      );
      assert.equal(metroInstant('2027-02-30', '19:00'), null);
    });

    it('takes the first of the repeated hour', () =>
      assert.equal(metroInstant('2027-11-07', '01:30'), Date.parse('2027-11-07T06:30:00Z')));

    it('lists each day once across both clock changes', () => {
      const daysFrom = (instant) => metroDays(Date.parse(instant), 3).map(({ day }) => day);
      assert.deepEqual(daysFrom('2027-03-13T23:30:00-06:00'), [13, 14, 15]);
      assert.deepEqual(daysFrom('2027-11-06T00:30:00-05:00'), [6, 7, 8]);
    });
  });
}

describe('a wait', () => {
  it('is rounded up, so that trying again after it works', () =>
    assert.deepEqual([1, MINUTE, MINUTE + 1, HOUR, HOUR + 1, DAY, DAY + 1].map(describeWait), [
      '1 second',
      '60 seconds',
      '2 minutes',
      '60 minutes',
      '2 hours',
      '24 hours',
      '2 days',
    ]));
});
