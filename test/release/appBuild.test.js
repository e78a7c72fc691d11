import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { parseEnv } from 'node:util';

import { execa } from 'execa';
import sharp from 'sharp';

import { ROOT } from '../../dev/launcher/emulators.js';
import { EXPO_ENV } from '../../dev/launcher/expo.js';

const MOBILE = join(ROOT, 'mobile');
const OUTPUT = join(MOBILE, '.expo/release-test');
const MAX_PHONE_BUILD_BYTES = 8 * 1024 * 1024;

// Hermes has no compiler for Linux on Arm.
const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-test-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-release-test',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-test-app',
  EXPO_PUBLIC_OPERATOR_NAME: 'Lakefront Dates',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'help@example.test',
};

const expo = (commandArguments, settings = SETTINGS) =>
  execa('expo', commandArguments, {
    cwd: MOBILE,
    preferLocal: true,
    env: { ...EXPO_ENV, EXPO_NO_DOTENV: '1', ...settings },
  });

const readJson = (path) => JSON.parse(readFileSync(path));

describe('the app’s settings', () => {
  const stopsWithout = (names, command) =>
    assert.rejects(command, ({ stderr }) => stderr.includes(`missing: ${names.join(', ')}.`));

  it('stop the build with the names of those that the template leaves empty', () => {
    const template = parseEnv(readFileSync(join(MOBILE, 'env.template'), 'utf8'));
    return stopsWithout(Object.keys(SETTINGS), expo(['export', '--output-dir', OUTPUT], template));
  });

  it('stop an Android build that could get no pushes', () =>
    stopsWithout(
      ['GOOGLE_SERVICES_JSON'],
      expo(['config'], { ...SETTINGS, EAS_BUILD_PLATFORM: 'android' }),
    ));
});

describe('the native projects', () => {
  let config;
  let ios;
  let android;

  before(async () => {
    config = JSON.parse((await expo(['config', '--type', 'introspect', '--json'])).stdout);
    ({ ios, android } = config._internal.modResults);
  });

  it('have our identifiers, and open our links', () => {
    const { $: attributes, application } = android.manifest.manifest;
    assert.deepEqual(
      [config.ios.bundleIdentifier, attributes.package],
      ['app.sevenish', 'app.sevenish'],
    );
    assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('sevenish'));
    assert.match(JSON.stringify(application[0].activity), /"android:scheme":"sevenish"/);
  });

  it('have an opaque icon and a see-through adaptive icon, at the stores’ size', async () => {
    const shapeOf = async (path) => {
      const image = sharp(join(MOBILE, path));
      const { width, height } = await image.metadata();
      return [width, height, (await image.stats()).isOpaque];
    };
    assert.deepEqual(await shapeOf(config.icon), [1024, 1024, true]);
    assert.deepEqual(await shapeOf(config.android.adaptiveIcon.foregroundImage), [
      1024,
      1024,
      false,
    ]);
  });

  it('show our mark on the splash screen', () => {
    assert.match(JSON.stringify(ios.splashScreenStoryboard), /SplashScreenLogo/);
    assert.match(JSON.stringify(android.styles), /@drawable\/splashscreen_logo/);
  });

  it('ask iOS only for what we use, in our own words', () => {
    // expo-dev-client adds the local network's, and takes it out of a release build.
    const { NSLocalNetworkUsageDescription: _, ...infoPlist } = ios.infoPlist;
    const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(asked.sort(), [
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of asked) assert.match(infoPlist[key], /^Sevenish /);
    assert.deepEqual(Object.keys(ios.entitlements), ['aps-environment']);
  });

  it('ask Android only for what we use, counting what our libraries’ manifests add', () => {
    const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const fromLibraries = Object.keys(readJson(join(MOBILE, 'package.json')).dependencies)
      .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap(
        (path) =>
          readFileSync(path, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
      );

    const asked = new Set([...own.map((entry) => entry['android:name']), ...fromLibraries]);
    for (const entry of own)
      if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);

    assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });
});

describe('the production build', () => {
  before(() =>
    expo([
      'export',
      '--platform',
      'all',
      '--source-maps',
      '--output-dir',
      OUTPUT,
      ...(HAS_BYTECODE ? [] : ['--no-bytecode']),
    ]),
  );

  const bundleOf = (platform) => {
    const folder = join(OUTPUT, '_expo/static/js', platform);
    const [bundle, map, ...others] = readdirSync(folder).sort();
    assert.deepEqual(others, []);
    return { code: readFileSync(join(folder, bundle)), map: readJson(join(folder, map)) };
  };

  for (const platform of ['ios', 'android', 'web']) {
    it(`for ${platform} holds, of our own files, only the app and the domain`, () => {
      const folders = bundleOf(platform)
        .map.sources.filter((path) => path.startsWith('/') && !path.includes('/node_modules/'))
        .map((path) => path.match(/^\/(backend\/)?[^/]+/)[0]);
      assert.deepEqual([...new Set(folders)].sort(), ['/backend/domain', '/mobile']);
    });

    it(`for ${platform} holds its settings, and the id by which Sentry finds its source map`, () => {
      const { code, map } = bundleOf(platform);
      for (const value of [...Object.values(SETTINGS), map.debugId])
        assert.ok(code.includes(value), value);
    });
  }

  for (const platform of ['ios', 'android']) {
    it(`for ${platform} is at most 8 MB, bytecode and assets`, { skip: !HAS_BYTECODE }, (test) => {
      const { bundle, assets } = readJson(join(OUTPUT, 'metadata.json')).fileMetadata[platform];
      const files = new Set([bundle, ...assets.map(({ path }) => path)]);
      const bytes = [...files].reduce((sum, path) => sum + statSync(join(OUTPUT, path)).size, 0);
      test.diagnostic(`${bytes} bytes`);
      assert.ok(bytes <= MAX_PHONE_BUILD_BYTES);
    });
  }
});
