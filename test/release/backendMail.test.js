import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';

import { createSmtpMail } from '@sevenish/backend/app/providers/smtpMail.js';
import { MINUTE } from '@sevenish/domain/durations';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'hello@example.com', password: 'p@ss:w/rd%+#' };
const MAIL = { to: 'a.b+dates@example.com', subject: 'Your Sevenish code', text: 'It is 012345.' };
const IMPATIENT = { timeout: 200 };

const refuse = (_subject, _session, answer) => answer(new Error('No.'));
const staySilent = () => {};

/** A Mail that sends to a real SMTP server, which behaves well but for `handlers`. */
const connect = async (test, handlers, { timeout = MINUTE, query = '' } = {}) => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, answer) =>
      answer(null, { user: { username, password } }),
    onData: async (stream, { envelope, user }, answer) => {
      const source = await text(stream);
      received.push({ user, source, to: envelope.rcptTo.map(({ address }) => address) });
      answer();
    },
    ...handlers,
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  test.after(() => server.close());

  const login = Object.values(LOGIN).map(encodeURIComponent).join(':');
  const url = `smtp://${login}@127.0.0.1:${server.address().port}${query}`;
  return { mail: createSmtpMail({ url, from: 'Sevenish <hello@example.com>', timeout }), received };
};

describe('Mail over SMTP', () => {
  it('logs in with what the settings say, and sends the text from the named sender', async (test) => {
    const { mail, received } = await connect(test);
    await mail.send(MAIL);
    const [{ user, source }] = received;
    assert.deepEqual(user, LOGIN);
    for (const line of [
      'From: Sevenish <hello@example.com>',
      `Subject: ${MAIL.subject}`,
      MAIL.text,
    ])
      assert.ok(source.split('\r\n').includes(line), line);
  });

  it('goes to exactly the address given', async (test) => {
    const { mail, received } = await connect(test);
    for (const to of ['a.b+dates@example.com', "o'neil@example.co.uk", 'a=b/c%d@example.com']) {
      await mail.send({ ...MAIL, to });
      assert.deepEqual(received.at(-1).to, [to]);
    }
  });

  it('fails when the server refuses the login or the recipient', async (test) => {
    for (const [handler, code] of Object.entries({ onAuth: 'EAUTH', onRcptTo: 'EENVELOPE' })) {
      const { mail } = await connect(test, { [handler]: refuse });
      await assert.rejects(mail.send(MAIL), { code });
    }
  });

  it('sends nothing in the clear when the settings require TLS', async (test) => {
    const { mail } = await connect(test, {}, { query: '?requireTLS=true' });
    await assert.rejects(mail.send(MAIL), { code: 'ETLS' });
  });

  // The test's limit is under nodemailer's own, so that only ours can end the wait.
  it(
    'gives up on a server that never greets, or stops answering',
    { timeout: 20_000 },
    async (test) => {
      for (const handler of ['onConnect', 'onRcptTo']) {
        const { mail } = await connect(test, { [handler]: staySilent }, IMPATIENT);
        await assert.rejects(mail.send(MAIL), { code: 'ETIMEDOUT' });
      }
    },
  );
});
