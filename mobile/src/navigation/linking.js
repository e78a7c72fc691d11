import { createURL } from 'expo-linking';
import * as z from 'zod';

import { SCREENS } from './screens';

const NOTHING = '00000000-0000-0000-0000-000000000000';

// A mangled link must end at "no longer here", not inside a database path.
const asId = (text) => z.uuid().catch(NOTHING).parse(text);
const parse = { personId: asId, invitationId: asId, meetingId: asId };

const TAB_PATHS = {
  Discover: '',
  Invitations: 'invitations',
  Chats: 'chats',
  Meetings: 'meetings',
  Me: 'me',
};

export default {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...Object.fromEntries(
        Object.entries(SCREENS).map(([name, { path }]) => [name, { path, parse }]),
      ),
      Tabs: { screens: TAB_PATHS },
    },
  },
};
