import { metroInstant } from '@sevenish/domain/metroTime';
import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { expectHeading, expectText, goTo, happen, press, type } from '../support/member';
import { openApp } from '../support/openApp';
import { setConnected } from '../support/phone';
import { ANA, chat, DATE_ID, FRIDAY, invitation, ME, NOW, THURSDAY } from '../support/samples';

const swipe = async (translationX) => {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  await happen(() => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX }]));
  await happen(() => jest.advanceTimersByTime(1000));
};

describe('Discover', () => {
  it('shows one person at a time, and brings the skipped ones round again', async () => {
    const app = await openApp();
    expectHeading('Ana, 29');
    await press('Next');
    expectHeading('Ben, 33');
    expect(await app.stored('skips')).toMatchObject([{ id: ME, skippedUserId: ANA.id }]);

    await press('Next');
    expectHeading('Ana, 29');
    expectText('You’ve seen everyone nearby');
  });

  it('skips at a long swipe, and not at a short one', async () => {
    await openApp();
    await swipe(-40);
    expectHeading('Ana, 29');
    await swipe(-200);
    expectHeading('Ben, 33');
  });

  it('stops a free member’s radius at 10 km, and searches with the filters chosen', async () => {
    const app = await openApp();
    await press('Film', 'radio');
    await press('Search radius, 10 km');
    await press('Larger radius');
    expectText('Go further with Premium');

    app.answers['discover.search'] = { cards: [], hasMore: false };
    await press('Smaller radius');
    await press('Show people within 9 km');
    expect(app.sent('discover.search').at(-1)).toEqual({
      radiusKm: 9,
      planKind: 'film',
      except: [],
    });
    expectHeading('No one nearby yet');
  });
});

describe('an invitation', () => {
  it('goes out with its times and note, but only with a connection', async () => {
    const app = await openApp();
    await press('Invite');
    await press(/^Fri, Mar 5/, 'checkbox');
    await press(/^6:30\sPM/, 'checkbox');
    await type('Note (optional)', 'I know a place');

    await happen(() => setConnected(false));
    await press('Send invitation');
    expectText(/^You’re offline/);

    await happen(() => setConnected(true));
    await press('Send invitation');
    expect(app.sent('invitations.send')).toEqual([
      {
        requestId: expect.any(String),
        personId: ANA.id,
        planId: 'coffee',
        slots: [metroInstant('2027-03-02', '18:30'), FRIDAY],
        note: 'I know a place',
      },
    ]);
    expectHeading('Invitations');
  });

  it('is accepted for the time that was picked, and opens the chat', async () => {
    const app = await openApp({ documents: { ...invitation(), ...chat() } });
    await goTo('Invitations, 1 waiting', 'Coffee with Ana');
    expectText('My treat');
    await press('Friday, Mar 5', 'radio');
    await press(/^Accept Friday, 3:00\sPM/);

    expect(app.sent('invitations.accept')).toEqual([
      { invitationId: DATE_ID, proposalId: DATE_ID, slot: FRIDAY },
    ]);
    expectText('Message 1');
  });

  it('can be answered with another day, and then lists who proposed what', async () => {
    const app = await openApp({ documents: invitation() });
    await goTo('Invitations', 'Coffee with Ana', 'Propose another day');
    await press('Saturday, March 6', 'radio');
    await press(/^11:00\sAM/, 'checkbox');
    await press('Send new times');

    const slots = [metroInstant('2027-03-06', '11:00')];
    expect(app.sent('invitations.counter')).toMatchObject([{ proposalId: DATE_ID, slots }]);

    await app.serverWrites({
      [`invitations/${DATE_ID}`]: {
        status: 'countered',
        proposal: { id: 'mine', byUserId: ME, slots, createdAt: NOW },
      },
      [`invitations/${DATE_ID}/proposals/${DATE_ID}`]: {
        byUserId: ANA.id,
        slots: [THURSDAY],
        createdAt: NOW,
      },
    });
    expectText('You proposed');
    expectText('Ana proposed');
  });
});
