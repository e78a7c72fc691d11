import { DAY, HOUR } from '@sevenish/domain/durations';
import { inMetro } from '@sevenish/domain/metroTime';

import { expect, test } from './support/fixtures.js';
import { seesCard, strangers, SUGGESTED_TIME } from './support/scenes.js';

const pickEvening = async (phone, instant) => {
  await phone.tap(inMetro(instant).toFormat('cccc, LLLL d'), 'radio');
  await phone.tap(/^7:00\sPM/, 'checkbox');
};

const openInvitation = async (phone, name) => {
  await phone.openTab('Invitations');
  await phone.tap(new RegExp(`^Coffee with ${name}`));
};

test('check 6: proposing another day counters the invitation and notifies its sender', async ({
  world,
  phoneOf,
}) => {
  const members = await strangers(world);
  const [ana, ben] = [await phoneOf(members.ana), await phoneOf(members.ben)];

  await ana.tap('Invite');
  await ana.type('Note (optional)', 'Good scones there');
  await ana.tap('Send invitation');
  await ana.sees('Pick at least one time.');
  await pickEvening(ana, world.evening(2));
  await pickEvening(ana, world.evening(3));
  await ana.control('button', 'Send invitation').dblclick();
  await ana.sees('Waiting for an answer');

  await openInvitation(ben, 'Ana');
  await ben.sees('Good scones there');
  await expect(ben.page.getByRole('radio')).toHaveCount(2);
  await ben.tap('Propose another day');
  await ben.tap('Calendar');
  await pickEvening(ben, world.evening(12));
  await ben.tap('Send new times');

  await ana.tapToast('Ben proposed another day');
  await ana.sees('Earlier proposals');
  expect(await world.readAll('invitations')).toMatchObject([
    { status: 'countered', proposal: { slots: [world.evening(12)] } },
  ]);
  await expect.poll(() => world.pushesTo(members.ana)).toMatchObject([{ type: 'counterproposal' }]);
});

test('a sixth invitation is refused with the sheet kept, until one is withdrawn', async ({
  world,
  phoneOf,
}) => {
  const { ana } = await strangers(world);
  for (const name of ['Cy', 'Di', 'Ed', 'Flo', 'Gil']) {
    await world.invite(ana, await world.member(name), { slots: [world.evening(2)] });
  }
  const phone = await phoneOf(ana);
  await phone.tap('Invite');
  await phone.tap(SUGGESTED_TIME, 'checkbox');
  await phone.tap('Send invitation');
  await phone.sees('You have 5 invitations waiting');
  await phone.tap('Close');
  await phone.tap('Discard');

  await phone.openTab('Invitations');
  await phone.openTab('Sent');
  await phone.tap(/^Coffee with Gil/);
  await phone.tap('Withdraw');
  await phone.tap('Withdraw invitation');
  await phone.sees('Withdrawn');
  await phone.openTab('Discover');
  await seesCard(phone, 'Gil');
  await phone.tap('Invite');
  await phone.sees('4 of your 5 invitations');
});

test('an invitation can be declined, and one that has run out says so before any job has run', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await strangers(world);
  await world.invite(ben, ana, { slots: [world.evening(5)] });
  await world.invite(await world.member('Cy'), ana, { slots: [world.evening(1)] });
  world.standIns.setSwitches({ clockOffset: 2 * DAY });

  const phone = await phoneOf(ana);
  await openInvitation(phone, 'Ben');
  await phone.tap('Decline');
  await phone.tap('Decline invitation');
  await expect(phone.control('button', /^Coffee with Ben/)).toContainText('Declined');
  await expect(phone.control('button', /^Coffee with Cy/)).toContainText('Expired');
});

test('suggested times: they suit both people and miss my meetings, and a clash warns me', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await strangers(
    world,
    { usualTimes: ['Tue evening', 'Thu evening'] },
    { usualTimes: ['Thu evening', 'Sat morning'], templateIds: ['dinner'] },
  );
  const thursdays = Array.from({ length: 28 }, (_, days) => world.evening(days + 1)).filter(
    (slot) => inMetro(slot).weekday === 4,
  );
  await world.agree(await world.member('Cy', { km: 9 }), ana, { startsAt: thursdays[0] });
  await world.invite(await world.member('Di'), ana, { slots: [thursdays[0] + HOUR] });

  const phone = await phoneOf(ana);
  await seesCard(phone, ben.name);
  await phone.tap('Invite');
  const suggestions = phone.control('checkbox', SUGGESTED_TIME);
  await expect(suggestions).toHaveText([/^Thu.*7:00\sPM$/, /^Thu.*7:00\sPM$/, /^Thu.*7:00\sPM$/]);
  await expect(
    phone.control('checkbox', new RegExp(`${inMetro(thursdays[0]).toFormat('LLL d')} · `)),
  ).toHaveCount(0);
  await phone.page.goBack();

  await openInvitation(phone, 'Di');
  await phone.tap(/^Accept /);
  await phone.sees('You have another date then');
  await phone.tap('Accept anyway');
  await phone.sees('Your turn · pick a place');
});

test('a phone in another zone and a day out still proposes metro times, and a slot can pass in the sheet', async ({
  world,
  phoneOf,
}) => {
  const { ana } = await strangers(world);
  const phone = await phoneOf(ana, {
    timezoneId: 'Asia/Tokyo',
    prepare: ({ page }) => page.clock.install({ time: Date.now() - DAY }),
  });
  const [soon, later] = [world.evening(1), world.evening(4)];
  await phone.tap('Invite');
  await expect(phone.page.getByRole('radio').filter({ hasText: 'Today' })).toHaveAccessibleName(
    inMetro(world.evening(0)).toFormat('cccc, LLLL d'),
  );
  await pickEvening(phone, soon);
  await pickEvening(phone, later);
  await phone.sees(/· 7:00\sPM C[SD]T/);

  await world.moveClock(2 * DAY);
  await phone.tap('Send invitation');
  await phone.sees('One of these times has passed');
  await phone.tap(/^Remove /);
  await phone.tap('Send invitation');
  await phone.isOn('Invitations');
  expect(await world.readAll('invitations')).toMatchObject([{ proposal: { slots: [later] } }]);
});
