import { TEST_LOGINS } from '../testLogins.js';

const ME = TEST_LOGINS.moderator.name;

// prettier-ignore
export default [
  { pair: [ME, 'Jules'], events: [
    ['-1 20:30', 'Jules', 'invites', 'books', ['+3 15:00', '+5 15:00'], 'One of them stocks my zine.'],
  ] },
  { pair: [ME, 'Anya'], events: [
    ['-2 13:15', ME, 'invites', 'coffee', ['+6 15:00'], 'I’ll show you my cats if you show me yours.'],
  ] },
  { pair: [ME, 'Naomi'], events: [
    ['-5 19:30', ME, 'invites', 'games', ['+4 18:30']],
    ['-4 16:00', 'Naomi', 'accepts'],
    ['-4 16:05', 'Naomi', 'proposesPlace'],
    ['-4 18:20', ME, 'confirmsPlace'],
    ['-4 18:25', ME, 'readsActivity'],
    ['-1 18:00', ME, 'says', 'Fair warning: I have read the rules.', 'Fair warning: so have I.'],
  ] },

  { pair: ['Grace', 'Victor'], events: [
    ['-2 21:00', 'Victor', 'opensChat'],
    ['-2 21:01', 'Victor', 'says', 'Drinks at my place tonight.', 'No thanks, I’d rather meet in public.',
      'Don’t be difficult. What’s your address?', 'Please stop messaging me.',
      'I’ll keep writing until you answer.'],
    ['-1 08:10', 'Grace', 'reports', 'harassment', 'I asked him to stop and he won’t.'],
  ] },
  { pair: ['Farah', 'Tyler'], events: [
    ['110 min ago', 'Farah', 'reports', 'underage', 'I know his family. I doubt that birth date.'],
  ] },
  { pair: ['Lucia', 'Aaron'], events: [
    ['-1 14:25', 'Lucia', 'reports', 'fake', 'I think I have seen this photo in an advert.'],
  ] },
  { pair: [ME, 'Rex'], events: [['-3 10:15', ME, 'suspends', 'fake']] },
  { pair: [ME, 'Andre'], events: [['-1 20:50', 'Andre', 'uploadsScenery']] },
];
