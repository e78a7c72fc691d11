import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { ANA, liveFullLife, WORDS_OF_OTHERS } from '../support/fullLife.js';
import { kmOut } from '../support/people.js';
import { refused } from '../support/refusals.js';
import { report } from '../support/safetySteps.js';
import { everythingIn } from '../support/storage.js';

const { world, ana, ben, carl, rex, sam, moderator } = await liveFullLife();
const download = (member) => member.call('account.exportData');
const anasData = await download(ana);

const foundIn = (data, texts) => texts.filter((text) => JSON.stringify(data).includes(text));
const anasFiles = (await world.readAll('photos'))
  .filter(({ userId }) => userId === ana.id)
  .map(({ storageKey }) => storageKey);
const anasDetails = [...Object.values(ANA.profile).flat(), String(kmOut(3).lat), ...anasFiles];

/** The section for each collection that mentions a member, or null for the server's bookkeeping. */
const SECTION_FOR = {
  users: 'account',
  profiles: 'profile',
  photos: 'photos',
  plans: 'plans',
  invitations: 'invitations',
  meetings: 'meetings',
  conversations: 'messages',
  skips: 'skips',
  blocks: 'blocks',
  reports: 'reports',
  notifications: 'notifications',
  pushTokens: 'phones',
  receipts: 'purchases',
  moderationLog: 'moderation',
  counters: null,
  listings: null,
  ties: null,
};

describe('a member’s download of their data', () => {
  it('has something from every collection that mentions them', async () => {
    const mentioning = Object.entries(await everythingIn(world))
      .filter((entry) => JSON.stringify(entry).includes(ana.id))
      .map(([path]) => path.split('/')[0]);
    assert.deepEqual([...new Set(mentioning)].sort(), Object.keys(SECTION_FOR).sort());

    const filled = Object.keys(anasData).filter((name) => Object.keys(anasData[name]).length > 0);
    assert.deepEqual(filled.sort(), Object.values(SECTION_FOR).filter(Boolean).sort());
  });

  it('holds their details, their words and all their photos, approved or not', () => {
    const own = [ANA.name, ...anasDetails, ...Object.values(ANA.words)];
    assert.deepEqual(foundIn(anasData, own), own);
  });

  it('holds nobody else’s details or words', async () => {
    const { note, message, report: complaint } = ANA.words;
    const anasAlone = [...anasDetails.filter((text) => text !== 'man'), note, message, complaint];
    for (const other of [ben, carl, rex]) {
      assert.deepEqual(foundIn(await download(other), anasAlone), []);
    }
    assert.deepEqual(foundIn(anasData, [...Object.values(WORDS_OF_OTHERS), moderator.id]), []);
  });

  it('shows no block, skip or report that is aimed at them', async () => {
    const before = await download(sam);
    const reportId = await report(ana, sam, { alsoBlock: true });
    await moderator.call('moderation.decideReport', { reportId, outcome: 'actioned' });
    assert.deepEqual(await download(sam), before);
    assert.deepEqual(foundIn(before, [ana.id]), []);
  });

  it('can be made five times a day', async () => {
    for (let made = 0; made < 5; made += 1) await download(moderator);
    await refused(download(moderator), 'wait', /24 hours/);
  });
});
