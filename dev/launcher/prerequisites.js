import { once } from 'node:events';
import { createServer } from 'node:net';

import { execa } from 'execa';
import which from 'which';

export const stopWith = (sentence) => {
  console.error(sentence);
  process.exit(1);
};

export const requireEmulatorTools = async () => {
  if (!(await which('firebase', { nothrow: true }))) {
    stopWith('The Firebase CLI is missing: install it with "npm install -g firebase-tools@14".');
  }
  // macOS has a `java` command even when it has no Java.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    stopWith('Java is missing: install version 17 or later, which the Firestore emulator needs.');
  }
};

export const requireChromium = () =>
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean) ??
  stopWith('Chromium is missing: put it on your PATH, or set CHROMIUM_PATH to it.');

export const requireFreePorts = async (ports) => {
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening').catch(() =>
      stopWith(`Port ${port} is taken: stop the program that is using it and try again.`),
    );
    await once(probe.close(), 'close');
  }
};
