import '../../dev/backend/stayLocal.js';

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';

import { checkProviders } from '@sevenish/backend/app/providers/interfaces.js';

import { createStandIns } from '../../dev/standIns/index.js';
import { serveStandIns } from '../../dev/standIns/server.js';
import { describeMediaStore } from '../contracts/mediaStore.js';
import { describePushSender } from '../contracts/pushSender.js';
import { describeReceiptCheck } from '../contracts/receiptCheck.js';

const directory = mkdtempSync(join(tmpdir(), 'sevenish-'));
const server = await serveStandIns(
  { standIns: createStandIns({ directory }) },
  { ports: { standIns: 0 } },
);
const { providers, pushes, appStore } = createStandIns({
  directory,
  url: `http://127.0.0.1:${server.address().port}`,
});

describe('the stand-ins', () => {
  after(() => {
    server.close().closeAllConnections();
    rmSync(directory, { recursive: true });
  });

  describeMediaStore(providers.mediaStore);

  const device = { token: 'phone', platform: 'ios' };
  describePushSender(providers.push, {
    device,
    hasShown: async (body) =>
      pushes
        .all()
        .some(
          (push) => push.body === body && push.devices.some(({ token }) => token === device.token),
        ),
  });

  const accountId = randomUUID();
  describeReceiptCheck(providers.receiptCheck, { accountId, receipt: appStore.buy(accountId) });
});

describe('a provider that lacks a method', () => {
  it('is refused by name', () =>
    assert.throws(() => checkProviders({ mediaStore: { put: async () => {} } }), {
      message: 'mediaStore lacks getUrl(), remove().',
    }));
});
