import appConfig from '@sevenish/mobile/app.json';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { expectHeading, expectText, goTo, happen, press } from '../support/member';
import { openApp } from '../support/openApp';
import { notifications, phone, tapPush } from '../support/phone';
import { ANA, chat, DATE_ID, invitation, ME } from '../support/samples';

const INVITED = { kind: 'invitationReceived', targetId: DATE_ID };

const acceptInvitation = () => goTo('Invitations', 'Coffee with Ana', /^Accept/);

describe('push', () => {
  it('is asked for only once there is news to wait for, and after the channel exists', async () => {
    const app = await openApp({ documents: invitation() });
    expect(phone.permissions).toEqual({});
    await acceptInvitation();

    const { setNotificationChannelAsync: setChannel, requestPermissionsAsync: ask } = notifications;
    const [, { defaultChannel }] = appConfig.expo.plugins.find(
      ([name]) => name === 'expo-notifications',
    );
    expect(setChannel.mock.lastCall[0]).toBe(defaultChannel);
    expect(setChannel.mock.invocationCallOrder.at(-1)).toBeLessThan(
      ask.mock.invocationCallOrder[0],
    );
    expect(await app.stored('pushTokens')).toMatchObject([
      { userId: ME, token: 'device-token', platform: Platform.OS },
    ]);
  });

  it('is not asked for again after a no', async () => {
    phone.permissions.push = false;
    const app = await openApp({ documents: invitation() });
    await acceptInvitation();
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(await app.stored('pushTokens')).toEqual([]);
  });

  it('is given up at sign-out', async () => {
    phone.permissions.push = true;
    const app = await openApp();
    expect(await app.stored('pushTokens')).toHaveLength(1);

    await goTo('Me', 'Settings', 'Sign out');
    expect(await app.stored('pushTokens')).toEqual([]);
    expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });
});

describe('a tapped notification', () => {
  it('opens its screen from a cold start, and not again at the next one', async () => {
    tapPush(INVITED);
    await openApp({ documents: invitation() });
    expectText('Ana invites you to coffee');

    await screen.unmountAsync();
    await openApp({ documents: invitation() });
    expectHeading('Discover');
  });

  it('says so when the thing has gone, with a way back', async () => {
    tapPush(INVITED);
    await openApp();
    expectText('This invitation isn’t available any more.');
    await press('Back');
    expectHeading('Discover');
  });

  it('opens over a sheet, and stays under the toasts and the dialog', async () => {
    await openApp({ documents: chat() });
    await press('Search radius, 10 km');
    await happen(() => tapPush({ kind: 'message', targetId: ANA.id }));
    expectText('Message 1');
    // On iOS, a modal that is not "contained" lies over the whole app.
    expect(screen.UNSAFE_queryAllByProps({ stackPresentation: 'modal' }).length).toBe(0);
  });

  it('opens Activity when this version does not know its kind', async () => {
    tapPush({ kind: 'somethingNew', targetId: DATE_ID });
    await openApp();
    expectHeading('Activity');
  });
});

describe('news that arrives in the open app', () => {
  it('raises a toast, and waits in Activity', async () => {
    const app = await openApp({ documents: invitation() });
    await app.serverWrites({
      'notifications/one': {
        ...INVITED,
        userId: ME,
        actorId: ANA.id,
        createdAt: Date.now(),
        readAt: null,
      },
    });
    expectText('Ana invited you out');

    await press('Activity, 1 new');
    expect(app.sent('notifications.markRead')).toHaveLength(1);
    await press('Just now');
    expectText('Ana invites you to coffee');
  });
});
