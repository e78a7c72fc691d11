import { randomUUID } from 'node:crypto';

import { PICTURE } from '../../support/people.js';

const LONG_WORD = 'W'.repeat(1000);

/** Gives a moderator something on every screen, with names and words as long as they may be. */
export const prepareTour = async (world) => {
  const me = await world.member('Ana', {
    role: 'moderator',
    pictures: [{ file: PICTURE }, { file: PICTURE, status: 'rejected', rejectReason: 'noFace' }],
  });
  const long = await world.member('Wolfeschlegelsteinhausenberger', {
    km: 1,
    bio: LONG_WORD.slice(0, 300),
    messagePolicy: 'everyone',
    pictures: [{ file: PICTURE }, { file: PICTURE }, { file: PICTURE, status: 'pending' }],
  });
  const [inviter, mover, picker, blocked] = [
    await world.member('ليلى', { km: 2 }),
    await world.member('李明', { km: 3, isPremium: true }),
    await world.member('O’Neil', { km: 4 }),
    await world.member('Rex', { km: 5 }),
  ];

  const slots = [3, 4, 5].map(world.evening);
  const { invitationId, proposalId } = await world.invite(inviter, me, {
    slots,
    note: LONG_WORD.slice(0, 140),
  });
  const { meetingId } = await world.confirm(me, long, { startsAt: world.evening(2) });
  const unplaced = await world.agree(me, picker, { startsAt: world.evening(6) });
  const moving = await world.confirm(mover, me, { startsAt: world.evening(7) });
  await mover.call('meetings.reschedule', {
    meetingId: moving.meetingId,
    requestId: randomUUID(),
    slots,
  });
  const reportId = randomUUID();
  await me.call('safety.report', {
    requestId: reportId,
    personId: blocked.id,
    reason: 'fake',
    text: LONG_WORD.slice(0, 500),
    alsoBlock: true,
  });
  await world.write(long, me, LONG_WORD);

  /** Each screen's address, and words that show it has loaded. */
  const stops = {
    '/': 'is up for',
    '/radius': 'Go further with Premium',
    '/activity': 'ليلى invited you out',
    [`/people/${long.id}`]: 'is up for',
    [`/people/${long.id}/menu`]: 'A moderator will look',
    [`/people/${long.id}/report`]: 'Block them as well',
    [`/people/${long.id}/invite`]: /^\w{3}, \w{3} \d+$/,
    '/invitations': 'Coffee with ليلى',
    '/invitations?tab=sent': 'Coffee with O’Neil',
    [`/invitations/${invitationId}`]: 'Answer by',
    [`/invitations/${invitationId}/answer/${proposalId}`]: /^\w{3}, \w{3} \d+$/,
    [`/invitations/${randomUUID()}`]: 'No longer here',
    '/chats': 'O’Neil',
    [`/chats/${long.id}`]: LONG_WORD,
    [`/chats/${picker.id}`]: 'Fair to you both',
    [`/chats/${mover.id}`]: 'Keep the old time',
    '/meetings': 'Coffee with O’Neil',
    [`/meetings/${meetingId}`]: 'Meeting safely',
    [`/meetings/${meetingId}/reschedule`]: /^\w{3}, \w{3} \d+$/,
    [`/meetings/${meetingId}/confirmed`]: 'It’s a date',
    [`/meetings/${unplaced.meetingId}/place`]: 'Good for coffee',
    '/me': 'Open to 1 plan',
    '/me/profile': 'wasn’t approved',
    [`/me/photos/${me.photos[1].id}`]: 'Make it my first photo',
    '/me/neighbourhood': 'The Loop',
    '/me/plans': 'Write your own',
    '/me/plans/own': 'Save this plan',
    '/me/preferences': 'Youngest',
    '/premium': 'Get Premium',
    '/settings': 'Download my data',
    '/settings/notifications': 'Photo approved',
    '/settings/blocked': 'Rex',
    '/delete-account': 'Delete my account',
    '/about/privacy': 'What we store',
    '/moderation': 'Approve',
    [`/moderation/reports/${reportId}`]: 'Kept messages',
    [`/moderation/photos/${long.photos[2].id}`]: 'Reject photo',
    [`/moderation/suspend/${long.id}`]: 'Suspend member',
  };
  return { me, stops };
};

/** Opens an address as the browser's Forward button would, with no reload. */
export const follow = ({ page }, path) =>
  page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
