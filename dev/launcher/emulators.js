import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  utimesSync,
  watch,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ID } from '../ports.js';
import { startChild } from './child.js';

export const ROOT = join(import.meta.dirname, '../..');

// The CLI takes ports only from a file, which has to stand in the project's root.
const writeConfig = (ports, host) => {
  const { firestore, functions } = JSON.parse(readFileSync(join(ROOT, 'firebase.json')));
  const on = (address, ...names) =>
    Object.fromEntries(names.map((name) => [name, { host: address, port: ports[name] }]));
  const emulators = {
    ...on('127.0.0.1', 'hub', 'logging', 'eventarc', 'tasks'),
    ...on(host, 'auth', 'functions'),
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const file = join(ROOT, `.firebase-${ports.firestore}.json`);
  writeFileSync(
    file,
    JSON.stringify({ firestore, functions: { ...functions, source: 'dev/functions' }, emulators }),
  );
  return file;
};

/** Starts Firebase's emulators. Their logs, their saved data and the stand-ins' files go in `directory`. */
export const startEmulators = ({
  ports,
  directory,
  lanAddress,
  keepData = false,
  withFunctions = true,
  onLine,
}) => {
  mkdirSync(directory, { recursive: true });
  const config = writeConfig(ports, lanAddress ? '0.0.0.0' : '127.0.0.1');
  const saved = join(directory, 'emulators');
  // The CLI finds its hub through a file in the temporary folder, which two runs must not share.
  const scratch = mkdtempSync(join(tmpdir(), 'sevenish-'));

  const args = [
    ['emulators:start', '--project', PROJECT_ID, '--config', config],
    // With the inspector, one process serves every function. Otherwise each takes seconds to start.
    withFunctions
      ? ['--only', 'auth,firestore,functions', '--inspect-functions', String(ports.inspector)]
      : ['--only', 'auth,firestore'],
    keepData ? ['--export-on-exit', saved] : [],
    keepData && existsSync(saved) ? ['--import', saved] : [],
  ];

  const emulators = startChild('firebase', args.flat(), {
    name: 'The Firebase emulators',
    readyLine: /All emulators ready/,
    logFile: join(directory, 'emulators.log'),
    onLine,
    cwd: directory,
    env: {
      TMPDIR: scratch,
      npm_config_offline: 'true',
      NO_UPDATE_NOTIFIER: 'true',
      METADATA_SERVER_DETECTION: 'none',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      STAND_INS_DIRECTORY: directory,
      STAND_INS_URL: `http://${lanAddress ?? '127.0.0.1'}:${ports.standIns}`,
    },
  });
  emulators.ended.then(() =>
    [config, scratch].forEach((path) => rmSync(path, { recursive: true, force: true })),
  );
  return emulators;
};

/** For work that runs the triggers itself, on a clock of its own. */
export const withoutTriggers = async ({ ports }, work) => {
  const tellHub = (order) =>
    fetch(`http://127.0.0.1:${ports.hub}/functions/${order}BackgroundTriggers`, { method: 'PUT' });
  await tellHub('disable');
  const result = await work();
  await tellHub('enable');
  return result;
};

/** The emulator watches only the dev entry's own folder, so a change to the backend touches that. */
export const reloadFunctionsOnChange = () =>
  watch(join(ROOT, 'backend'), { recursive: true }, () =>
    utimesSync(join(ROOT, 'dev/functions/index.js'), new Date(), new Date()),
  );
