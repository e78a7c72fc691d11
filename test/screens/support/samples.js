import { randomUUID } from 'node:crypto';

import { DAY } from '@sevenish/domain/durations';
import { invite } from '@sevenish/domain/invitations';
import { proposePlace, startMeeting } from '@sevenish/domain/meetings';
import { metroInstant } from '@sevenish/domain/metroTime';
import { pairIdOf } from '@sevenish/domain/pair';
import { findPlace } from '@sevenish/domain/places';
import { toPlan } from '@sevenish/domain/plans';
import { NO_PREFERENCES } from '@sevenish/domain/preferences';

/** A Monday. */
export const NOW = metroInstant('2027-03-01', '12:00');
export const THURSDAY = metroInstant('2027-03-04', '19:00');
export const FRIDAY = metroInstant('2027-03-05', '15:00');

export const [ME, DATE_ID, PHOTO_ID] = [randomUUID(), randomUUID(), randomUUID()];
export const CAFE = findPlace('3-arts-club-cafe');
const COFFEE = toPlan({ templateId: 'coffee' });

const cardOf = (displayName, age, distanceKm) => ({
  id: randomUUID(),
  displayName,
  age,
  distanceKm,
  bio: `${displayName} likes early mornings.`,
  interests: ['Jazz', 'Books'],
  plans: [COFFEE],
  takesMessages: false,
  photoUrls: [1, 2].map((number) => `https://photos.test/${displayName}${number}.jpg`),
  avatarUrl: `https://photos.test/${displayName}.jpg`,
});

export const [ANA, BEN] = [cardOf('Ana', 29, 2), cardOf('Ben', 33, 8)];
export const CHAT = `conversations/${pairIdOf(ME, ANA.id)}`;
const visibleTo = [ANA.id, ME];

export const photoOf = (id, status = 'approved') => ({
  id,
  status,
  url: `https://photos.test/${id}.jpg`,
  smallUrl: `https://photos.test/${id}-small.jpg`,
  rejectReason: null,
});

// Each of these gives documents under their paths, to be spread into a scene.

export const account = (changes) => ({
  [`users/${ME}`]: {
    contact: 'mia@example.test',
    birthDate: '1996-05-04',
    isAdult: true,
    isSetUp: true,
    role: 'member',
    status: 'active',
    isPremium: false,
    premiumUntil: null,
    mutedKinds: [],
    peopleRevision: 0,
    ...changes,
  },
});

export const premiumAccount = () => account({ isPremium: true, premiumUntil: NOW + 30 * DAY });

export const profile = (changes) => ({
  [`plans/${ME}_coffee`]: { userId: ME, templateId: 'coffee' },
  [`profiles/${ME}`]: {
    displayName: 'Mia',
    bio: '',
    interests: ['Jazz'],
    messagePolicy: 'connections',
    visible: true,
    ...NO_PREFERENCES,
    lat: 41.882,
    lng: -87.6278,
    neighbourhood: null,
    locationUpdatedAt: NOW,
    ...changes,
  },
});

const FROM_ANA = invite(
  {
    requestId: DATE_ID,
    userId: ANA.id,
    personId: ME,
    plan: COFFEE,
    note: 'My treat',
    slots: [THURSDAY, FRIDAY],
  },
  NOW,
);

export const invitation = () => ({
  [`invitations/${DATE_ID}`]: { ...FROM_ANA, isOpen: true, visibleTo },
});

/** With Ana, on Thursday. Each of `agreed` has said yes to the café. */
export const meeting = (...agreed) => ({
  [`meetings/${DATE_ID}`]: agreed.reduce(
    (soFar, userId) => proposePlace(soFar, { userId, place: CAFE, startsAt: THURSDAY }, NOW),
    {
      ...startMeeting(FROM_ANA, THURSDAY),
      suggestedPlaceIds: [CAFE.id],
      isUpcoming: true,
      visibleTo,
    },
  ),
});

/** Ana has written `count` messages, from "Message 1" on. */
export const chat = (count = 1) => {
  const messages = Array.from({ length: count }, (_, index) => ({
    clientId: randomUUID(),
    senderId: ANA.id,
    body: `Message ${index + 1}`,
    sentAt: NOW - count + index,
    readAt: null,
  }));
  return {
    ...Object.fromEntries(
      messages.map((message) => [`${CHAT}/messages/${message.clientId}`, message]),
    ),
    [CHAT]: {
      userIds: visibleTo,
      visibleTo,
      lastMessage: messages.at(-1),
      unread: { [ME]: count },
      updatedAt: NOW,
    },
  };
};

export const ANSWERS = {
  'discover.search': { cards: [ANA, BEN], hasMore: false },
  'discover.people': ({ personIds }) => [ANA, BEN].filter(({ id }) => personIds.includes(id)),
  'invitations.suggestTimes': { coffee: [FRIDAY] },
  'photos.list': [photoOf(PHOTO_ID)],
};
