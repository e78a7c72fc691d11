/**
 * The web build has toasts, badges and Activity, but no push.
 *
 * @returns {import('./interfaces').Push}
 */
export const createExpoPush = () => ({
  register: async () => null,
  unregister: async () => {},
  onReceive: () => () => {},
});
