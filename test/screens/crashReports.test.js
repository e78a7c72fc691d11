import { NativeModules } from 'react-native';

const DSN = 'http://key@127.0.0.1:1/1';
const PRIVATE = ['mia@example.test', '+13125550142', '41.92137', 'eyJhbGciOi', 'see you at seven'];

// The real SDK runs, down to the native module that would send what it is given.
const nativeSdk = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  fetchNativeRelease: async () => ({ id: 'app.sevenish', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-id' },
    contexts: { device: { model: 'Phone 9', name: 'Mia’s phone' } },
  }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking: () => {},
  setExtra: () => {},
  setUser: () => {},
  setTag: () => {},
};
NativeModules.RNSentry = nativeSdk;
// The SDK starts an interval as it loads, and never stops it.
jest.useFakeTimers({ advanceTimers: true });

const Sentry = require('@sentry/react-native');
const { startCrashReports } = require('@sevenish/mobile/src/services/crashReports');

const envelopeAfter = (cause) =>
  new Promise((resolve) => {
    nativeSdk.captureEnvelope.mockImplementationOnce(async (base64, { hardCrashed }) =>
      resolve({ text: Buffer.from(base64, 'base64').toString(), hardCrashed }),
    );
    cause();
  });

describe('without a DSN', () => {
  it('Sentry is never started', () => {
    startCrashReports(undefined)(new Error('Unheard'));
    expect(Sentry.getClient()).toBeUndefined();
  });
});

describe('with a DSN', () => {
  let reportCrash;
  let nativeOptions;

  beforeAll(() => {
    globalThis.ErrorUtils.setGlobalHandler(() => {});
    // In development the SDK asks Metro about each stack, and treats no error as fatal.
    jest.replaceProperty(globalThis, '__DEV__', false);
    reportCrash = startCrashReports(DSN);
    [nativeOptions] = nativeSdk.initNativeSdk.mock.lastCall;
  });

  it('a report says where the code failed, and nothing about the member', async () => {
    const words = PRIVATE.join(' ');
    Sentry.addBreadcrumb({ message: words });
    Sentry.setExtra('input', words);
    Sentry.setUser({ email: PRIVATE[0] });

    const { text } = await envelopeAfter(() =>
      reportCrash(new RangeError(words, { cause: new Error(words) })),
    );
    for (const kept of ['RangeError', 'lineno', 'Phone 9']) expect(text).toContain(kept);
    for (const secret of [...PRIVATE, 'installation-id', 'Mia']) expect(text).not.toContain(secret);
    expect(nativeSdk.addBreadcrumb).not.toHaveBeenCalled();
  });

  it.each([
    [
      'a message of several lines',
      new Error(
        `Bad input:\n${PRIVATE.join('\n')}\n at mia@example.test\nmia@example.test/photo.js`,
      ),
    ],
    ['a thrown object', { 'mia@example.test': PRIVATE }],
    ['thrown text', PRIVATE.join(' ')],
  ])('nothing of %s is sent', async (_, thrown) => {
    const { text } = await envelopeAfter(() => reportCrash(thrown));
    for (const secret of [...PRIVATE, 'example.test']) expect(text).not.toContain(secret);
  });

  it('a fatal error is marked, so that it is saved before the app closes', async () => {
    const { hardCrashed } = await envelopeAfter(() =>
      globalThis.ErrorUtils.reportFatalError(new TypeError('Fatal')),
    );
    expect(hardCrashed).toBe(true);
  });

  it('the native SDK is told to collect nothing by itself', () =>
    expect(nativeOptions).toMatchObject({
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
    }));
});
