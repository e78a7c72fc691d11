import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { openAccount } from '@sevenish/backend/app/services/account.js';

import { ACTION_NAMES, callAction, stageEveryAction } from '../support/everyAction.js';
import { addModerator, block, leave, outcomeOf, within } from '../support/safetySteps.js';
import { copierOf, everythingIn } from '../support/storage.js';

const { world, ana, ben, carl, moderator, suspended, inputs, rightfulCallerOf } =
  await stageEveryAction();

const signedUp = async (birthDate) => {
  const user = await world.transact((inside) => openAccount(inside, `${randomUUID()}@example.com`));
  if (birthDate) await world.call(user, 'account.setBirthDate', { birthDate });
  return user;
};

const moderatorUntil = async (event) => {
  const former = await addModerator(world, 'Former');
  await event(former);
  return former;
};

const stranger = await world.member('Stranger', { isPremium: true });

/** All from `suspended` on hold a token that says "moderator". */
const CALLERS = {
  signedOut: null,
  newcomer: await signedUp(),
  underage: await signedUp('2010-01-01'),
  settingUp: await signedUp('1990-01-01'),
  stranger,
  partner: ben,
  withoutClaim: { id: moderator.id, role: 'member' },
  suspended,
  beingDeleted: await moderatorUntil(({ id }) =>
    world.firestore.doc(`users/${id}`).update({ status: 'deleted' }),
  ),
  deleted: await moderatorUntil(leave),
  demoted: await moderatorUntil(({ id }) =>
    moderator.call('moderation.revokeRole', { personId: id }),
  ),
  forged: { id: randomUUID(), role: 'moderator' },
  moderator,
};

const ANYONE = Object.keys(CALLERS);
const WITHOUT_ACCOUNT = ['signedOut', 'beingDeleted', 'deleted', 'forged'];
const MODERATORS = ['moderator'];
const MEMBERS = [...MODERATORS, 'stranger', 'partner', 'withoutClaim', 'demoted'];
const ADULTS = [...MEMBERS, 'settingUp'];

const rows = (admitted, feature, actions) =>
  actions.split(' ').map((action) => [`${feature}.${action}`, admitted]);

const ADMITTED = Object.fromEntries([
  ['requestCode', ANYONE],
  ['verifyCode', ANYONE],
  ...rows([...ADULTS, 'newcomer', 'underage'], 'account', 'setBirthDate'),
  ...rows([...ADULTS, 'newcomer', 'suspended'], 'account', 'exportData delete'),
  ...rows(ADULTS, 'profile', 'saveAbout savePrivacy savePreferences tickPlans finishSetup'),
  ...rows(ADULTS, 'profile', 'setPosition setNeighbourhood'),
  ...rows(ADULTS, 'photos', 'list upload remove reorder'),
  ...rows(MEMBERS, 'profile', 'saveCustomPlan removeCustomPlan markActive'),
  ...rows(MEMBERS, 'discover', 'search people'),
  ...rows(MEMBERS, 'invitations', 'send accept counter decline withdraw suggestTimes'),
  ...rows(MEMBERS, 'meetings', 'proposePlace confirmPlace cancel'),
  ...rows(MEMBERS, 'meetings', 'reschedule acceptMove counterMove declineMove withdrawMove'),
  ...rows(MEMBERS, 'chats', 'open markRead'),
  ...rows(MEMBERS, 'notifications', 'markRead setSwitch'),
  ...rows(MEMBERS, 'premium', 'redeem'),
  ...rows(MEMBERS, 'safety', 'block unblock report'),
  ...rows(MODERATORS, 'moderation', 'counts photos approvePhoto rejectPhoto log'),
  ...rows(MODERATORS, 'moderation', 'reports report decideReport suspended suspend lift'),
  ...rows(MODERATORS, 'moderation', 'team grantRole revokeRole'),
]);

/** What another member is told on naming something of Ana's. "done" means that nothing was. */
const ON_ANAS_THINGS = Object.fromEntries([
  ...rows('gone', 'invitations', 'accept counter decline withdraw'),
  ...rows('gone', 'meetings', 'proposePlace confirmPlace cancel'),
  ...rows('gone', 'meetings', 'reschedule acceptMove counterMove declineMove withdrawMove'),
  ['profile.saveCustomPlan', 'gone'],
  ['profile.removeCustomPlan', 'done'],
  ['photos.upload', 'done'],
  ['photos.remove', 'done'],
  ['photos.reorder', 'conflict'],
  ['chats.markRead', 'done'],
  ['safety.unblock', 'done'],
]);

const copy = await copierOf(world);
const before = await everythingIn(world);

const answersTo = async (names, ask) =>
  Object.fromEntries(await Promise.all(names.map(async (name) => [name, await ask(name)])));

describe('who may call each action', { concurrency: 4 }, () => {
  it('is tabled for every route', () => {
    assert.deepEqual(Object.keys(ADMITTED).sort(), ACTION_NAMES.toSorted());
    assert.deepEqual(Object.keys(inputs).sort(), ACTION_NAMES.toSorted());
  });

  for (const name of ACTION_NAMES) {
    it(`${name} works for its rightful caller and lets in only those in the table`, async () => {
      const isAdmitted = (label) => ADMITTED[name].includes(label);
      // Whoever should get in sends a stray field, which is noticed only past the door.
      const answers = await answersTo(ANYONE, (label) =>
        outcomeOf(
          callAction(world, CALLERS[label], name, {
            ...inputs[name],
            ...(isAdmitted(label) && { stray: true }),
          }),
        ),
      );
      const expected = await answersTo(ANYONE, (label) => {
        if (isAdmitted(label)) return 'invalid';
        return WITHOUT_ACCOUNT.includes(label) ? 'signedOut' : 'forbidden';
      });
      assert.deepEqual(answers, expected);
      await callAction(await copy(), rightfulCallerOf(name), name, inputs[name]);
    });
  }
});

describe('someone else’s invitations, meetings, photos and plans', () => {
  it('are out of a stranger’s reach', async () => {
    const answers = await answersTo(Object.keys(ON_ANAS_THINGS), (name) =>
      outcomeOf(stranger.call(name, inputs[name])),
    );
    assert.deepEqual(answers, ON_ANAS_THINGS);
    assert.deepEqual(await everythingIn(world), before);
  });

  it('are out of a moderator’s reach', async () => {
    await answersTo(Object.keys(ON_ANAS_THINGS), (name) =>
      outcomeOf(moderator.call(name, inputs[name])),
    );
    assert.deepEqual(await everythingIn(world), before);
  });

  it('are out of reach for a partner who has been blocked', async () => {
    const later = await copy();
    for (const partner of [ben, carl]) await block(within(later, ana), partner);
    const afterBlocks = await everythingIn(later);

    for (const partner of [ben, carl]) {
      const ask = (changes) => (name) =>
        outcomeOf(later.call(partner, name, { ...inputs[name], ...changes }));
      await answersTo(Object.keys(ON_ANAS_THINGS), ask());
      const approaches = ['invitations.send', 'invitations.suggestTimes', 'chats.open'];
      assert.deepEqual(await Promise.all(approaches.map(ask({ personId: ana.id }))), [
        'gone',
        'gone',
        'gone',
      ]);
    }
    assert.deepEqual(await everythingIn(later), afterBlocks);
  });
});
