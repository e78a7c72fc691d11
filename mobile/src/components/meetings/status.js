import { nextStepFor } from '@sevenish/domain/meetings';

import { formatCountdown } from '../ui/when';

const MY_STEPS = {
  answerTimes: 'Your turn · new time proposed',
  pickPlace: 'Your turn · pick a place',
  confirmPlace: 'Your turn · confirm the place',
};

export const meetingPill = (meeting, { userId, name, now }) => {
  if (meeting.status === 'confirmed')
    return { label: `Confirmed · ${formatCountdown(meeting.startsAt, now)}`, tone: 'success' };
  if (meeting.status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  if (meeting.status === 'done') return { label: 'Done' };

  const step = nextStepFor(meeting, userId);
  return step
    ? { label: MY_STEPS[step], tone: 'waiting' }
    : { label: `Waiting for ${name}`, tone: 'accent' };
};

export const meetingTitle = ({ plan }, { person, name }) =>
  person === null ? plan.title : `${plan.title} with ${name}`;

export const placeOf = ({ placeId, placeName, placeLat, placeLng }) =>
  placeId && { name: placeName, lat: placeLat, lng: placeLng };
