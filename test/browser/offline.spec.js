import { SECOND } from '@sevenish/domain/durations';
import { pairIdOf } from '@sevenish/domain/pair';

import { expect, test } from './support/fixtures.js';
import { couple, openChat, seesCard, strangers, SUGGESTED_TIME } from './support/scenes.js';

/** A phone has the app's own files with no network, so they are served past the cut. */
const installed = ({ origin }) => ({
  permissions: ['local-network-access'],
  prepare: ({ context }) =>
    context.route(`${origin}/**`, async (route) => {
      const response = await fetch(route.request().url());
      await route.fulfill({
        contentType: response.headers.get('content-type'),
        body: Buffer.from(await response.arrayBuffer()),
      });
    }),
});

const cut = async (phone) => {
  await phone.context.setOffline(true);
  await phone.sees('No connection');
};

const bodiesBetween = async (world, one, other) =>
  (await world.readAll(`conversations/${pairIdOf(one.id, other.id)}/messages`))
    .sort((a, b) => a.sentAt - b.sentAt)
    .map(({ body }) => body);

const messagePushes = (world, member) =>
  world.pushesTo(member).filter(({ type }) => type === 'message').length;

test('offline: a cold start shows the last cards, invitations, meetings and chat, and Next works', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben, meetingId } = await couple(world, 'confirm');
  const { placeName } = await world.read(`meetings/${meetingId}`);
  await world.member('Cy', { km: 5 });
  const di = await world.member('Di');
  await world.invite(di, ana, {
    slots: [world.evening(4)],
    note: 'Tea counts too',
  });
  await world.write(ben, ana, 'I’ll be by the window');

  const phone = await openChat(await phoneOf(ana, installed(world)), ben);
  await phone.seesThread(['I’ll be by the window']);
  await expect.poll(phone.saved).toContain(`cache/person/${di.id}`);
  await cut(phone);
  await phone.page.goto('/');

  await phone.sees('No connection');
  await phone.tap('Film', 'radio');
  await phone.tapToast('You’re offline');
  await seesCard(phone, 'Ben');
  await phone.tap('Next');
  await seesCard(phone, 'Cy');
  await phone.openTab('Invitations');
  await phone.tap(/^Coffee with Di/);
  await phone.sees('Tea counts too');
  await phone.tap(/^Accept /);
  await phone.tapToast('You’re offline');
  await phone.tap('Back');
  await phone.openTab('Meetings');
  await phone.tap(/Coffee with Ben/);
  await phone.sees(`Coffee at ${placeName}`);
  await phone.tap('Chat');
  await phone.seesThread(['I’ll be by the window']);
  await phone.page.reload();
  await phone.sees('No connection');

  await phone.context.setOffline(false);
  await expect.poll(() => world.readAll('skips')).toMatchObject([{ skippedUserId: ben.id }]);
});

test('offline: queued messages survive a restart, a damaged cache and a flapping line, and arrive once, in order', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await couple(world, 'agree');
  const lines = ['One', 'Two', 'Three', 'Four', 'Five'];
  const phone = await openChat(await phoneOf(ana, installed(world)), ben);
  await cut(phone);
  for (const line of lines.slice(0, 3)) await phone.send(line);

  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.includes('/cache/thread')) localStorage[key] = '{"form';
  });
  await phone.page.reload();
  await phone.seesThread(lines.slice(0, 3));
  await expect(phone.text('Sending…')).toHaveCount(3);

  for (const line of lines.slice(3)) {
    await phone.context.setOffline(false);
    await phone.send(line);
    await cut(phone);
  }
  await phone.context.setOffline(false);
  await phone.seesNo('Sending…');
  await phone.seesThread(lines);
  await expect.poll(() => bodiesBetween(world, ana, ben)).toEqual(lines);
  await expect.poll(() => messagePushes(world, ben)).toBe(lines.length);
});

