import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { HOUR, MINUTE } from '@sevenish/domain/durations';

import { refused } from '../support/refusals.js';
import { createWorld, START } from '../support/world.js';

const ANA = 'ana@example.com';

const atTheDoor = (overrides) => {
  const world = createWorld(overrides);
  const request = (phoneOrEmail, from) => world.callFunction('requestCode', { phoneOrEmail }, from);
  const verify = (target, code = world.codeFor(target)) =>
    world.callFunction('verifyCode', { target, code });
  const guess = (target) =>
    verify(target, world.codeFor(target) === '000000' ? '000001' : '000000');
  return { world, request, verify, guess };
};

const userIdIn = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;

describe('signing in with a code', () => {
  it('gives every spelling of a contact the same account', async () => {
    const { world, request, verify } = atTheDoor();
    const signIn = async (typed) => userIdIn(await verify((await request(typed)).target));

    assert.equal(await signIn('(312) 555-0142'), await signIn('+1 312 555 0142'));
    assert.equal(await signIn('Ana@Example.com '), await signIn(ANA));
    assert.deepEqual((await world.readAll('users')).map(({ contact }) => contact).sort(), [
      '+13125550142',
      ANA,
    ]);
  });

  it('answers alike whether or not the account exists', async () => {
    const { world, request } = atTheDoor();
    await world.member('Ana', { contact: ANA });
    assert.deepEqual(await request(ANA), { target: ANA, resendAfter: MINUTE });
    assert.deepEqual(await request('new@example.com'), {
      target: 'new@example.com',
      resendAfter: MINUTE,
    });
  });

  it('stores neither the code, the contact nor the address while it waits', async () => {
    const { world, request } = atTheDoor();
    await request(ANA);
    const stored = JSON.stringify([await world.readAll('codes'), await world.readAll('counters')]);
    for (const secret of [`"${world.codeFor(ANA)}"`, ANA, '127.0.0.1'])
      assert.ok(!stored.includes(secret), secret);
  });

  it('takes a code for ten minutes and not a moment longer', async () => {
    const { world, request, verify } = atTheDoor();
    await request(ANA);
    world.setTime(START + 10 * MINUTE);
    await refused(verify(ANA), 'invalid', /expired/);
    world.setTime(START + 10 * MINUTE - 1);
    assert.ok((await verify(ANA)).token);
  });

  it('takes a right code once, even from calls made together', async () => {
    const { request, verify } = atTheDoor();
    await request(ANA);
    const results = await Promise.allSettled([verify(ANA), verify(ANA), verify(ANA)]);
    assert.deepEqual(results.map(({ reason }) => reason?.details.reason ?? 'in').sort(), [
      'in',
      'invalid',
      'invalid',
    ]);
  });

  it('counts each of five wrong codes made together, and locks the contact for 15 minutes', async () => {
    const { world, request, verify, guess } = atTheDoor();
    await request(ANA);
    await Promise.allSettled(Array.from({ length: 5 }, () => guess(ANA)));
    await refused(verify(ANA), 'wait', /15 minutes/);

    world.setTime(START + 15 * MINUTE - 1);
    await refused(request(ANA), 'wait', /1 second\./);
    world.setTime(START + 15 * MINUTE);
    await request(ANA);
    assert.ok((await verify(ANA)).token);
  });

  it('keeps the count of wrong tries when a new code is asked for', async () => {
    const { world, request, guess } = atTheDoor();
    await request(ANA);
    for (let tries = 0; tries < 4; tries += 1) await refused(guess(ANA), 'invalid', /isn’t right/);
    world.setTime(START + MINUTE);
    await request(ANA);
    await refused(guess(ANA), 'wait', /Too many wrong codes/);
  });

  it('sends again after 60 seconds, and five times in an hour', async () => {
    const { world, request } = atTheDoor();
    await request(ANA);
    world.setTime(START + MINUTE - 1);
    await refused(request(ANA), 'wait', /1 second\./);

    for (const minutes of [1, 2, 3, 4]) {
      world.setTime(START + minutes * MINUTE);
      await request(ANA);
    }
    world.setTime(START + 5 * MINUTE);
    await refused(request(ANA), 'wait', /55 minutes/);
    world.setTime(START + HOUR);
    await request(ANA);
    assert.equal(world.standIns.codes.all().length, 6);
  });

  it('texts only the countries in the settings', async () => {
    const { fields } = await refused(atTheDoor().request('+44 7400 123456'), 'invalid');
    assert.match(fields.phoneOrEmail, /can’t text that country/);
  });

  it('says that texts are not available when there is no gateway', () =>
    refused(
      atTheDoor({ providers: { sms: undefined } }).request('312 555 0142'),
      'unavailable',
      /by text is not available/,
    ));

  it('says so when delivery fails, and uses up neither the wait nor the allowance', async () => {
    const { world, request } = atTheDoor({
      providers: { mail: { send: () => Promise.reject(new Error('down')) } },
    });
    await refused(request(ANA), 'unavailable', /couldn’t send/);
    await refused(request(ANA), 'unavailable', /couldn’t send/);
    assert.deepEqual(
      (await world.readAll('counters')).map(({ count }) => count),
      [0, 0, 0, 0],
    );
  });
});
