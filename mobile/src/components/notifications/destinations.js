import { NOTIFICATION_KINDS } from '@sevenish/domain/notifications';

const DESTINATIONS = {
  invitation: { icon: 'mail', route: (invitationId) => ['Invitation', { invitationId }] },
  meeting: { icon: 'calendar', route: (meetingId) => ['Meeting', { meetingId }] },
  chat: { icon: 'chatbubble', route: (personId) => ['Chat', { personId }] },
  photo: { icon: 'image', route: () => ['EditProfile'] },
};

/** False for a kind that a newer server sends and this version of the app does not know. */
export const isKnown = ({ kind }) => kind in NOTIFICATION_KINDS;

const destinationOf = ({ kind }) => DESTINATIONS[NOTIFICATION_KINDS[kind].opens];

export const iconOf = (notification) => destinationOf(notification).icon;

/** @returns {[string, object?]} The screen that a tap opens, and its params. */
export const routeOf = (notification) =>
  isKnown(notification) ? destinationOf(notification).route(notification.targetId) : ['Activity'];
