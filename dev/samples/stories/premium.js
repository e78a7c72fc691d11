import { TEST_LOGINS } from '../testLogins.js';

const ME = TEST_LOGINS.premium.name;

// She and the free login are strangers, so that one person can play both sides of a date.
// prettier-ignore
export default [
  { pair: [ME, 'Daniel'], events: [
    ['-1 19:40', 'Daniel', 'invites', 'outing', ['Sat 11:00', 'Sun 13:00'],
      'You do the bridges, I’ll do the buildings.'],
  ] },
  { pair: [ME, 'Caleb'], events: [
    ['-1 08:15', ME, 'invites', 'coffee', ['+5 15:00', '+6 15:00'], 'Tell me about the house.'],
  ] },
  { pair: [ME, 'Owen'], events: [
    ['-3 12:30', ME, 'invites', 'walk', ['+1 17:30'], 'The beagle is invited too.'],
    ['-2 18:00', 'Owen', 'counters', ['+2 09:00']],
    ['-2 20:10', ME, 'counters', ['+3 17:30', '+5 17:30']],
    ['70 min ago', 'Owen', 'counters', ['+7 17:30', '+8 17:30']],
  ] },
  { pair: [ME, 'Luis'], events: [
    ['-7 17:20', 'Luis', 'invites', 'games', ['-3 18:30']],
    ['-6 08:45', ME, 'declines'],
  ] },
  { pair: [ME, 'Mateo'], events: [
    ['-4 15:10', 'Mateo', 'invites', 'dinner', ['+2 19:00'], 'My one night off this week.'],
    ['-4 18:30', ME, 'accepts'],
    ['-3 10:00', ME, 'proposesPlace'],
    ['-3 14:45', 'Mateo', 'confirmsPlace'],
    ['40 min ago', ME, 'says', 'Are you going to judge the kitchen all night?', 'Only quietly.'],
  ] },
  { pair: [ME, 'Kwame'], events: [
    ['-6 20:00', ME, 'invites', 'comedy', ['+4 19:30'], 'Come and hear how professionals do it.'],
    ['-5 07:30', 'Kwame', 'accepts'],
    ['-5 07:35', 'Kwame', 'proposesPlace'],
    ['-5 12:10', ME, 'confirmsPlace'],
    ['-1 12:00', ME, 'reschedules', ['+9 19:30', '+10 19:30']],
    ['-1 12:02', ME, 'says', 'A site visit landed on our night. Can we move it?'],
  ] },
  { pair: [ME, 'Harpreet'], events: [
    ['-12 19:00', 'Harpreet', 'invites', 'dessert', ['-8 18:30']],
    ['-11 08:40', ME, 'accepts'],
    ['-11 12:00', 'Harpreet', 'proposesPlace'],
    ['-10 17:15', ME, 'confirmsPlace'],
    ['-8 21:40', 'Harpreet', 'says', 'Three desserts was the right number.', 'No regrets.'],
  ] },
  { pair: [ME, TEST_LOGINS.moderator.name], events: [
    ['-2 09:00', ME, 'uploadsPortrait', 4],
    ['-2 10:30', TEST_LOGINS.moderator.name, 'approvesPhoto'],
    ['-1 12:05', ME, 'readsActivity'],
  ] },
];
