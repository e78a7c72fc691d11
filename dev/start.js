import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { MINUTE } from '@sevenish/domain/durations';

import { createLocalBackend } from './backend/localBackend.js';
import { onInterrupt } from './launcher/child.js';
import {
  reloadFunctionsOnChange,
  ROOT,
  startEmulators,
  withoutTriggers,
} from './launcher/emulators.js';
import { startExpo } from './launcher/expo.js';
import { requireEmulatorTools, requireFreePorts, stopWith } from './launcher/prerequisites.js';
import { portsAt } from './ports.js';
import { addSamples, isEmpty } from './samples/addSamples.js';
import { serveStandIns } from './standIns/server.js';

const readFlags = () => {
  try {
    return parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  } catch {
    return stopWith('The only option is --lan, which lets a phone on your network join.');
  }
};

const findLanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
  stopWith('This computer is not on a local network, so --lan cannot work.');

const setup = {
  ports: portsAt(0),
  directory: join(ROOT, '.dev-data'),
  lanAddress: readFlags().lan ? findLanAddress() : undefined,
};

await requireEmulatorTools();
await requireFreePorts(setup.ports);

console.log('Starting the Firebase emulators and bundling the app…');
const emulators = startEmulators({
  ...setup,
  keepData: true,
  onLine: (line) => {
    const [worthShowing] = line.match(/Sign-in code for .*|.*"severity":"ERROR".*/) ?? [];
    if (worthShowing) console.log(worthShowing);
  },
});
const expo = startExpo(setup);

let stopping;
const stop = (exitCode, sentence) => {
  stopping ??= (async () => {
    console.log(sentence);
    await Promise.all([emulators.stop(), expo.stop()]);
    process.exit(exitCode);
  })();
  return stopping;
};
onInterrupt(() => stop(0, '\nSaving the data and stopping…'));

const startBackend = async () => {
  await emulators.ready;
  console.log('The emulators are up.');
  const backend = createLocalBackend(setup);
  if (await isEmpty(backend)) {
    console.log('Adding sample members…');
    await withoutTriggers(setup, () => addSamples(setup));
  }
  await serveStandIns(backend, setup);
  reloadFunctionsOnChange();
  // The emulator never runs a scheduled function.
  setInterval(() => stopping ?? backend.runJobs().catch(console.error), MINUTE);
};

await Promise.all([
  startBackend(),
  expo.ready.then(() => console.log('The app is bundled.')),
]).catch((error) => stop(1, error.message));

console.log(`\nSevenish is ready: http://localhost:${setup.ports.app}`);
if (setup.lanAddress) console.log(`On a phone: http://${setup.lanAddress}:${setup.ports.app}`);
console.log('Sign-in codes appear here and in the dev panel. Ctrl-C stops everything.\n');

await Promise.race([emulators.ended, expo.ended]);
await stop(1, `Something stopped by itself: see the logs in ${setup.directory}.`);
