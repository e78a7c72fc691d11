const ENCODINGS = {
  form: {
    type: 'application/x-www-form-urlencoded',
    encode: (fields) => new URLSearchParams(fields),
  },
  json: { type: 'application/json', encode: JSON.stringify },
};

/**
 * Any provider that takes one HTTP POST for each text message.
 *
 * @param {object} settings
 * @param {'form' | 'json'} settings.encoding
 * @param {Record<string, string>} settings.extraFields Sent with each message, such as the sender.
 * @returns {import('./interfaces.js').Sms}
 */
export const createSmsGateway = ({
  url,
  authorization,
  encoding,
  toField,
  textField,
  extraFields,
  timeout,
}) => ({
  send: async ({ to, text }) => {
    const { type, encode } = ENCODINGS[encoding];
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization, 'content-type': type },
      body: encode({ ...extraFields, [toField]: to, [textField]: text }),
      redirect: 'error',
      signal: AbortSignal.timeout(timeout),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error('The SMS gateway refused the message.'), {
        code: response.status,
      });
    }
  },
});
