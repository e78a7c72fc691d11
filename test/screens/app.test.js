import { execFileSync } from 'node:child_process';

import AsyncStorage from '@react-native-async-storage/async-storage';
import linking from '@sevenish/mobile/src/navigation/linking';
import { SCREENS } from '@sevenish/mobile/src/navigation/screens';

// One file runs them all, so that the app is loaded once and the last tests know what was used.
import './journeys/launch';
import './journeys/joining';
import './journeys/photos';
import './journeys/location';
import './journeys/dating';
import './journeys/meetings';
import './journeys/chat';
import './journeys/push';
import './journeys/premium';
import './journeys/account';
import './journeys/safety';
import './journeys/waysBack';
import { queriesMade } from './support/database';
import { screensUsed } from './support/member';
import { reportCrash } from './support/openApp';
import { resetPhone } from './support/phone';
import { NOW } from './support/samples';

jest.spyOn(console, 'error').mockImplementation(() => {});

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  resetPhone();
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(reportCrash).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});

describe('the journeys together', () => {
  it('use every screen and every tab', () => {
    const names = Object.keys({ ...SCREENS, ...linking.config.screens.Tabs.screens });
    expect(names.filter((name) => !screensUsed.has(name))).toEqual([]);
  });

  it('make only queries that production has an index for', () => {
    const unindexed = execFileSync(process.execPath, [require.resolve('./support/listUnindexed')], {
      input: JSON.stringify(queriesMade),
    });
    expect(queriesMade).not.toHaveLength(0);
    expect(JSON.parse(unindexed)).toEqual([]);
  });
});
