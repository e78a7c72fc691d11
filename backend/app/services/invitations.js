import * as rules from '@sevenish/domain/invitations';
import { INVITATION } from '@sevenish/domain/limits';
import { pairIdOf, partnerIn } from '@sevenish/domain/pair';
import { openPlansOf } from '@sevenish/domain/plans';
import { hasPremium } from '@sevenish/domain/premium';
import { fieldRefusal, Refusal } from '@sevenish/domain/refusal';

import { connect } from './conversations.js';
import { saveInvitation } from './invitationRecords.js';
import { createMeeting } from './meetings.js';
import { notify } from './notifications.js';
import { approach, requireActive } from './people.js';
import { spendOwn, waitRefusal } from './rates.js';
import { dueBy } from '../models/collection.js';
import invitations from '../models/invitations.js';
import ties from '../models/ties.js';

const invitationGone = () => new Refusal('gone', 'This invitation isn’t available any more.');

const tellPartner = (context, invitation, kind) => {
  const actorId = context.caller.id;
  return notify(context, {
    userId: partnerIn(invitation, actorId),
    kind,
    targetId: invitation.id,
    actorId,
  });
};

const saveWithProposal = (context, invitation) => {
  saveInvitation(context, invitation);
  invitations.proposalsOf(invitation.id).save(context, invitation.proposal);
};

const requireRoomFor = (context, personId, myTies) => {
  const ofPair = myTies.invitations.filter((tie) => tie.personId === personId);
  if (ofPair.some(({ state }) => state !== 'declined'))
    throw new Refusal('conflict', 'You two already have an open invitation.');
  if (ofPair.length > 0)
    throw waitRefusal(context, 'They passed on your last invitation.', ofPair[0].until);

  const sent = myTies.invitations.filter(({ state }) => state === 'sent');
  if (sent.length >= INVITATION.maxOpenForFree && !hasPremium(context.caller, context.now)) {
    throw new Refusal(
      'premium',
      `You have ${sent.length} invitations waiting. Withdraw one, wait for an answer, or get Premium.`,
    );
  }
};

export const sendInvitation = async (context, { planId, ...offer }) => {
  const { caller, now } = context;
  const earlier = await invitations.get(context, offer.requestId);
  if (earlier?.fromUserId === caller.id) return { invitationId: earlier.id };
  if (earlier) throw invitationGone();

  const { viewer, person, myTies } = await approach(context, offer.personId);
  requireRoomFor(context, person.id, myTies);
  const plan = [person, viewer]
    .flatMap((one) => openPlansOf(one, now))
    .find(({ id }) => id === planId);
  if (!plan) throw fieldRefusal('planId', 'That plan is no longer open. Pick another.');

  const invitation = rules.invite({ ...offer, userId: caller.id, plan }, now);
  await Promise.all([
    spendOwn(context, 'invitations'),
    tellPartner(context, invitation, 'invitationReceived'),
  ]);
  myTies.endedInvitationIds.forEach((id) => ties.setInvitation(context, caller.id, id, null));
  saveWithProposal(context, {
    ...invitation,
    pairId: pairIdOf(caller.id, person.id),
    visibleTo: invitation.userIds,
  });
  return { invitationId: invitation.id };
};

const readOwn = async (context, invitationId) => {
  const invitation = await invitations.get(context, invitationId);
  if (!invitation?.visibleTo.includes(context.caller.id)) throw invitationGone();
  await requireActive(context, partnerIn(invitation, context.caller.id));
  return invitation;
};

const applyAnswer = async (context, rule, { invitationId, ...answer }) => {
  const invitation = rule(
    await readOwn(context, invitationId),
    { ...answer, userId: context.caller.id },
    context.now,
  );
  saveInvitation(context, invitation);
  return invitation;
};

export const acceptInvitation = async (context, answer) => {
  const invitation = await applyAnswer(context, rules.accept, answer);
  await Promise.all([
    createMeeting(context, invitation, answer.slot),
    connect(context, invitation),
    tellPartner(context, invitation, 'invitationAccepted'),
  ]);
  return { meetingId: invitation.id };
};

export const counterInvitation = async (context, { invitationId, ...answer }) => {
  const [stored, earlier] = await Promise.all([
    readOwn(context, invitationId),
    invitations.proposalsOf(invitationId).get(context, answer.requestId),
  ]);
  if (earlier) return;

  const invitation = rules.counter(stored, { ...answer, userId: context.caller.id }, context.now);
  await Promise.all([
    spendOwn(context, 'proposals'),
    tellPartner(context, invitation, 'counterproposal'),
  ]);
  saveWithProposal(context, invitation);
};

export const declineInvitation = async (context, answer) => {
  await applyAnswer(context, rules.decline, answer);
};

export const withdrawInvitation = async (context, answer) => {
  await applyAnswer(context, rules.withdraw, answer);
};

export const expireInvitations = (context) =>
  invitations.changeEach(context, dueBy(context.now), (inside, invitation) =>
    saveInvitation(inside, rules.invitationAt(invitation, inside.now)),
  );
