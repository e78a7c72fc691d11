import '../../dev/backend/stayLocal.js';

import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { createBackend } from '@sevenish/backend/app/createBackend.js';
import { features } from '@sevenish/backend/app/routes/index.js';
import { execa } from 'execa';

import * as devFunctions from '../../dev/functions/index.js';
import { ROOT } from '../../dev/launcher/emulators.js';

const FUNCTIONS = Object.keys(createBackend()).sort();
const namesOf = (kind) =>
  Object.values(features).flatMap((routes) => Object.keys(routes[kind] ?? {}));

const SETTINGS = {
  HASH_KEY: 'k'.repeat(32),
  FIRST_MODERATOR: 'morgan@example.com',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'hello@example.com',
};

// Refused as soon as the backend has started, before anything would be read or sent.
const EMPTY_CALL = `
  const { requestCode } = await import('./index.js');
  await requestCode
    .run({ data: {}, rawRequest: { headers: {} } })
    .catch(({ code, message }) => console.log(code, message));`;

describe('backend/, uploaded and installed alone', () => {
  const folder = mkdtempSync(join(tmpdir(), 'sevenish-'));
  const node = (args, settings) =>
    execa(process.execPath, args, {
      cwd: folder,
      extendEnv: false,
      env: { METADATA_SERVER_DETECTION: 'none', GCLOUD_PROJECT: 'demo-sevenish', ...settings },
    });
  const evaluate = (script, settings) => node(['--input-type=module', '--eval', script], settings);

  /** The functions as the Firebase CLI learns of them. */
  const discoverEndpoints = async () => {
    const file = join(folder, 'manifest.json');
    await node(['node_modules/.bin/firebase-functions'], { FUNCTIONS_MANIFEST_OUTPUT_PATH: file });
    return JSON.parse(readFileSync(file)).endpoints;
  };

  before(async () => {
    cpSync(join(ROOT, 'backend'), folder, {
      recursive: true,
      filter: (path) => !/^(node_modules|\..*)$/.test(basename(path)),
    });
    await execa({ cwd: folder })`npm install --omit=dev --prefer-offline --no-audit --no-fund`;
  });
  after(() => rmSync(folder, { recursive: true }));

  it('declares, with no settings, every function with its region and secrets, and triggers that retry', async () => {
    const endpoints = await discoverEndpoints();
    assert.deepEqual(Object.keys(endpoints).sort(), FUNCTIONS);
    for (const { region, secretEnvironmentVariables } of Object.values(endpoints)) {
      assert.deepEqual(region, ['us-central1']);
      assert.ok(secretEnvironmentVariables.some(({ key }) => key === 'HASH_KEY'));
    }
    for (const name of namesOf('triggers')) assert.equal(endpoints[name].eventTrigger.retry, true);
  });

  it('brings sharp and nodemailer, and loads neither at start', async (test) => {
    for (const name of ['sharp', 'nodemailer']) {
      await evaluate(`await import('${name}');`);
      const path = join(folder, 'node_modules', name);
      renameSync(path, `${path}.away`);
      test.after(() => renameSync(`${path}.away`, path));
    }
    await assert.doesNotReject(node(['index.js']));
  });

  it('names missing settings in its log, and not to the caller', async () => {
    const { stdout, stderr } = await evaluate(EMPTY_CALL, { ...SETTINGS, HASH_KEY: undefined });
    assert.match(stderr, /missing or wrong: HASH_KEY\./);
    assert.equal(stdout, 'internal Something went wrong on our side.');
  });

  it('answers calls once it has its settings', async () => {
    const { stdout } = await evaluate(EMPTY_CALL, SETTINGS);
    assert.match(stdout, /^invalid-argument/);
  });
});

describe('the dev entry point', () => {
  it('exports every function but the jobs', () =>
    assert.deepEqual([...Object.keys(devFunctions), ...namesOf('jobs')].sort(), FUNCTIONS));
});
