import { HOUR } from '@sevenish/domain/durations';
import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';

import { expectHeading, expectText, goTo, press, type } from '../support/member';
import { openApp } from '../support/openApp';
import { calendar, phone } from '../support/phone';
import {
  ANA,
  CAFE,
  DATE_ID,
  FRIDAY,
  ME,
  meeting,
  premiumAccount,
  THURSDAY,
} from '../support/samples';

const CONFIRMED = meeting(ANA.id, ME);
const CHOICE = { meetingId: DATE_ID, placeId: CAFE.id, startsAt: THURSDAY };

const openMeeting = async (documents) => {
  const app = await openApp({ documents });
  await goTo('Meetings', 'Coffee with Ana');
  return app;
};

const runOnVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

describe('a meeting', () => {
  it('gets a place from the picker, which pins it on the map', async () => {
    const app = await openMeeting(meeting());
    await press('Pick a place');
    await type('Search places or neighbourhoods', 'quimbys');
    expect(screen.getByLabelText('Map with a pin on Quimby’s Bookstore')).toBeOnTheScreen();

    await press('Confirm Quimby’s Bookstore');
    expect(app.sent('meetings.proposePlace')).toEqual([
      { ...CHOICE, placeId: expect.stringMatching(/^quimby/) },
    ]);
    expectHeading('Coffee with Ana');
  });

  it('is celebrated at the second yes', async () => {
    const app = await openMeeting(meeting(ANA.id));
    await press('Confirm place');
    expect(app.sent('meetings.confirmPlace')).toEqual([CHOICE]);

    await app.serverWrites(CONFIRMED);
    expectHeading('It’s a date');
    await press('Done');
    expectText('Confirmed · in 3 days');
  });

  it('can be moved by a premium member, and cancelled after a question', async () => {
    const app = await openMeeting({ ...CONFIRMED, ...premiumAccount() });
    await press('Reschedule');
    await press(/^Fri, Mar 5/, 'checkbox');
    await press('Send new times');
    expect(app.sent('meetings.reschedule')).toMatchObject([
      { meetingId: DATE_ID, slots: [FRIDAY] },
    ]);

    await press('Cancel');
    expect(app.sent('meetings.cancel')).toEqual([]);
    await press('Cancel meeting');
    expect(app.sent('meetings.cancel')).toEqual([{ meetingId: DATE_ID }]);
  });

  it('is told to a friend through the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await openMeeting(CONFIRMED);
    await press('Share my date');
    expect(share.mock.lastCall[0].message).toMatch(
      /Ana, 29.*Thursday, Mar 4 at 7:00.*3 Arts Club Cafe/s,
    );
  });

  it('opens in the phone’s own map, or says that there is none', async () => {
    await openMeeting(CONFIRMED);
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await press('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?q=3%20Arts%20Club%20Cafe&sll=41.90579,-87.63004',
        android: 'geo:41.90579,-87.63004?q=3%20Arts%20Club%20Cafe',
      }),
    );
    expectText('We couldn’t open a map on this phone.');
  });

  it('fills in the calendar’s own form, with no permission', async () => {
    runOnVersion(Platform.select({ ios: '17.0', android: 34 }));
    await openMeeting(CONFIRMED);
    await press('Add to calendar');

    expect(phone.permissions).toEqual({});
    expect(calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Coffee with Ana',
      startDate: new Date(THURSDAY),
      endDate: new Date(THURSDAY + 2 * HOUR),
      timeZone: 'America/Chicago',
      location: '3 Arts Club Cafe, Gold Coast, Chicago',
    });
  });

  if (Platform.OS === 'ios') {
    it('needs the calendar’s permission on iOS 16', async () => {
      runOnVersion('16.7');
      phone.refuses = ['calendar'];
      await openMeeting(CONFIRMED);
      await press('Add to calendar');
      expectText('Sevenish isn’t allowed to add to your calendar.');
    });
  }
});
