import { HOUR } from '@sevenish/domain/durations';
import { homeGrid } from '@sevenish/domain/geo';
import { inMetro } from '@sevenish/domain/metroTime';

import { expect, test } from './support/fixtures.js';
import { enterBirthDate, openFromMe, seesCard } from './support/scenes.js';
import { PICTURE } from '../support/people.js';

const LINCOLN_PARK = { latitude: 41.92137, longitude: -87.65128 };
const onGrid = ({ latitude, longitude }) => homeGrid.snap({ lat: latitude, lng: longitude });

test('check 1: someone born 17 years ago is refused, signed out, and has no profile', async ({
  world,
  newPhone,
}) => {
  const phone = await newPhone();
  await expect(phone.page).toHaveTitle('Sevenish');
  await phone.signIn('kit@example.com');
  const born = inMetro(world.clock.now()).minus({ years: 17, days: 2 });
  await enterBirthDate(phone, born);
  await phone.sees('You’re 17. Is that right?');
  await phone.tap('Yes, that’s right');

  await phone.isOn('Sevenish is for adults');
  expect(await world.readAll('profiles')).toEqual([]);
  expect(await world.readAll('users')).toMatchObject([{ birthDate: born.toISODate() }]);

  await phone.tap('Back to the start');
  await phone.signIn('kit@example.com');
  await phone.isOn('Sevenish is for adults');
});

test('check 2: a new profile appears only once its photo is approved, and its owner is told', async ({
  world,
  newPhone,
  phoneOf,
}) => {
  const viewer = await world.member('Ben');
  const moderator = await world.member('Morgan', { role: 'moderator', visible: false });

  const zoe = await newPhone({
    geolocation: LINCOLN_PARK,
    permissions: ['geolocation'],
    timezoneId: 'Pacific/Kiritimati',
  });
  await zoe.signIn('(312) 555-0142', '+13125550142');
  await enterBirthDate(zoe, { month: 4, day: 31, year: 1995 });
  await zoe.sees('That day isn’t in the calendar');
  await enterBirthDate(zoe, { month: 4, day: 30, year: 1995 });
  await zoe.tap('Yes, that’s right');

  await zoe.pickPhoto(PICTURE);
  await zoe.sees('Pending');
  await zoe.type('Name', ' \u200b ');
  await zoe.tap('Continue');
  await zoe.sees('Use at least 2 characters.');
  await zoe.sees('Pick at least one interest.');
  await zoe.type('Name', 'Zoë');
  await zoe.tap('Books', 'checkbox');
  await zoe.tap('Continue');
  await zoe.isOn('What are you up for?');

  await zoe.page.reload();
  await zoe.tap('Use my location');
  await zoe.sees(/^Near /);
  await zoe.tap(/^Coffee/, 'checkbox');
  await zoe.tap('Continue');
  await expect(zoe.control('radio', 'Only people I invited or accepted')).toBeChecked();
  await zoe.tap('Start meeting people');
  await seesCard(zoe, 'Ben');

  const ben = await phoneOf(viewer);
  await ben.isOn('No one nearby yet');

  const morgan = await openFromMe(await phoneOf(moderator), 'Moderation');
  await morgan.tap('Approve');
  await zoe.sees('Your photo was approved');
  await ben.tap('Look again');
  await seesCard(ben, 'Zoë');
  await ben.sees('You picked this too');
  await ben.sees('Interests · 1 in common');

  const user = (await world.readAll('users')).find(({ contact }) => contact === '+13125550142');
  expect(user.birthDate).toBe('1995-04-30');
  expect(await world.read(`profiles/${user.id}`)).toMatchObject(onGrid(LINCOLN_PARK));
  await expect
    .poll(() => world.pushesTo(user))
    .toMatchObject([{ type: 'photoApproved', devices: [{ platform: 'web' }] }]);
});

test('a wrong code stays on Welcome, and a whole pasted message signs in', async ({
  world,
  newPhone,
}) => {
  await world.member('Ana', { contact: 'ana@example.com' });
  const phone = await newPhone();
  await phone.type('Phone number or e-mail', 'ana@example');
  await phone.tap('Send me a code');
  await phone.sees('That e-mail address doesn’t look right');
  await phone.type('Phone number or e-mail', 'Ana@Example.com ');
  await phone.tap('Send me a code');
  await expect(phone.field('6-digit code')).toHaveAttribute('autocomplete', 'one-time-code');

  const code = world.codeFor('ana@example.com');
  await phone.type('6-digit code', code === '000000' ? '000001' : '000000');
  await phone.tap('Sign in');
  await phone.sees('That code isn’t right');

  await phone.page.reload();
  await phone.type('Phone number or e-mail', 'ana@example.com');
  await phone.tap('Send me a code');
  await expect(phone.control('button', /^Resend in \d+ s$/)).toBeDisabled();
  await phone.type('6-digit code', `Your Sevenish code is ${code}. It works for 10 minutes.`);
  await phone.tap('Sign in');
  await phone.isOn('Discover');
});

test('a position over an hour old is refreshed on opening, or else a neighbourhood is asked for', async ({
  world,
  phoneOf,
}) => {
  const ana = await world.member('Ana', {
    neighbourhood: null,
    locationUpdatedAt: world.clock.now() - 2 * HOUR,
  });
  const profile = () => world.read(`profiles/${ana.id}`);
  const phone = await phoneOf(ana, { geolocation: LINCOLN_PARK, permissions: ['geolocation'] });
  await expect.poll(profile).toMatchObject(onGrid(LINCOLN_PARK));

  await phone.context.setGeolocation({ latitude: 40.71, longitude: -74 });
  await world.moveClock(2 * HOUR);
  await phone.page.reload();
  await phone.sees('You seem to be outside Chicago');

  await phone.context.clearPermissions();
  await phone.page.reload();
  await phone.tapToast('isn’t allowed to use your location');
  await phone.type('Search neighbourhoods and suburbs', 'wiker park');
  await phone.tap('Wicker Park');
  await expect.poll(profile).toMatchObject({ neighbourhood: 'Wicker Park' });
});
