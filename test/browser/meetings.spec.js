import { HOUR, MINUTE } from '@sevenish/domain/durations';
import { suggestPlaces } from '@sevenish/domain/places';
import ICAL from 'ical.js';

import { expect, test } from './support/fixtures.js';
import { couple, openChat, seesCard, strangers, SUGGESTED_TIME } from './support/scenes.js';
import { kmOut } from '../support/people.js';

const openMeeting = async (phone) => {
  await phone.openTab('Meetings');
  await phone.tap(/Coffee with Ben/);
  return phone;
};

test('check 7: when both confirm a place in the chat, the meeting is confirmed for both', async ({
  world,
  phoneOf,
}) => {
  const date = await couple(world, 'agree');
  const ana = await openChat(await phoneOf(date.ana), date.ben);
  const ben = await openChat(await phoneOf(date.ben), date.ana);

  await ana.tap('Pick a place');
  await ana.type('Search places or neighbourhoods', 'wormhol cafe');
  await ana.tap(/^The Wormhole Coffee/, 'radio');
  await expect(
    ana.control('img', 'Map with a pin on The Wormhole Coffee').locator('svg'),
  ).toBeInViewport();
  await ana.tap('Confirm The Wormhole Coffee');
  await ana.sees('Waiting for Ben');

  await ben.tap('Confirm place');
  for (const phone of [ana, ben]) {
    await phone.isOn('It’s a date');
    await phone.tap('Done');
    await phone.tap('Back');
    await phone.openTab('Meetings');
    await expect(phone.control('group', /^Coffee with/)).toContainText(
      /The Wormhole Coffee.*Confirmed · in 2 days/,
    );
  }
  expect(await world.read(`meetings/${date.meetingId}`)).toMatchObject({ status: 'confirmed' });

  await ana.tap('Cancel');
  await ana.tap('Cancel meeting');
  await ben.sees('One of your dates was cancelled');
  await ben.sees('Called off');
});

test('a card becomes a confirmed meeting in at most 10 taps by both people, with no typing', async ({
  world,
  phoneOf,
}) => {
  const members = await strangers(world);
  const [ana, ben] = [await phoneOf(members.ana), await phoneOf(members.ben)];
  await seesCard(ana, 'Ben');
  ana.taps = ben.taps = 0;

  await ana.tap('Invite');
  await ana.tap(SUGGESTED_TIME, 'checkbox');
  await ana.tap('Send invitation');
  await ben.openTab('Invitations');
  await ben.tap(/^Coffee with Ana/);
  await ben.tap(/^Accept /);
  await ben.tap(/^Suggest /);
  await ana.openTab('Chats');
  await ana.tap(/^Ben/);
  await ana.tap('Confirm place');

  await ana.isOn('It’s a date');
  expect(ana.taps + ben.taps).toBeLessThanOrEqual(10);
});

test('suggested places: three that fit the plan and are fair to both, and the map pans and zooms', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await couple(world, 'agree', { km: 1 }, { km: 7 });
  const phone = await openChat(await phoneOf(ana), ben);
  // From the 3 km grid: a kilometre's difference in either home gives the same three.
  const expected = suggestPlaces('coffee', [kmOut(0), kmOut(6)]);
  await expect(phone.control('button', /^Suggest /)).toContainText(
    expected.map(({ name }) => name),
  );

  await phone.tap('Pick a place');
  const pinAt = async () =>
    Math.round(
      (
        await phone
          .control('img', /^Map with a pin/)
          .locator('svg')
          .boundingBox()
      ).x,
    );
  const centred = await pinAt();
  await phone.page.mouse.move(100, 300);
  await phone.page.mouse.down();
  await phone.page.mouse.move(180, 300, { steps: 8 });
  await phone.page.mouse.up();
  await expect.poll(pinAt).toBeGreaterThan(centred + 40);
  await phone.tap('Zoom in');
  await expect.poll(pinAt).toBeGreaterThan(centred + 80);
});

test('calendar: a parser reads back the right instant and an awkward place, and a move keeps the UID', async ({
  world,
  phoneOf,
}) => {
  const { ana, meetingId, startsAt } = await couple(world, 'confirm');
  const placeName = 'Cakes, Pies; and\nCoffee';
  const stored = world.firestore.doc(`meetings/${meetingId}`);
  await stored.update({ placeName });
  const phone = await openMeeting(await phoneOf(ana, { timezoneId: 'Europe/Berlin' }));
  const download = async () => {
    const calendar = new ICAL.Component(
      ICAL.parse(String(await phone.download('Add to calendar'))),
    );
    return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  };

  const first = await download();
  expect(first.startDate.toJSDate().getTime()).toBe(startsAt);
  expect(first.location).toContain(placeName);
  expect(first.summary).toBe('Coffee with Ben');

  await stored.update({ startsAt: startsAt + HOUR, rescheduleCount: 1 });
  await phone.sees(/8:00\sPM/);
  const moved = await download();
  expect([moved.uid, moved.startDate.toJSDate().getTime()]).toEqual([first.uid, startsAt + HOUR]);
  expect(moved.sequence).toBeGreaterThan(first.sequence);
});

test('share: who, when and where are copied with a word on safety, and Directions hands the place on', async ({
  world,
  phoneOf,
}) => {
  const { ana, meetingId } = await couple(world, 'confirm');
  const { placeName, placeLat, placeLng } = await world.read(`meetings/${meetingId}`);
  const phone = await openMeeting(
    await phoneOf(ana, { permissions: ['clipboard-read', 'clipboard-write'] }),
  );
  await phone.page.evaluate(() => {
    navigator.share = undefined;
    window.open = (url) => (window.handedOn = url);
  });

  await phone.tap(/^Share my date/);
  await phone.sees('Copied');
  const shared = await phone.page.evaluate(() => navigator.clipboard.readText());
  for (const part of [/Ben, \d+/, /7:00\sPM/, placeName, 'stay in public'])
    expect(shared).toMatch(part);

  await phone.tap(/^Directions/);
  await expect
    .poll(() => phone.page.evaluate(() => window.handedOn))
    .toContain(`${placeLat},${placeLng}`);
});

test('reminder: it comes once, three hours before, with one-tap messages, and then the date is done', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben, startsAt } = await couple(world, 'confirm');
  const reminders = () => world.pushesTo(ana).filter(({ type }) => type === 'reminder');
  await world.moveClock(startsAt - world.clock.now() - 3 * HOUR - 10 * MINUTE);
  const phone = await phoneOf(ana);
  await seesCard(phone, 'Ben');
  expect(reminders()).toHaveLength(0);

  await world.moveClock(10 * MINUTE);
  await phone.tapToast('Ben and you meet soon');
  await phone.tap('Chat');
  await phone.tap('Running 10 minutes late');
  await phone.sees('Sent');
  await expect.poll(() => world.pushesTo(ben).at(-1).type).toBe('message');
  await world.moveClock(HOUR);
  expect(reminders()).toHaveLength(1);

  await phone.tap('Dev panel');
  await phone.tap('+1 day');
  await expect.poll(() => world.readAll('meetings')).toMatchObject([{ status: 'done' }]);
  await phone.page.goto('/meetings');
  await phone.sees('Done');
  await expect(phone.control('button', 'Report')).toBeVisible();
  await phone.tap('Plan another');
  await phone.isOn('Invite Ben');
});
