import { expect, test } from './support/fixtures.js';
import {
  couple,
  openChat,
  openFromMe,
  seesCard,
  strangers,
  SUGGESTED_TIME,
} from './support/scenes.js';

/** Holds back each call to a function until `release`, and counts them. */
const holdCalls = async ({ page }, name) => {
  const held = [];
  await page.route(`**/us-central1/${name}`, (route) => void held.push(route));
  return {
    count: () => held.length,
    release: () => Promise.all(held.map((route) => route.continue())),
  };
};

test('an invitation changed after a lost answer is not passed off as sent', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf((await strangers(world)).ana);
  await phone.tap('Invite');
  await phone.tap(SUGGESTED_TIME, 'checkbox');
  await phone.page.route(
    '**/us-central1/invitations',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap('Send invitation');
  await phone.sees('We can’t reach Sevenish');

  await phone.type('Note (optional)', 'A second thought');
  await phone.tap('Send invitation');
  await phone.sees('You two already have an open invitation');
  expect(await world.readAll('invitations')).toMatchObject([{ note: '' }]);
});

test('pressing Enter again on a slow line uses up only one try', async ({ world, newPhone }) => {
  const phone = await newPhone();
  await phone.type('Phone number or e-mail', 'ana@example.com');
  await phone.tap('Send me a code');
  await phone.sees('We sent a code');
  const calls = await holdCalls(phone, 'verifyCode');
  await phone.type(
    '6-digit code',
    world.codeFor('ana@example.com') === '000000' ? '000001' : '000000',
  );
  for (let presses = 0; presses < 5; presses += 1) await phone.field('6-digit code').press('Enter');

  await expect(phone.control('button', 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await expect.poll(calls.count).toBe(1);
  await calls.release();
  await phone.sees('That code isn’t right');
  expect(await world.readAll('codes')).toMatchObject([{ wrongTries: 1 }]);
});

test('leaving during a slow save asks first, and the late answer closes no other screen', async ({
  world,
  phoneOf,
}) => {
  const phone = await openFromMe(await phoneOf(await world.member('Ana')), 'Preferences');
  const calls = await holdCalls(phone, 'profile');
  await phone.tap('Woman', 'checkbox');
  await phone.tap('Save preferences');
  await phone.tap('Back');
  await phone.tap('Leave anyway');
  await phone.tap(/^Settings/);

  await calls.release();
  await phone.sees('Your preferences are saved');
  await phone.isOn('Settings');
});

test('a chat on screen comes back after a suspension, and after an unblock it starts empty', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await couple(world, 'agree');
  const morgan = await world.member('Morgan', { role: 'moderator' });
  await world.write(ben, ana, 'From before');
  await expect.poll(() => world.pushesTo(ana).at(-1).type).toBe('message');
  const phone = await openChat(await phoneOf(ana), ben);

  await morgan.call('moderation.suspend', { personId: ben.id, reason: 'other' });
  await phone.sees('This chat is closed.');
  await morgan.call('moderation.lift', { personId: ben.id });
  await phone.seesThread(['From before']);
  await phone.isOn('Ben');

  await ben.call('safety.block', { personId: ana.id });
  await phone.isOn('Someone');
  await ben.call('safety.unblock', { personId: ana.id });
  await world.invite(ben, ana, { slots: [world.evening(3)] });
  await phone.tapToast('Ben invited you out');
  await phone.tap(/^Accept /);
  await phone.send('A fresh start');
  await phone.sees('Sent');
  await phone.seesThread(['A fresh start']);
});

test('changing the place of a confirmed date asks first, and Back takes the question away', async ({
  world,
  phoneOf,
}) => {
  const { ana, meetingId } = await couple(world, 'confirm');
  const phone = await phoneOf(ana);
  await seesCard(phone, 'Ben');
  await phone.openTab('Meetings');
  await phone.tap(/Coffee with Ben/);
  await phone.tap('Suggest another place');
  await phone.tap(/ instead$/);
  await phone.sees('won’t be confirmed again until they agree');

  await phone.page.goBack();
  await phone.seesNo('won’t be confirmed again');
  expect(await world.read(`meetings/${meetingId}`)).toMatchObject({ status: 'confirmed' });
});

test('when the phone’s zone changes with the app open, times stay the metro’s and name its zone', async ({
  world,
  phoneOf,
}) => {
  const { ana } = await couple(world, 'confirm');
  const phone = await phoneOf(ana, {
    timezoneId: undefined,
    prepare: ({ page }) => page.clock.install(),
  });
  const devtools = await phone.context.newCDPSession(phone.page);
  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Chicago' });
  await phone.openTab('Meetings');
  await phone.sees(/^7:00\sPM · /);

  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
  await phone.page.clock.fastForward('00:15');
  await phone.sees(/^7:00\sPM C[SD]T · /);
});

test('a block by a third person leaves the card being read, and the saved chats, as they were', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await couple(world, 'agree');
  const cy = await world.member('Cy', { km: 5 });
  await world.write(ben, ana, 'Meet me at the door');
  const phone = await openChat(await phoneOf(ana), ben);
  await phone.seesThread(['Meet me at the door']);
  await phone.tap('Back');
  await phone.openTab('Discover');
  await seesCard(phone, 'Ben');

  await world.member('Nearer', { km: 1 });
  await cy.call('safety.block', { personId: ana.id });
  await expect.poll(phone.saved).toContain('Nearer');
  await seesCard(phone, 'Ben');
  await phone.context.setOffline(true);
  await (await openChat(phone, ben)).seesThread(['Meet me at the door']);
});
