import { readdirSync, rmSync } from 'node:fs';

import { execa } from 'execa';

import { directory, ports, webBuild } from './support/environment.js';
import { onInterrupt } from '../dev/launcher/child.js';
import { ROOT, startEmulators } from '../dev/launcher/emulators.js';
import { exportDevApp } from '../dev/launcher/expo.js';
import {
  requireChromium,
  requireEmulatorTools,
  requireFreePorts,
  stopWith,
} from '../dev/launcher/prerequisites.js';

const run = execa({ cwd: ROOT, stdio: 'inherit', preferLocal: true, reject: false });

const nodeTests = (folder) => () => {
  const files = readdirSync(`${ROOT}/test/${folder}`).filter((name) => name.endsWith('.test.js'));
  return run('node', [
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=3',
    // Some tests load the app's own modules, whose package has to stay typeless for Expo.
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    ...files.map((name) => `test/${folder}/${name}`),
  ]);
};

const browserTests = async () => {
  await exportDevApp(webBuild);
  return run('playwright', ['test']);
};

const SUITES = {
  domain: { start: nodeTests('domain') },
  screens: { start: () => run('jest') },
  release: { start: nodeTests('release') },
  rules: { start: nodeTests('rules'), needsEmulators: true },
  backend: { start: nodeTests('backend'), needsEmulators: true },
  browser: { start: browserTests, needsEmulators: true },
};

const asked = process.argv.slice(2);
const isServing = asked[0] === 'serve';
const names = isServing ? [] : asked.length > 0 ? asked : Object.keys(SUITES);
if (!names.every((name) => name in SUITES))
  stopWith(`Name any of ${Object.keys(SUITES).join(', ')}; or serve.`);
if (names.includes('browser')) requireChromium();

let emulators;
if (isServing || names.some((name) => SUITES[name].needsEmulators)) {
  await requireEmulatorTools();
  await requireFreePorts(ports);
  rmSync(directory, { recursive: true, force: true });
  emulators = startEmulators({
    ports,
    directory,
    withFunctions: isServing || names.includes('browser'),
  });
  onInterrupt(() => emulators.stop().then(() => process.exit(1)));
  await emulators.ready;
}

if (isServing) {
  console.log('The test emulators are up. Run any test file by itself; Ctrl-C stops them.');
  await emulators.ended;
}

const failed = [];
try {
  for (const name of names) {
    console.log(`\n# ${name}\n`);
    if ((await SUITES[name].start()).failed) failed.push(name);
  }
} finally {
  await emulators?.stop();
}
if (failed.length > 0) stopWith(`\nThese suites failed: ${failed.join(', ')}.`);
