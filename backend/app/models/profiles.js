import { NO_PREFERENCES } from '@sevenish/domain/preferences';

import { defineCollection } from './collection.js';

/** One for each adult, under their user id. */
export default {
  ...defineCollection('profiles'),

  blank: (userId, now) => ({
    id: userId,
    displayName: '',
    bio: '',
    interests: [],
    messagePolicy: 'connections',
    visible: true,
    ...NO_PREFERENCES,
    lat: null,
    lng: null,
    neighbourhood: null,
    locationUpdatedAt: null,
    lastActiveAt: now,
  }),
};
