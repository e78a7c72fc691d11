import * as z from 'zod';

import { REJECT_REASONS } from './photos.js';

const kind = (label, opens, say) => ({ label, opens, say });

/** `label` names the switch in Settings, and `opens` what `targetId` is. No text names a place. */
export const NOTIFICATION_KINDS = {
  invitationReceived: kind('New invitation', 'invitation', (name) => `${name} invited you out`),
  counterproposal: kind(
    'Another day proposed',
    'invitation',
    (name) => `${name} proposed another day`,
  ),
  invitationAccepted: kind(
    'Invitation accepted',
    'meeting',
    (name) => `${name} said yes. Now pick a place`,
  ),
  message: kind('New message', 'chat', (name) => `${name} sent you a message`),
  placeProposed: kind('Place suggested', 'meeting', (name) => `${name} suggested a place`),
  meetingConfirmed: kind(
    'Meeting confirmed',
    'meeting',
    (name) => `${name} confirmed. It’s a date`,
  ),
  moveProposed: kind(
    'New time proposed',
    'meeting',
    (name) => `${name} proposed a new time for your date`,
  ),
  meetingMoved: kind(
    'Meeting moved',
    'meeting',
    (name) => `${name} agreed to the new time. Confirm the place again`,
  ),
  timeStands: kind(
    'Meeting stays as it was',
    'meeting',
    () => 'Your date stays at the time you agreed',
  ),
  meetingCancelled: kind('Meeting cancelled', 'meeting', () => 'One of your dates was cancelled'),
  nudge: kind(
    'No place yet, a day ahead',
    'meeting',
    (name) => `${name} and you still need a place`,
  ),
  reminder: kind('Reminder before a date', 'meeting', (name) => `${name} and you meet soon`),
  photoApproved: kind('Photo approved', 'photo', () => 'Your photo was approved'),
  photoRejected: kind(
    'Photo not approved',
    'photo',
    (_, reason) => `Your photo wasn’t approved. ${REJECT_REASONS[reason]}`,
  ),
};

export const describeNotification = (notification, actorName) =>
  NOTIFICATION_KINDS[notification.kind].say(actorName ?? 'Someone', notification.reason);

export const notificationSwitchInput = z.strictObject({
  kind: z.enum(Object.keys(NOTIFICATION_KINDS)),
  isOn: z.boolean(),
});
