/** What the phone holds and what its owner answers. A test changes these to set its scene. */
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    /** The permissions that were asked for, each with its answer. */
    permissions: {},
    refuses: [],
    fix: Promise.resolve({ coords: { latitude: 41.921_37, longitude: -87.651_29 } }),
    /** What the owner picks in the photo library. Null cancels. */
    picks: null,
    lastTap: null,
  });

const permissionFor = (name) => ({
  get: async () => ({
    granted: phone.permissions[name] === true,
    canAskAgain: !(name in phone.permissions),
  }),
  request: jest.fn(async () => {
    phone.permissions[name] ??= !phone.refuses.includes(name);
    return { granted: phone.permissions[name], canAskAgain: false };
  }),
});

const createEvent = () => {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    listen: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
};

const [forLocation, forPush, forCalendar] = ['location', 'push', 'calendar'].map(permissionFor);
const [tapped, networkChanged] = [createEvent(), createEvent()];

export const location = {
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: forLocation.get,
  requestForegroundPermissionsAsync: forLocation.request,
  getCurrentPositionAsync: jest.fn(() => phone.fix),
};

export const imagePicker = {
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: !phone.picks, assets: phone.picks })),
};

/** Its "base64" says in words what was encoded. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate: (uri) => {
      let { width, height } = phone.picks.find((photo) => photo.uri === uri);
      const editor = {
        release: () => {},
        resize: (size) => {
          ({ width, height } = size);
          return editor;
        },
        renderAsync: async () => {
          if (!width) throw new Error('Could not load the image.');
          const words = `${uri} at ${width}x${height}`;
          const saveAsync = async ({ format }) => ({ base64: `${words} as ${format}` });
          return { width, height, saveAsync, release: () => {} };
        },
      };
      return editor;
    },
  },
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: forPush.get,
  requestPermissionsAsync: forPush.request,
  getDevicePushTokenAsync: async () => ({ type: process.env.EXPO_OS, data: 'device-token' }),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => (phone.lastTap = null),
  addNotificationResponseReceivedListener: tapped.listen,
};

/** A push straight from APNs or FCM, in the shape that expo-notifications gives it on each. */
export const tapPush = (data) => {
  const request =
    process.env.EXPO_OS === 'ios'
      ? { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...data } } }
      : { content: { data }, trigger: { type: 'push' } };
  phone.lastTap = { notification: { request } };
  tapped.emit(phone.lastTap);
};

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: networkChanged.listen,
};

export const setConnected = (isConnected) => networkChanged.emit({ isConnected });

export const calendar = {
  requestCalendarPermissionsAsync: forCalendar.request,
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
};

export const sharing = { shareAsync: jest.fn(async () => {}) };
