import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';

import { ROOT, startEmulators, withoutTriggers } from '../dev/launcher/emulators.js';
import { exportDevApp } from '../dev/launcher/expo.js';
import { addSamples } from '../dev/samples/addSamples.js';
import { TEST_LOGINS } from '../dev/samples/testLogins.js';
import { launchOptions, openPhone } from '../test/browser/support/phone.js';
import { openChat, SUGGESTED_TIME } from '../test/browser/support/scenes.js';
import { openStage } from '../test/browser/support/stage.js';
import * as environment from '../test/support/environment.js';

const SCREEN = { width: 390, height: 844 };
const DEV_BAR = 24;
const GAP = 24;
const COLUMNS = 4;

/** Each step leads to a screen that is pictured. */
const STEPS = [
  (phone) => phone.page.goto('/'),
  async (phone) => {
    await phone.signIn(TEST_LOGINS.free.contact);
    await phone.sees('is up for');
  },
  async (phone) => {
    await phone.tap('Invite');
    await phone.tap(SUGGESTED_TIME, 'checkbox');
    await phone.type('Note (optional)', 'I know a place with very good scones');
  },
  async (phone) => {
    await phone.page.goto('/invitations');
    await phone.tap(/^Film with Jonah/);
  },
  async (phone) => {
    await phone.tap('Back');
    await openChat(phone, { name: 'Maya' });
    await phone.page.getByTestId('message').first().waitFor();
  },
  (phone) => phone.tap('Suggest another'),
  async (phone) => {
    await phone.tap('Close');
    await phone.tap('Confirm place');
    await phone.isOn('It’s a date');
  },
  async (phone) => {
    await phone.page.goto('/meetings');
    await phone.sees('Coffee with Maya');
  },
];

const capture = async ({ page }) => {
  const take = () => page.screenshot({ clip: { x: 0, y: DEV_BAR, ...SCREEN } });
  await page.waitForFunction(
    () =>
      document.images.length > 0 &&
      [...document.images].slice(0, 6).every(({ complete }) => complete),
  );

  let picture = await take();
  const isStill = async () => picture.equals((picture = await take()));
  await expect.poll(isStill).toBe(true);

  const corners = `<svg width="${SCREEN.width}" height="${SCREEN.height}"><rect width="100%" height="100%" rx="28"/></svg>`;
  return sharp(picture)
    .composite([{ input: Buffer.from(corners), blend: 'dest-in' }])
    .toBuffer();
};

const layOut = (pictures) => {
  const [across, down] = [SCREEN.width + GAP, SCREEN.height + GAP];
  const create = {
    width: GAP + across * COLUMNS,
    height: GAP + down * (pictures.length / COLUMNS),
    channels: 3,
    background: '#dcdae8',
  };
  return sharp({ create }).composite(
    pictures.map((input, index) => ({
      input,
      left: GAP + across * (index % COLUMNS),
      top: GAP + down * Math.floor(index / COLUMNS),
    })),
  );
};

rmSync(environment.directory, { recursive: true, force: true });
const emulators = startEmulators(environment);
const browser = await chromium.launch(launchOptions());
try {
  await Promise.all([emulators.ready, exportDevApp(environment.webBuild)]);
  await withoutTriggers(environment, () => addSamples(environment));
  const stage = await openStage(environment);
  const phone = await openPhone(browser, stage, {
    viewport: { ...SCREEN, height: SCREEN.height + DEV_BAR },
  });

  const pictures = [];
  for (const step of STEPS) {
    await step(phone);
    pictures.push(await capture(phone));
  }
  await layOut(pictures).webp({ quality: 90 }).toFile(join(ROOT, 'docs/screens.webp'));
  stage.close();
} finally {
  await Promise.all([browser.close(), emulators.stop()]);
}
