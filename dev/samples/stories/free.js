import { TEST_LOGINS } from '../testLogins.js';

const ME = TEST_LOGINS.free.name;

// Three of the sent invitations are open, which leaves two under the free cap.
// prettier-ignore
export default [
  { pair: [ME, 'Jonah'], events: [
    ['50 min ago', 'Jonah', 'invites', 'film', ['+2 19:30', '+6 19:30'],
      'There’s a Hitchcock double bill this week.'],
  ] },
  { pair: [ME, 'Hana'], events: [
    ['-1 12:20', 'Hana', 'invites', 'brunch', ['Sat 11:00', 'Sun 11:00', 'Sun 13:00'],
      'Croissant number forty-two needs a second opinion.'],
  ] },
  { pair: [ME, 'Noor'], events: [
    ['-1 18:05', ME, 'invites', 'books', ['+4 15:00', '+8 15:00'], 'I pick yours, you pick mine?'],
  ] },
  { pair: [ME, 'Sofía'], events: [
    ['-2 20:40', ME, 'invites', 'dinner', ['+2 19:00'], 'I think I cycle past one of your walls.'],
    ['-1 17:10', 'Sofía', 'counters', ['+8 19:00', '+9 19:00']],
  ] },
  { pair: [ME, 'Theo'], events: [
    ['-3 21:15', 'Theo', 'invites', 'games', ['+1 18:30'], 'Pinball. Loser buys the fries.'],
    ['-2 08:30', ME, 'counters', ['+10 18:30', '+11 18:30']],
  ] },
  { pair: [ME, 'Mei'], events: [
    ['-3 13:00', ME, 'invites', 'museum', ['+9 15:00', '+12 15:00']],
  ] },
  { pair: [ME, 'Elena'], events: [
    ['-6 19:45', ME, 'invites', 'drinks', ['-2 19:00']],
    ['-5 09:10', 'Elena', 'declines'],
  ] },
  { pair: [ME, 'Felix'], events: [
    ['-10 18:20', 'Felix', 'invites', 'drinks', ['-7 19:00'], 'Trivia night. We are one short.'],
  ] },
  { pair: [ME, 'Tess'], events: [
    ['-8 12:30', ME, 'invites', 'dessert', ['-4 18:30']],
    ['-7 08:15', ME, 'withdraws'],
  ] },

  { pair: [ME, 'Ada'], events: [
    ['-2 12:10', ME, 'invites', 'walk', ['+4 17:30'], 'I have allowed extra time for dogs.'],
    ['-1 19:20', 'Ada', 'accepts'],
    ['-1 19:25', 'Ada', 'says', 'That is the right answer. Where shall we walk?'],
  ] },
  { pair: [ME, 'Maya'], events: [
    ['-2 18:00', ME, 'invites', 'coffee', ['+2 15:00'], 'I know a place with very good scones.'],
    ['-1 18:30', 'Maya', 'accepts'],
    ['-1 18:35', 'Maya', 'says', 'You had me at scones.', 'It’s a date! Any corner of town you like?'],
    ['25 min ago', 'Maya', 'reads'],
    ['22 min ago', 'Maya', 'proposesPlace'],
    ['20 min ago', 'Maya', 'says', 'I picked somewhere near the train, does that work?'],
  ] },
  { pair: [ME, 'Imani'], events: [
    ['-4 20:05', 'Imani', 'invites', 'comedy', ['+5 19:30'], 'Long week. I need to laugh.'],
    ['-3 07:50', ME, 'accepts'],
    ['-1 13:00', ME, 'proposesPlace'],
    ['-1 13:02', ME, 'says', 'How about this one? I promise not to pick the front row.'],
  ] },
  { pair: [ME, 'Clara'], events: [
    ['-5 17:30', 'Clara', 'invites', 'walk', ['+3 17:30'], 'Come and be told the names of trees.'],
    ['-5 19:00', ME, 'accepts'],
    ['-4 12:15', 'Clara', 'proposesPlace'],
    ['-4 12:40', ME, 'confirmsPlace'],
    ['-4 12:42', ME, 'says', 'Confirmed. How will I know you?', 'I’ll be the one in the green scarf.'],
    ['-4 13:00', ME, 'reads'],
  ] },
  { pair: [ME, 'Marcus'], events: [
    ['-6 21:00', 'Marcus', 'invites', 'music', ['+7 19:30'], 'A friend’s quartet is playing.'],
    ['-5 08:20', ME, 'accepts'],
    ['-5 12:00', 'Marcus', 'proposesPlace'],
    ['-5 12:30', ME, 'confirmsPlace'],
    ['-1 16:00', 'Marcus', 'reschedules', ['+12 19:30', '+13 19:30']],
    ['-1 16:03', 'Marcus', 'says', 'They moved the gig, sorry! Would either of these do?'],
    ['-1 17:00', ME, 'reads'],
  ] },
  { pair: [ME, 'Dev'], events: [
    ['-9 19:10', ME, 'invites', 'games', ['-3 18:30']],
    ['-8 10:00', 'Dev', 'accepts'],
    ['-4 09:00', 'Dev', 'says', 'I sprained my wrist climbing. Rain check?', 'Ouch! Of course.'],
    ['-4 09:10', 'Dev', 'cancels'],
  ] },
  { pair: [ME, 'Leo'], events: [
    ['-15 18:45', 'Leo', 'invites', 'museum', ['-11 15:00'], 'I will try to skip some plaques.'],
    ['-14 08:05', ME, 'accepts'],
    ['-14 12:20', ME, 'proposesPlace'],
    ['-14 16:10', 'Leo', 'confirmsPlace'],
    ['-11 20:15', 'Leo', 'says', 'I skipped no plaques. Thank you for your patience.',
      'Best afternoon I’ve had in ages.'],
    ['-11 20:30', 'Leo', 'reads'],
  ] },

  { pair: [ME, 'River'], events: [
    ['-3 18:10', 'River', 'opensChat'],
    ['-3 18:11', 'River', 'says', 'What kind of maps?', 'Transit, mostly. You’ve probably sworn at one.',
      'Daily. It’s an honour.'],
    ['-3 19:00', ME, 'reads'],
  ] },
  { pair: [ME, 'Brett'], events: [['-12 22:10', ME, 'blocks']] },
  { pair: [ME, TEST_LOGINS.moderator.name], events: [
    ['-2 19:30', ME, 'uploadsScenery'],
    ['-2 21:00', TEST_LOGINS.moderator.name, 'rejectsPhoto', 'noFace'],
    ['-1 17:00', ME, 'readsActivity'],
    ['90 min ago', ME, 'uploadsPortrait', 3],
  ] },
];
