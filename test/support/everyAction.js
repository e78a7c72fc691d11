import { randomUUID } from 'node:crypto';

import { features, signInActions } from '@sevenish/backend/app/routes/index.js';
import neighbourhoods from '@sevenish/domain/metro/neighbourhoods';

import { ANA, liveFullLife } from './fullLife.js';
import { kmOut, PICTURE } from './people.js';
import { addModerator, inDays, suspend } from './safetySteps.js';

export const ACTION_NAMES = [
  ...Object.keys(signInActions),
  ...Object.entries(features).flatMap(([feature, { actions }]) =>
    Object.keys(actions).map((action) => `${feature}.${action}`),
  ),
];

export const callAction = (world, caller, name, input) =>
  name in signInActions
    ? world.callFunction(name, input, {
        auth: caller && { uid: caller.id, token: { role: caller.role } },
      })
    : world.call(caller, name, input);

const withOpenMove = async (world, from, to, day) => {
  const { meetingId } = await world.confirm(from, to, { startsAt: inDays(day) });
  const requestId = randomUUID();
  await from.call('meetings.reschedule', { meetingId, requestId, slots: [inDays(10)] });
  return { meetingId, proposalId: requestId };
};

/** Ana's full life, and for each action an input that succeeds for `rightfulCallerOf` it. */
export const stageEveryAction = async () => {
  const life = await liveFullLife();
  const { world, ana, ben, rex, sam, moderator, planId, photoId, date, fromCarl, reportId } = life;
  const bensMove = await withOpenMove(world, ben, ana, 4);
  const anasMove = await withOpenMove(world, ana, ben, 5);
  const toBen = await world.invite(ana, ben, { slots: [inDays(6)] });
  const colleague = await addModerator(world, 'Max');
  const suspended = await addModerator(world, 'Sid');
  await suspend(moderator, suspended);
  const { target } = await world.callFunction('requestCode', { phoneOrEmail: 'new@example.com' });

  const offer = { requestId: randomUUID(), slots: [inDays(11)] };
  const photoIds = (await ana.call('photos.list')).map(({ id }) => id).reverse();
  const page = { after: randomUUID() };

  const inputs = {
    requestCode: { phoneOrEmail: 'newer@example.com' },
    verifyCode: { target, code: world.codeFor(target) },
    'account.setBirthDate': { birthDate: ANA.profile.birthDate },
    'account.exportData': {},
    'account.delete': { confirmation: 'DELETE' },
    'profile.saveAbout': { displayName: 'Ana', bio: 'Hello', interests: ['Art'] },
    'profile.savePrivacy': { messagePolicy: 'everyone', visible: false },
    'profile.savePreferences': {
      gender: 'woman',
      seeking: ['man'],
      minAge: 25,
      maxAge: 40,
      usualTimes: ['Sat morning'],
    },
    'profile.setPosition': kmOut(1),
    'profile.setNeighbourhood': { neighbourhoodId: neighbourhoods[0].id },
    'profile.tickPlans': { templateIds: ['film'] },
    'profile.saveCustomPlan': { planId, title: 'Ice skating', description: 'At the ribbon' },
    'profile.removeCustomPlan': { planId },
    'profile.finishSetup': {},
    'profile.markActive': {},
    'photos.list': {},
    'photos.upload': { photoId, base64: PICTURE.toString('base64') },
    'photos.remove': { photoId },
    'photos.reorder': { photoIds },
    'discover.search': { radiusKm: 10, planKind: 'coffee', except: [ben.id] },
    'discover.people': { personIds: [ben.id] },
    'invitations.send': { ...offer, personId: sam.id, planId: 'coffee', note: 'Hi' },
    'invitations.accept': { ...fromCarl, slot: inDays(3) },
    'invitations.counter': { ...fromCarl, ...offer },
    'invitations.decline': fromCarl,
    'invitations.withdraw': toBen,
    'invitations.suggestTimes': { personId: sam.id },
    'meetings.proposePlace': date,
    'meetings.confirmPlace': date,
    'meetings.cancel': { meetingId: date.meetingId },
    'meetings.reschedule': { meetingId: date.meetingId, ...offer },
    'meetings.acceptMove': { ...bensMove, slot: inDays(10) },
    'meetings.counterMove': { ...bensMove, ...offer },
    'meetings.declineMove': bensMove,
    'meetings.withdrawMove': anasMove,
    'chats.open': { personId: sam.id },
    'chats.markRead': { personId: ben.id },
    'notifications.markRead': {},
    'notifications.setSwitch': { kind: 'message', isOn: false },
    'premium.redeem': { receipt: world.standIns.appStore.latestReceiptOf(ana.id) },
    'safety.block': { personId: ben.id },
    'safety.unblock': { personId: rex.id },
    'safety.report': {
      personId: ben.id,
      requestId: randomUUID(),
      reason: 'fake',
      text: 'No',
      alsoBlock: true,
    },
    'moderation.counts': {},
    'moderation.photos': page,
    'moderation.approvePhoto': { photoId },
    'moderation.rejectPhoto': { photoId, reason: 'noFace' },
    'moderation.reports': page,
    'moderation.report': { reportId },
    'moderation.decideReport': { reportId, outcome: 'suspended' },
    'moderation.suspended': page,
    'moderation.suspend': { personId: ben.id, reason: 'fake' },
    'moderation.lift': { personId: suspended.id },
    'moderation.team': page,
    'moderation.grantRole': { phoneOrEmail: ben.contact },
    'moderation.revokeRole': { personId: colleague.id },
    'moderation.log': page,
  };

  const rightfulCallerOf = (name) => (name.startsWith('moderation.') ? moderator : ana);
  return { ...life, suspended, inputs, rightfulCallerOf };
};
