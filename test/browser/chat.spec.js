import { pairIdOf } from '@sevenish/domain/pair';

import { expect, test } from './support/fixtures.js';
import { couple, openChat, openFromMe, seesCard, strangers } from './support/scenes.js';

test('someone open to everyone can be messaged from their card, and messages go from sent to read', async ({
  world,
  phoneOf,
}) => {
  const members = await strangers(world, {}, { messagePolicy: 'everyone' });
  const [ana, ben] = [await phoneOf(members.ana), await phoneOf(members.ben)];
  await seesCard(ben, 'Ana');
  await expect(ben.control('button', 'Message')).toHaveCount(0);

  await ana.tap('Message');
  await ana.send('<i>Hello</i> 👋');
  await ana.sees('Sent');
  await expect(ben.control('tab', 'Chats, 1 waiting')).toBeVisible();
  await ben.tapToast('Ana sent you a message');
  await ana.sees(/^Read /);

  await ben.send('Hi!');
  await ana.seesThread(['<i>Hello</i> 👋', 'Hi!']);
  await ben.sees(/^Read /);
  await expect(ana.page.getByRole('alert')).toHaveCount(0);
  expect(JSON.stringify(world.pushesTo(members.ben))).not.toContain('Hello');
});

test('a long thread opens at its end and pages back to its start', async ({ world, phoneOf }) => {
  const { ana, ben } = await couple(world, 'agree');
  const thread = world.firestore.collection(`conversations/${pairIdOf(ana.id, ben.id)}/messages`);
  const batch = world.firestore.batch();
  for (let index = 1; index <= 40; index += 1) {
    const sentAt = new Date(world.evening(-1) + index);
    batch.create(thread.doc(), {
      clientId: String(index),
      senderId: ben.id,
      body: `Line ${index}.`,
      sentAt,
      readAt: 1,
      isAnnounced: true,
    });
  }
  await batch.commit();

  const phone = await openChat(await phoneOf(ana), ben);
  await expect(phone.text('Line 40.')).toBeInViewport();
  await phone.seesNo('Line 1.');
  await phone.text('Line 40.').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000);
    expect(await phone.text('Line 1.').count()).toBe(1);
  }).toPass();
});

test('Activity lists what happened, a tap says when it has gone, and a switch silences a kind', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await strangers(world);
  const phone = await openFromMe(await phoneOf(ana), 'Settings', 'Notifications');
  await world.invite(ben, ana, { slots: [world.evening(2)] });
  await phone.tap('New invitation', 'switch');
  await expect(phone.control('switch', 'New invitation')).not.toBeChecked();
  await world.invite(await world.member('Cy'), ana, { slots: [world.evening(3)] });
  expect(world.pushesTo(ana)).toHaveLength(1);

  await phone.page.goto('/');
  await phone.tap('Activity, 1 new');
  await phone.sees('Cy invited you out');
  await phone.tap(/^Ben invited you out/);
  await phone.sees('Ben invites you to coffee');

  await ben.call('safety.block', { personId: ana.id });
  await phone.isOn('No longer here');
  await phone.page.goto('/');
  await expect(phone.control('button', 'Activity')).toBeVisible();
  await phone.tap('Dev panel');
  await phone.tap(/^Ben invited you out/);
  await phone.sees('This invitation isn’t available any more.');
});

test('signing out removes the phone’s push token and all that it had saved', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await strangers(world);
  const { invitationId } = await world.invite(ben, ana, { slots: [world.evening(2)] });
  const phone = await phoneOf(ana);
  await phone.page.goto(`/invitations/${invitationId}`);
  await phone.sees('Ben invites you to coffee');
  expect(await world.readAll('pushTokens')).toEqual([]);

  await phone.tap(/^Accept /);
  await phone.type('Message', 'Half a thought');
  await expect.poll(() => world.readAll('pushTokens')).toMatchObject([{ userId: ana.id }]);

  await phone.tap('Back');
  await openFromMe(phone, 'Settings', 'Sign out');
  await phone.sees('Send me a code');
  expect([await world.readAll('pushTokens'), await phone.saved()]).toEqual([[], '[]']);
});
