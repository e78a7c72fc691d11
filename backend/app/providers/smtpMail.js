/**
 * @param {{ url: string, from: string, timeout: number }} settings
 * @returns {import('./interfaces.js').Mail}
 */
export const createSmtpMail = ({ url, from, timeout }) => ({
  send: async ({ to, subject, text }) => {
    // Loaded here, so that only the process that sends mail pays for it.
    const { default: nodemailer } = await import('nodemailer');
    const transport = nodemailer.createTransport({
      url,
      dnsTimeout: timeout,
      connectionTimeout: timeout,
      greetingTimeout: timeout,
      socketTimeout: timeout,
    });
    // As an object the address is taken whole; a string would be parsed as a list.
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
  },
});
