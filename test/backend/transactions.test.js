import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { GrpcStatus } from 'firebase-admin/firestore';

import { hushFaults } from '../support/stepFailures.js';
import { createWorld } from '../support/world.js';

const failingOnceWith = (test, message) => {
  const effect = test.mock.fn(async () => {});
  const failures = [Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT })];
  const done = createWorld().transact((inside) => {
    inside.afterCommit('An effect', effect);
    if (failures.length > 0) throw failures.pop();
  });
  return { done, effect };
};

describe('a transaction', () => {
  it('is tried again when a read finds it closed, and has its effects once', async (test) => {
    const { done, effect } = failingOnceWith(test, 'Transaction is invalid or closed.');
    await done;
    assert.equal(effect.mock.callCount(), 1);
  });

  it('fails with no effects on any other invalid argument', async (test) => {
    const { done, effect } = failingOnceWith(test, 'The document is too large.');
    await assert.rejects(done, /too large/);
    assert.equal(effect.mock.callCount(), 0);
  });
});

describe('a fault', () => {
  it('is logged and answered without its message, which may quote a contact', async (test) => {
    const world = createWorld();
    const ana = await world.member('Ana');
    const log = hushFaults(test);
    test.mock.method(world.standIns.providers.mediaStore, 'getUrl', () =>
      Promise.reject(new Error(`No file for ${ana.contact}`)),
    );

    await assert.rejects(ana.call('photos.list'), {
      code: 'internal',
      message: 'Something went wrong on our side.',
    });
    const logged = log.mock.calls.map((call) => call.arguments[0]).join('');
    assert.match(logged, /A call failed/);
    assert.ok(!logged.includes(ana.contact));
  });
});
