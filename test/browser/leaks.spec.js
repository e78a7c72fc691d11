import { MINUTE } from '@sevenish/domain/durations';

import { expect, test } from './support/fixtures.js';
import { openFromMe, strangers, SUGGESTED_TIME } from './support/scenes.js';
import { kmOut, PICTURE } from '../support/people.js';

/** Runs in the page. Firestore's answers are streams that never end, so they are read as they come. */
const recordAllAnswers = () => {
  window.received = [];
  const { fetch } = window;
  window.fetch = async (...request) => {
    const response = await fetch(...request);
    const index = window.received.push('') - 1;
    const record = new WritableStream({ write: (text) => (window.received[index] += text) });
    response
      .clone()
      .body?.pipeThrough(new TextDecoderStream())
      .pipeTo(record)
      .catch(() => {});
    return response;
  };
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    const index = window.received.push('') - 1;
    this.addEventListener(
      'readystatechange',
      () => (window.received[index] = String(this.response)),
    );
    send.call(this, body);
  };
};

test('through a whole date, one app receives nothing private of the other person', async ({
  world,
  phoneOf,
}) => {
  const lastActiveAt = world.clock.now() - 7 * MINUTE;
  const { ana, ben } = await strangers(
    world,
    { gender: 'woman' },
    {
      birthDate: '1988-03-09',
      lastActiveAt,
      home: { lat: kmOut(3).lat, lng: -87.66 },
      seeking: ['woman', 'nonbinary'],
      usualTimes: ['Sat morning'],
      pictures: [
        { file: PICTURE },
        { file: PICTURE, status: 'pending' },
        { file: PICTURE, status: 'rejected' },
      ],
    },
  );
  const phone = await phoneOf(ana, { prepare: ({ page }) => page.addInitScript(recordAllAnswers) });

  await phone.tap('Invite');
  await phone.tap(SUGGESTED_TIME, 'checkbox');
  await phone.tap('Send invitation');
  await phone.tap(/^Coffee with Ben/);
  const [{ id, proposal }] = await world.readAll('invitations');
  await world.counter(ben, { invitationId: id, proposalId: proposal.id }, [world.evening(3)]);
  await phone.tap(/^Accept /);
  await phone.tap(/^Suggest /);
  await phone.send('Hello');
  await phone.sees('Sent');
  await world.write(ben, ana, 'Hello yourself');
  await ben.call('chats.markRead', { personId: ana.id });
  await phone.sees(/^Read /);
  await phone.sees('Waiting for Ben');
  const { placeId, startsAt } = await world.read(`meetings/${id}`);
  await ben.call('meetings.confirmPlace', { meetingId: id, placeId, startsAt });
  await phone.tap('Done');
  await phone.tap('Back');
  await (await openFromMe(phone, 'Settings')).download(/^Download my data/);

  const received =
    (await phone.page.evaluate(() => window.received.join('\n'))) +
    JSON.stringify(world.pushesTo(ana));
  const [approved, ...unapproved] = ben.photos;
  for (const expected of ['Hello yourself', approved.storageKey, 'confirmedByB', ana.contact])
    expect(received).toContain(expected);

  const { lat, lng } = await world.read(`profiles/${ben.id}`);
  const photoKeys = unapproved.flatMap(({ storageKey, smallKey }) => [storageKey, smallKey]);
  const secrets = [
    lat,
    lng,
    '1988-03-09',
    ben.contact,
    lastActiveAt,
    'nonbinary',
    'Sat morning',
    ...photoKeys,
  ];
  expect(secrets.filter((secret) => received.includes(secret))).toEqual([]);
});
