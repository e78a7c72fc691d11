import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';

import { createSmsGateway } from '@sevenish/backend/app/providers/smsGateway.js';
import { MINUTE } from '@sevenish/domain/durations';

const MESSAGE = { to: '+13125550142', text: "It is 012345. Don't share it & be safe." };
const FIELDS = { From: '+13125550100', To: MESSAGE.to, Body: MESSAGE.text };

const answerWith = (status, headers) => (response) => response.writeHead(status, headers).end('{}');

/** An Sms that sends to a local gateway, which does `answer` with each request. */
const connect = async (test, answer, settings) => {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push({ method: request.method, headers: request.headers, body: await text(request) });
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  test.after(() => server.close().closeAllConnections());

  const sms = createSmsGateway({
    url: `http://127.0.0.1:${server.address().port}/messages`,
    authorization: 'Basic c2VjcmV0',
    encoding: 'form',
    toField: 'To',
    textField: 'Body',
    extraFields: { From: FIELDS.From },
    timeout: MINUTE,
    ...settings,
  });
  return { sms, received };
};

describe('Sms through an HTTP gateway', () => {
  for (const [encoding, type, decode] of [
    [
      'form',
      'application/x-www-form-urlencoded',
      (body) => Object.fromEntries(new URLSearchParams(body)),
    ],
    ['json', 'application/json', JSON.parse],
  ]) {
    it(`posts the named fields as ${encoding}, with the credentials`, async (test) => {
      const { sms, received } = await connect(test, answerWith(201), { encoding });
      await sms.send(MESSAGE);
      assert.deepEqual(
        received.map(({ method, headers, body }) => [
          method,
          headers.authorization,
          headers['content-type'],
          decode(body),
        ]),
        [['POST', 'Basic c2VjcmV0', type, FIELDS]],
      );
    });
  }

  it('fails with the status of a refusal, for the log', async (test) => {
    for (const code of [400, 401, 429, 503]) {
      const { sms } = await connect(test, answerWith(code));
      await assert.rejects(sms.send(MESSAGE), { code });
    }
  });

  it('takes the code nowhere else when it is redirected', async (test) => {
    const { sms, received } = await connect(test, answerWith(307, { location: '/elsewhere' }));
    await assert.rejects(sms.send(MESSAGE));
    assert.equal(received.length, 1);
  });

  it('fails when the gateway hangs up', async (test) => {
    const { sms } = await connect(test, (response) => response.destroy());
    await assert.rejects(sms.send(MESSAGE));
  });

  it('gives up on a gateway that never answers', async (test) => {
    const { sms } = await connect(test, () => {}, { timeout: 200 });
    await assert.rejects(sms.send(MESSAGE), { name: 'TimeoutError' });
  });
});
