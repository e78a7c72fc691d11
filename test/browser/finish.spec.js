import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures.js';
import { doubleText, findLayoutFaults } from './support/layoutFaults.js';
import { enterBirthDate, strangers, SUGGESTED_TIME } from './support/scenes.js';
import { follow, prepareTour } from './support/tour.js';
import { PICTURE } from '../support/people.js';

const SMALL_PHONE = { width: 320, height: 600 };

const inspect = async ({ page }, screen) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const described = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
  expect.soft([...described, ...(await page.evaluate(findLayoutFaults))], screen).toEqual([]);
  await page.evaluate(doubleText);
  expect.soft(await page.evaluate(findLayoutFaults), `${screen} with text at 200%`).toEqual([]);
};

test('every member screen fits 320 points with the longest text, has 44-point targets, and passes axe', async ({
  world,
  phoneOf,
}) => {
  const { me, stops } = await prepareTour(world);
  const phone = await phoneOf(me, { viewport: SMALL_PHONE });
  for (const [path, words] of Object.entries(stops)) {
    await follow(phone, path);
    await phone.sees(words);
    await inspect(phone, path);
  }
});

test('so does every screen of signing up, in the dark theme', async ({ newPhone }) => {
  const phone = await newPhone({ viewport: SMALL_PHONE, colorScheme: 'dark' });
  await phone.sees('Send me a code');
  await inspect(phone, 'Welcome');
  await phone.signIn('new@example.com');
  await enterBirthDate(phone, { month: 2, day: 3, year: 1890 });
  await phone.sees('That’s too long ago');
  await inspect(phone, 'Age gate');
  await enterBirthDate(phone, { month: 2, day: 3, year: 1990 });
  await phone.sees('Is that right?');
  await inspect(phone, 'Dialog');
  await phone.tap('Yes, that’s right');

  await phone.pickPhoto(PICTURE);
  await phone.type('Name', 'Kit');
  await phone.tap('Art', 'checkbox');
  await phone.sees('Pending');
  await inspect(phone, 'About you');
  await phone.tap('Continue');
  await phone.tap('Pick a neighbourhood');
  await phone.tap('The Loop');
  await phone.tap(/^Coffee/, 'checkbox');
  await inspect(phone, 'Plans');
  await phone.tap('Continue');
  await phone.isOn('This is your card');
  await inspect(phone, 'Preview');
});

test('a whole date can be arranged by keyboard alone', async ({ world, phoneOf }) => {
  const members = await strangers(world);
  const [ana, ben] = [await phoneOf(members.ana), await phoneOf(members.ben)];

  const reach = async ({ page, control }, name, role = 'button') => {
    const target = await control(role, name).first().elementHandle();
    for (
      let presses = 0;
      !(await target.evaluate((element) => element === document.activeElement));
      presses += 1
    ) {
      expect(presses, `Tab reaches ${name}`).toBeLessThan(60);
      await page.keyboard.press('Tab');
    }
  };
  const press = async (phone, ...target) => {
    await reach(phone, ...target);
    await phone.page.keyboard.press('Enter');
  };

  await press(ana, 'Invite');
  await reach(ana, SUGGESTED_TIME, 'checkbox');
  await ana.page.keyboard.press('Space');
  await expect(ana.control('checkbox', SUGGESTED_TIME).first()).toBeChecked();
  await reach(ana, /^11:00\sAM/, 'checkbox');
  await press(ana, 'Send invitation');
  await press(ben, /^Invitations/, 'tab');
  await press(ben, /^Coffee with Ana/);
  await press(ben, /^Accept /);
  await press(ben, /^Suggest /);
  await reach(ben, 'Message', 'textbox');
  await ben.page.keyboard.type('See you there\n');
  await press(ana, /^Chats/, 'tab');
  await press(ana, /^Ben/);
  await ana.seesThread(['See you there']);
  await press(ana, 'Confirm place');
  await ana.isOn('It’s a date');
});
