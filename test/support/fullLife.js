import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { PICTURE } from './people.js';
import { addModerator, block, inDays, leave, report, suspend } from './safetySteps.js';
import { createWorld, START } from './world.js';

/** What only Ana has, so that a search for any of it finds her alone. */
export const ANA = {
  name: 'Anastasia',
  profile: {
    contact: 'ana.k@example.com',
    birthDate: '1991-03-27',
    bio: 'Keeps bees on the roof',
    interests: ['Gardening'],
    neighbourhood: 'Goose Island',
    gender: 'nonbinary',
    seeking: ['woman', 'man'],
    usualTimes: ['Thu evening'],
  },
  words: {
    planTitle: 'Kite flying',
    planDescription: 'Bring a windbreaker',
    note: 'Fancy the lakefront?',
    message: 'Mine is the yellow scarf',
    report: 'He asked me for money',
  },
};

export const WORDS_OF_OTHERS = {
  note: `Coffee, ${ANA.name}?`,
  message: `See you there, ${ANA.name}`,
  report: `${ANA.name} was rude`,
};

/**
 * A world in which Ana has used every feature, so that every collection holds something.
 * She has a date and a chat with Ben and an invitation from Carl, has reported and blocked Rex, who
 * has done the same to her, and has only skipped Sam.
 */
export const liveFullLife = async () => {
  // Packs the Discover index at every change, as time would.
  const world = createWorld({ settings: { regionLimits: { entries: 100, changes: 1 } } });
  const man = (name, details) => world.member(name, { gender: 'man', ...details });
  const ana = await world.member(ANA.name, { ...ANA.profile, km: 3, isPremium: true });
  const ben = await man('Ben', { isPremium: true });
  const carl = await man('Carl');
  const rex = await man('Rex');
  const sam = await man('Sam', { messagePolicy: 'everyone' });
  const moderator = await addModerator(world);

  const banned = await man('Zed');
  await suspend(moderator, banned);
  await leave(banned);

  const [planId, photoId, rejectedId] = [randomUUID(), randomUUID(), randomUUID()];
  const { planTitle: title, planDescription: description, note, message } = ANA.words;
  await ana.call('profile.saveCustomPlan', { planId, title, description });
  for (const id of [photoId, rejectedId]) {
    await ana.call('photos.upload', { photoId: id, base64: PICTURE.toString('base64') });
  }
  await moderator.call('moderation.rejectPhoto', { photoId: rejectedId, reason: 'noFace' });

  const date = await world.confirm(ana, ben, { planId, note, startsAt: inDays(2) });
  await world.say(ben, ana, WORDS_OF_OTHERS.message);
  await world.say(ana, ben, message);
  const fromCarl = await world.invite(carl, ana, {
    slots: [inDays(3)],
    note: WORDS_OF_OTHERS.note,
  });

  await report(ana, rex, { text: ANA.words.report });
  await block(rex, ana);
  await block(ana, rex);
  const reportId = await report(rex, ana, { reason: 'offensive', text: WORDS_OF_OTHERS.report });

  const { firestore } = world;
  await firestore
    .doc(`skips/${ana.id}`)
    .set({ people: { [sam.id]: START }, skippedUserId: sam.id });
  await firestore.collection('pushTokens').add({
    userId: ana.id,
    token: 'phone-1',
    platform: 'ios',
    addedAt: Timestamp.fromMillis(START),
  });

  return { world, ana, ben, carl, rex, sam, moderator, planId, photoId, date, fromCarl, reportId };
};
