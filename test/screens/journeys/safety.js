import { randomUUID } from 'node:crypto';

import { expectHeading, expectText, goTo, press, type } from '../support/member';
import { openApp } from '../support/openApp';
import { account, ANA, BEN, ME, NOW, PHOTO_ID, photoOf } from '../support/samples';

const REPORT = { id: randomUUID(), reason: 'harassment', text: '', status: 'open', createdAt: NOW };

const openModeration = async () => {
  const pageOf = (item) => ({ items: [{ ...item, displayName: 'Ben' }], next: null });
  const app = await openApp({
    documents: account({ role: 'moderator' }),
    answers: {
      'moderation.counts': { photos: 1, reports: 1 },
      'moderation.photos': pageOf({ ...photoOf(PHOTO_ID), personId: BEN.id, createdAt: NOW }),
      'moderation.reports': pageOf(REPORT),
      'moderation.report': {
        ...REPORT,
        person: BEN,
        isSuspended: false,
        reporterName: 'Ana',
        messages: [{ isFromReported: true, body: 'Answer me', sentAt: NOW }],
        otherReports: [],
      },
    },
  });
  await goTo('Me', 'Moderation');
  return app;
};

describe('safety', () => {
  it('takes a blocked person out of Discover, and lets the block be lifted', async () => {
    const app = await openApp();
    await goTo('Discover', 'Block or report', 'Block', 'Yes, block');
    expect(app.sent('safety.block')).toEqual([{ personId: ANA.id }]);
    expectHeading('Ben, 33');

    await app.serverWrites({
      'blocks/one': { blockerId: ME, blockedId: ANA.id, blockedName: 'Ana', createdAt: NOW },
    });
    await goTo('Me', 'Settings', 'Blocked people', 'Unblock', 'Yes, unblock');
    expect(app.sent('safety.unblock')).toEqual([{ personId: ANA.id }]);
  });

  it('sends a report once it has a reason', async () => {
    const app = await openApp();
    await goTo('Discover', 'Block or report', 'Report', 'Send report');
    expectText('Pick a reason.');

    await press('Fake profile', 'radio');
    await type('Details (optional)', 'A film star’s photo');
    await press('Send report');
    expect(app.sent('safety.report')).toMatchObject([
      { personId: ANA.id, reason: 'fake', text: 'A film star’s photo', alsoBlock: false },
    ]);
    expectHeading('Discover');
  });
});

describe('a moderator', () => {
  it('rejects a photo and suspends its owner, each with a reason', async () => {
    const app = await openModeration();
    await press('Reject');
    await press('It shows a child.', 'radio');
    await press('Reject photo');
    expect(app.sent('moderation.rejectPhoto')).toEqual([{ photoId: PHOTO_ID, reason: 'child' }]);

    await press('Suspend');
    await press('The account shared offensive content.', 'radio');
    await press('Suspend member');
    expect(app.sent('moderation.suspend')).toEqual([{ personId: BEN.id, reason: 'offensive' }]);
  });

  it('reads a report’s messages and decides it', async () => {
    const app = await openModeration();
    await press('Reports, 1 waiting', 'tab');
    await press('Ben');
    expectText('Answer me');
    await press('Dismiss');
    expect(app.sent('moderation.decideReport')).toEqual([
      { reportId: REPORT.id, outcome: 'dismissed' },
    ]);
    expectHeading('Moderation');
  });
});
