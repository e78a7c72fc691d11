import { test as base, expect } from '@playwright/test';

import { openPhone } from './phone.js';
import { openStage } from './stage.js';
import { PROJECT_ID } from '../../../dev/ports.js';
import * as environment from '../../support/environment.js';

const ALL_DOCUMENTS = `http://127.0.0.1:${environment.ports.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

export const test = base.extend({
  stage: [
    async ({ browserName: _ }, provide) => {
      const stage = await openStage(environment);
      await provide(stage);
      stage.close();
    },
    { scope: 'worker' },
  ],

  /** The stage, emptied. */
  world: async ({ stage }, provide) => {
    // Refused while a trigger of the last test still holds a lock.
    await expect
      .poll(async () => (await fetch(ALL_DOCUMENTS, { method: 'DELETE' })).status)
      .toBe(200);
    stage.standIns.reset();
    await provide(stage);
  },

  /** Opens the app on a new phone. Any uncaught error or crash report fails the test. */
  newPhone: async ({ browser, world }, provide) => {
    const phones = [];
    await provide(async ({ prepare, ...options } = {}) => {
      const phone = await openPhone(browser, world, options);
      phones.push(phone);
      await prepare?.(phone);
      await phone.page.goto('/');
      return phone;
    });
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
  },

  /** The same, signed in as a member and on Discover. */
  phoneOf: ({ newPhone }, provide) =>
    provide(async (member, options) => {
      const phone = await newPhone(options);
      await phone.signIn(member.contact);
      await phone.isOn('Discover');
      return phone;
    }),
});

export { expect };
