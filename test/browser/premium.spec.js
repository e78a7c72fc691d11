import { DAY } from '@sevenish/domain/durations';

import { expect, test } from './support/fixtures.js';
import {
  couple,
  openChat,
  openFromMe,
  seesCard,
  strangers,
  SUGGESTED_TIME,
} from './support/scenes.js';

const PREMIUM = /^Sevenish\sPremium$/;

const dragRadiusTo = async ({ page, control }, km) => {
  const slider = control('slider', 'Radius in kilometres');
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  const at = (value) => [x + (width * (value - 1)) / 49, y + height / 2];
  await page.mouse.move(...at(10));
  await page.mouse.down();
  await page.mouse.move(...at(km), { steps: 5 });
  await page.mouse.up();
};

test('check 4: the free radius stops at 10 km with an upsell, and Premium goes further', async ({
  world,
  phoneOf,
}) => {
  const { ana } = await strangers(world, {}, { km: 20 });
  const phone = await phoneOf(ana);
  await phone.tap('Widen the radius');
  await dragRadiusTo(phone, 4);
  await phone.seesNo('Go further with Premium');
  await dragRadiusTo(phone, 20);
  await phone.sees('Go further with Premium');
  await phone.tap('Show people within 10 km');
  await phone.isOn('No one nearby yet');

  await phone.tap('Widen the radius');
  await phone.tap(/^Go further with Premium/);
  await phone.tap('Get Premium');
  await phone.tapToast('Welcome to Premium');
  await dragRadiusTo(phone, 30);
  await phone.tap(/^Show people within (2[89]|3[012]) km/);
  await seesCard(phone, 'Ben');
});

test('check 8: Reschedule opens Premium for a free member, and reopens negotiation for a premium one', async ({
  world,
  phoneOf,
}) => {
  const date = await couple(world, 'confirm', { isPremium: true });
  const meeting = () => world.read(`meetings/${date.meetingId}`);
  const [ana, ben] = [await phoneOf(date.ana), await phoneOf(date.ben)];

  await ben.openTab('Meetings');
  await ben.tap('Reschedule');
  await ben.isOn(PREMIUM);
  await ben.tap('Close');
  await openChat(ben, date.ana);

  await ana.openTab('Meetings');
  await ana.tap('Reschedule');
  await ana.tap(SUGGESTED_TIME, 'checkbox');
  await ana.tap('Send new times');
  await ben.sees('Ana proposed a new time');
  const { proposal, ...reopened } = await meeting();
  expect(reopened).toMatchObject({ status: 'negotiating', rescheduleCount: 1 });

  await ben.tap(/^Accept /);
  await ben.tap('Confirm place');
  await ana.tap(/Coffee with Ben/);
  await ana.tap('Confirm place');
  await ana.isOn('It’s a date');
  expect(await meeting()).toMatchObject({
    status: 'confirmed',
    startsAt: proposal.slots[0],
    placeId: date.placeId,
  });
});

test('check 10: writing a plan needs Premium, and then others see it until Premium lapses', async ({
  world,
  phoneOf,
}) => {
  const members = await strangers(world);
  const ana = await openFromMe(await phoneOf(members.ana), 'My plans', 'Write your own');
  await ana.isOn(PREMIUM);

  world.standIns.setSwitches({ failPurchases: true });
  await ana.tap('Get Premium');
  await ana.tapToast('The purchase didn’t go through');
  expect(await world.read(`users/${members.ana.id}`)).toMatchObject({ isPremium: false });

  world.standIns.setSwitches({ failPurchases: false });
  await ana.tap('Get Premium');
  await ana.type('Title', 'Record shoping');
  await ana.type('Description (optional)', 'Two shops, then tacos');
  await ana.tap('Save this plan');
  await ana.tap(/^Record shoping/);
  await ana.type('Title', 'Record shopping');
  await ana.tap('Save this plan');
  await ana.sees('Record shopping');

  const ben = await phoneOf(members.ben);
  await ben.tap('Own ideas', 'radio');
  await ben.tap(/^Record shopping/);
  await expect(ben.control('radio', 'Record shopping')).toBeChecked();
  await ben.tap('Close');

  await world.moveClock(31 * DAY);
  await Promise.all([ana.page.reload(), ben.page.goto('/')]);
  await ana.sees('Hidden until Premium is back');
  await ben.isOn('No one nearby yet');
});

test('a purchase whose confirmation was lost is completed at the next start, and a refund ends it', async ({
  world,
  phoneOf,
}) => {
  const phone = await openFromMe(await phoneOf(await world.member('Ana')), 'Sevenish Premium');
  await phone.tap('Restore purchase');
  await phone.tapToast('no current purchase');

  await phone.page.route('**/us-central1/premium', (route) => route.abort());
  await phone.tap('Get Premium');
  await phone.sees('Your purchase is safe');
  await phone.page.unrouteAll();
  await phone.page.goto('/me');
  await phone.sees('Yours until');

  await phone.tap('Dev panel');
  await phone.tap('Refund my Premium');
  await phone.tap('Close the dev panel');
  await phone.sees('Go further, write your own plan');
});
