import * as Notifications from 'expo-notifications';

/**
 * With no handler set, a push that arrives while the app is open shows nothing, which is right:
 * the app raises its own toast.
 *
 * @returns {import('./interfaces').Push}
 */
export const createExpoPush = () => ({
  register: async ({ mayAsk }) => {
    // Android 13 asks for permission only once a channel exists. app.json names this one as the default.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Invitations, messages and meetings',
      importance: Notifications.AndroidImportance.HIGH,
    });
    let permission = await Notifications.getPermissionsAsync();
    if (mayAsk && !permission.granted && permission.canAskAgain) {
      permission = await Notifications.requestPermissionsAsync();
    }
    if (!permission.granted) return null;

    const { data: token, type: platform } = await Notifications.getDevicePushTokenAsync();
    return { token, platform };
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onReceive: (listener) => {
    const open = (response) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { content, trigger } = response.notification.request;
      // On iOS, `data` is only what a push has under the key "body".
      listener(content.data ?? trigger?.payload);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
});
