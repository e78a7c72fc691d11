import { DAY } from '@sevenish/domain/durations';

import { expect, test } from './support/fixtures.js';
import { openFromMe, seesCard } from './support/scenes.js';

const nearAndFar = async (world) => ({
  far: await world.member('Farah', { km: 8 }),
  near: await world.member('Ned', { km: 2, templateIds: ['film'] }),
  ana: await world.member('Ana'),
});

test('check 3: someone 2 km away comes before someone 8 km away', async ({ world, phoneOf }) => {
  const phone = await phoneOf((await nearAndFar(world)).ana);
  await seesCard(phone, 'Ned');
  await phone.sees('2 km away');

  await phone.tap('Coffee', 'radio');
  await seesCard(phone, 'Farah');
  await phone.sees('8 km away');
  await phone.tap('Walk', 'radio');
  await phone.tap('Show any plan');
  await seesCard(phone, 'Ned');
});

test('check 5: Next shows the next card, tells nobody, and the person returns after 24 hours', async ({
  world,
  phoneOf,
}) => {
  const { ana, near } = await nearAndFar(world);
  const phone = await phoneOf(ana);
  await seesCard(phone, 'Ned');
  await phone.tap('Next');
  await seesCard(phone, 'Farah');

  await expect.poll(() => world.read(`skips/${ana.id}`)).toHaveProperty(['people', near.id]);
  await seesCard(await phoneOf(ana), 'Farah');
  expect([await world.readAll('notifications'), world.pushesTo(near)]).toEqual([[], []]);

  await world.moveClock(DAY);
  await phone.page.reload();
  await seesCard(phone, 'Ned');
  await phone.seesNo('You’ve seen everyone nearby');
});

test('a swipe is Next, and once nobody is left the first skip comes round again', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf((await nearAndFar(world)).ana);
  await seesCard(phone, 'Ned');
  await phone.page.mouse.move(320, 350);
  await phone.page.mouse.down();
  await phone.page.mouse.move(40, 350, { steps: 10 });
  await phone.page.mouse.up();
  await seesCard(phone, 'Farah');

  await phone.tap('Next');
  await seesCard(phone, 'Ned');
  await phone.sees('You’ve seen everyone nearby');
});

test('Next goes through more than two pages with nobody repeated or dropped', async ({
  world,
  phoneOf,
}) => {
  const names = Array.from({ length: 45 }, (_, index) => `Person ${index}`);
  for (const [index, name] of names.entries())
    await world.member(name, { km: 1, lastActiveAt: world.evening(-1) - index });
  const phone = await phoneOf(await world.member('Ana'));

  for (const name of names) {
    await seesCard(phone, name);
    await phone.tap('Next');
  }
  await phone.sees('You’ve seen everyone nearby');
  await seesCard(phone, names[0]);
});

test('preferences: they apply both ways in Discover', async ({ world, phoneOf }) => {
  await world.member('Wanda', { km: 1, gender: 'woman' });
  await world.member('Gus', { km: 2, gender: 'man', seeking: ['man'] });
  await world.member('Otto', { km: 3, gender: 'man', birthDate: '1950-01-01' });
  await world.member('Ben', { km: 4, gender: 'man', seeking: ['woman'] });
  const phone = await phoneOf(await world.member('Ana'));
  await seesCard(phone, 'Wanda');

  await openFromMe(phone, 'Preferences');
  await phone.tap('Woman', 'checkbox');
  await phone.tap('Men', 'checkbox');
  await phone.type('Youngest', '25');
  await phone.type('Oldest', '20');
  await phone.tap('Save preferences');
  await phone.sees('The oldest age can’t be below the youngest.');
  await phone.type('Oldest', ' 60');
  await phone.tap('Save preferences');

  await phone.openTab('Discover');
  await seesCard(phone, 'Ben');
  await phone.tap('Next');
  await phone.sees('You’ve seen everyone nearby');
  await seesCard(phone, 'Ben');
});
