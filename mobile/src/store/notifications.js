import { action, api } from './api';
import { live, ownedBy } from './live';

export const {
  useNotificationsQuery,
  useMarkActivityReadMutation,
  useSetNotificationSwitchMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: build.query(
      live((userId, { limit }) => ({
        collection: 'notifications',
        where: [ownedBy(userId)],
        orderBy: ['createdAt', 'desc'],
        limit,
      })),
    ),
    markActivityRead: build.mutation(action('notifications.markRead')),
    setNotificationSwitch: build.mutation(action('notifications.setSwitch')),
  }),
});
