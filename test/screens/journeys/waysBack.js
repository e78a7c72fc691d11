import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { expectHeading, expectText, goTo, happen, press, type } from '../support/member';
import { openApp, reportCrash } from '../support/openApp';
import { ANA, ANSWERS, DATE_ID, invitation } from '../support/samples';

describe('a link', () => {
  it('opens its screen from a cold start, over the tabs', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(`sevenish://invitations/${DATE_ID}`);
    await openApp({ documents: invitation() });
    expectText('Ana invites you to coffee');
    await press('Back');
    expectHeading('Discover');
  });
});

describe('a screen that crashes', () => {
  it('is reported, and starting again forgets the saved copy that broke it', async () => {
    const broken = { cards: [{ ...ANA, plans: null }], hasMore: false };
    const app = await openApp({ answers: { 'discover.search': broken } });
    expectHeading('Something went wrong');
    expect(reportCrash).toHaveBeenCalledWith(expect.any(TypeError));

    jest.clearAllMocks();
    Object.assign(app.answers, ANSWERS);
    await press('Start again');
    expectHeading('Ana, 29');
  });
});

if (Platform.OS === 'android') {
  const pressBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

  describe('Android’s Back', () => {
    it('closes a sheet first, then the page, then the tab, and only then the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await openApp();
      await goTo('Me', 'Edit profile', 'Photo 1');

      for (const heading of ['This photo', 'Edit profile', 'Me', 'Discover']) {
        expectHeading(heading);
        expect(exitApp).not.toHaveBeenCalled();
        await pressBack();
      }
      expect(exitApp).toHaveBeenCalled();
    });

    it('asks before it drops what was typed', async () => {
      await openApp();
      await goTo('Discover', 'Block or report', 'Report');
      await type('Details (optional)', 'Half a thought');

      await pressBack();
      await press('Keep editing');
      expectHeading('Report Ana');

      await pressBack();
      await press('Discard');
      expectHeading('Discover');
    });
  });
}
