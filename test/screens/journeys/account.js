import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { strFromU8, unzipSync } from 'fflate';

import { expectHeading, expectText, goTo, press, type } from '../support/member';
import { openApp } from '../support/openApp';
import { sharing } from '../support/phone';
import { account } from '../support/samples';

describe('a member', () => {
  it('edits their profile', async () => {
    const app = await openApp();
    await goTo('Me', 'Edit profile');
    await type('Bio (optional)', 'Night owl');
    await press('Show me in Discover', 'switch');
    await press('Save profile');

    expect(app.sent('profile.saveAbout')).toMatchObject([{ displayName: 'Mia', bio: 'Night owl' }]);
    expect(app.sent('profile.savePrivacy')).toMatchObject([{ visible: false }]);
    expectHeading('Me');
  });

  it('saves preferences once the ages make sense', async () => {
    const app = await openApp();
    await goTo('Me', 'Preferences');
    await press('Women', 'checkbox');
    await type('Youngest', '30');
    await type('Oldest', '25');
    await press('Save preferences');
    expectText('The oldest age can’t be below the youngest.');

    await type('Oldest', '40');
    await press('Save preferences');
    expect(app.sent('profile.savePreferences')).toMatchObject([
      { seeking: ['woman'], minAge: 30, maxAge: 40 },
    ]);
  });

  it('switches a kind of notification off', async () => {
    const app = await openApp();
    await goTo('Me', 'Settings', 'Notifications');
    await press('New message', 'switch');
    expect(app.sent('notifications.setSwitch')).toEqual([{ kind: 'message', isOn: false }]);
  });

  it('gets their data as a ZIP file in the share sheet, also a second time', async () => {
    const app = await openApp({ answers: { 'account.exportData': { photos: [], bio: 'Old' } } });
    await goTo('Me', 'Settings', 'Download my data');
    app.answers['account.exportData'] = { photos: [], bio: 'Zoë' };
    await press('Download my data');

    const [uri, { mimeType }] = sharing.shareAsync.mock.lastCall;
    const files = unzipSync(await new File(uri).bytes());
    expect(mimeType).toBe('application/zip');
    expect(JSON.parse(strFromU8(files['data.json']))).toEqual({ photos: [], bio: 'Zoë' });
  });

  it('who is suspended can still delete the account, which empties the phone', async () => {
    const app = await openApp({
      documents: account({ status: 'suspended', suspensionReason: 'fake' }),
    });
    expectText(/write to help@example.test/);
    await press('Delete account');
    await press('Delete my account');
    expectText('Type DELETE to confirm.');

    await type('Type DELETE to confirm', 'DELETE');
    await press('Delete my account');
    expect(app.sent('account.delete')).toEqual([{ confirmation: 'DELETE' }]);

    await app.serverWrites(account({ status: 'deleted' }));
    expectText('Send me a code');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
