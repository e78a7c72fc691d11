import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from './support/fixtures.js';
import { couple, openChat, openFromMe, seesCard } from './support/scenes.js';
import { PICTURE } from '../support/people.js';

test('check 9: after a block, messages fail and neither sees the other', async ({
  world,
  phoneOf,
}) => {
  const date = await couple(world, 'confirm');
  const ana = await openChat(await phoneOf(date.ana), date.ben);
  const ben = await openChat(await phoneOf(date.ben), date.ana);
  await ana.send('See you there');
  await ben.seesThread(['See you there']);

  await ben.context.setOffline(true);
  await ben.send('Hello again?');
  await ana.tap('Block or report');
  await ana.tap(/^Block/);
  await ana.tap('Yes, block');
  await ana.isOn('No chats yet');

  await ben.context.setOffline(false);
  await ben.sees('Not delivered');
  await ben.sees('This chat is closed.');
  await ben.seesThread(['Hello again?']);
  await ben.isOn('Someone');
  await ben.page.goBack();
  await ben.openTab('Meetings');
  await ben.sees('Called off');
  await ben.seesNo(/Ana|block/i);

  for (const phone of [ana, ben]) {
    await phone.openTab('Discover');
    await phone.isOn('No one nearby yet');
  }
  expect(await ben.saved()).not.toMatch(/Ana|See you there/);

  await openFromMe(ana, 'Settings', 'Blocked people', 'Unblock');
  await ana.tap('Yes, unblock');
  await ana.isOn('You’ve blocked nobody');
  await ben.tap('Look again');
  await seesCard(ben, 'Ana');
});

test('check 11: deleting an account signs out, hides the profile, and removes the photos', async ({
  world,
  phoneOf,
}) => {
  const date = await couple(world, 'confirm');
  const { storageKey, smallKey } = date.ana.photos[0];
  const fetchPhotos = () =>
    Promise.all(
      [storageKey, smallKey].map(
        async (key) => (await fetch(await world.standIns.providers.mediaStore.getUrl(key))).status,
      ),
    );
  await world.write(date.ana, date.ben, 'Looking forward to it');
  const ben = await phoneOf(date.ben);
  await seesCard(ben, 'Ana');
  expect(await fetchPhotos()).toEqual([200, 200]);

  const ana = await openFromMe(await phoneOf(date.ana), 'Settings', 'Delete account');
  await ana.tap('Delete my account');
  await expect(ana.page.getByRole('alert')).toHaveText('Type DELETE to confirm.');
  await ana.type('Type DELETE to confirm', 'DELETE');
  await ana.tap('Delete my account');

  await ana.sees('Send me a code');
  await ben.isOn('No one nearby yet');
  await ben.openTab('Chats');
  await ben.isOn('No chats yet');
  await expect.poll(fetchPhotos).toEqual([404, 404]);
  expect(await ana.saved()).toBe('[]');
});

test('a report reaches a moderator with its messages, and a suspension shows at once and can be lifted', async ({
  world,
  phoneOf,
}) => {
  const date = await couple(world, 'agree');
  await world.write(date.ben, date.ana, 'Something rude');
  const ben = await phoneOf(date.ben);
  const ana = await phoneOf(date.ana);
  await ana.tap('Block or report');
  await ana.tap(/^Report/);
  await ana.tap('Harassment', 'radio');
  await ana.type('Details (optional)', 'He would not stop');
  await ana.tap('Block them as well', 'switch');
  await ana.tap('Send report');
  await ana.isOn('No one nearby yet');
  await ben.isOn('No one nearby yet');

  const morgan = await openFromMe(
    await phoneOf(await world.member('Morgan', { role: 'moderator' })),
    'Moderation',
  );
  await morgan.tap('Reports, 1 waiting', 'tab');
  await morgan.tap(/^Ben/);
  await morgan.sees('Something rude');
  await morgan.sees('He would not stop');
  await morgan.tap('Suspend');
  await morgan.tap('Suspend member');
  await ben.sees('The account harassed another member.');
  await ben.sees('help@sevenish.test');

  await morgan.openTab('Suspended');
  await morgan.tap('Lift');
  await morgan.tap('Lift suspension');
  await seesCard(ben, 'Morgan');
  await morgan.openTab('Log');
  await morgan.sees('Morgan lifted the suspension of Ben');
});

test('a new moderator can reject a photo at once, its owner learns why, and the role can be taken back', async ({
  world,
  phoneOf,
}) => {
  const owner = await world.member('Ana', { pictures: [{ file: PICTURE, status: 'pending' }] });
  const helper = await world.member('Ben');
  const [ana, ben] = [await phoneOf(owner), await phoneOf(helper)];
  const morgan = await openFromMe(
    await phoneOf(await world.member('Morgan', { role: 'moderator' })),
    'Moderation',
  );
  await morgan.openTab('Team');
  await morgan.type('A member’s phone or e-mail', helper.contact);
  await morgan.tap('Make them a moderator');

  await openFromMe(ben, 'Moderation', 'Reject');
  await ben.tap('We can’t see your face clearly.', 'radio');
  await ben.tap('Reject photo');
  await ana.tapToast('Your photo wasn’t approved. We can’t see your face clearly.');
  await ana.sees('Photo 1 wasn’t approved. We can’t see your face clearly.');

  await morgan.tap('Remove');
  await morgan.tap('Remove moderator');
  await ben.isOn('Me');
  await ben.seesNo('Moderation');
});

test('my data: the download holds my profile, words and photos, and nothing private of the other person', async ({
  world,
  phoneOf,
}) => {
  const { ana, ben } = await couple(
    world,
    'confirm',
    { bio: 'Early riser' },
    { birthDate: '1988-03-09' },
  );
  await world.write(ana, ben, 'My own words');
  await world.write(ben, ana, 'His own words');
  const phone = await openFromMe(await phoneOf(ana), 'Settings');

  const files = unzipSync(await phone.download(/^Download my data/));
  const text = strFromU8(files['data.json']);
  expect(JSON.parse(text)).toMatchObject({
    account: { contact: ana.contact },
    profile: { bio: 'Early riser' },
    meetings: [{ startsAt: new Date(world.evening(2)).toISOString() }],
    messages: [{ sent: [{ body: 'My own words' }] }],
  });
  expect(Buffer.from(files['photos/1.jpg'])).toEqual(PICTURE);
  for (const secret of [ben.contact, '1988-03-09', 'His own words'])
    expect(text).not.toContain(secret);
});
