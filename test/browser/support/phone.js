import { expect as hastyExpect } from '@playwright/test';
import metro from '@sevenish/domain/metro/area';

import { requireChromium } from '../../../dev/launcher/prerequisites.js';

/** How long anything may take to show. Generous, because a busy machine is no failure. */
export const PATIENCE = 25_000;

const expect = hastyExpect.configure({ timeout: PATIENCE });

export const launchOptions = () => ({
  executablePath: requireChromium(),
  // Firestore's client probes google.com when its connection drops.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
});

/** One person's phone: a browser context of its own, and the ways in which a person uses it. */
export const openPhone = async (browser, stage, options) => {
  const context = await browser.newContext({
    baseURL: stage.origin,
    viewport: { width: 390, height: 844 },
    timezoneId: metro.zone,
    locale: metro.locale,
    reducedMotion: 'reduce',
    ...options,
  });
  const page = await context.newPage();
  const inFront = page.locator(':not([inert] *)');

  const phone = {
    context,
    page,
    faults: [],
    taps: 0,

    control: (role, name) => page.getByRole(role, { name, exact: true }),
    text: (words) => page.getByText(words).and(inFront).filter({ visible: true }),
    field: (label) => phone.control('textbox', label),

    tap: (name, role = 'button') => {
      phone.taps += 1;
      return phone.control(role, name).first().click();
    },
    openTab: (name) => phone.tap(new RegExp(`^${name}`), 'tab'),
    type: (label, text) => phone.field(label).fill(text),

    sees: (words) => expect(phone.text(words).first()).toBeVisible(),
    seesNo: (words) => expect(phone.text(words)).toHaveCount(0),
    isOn: (heading) => expect(phone.control('heading', heading).first()).toBeVisible(),

    /** Waits for a toast and taps it, which also gets it out of the way. */
    tapToast: async (words) => {
      const toast = page.getByRole('alert').filter({ hasText: words });
      phone.taps += 1;
      await toast.click();
      await expect(toast).toHaveCount(0);
    },

    signIn: async (typed, target = typed) => {
      await phone.type('Phone number or e-mail', typed);
      await phone.tap('Send me a code');
      await phone.sees(`We sent a code to ${target}`);
      await phone.type('6-digit code', stage.codeFor(target));
      await phone.tap('Sign in');
    },

    send: async (text) => {
      await phone.type('Message', text);
      await phone.tap('Send');
    },
    /** The open chat's messages, oldest first. */
    seesThread: (texts) =>
      expect(page.getByTestId('message').and(inFront)).toHaveText([...texts].reverse()),

    pickPhoto: async (buffer, name = 'me.jpg', mimeType = 'image/jpeg') => {
      const chooser = page.waitForEvent('filechooser');
      await phone.tap(/^Add photo/);
      await (await chooser).setFiles({ name, mimeType, buffer });
    },

    download: async (button) => {
      const started = page.waitForEvent('download');
      await phone.tap(button);
      return Buffer.concat(await (await (await started).createReadStream()).toArray());
    },

    /** All that the app has saved on this phone. */
    saved: () =>
      page.evaluate(() =>
        JSON.stringify(Object.entries(localStorage).filter(([key]) => key.startsWith('sevenish/'))),
      ),
  };

  page.on('pageerror', (error) => phone.faults.push(error.stack || error.message));
  page.on(
    'console',
    (line) => line.text().startsWith('Crash report') && phone.faults.push(line.text()),
  );
  return phone;
};