test('offline: a message whose answer the app never recorded is not sent again', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await couple(world, 'agree');
  const phone = await openChat(await phoneOf(ana), ben);
  // The app never gets to strike the message off its outbox: as if it had died first.
  await phone.page.evaluate(() => {
    Storage.prototype.removeItem = () => {};
  });
  await phone.send('Only once');
  await expect.poll(() => messagePushes(world, ben)).toBe(1);
  expect(await phone.saved()).toContain('tried');

  await phone.page.reload();
  await phone.send('And then this');
  await phone.seesNo('Sending…');
  await phone.seesThread(['Only once', 'And then this']);
  expect(await bodiesBetween(world, ana, ben)).toEqual(['Only once', 'And then this']);
  await expect.poll(() => messagePushes(world, ben)).toBe(2);
});

test('offline: a message that is refused on reconnecting holds up no other', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await couple(world, 'agree');
  const cy = await world.member('Cy');
  await world.agree(ana, cy, { startsAt: world.evening(5) });
  const phone = await openChat(await phoneOf(ana), ben);
  await cut(phone);
  await phone.send('For Ben');
  await phone.tap('Back');
  await (await openChat(phone, cy)).send('For Cy');

  await ben.call('safety.block', { personId: ana.id });
  await phone.context.setOffline(false);
  await phone.sees('Sent');
  expect([await bodiesBetween(world, ana, ben), await bodiesBetween(world, ana, cy)]).toEqual([
    [],
    ['For Cy'],
  ]);

  await phone.page.goBack();
  await phone.tap(/Not delivered/);
  await phone.seesThread(['For Ben']);
  await phone.tap('Delete');
  await phone.seesThread([]);
});

test('offline: an invitation is refused in plain words, and the sheet keeps what was filled in', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf((await strangers(world)).ana);
  await phone.tap('Invite');
  await phone.tap(SUGGESTED_TIME, 'checkbox');
  await phone.type('Note (optional)', 'Still here');
  await phone.context.setOffline(true);
  await phone.tap('Send invitation');
  await phone.sees('You’re offline');

  await phone.context.setOffline(false);
  expect(await world.readAll('invitations')).toEqual([]);
  await phone.tap('Send invitation');
  await phone.isOn('Invitations');
  expect(await world.readAll('invitations')).toMatchObject([{ note: 'Still here' }]);
});

test('offline: when the server’s answer never comes the wait ends, and a retry is safe', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await strangers(world);
  const phone = await phoneOf(ana, { prepare: ({ page }) => page.clock.install() });
  await phone.tap('Invite');
  await phone.tap(SUGGESTED_TIME, 'checkbox');
  let isAnswerLost = true;
  await phone.page.route('**/us-central1/invitations', (route) =>
    isAnswerLost ? route.fetch() : route.continue(),
  );

  await phone.tap('Send invitation');
  await expect.poll(() => world.pushesTo(ben)).toHaveLength(1);
  await phone.page.clock.fastForward(15 * SECOND);
  await phone.sees('We can’t reach Sevenish');

  isAnswerLost = false;
  await phone.tap('Send invitation');
  await phone.isOn('Invitations');
  expect([(await world.readAll('invitations')).length, world.pushesTo(ben).length]).toEqual([1, 1]);
});

test('offline: back after hours with an expired token, a chat catches up and the draft is still there', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await couple(world, 'agree');
  const phone = await openChat(
    await phoneOf(ana, { prepare: ({ page }) => page.clock.install() }),
    ben,
  );
  const setVisibility = (value) =>
    phone.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  await phone.type('Message', 'Half a thou');
  await phone.tap('Back');
  await openChat(phone, ben);
  await setVisibility('hidden');
  await cut(phone);
  await world.write(ben, ana, 'While you were away');
  await phone.page.clock.fastForward('02:00:00');

  const newToken = phone.page.waitForResponse(/securetoken/);
  await phone.context.setOffline(false);
  await setVisibility('visible');
  await newToken;
  await phone.seesThread(['While you were away']);
  await expect(phone.field('Message')).toHaveValue('Half a thou');
});
