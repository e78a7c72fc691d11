import { randomUUID } from 'node:crypto';

import { everything } from '@sevenish/backend/app/models/collection.js';
import users from '@sevenish/backend/app/models/users.js';

import { addPerson } from './addPerson.js';
import { PEOPLE } from './people.js';
import { playStories } from './playStories.js';
import { createLocalBackend } from '../backend/localBackend.js';
import free from './stories/free.js';
import moderator from './stories/moderator.js';
import premium from './stories/premium.js';
import { createStoryClock } from './storyClock.js';

// In the database and not on disk, so that it is saved or lost together with the data.
const unfinishedMark = ({ firestore }) => firestore.doc('samples/unfinished');

/** A database whose filling was cut short counts as empty. */
export const isEmpty = async (backend) =>
  (await unfinishedMark(backend).get()).exists ||
  (await users.count(backend.context(), everything)) === 0;

const removeLeftovers = async ({ firestore, standIns }, mark) => {
  const collections = (await firestore.listCollections()).filter(({ id }) => id !== mark.parent.id);
  await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
  standIns.reset();
};

const makePremium = async ({ standIns }, { id, call, customPlan: [title, description] }) => {
  await call('premium.redeem', { receipt: standIns.appStore.buy(id) });
  await call('profile.saveCustomPlan', { planId: randomUUID(), title, description });
};

/** Replaces all that the database holds with the sample members and their last two weeks. */
export const addSamples = async (setup) => {
  const clock = createStoryClock(Date.now());
  const backend = createLocalBackend({ ...setup, clock });
  const stage = { backend, clock };
  const mark = unfinishedMark(backend);

  await mark.set({});
  await removeLeftovers(backend, mark);

  const members = await Promise.all(PEOPLE.map((person, place) => addPerson(stage, person, place)));
  // One at a time from here: in the emulator, transactions that query one collection collide,
  // and each collision costs three seconds.
  for (const member of members) if (member.customPlan) await makePremium(backend, member);
  await playStories(stage, members, [...free, ...premium, ...moderator]);
  await backend.runJobs(['expireInvitations', 'advanceMeetings']);

  backend.standIns.pushes.clear();
  await mark.delete();
};
