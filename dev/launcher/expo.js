import { join } from 'node:path';

import { execa } from 'execa';

import { startChild } from './child.js';
import { ROOT } from './emulators.js';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const IN_DEV_APP = { cwd: join(ROOT, 'dev/app'), preferLocal: true, env: EXPO_ENV };

// Metro bundles on the first request, so asking once is what makes the app open at once.
const warmUp = async (origin) => {
  const page = await (await fetch(origin, { headers: { accept: 'text/html' } })).text();
  const bundle = await fetch(origin + page.match(/<script src="([^"]+)"/)[1]);
  const body = await bundle.text();
  if (!bundle.ok) throw new Error(`The app could not be bundled: ${JSON.parse(body).message}`);
};

export const startExpo = ({ ports, directory, lanAddress }) => {
  const expo = startChild(
    'expo',
    ['start', '--port', String(ports.app), lanAddress ? '--lan' : '--localhost'],
    {
      ...IN_DEV_APP,
      name: 'Expo',
      readyLine: /Waiting on/,
      logFile: join(directory, 'expo.log'),
    },
  );
  return { ...expo, ready: expo.ready.then(() => warmUp(`http://127.0.0.1:${ports.app}`)) };
};

/** The dev entry, bundled for the web as a release would be. */
export const exportDevApp = (directory) =>
  execa('expo', ['export', '--platform', 'web', '--output-dir', directory], IN_DEV_APP);
