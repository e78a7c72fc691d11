import { HOUR, SECOND } from '@sevenish/domain/durations';
import { homeGrid } from '@sevenish/domain/geo';
import { fieldRefusal } from '@sevenish/domain/refusal';

import { expectHeading, expectText, goTo, happen, press, type } from '../support/member';
import { openApp } from '../support/openApp';
import { location, phone } from '../support/phone';
import { NOW, profile } from '../support/samples';

const STALE = profile({ locationUpdatedAt: NOW - 2 * HOUR });

const locate = async (answers) => {
  const app = await openApp({ answers });
  await goTo('Me', 'Edit profile', 'Use my location');
  return app;
};

describe('location', () => {
  it('leaves the phone only as a point of the grid, and an approximate fix will do', async () => {
    phone.fix = Promise.resolve({
      coords: { latitude: 41.9012, longitude: -87.6789, accuracy: 3000 },
    });
    const app = await locate();
    expect(app.sent('profile.setPosition')).toEqual([
      homeGrid.snap({ lat: 41.9012, lng: -87.6789 }),
    ]);
  });

  it('gives way to a neighbourhood when the permission is denied', async () => {
    phone.refuses = ['location'];
    const app = await locate();
    expectText(/isn’t allowed to use your location/);

    await type('Search neighbourhoods and suburbs', 'lincon park');
    await press('Lincoln Park');
    expect(app.sent('profile.setNeighbourhood')).toEqual([{ neighbourhoodId: 'lincoln-park' }]);
    expectHeading('Edit profile');
  });

  it('gives way to a neighbourhood after ten seconds without a fix', async () => {
    phone.fix = new Promise(() => {});
    await locate();
    await happen(() => jest.advanceTimersByTime(9 * SECOND));
    expectHeading('Edit profile');
    await happen(() => jest.advanceTimersByTime(SECOND));
    expectHeading('Pick a neighbourhood');
  });

  it('gives way to a neighbourhood in another city', async () => {
    phone.fix = Promise.resolve({ coords: { latitude: 48.85, longitude: 2.35 } });
    await locate({
      'profile.setPosition': () => Promise.reject(fieldRefusal('lat', 'You seem to be away.')),
    });
    expectText('You seem to be away.');
    expectHeading('Pick a neighbourhood');
  });

  it('is refreshed at launch when it is old, with no dialog', async () => {
    phone.permissions.location = true;
    const app = await openApp({ documents: STALE });
    expect(app.sent('profile.setPosition')).toHaveLength(1);
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(location.getCurrentPositionAsync.mock.calls).toMatchObject([
      [{ mayShowUserSettingsDialog: false }],
    ]);
  });

  it('is left alone at launch while it is fresh', async () => {
    phone.permissions.location = true;
    await openApp();
    expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });
});
