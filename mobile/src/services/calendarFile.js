import { MINUTE } from '@sevenish/domain/durations';
import metro from '@sevenish/domain/metro/area';
import { createEvent } from 'ics';

/** The same UID with a later sequence makes a calendar replace the event that it already has. */
export const calendarFileOf = (meeting, title, now) => {
  const { error, value } = createEvent({
    uid: `${meeting.id}@sevenish`,
    sequence: Math.floor(now / MINUTE) + meeting.rescheduleCount,
    productId: 'Sevenish',
    title,
    start: meeting.startsAt,
    startInputType: 'utc',
    duration: { hours: 2 },
    location: `${meeting.placeName}, ${meeting.placeArea}, ${metro.name}`,
    geo: { lat: meeting.placeLat, lon: meeting.placeLng },
    status: 'CONFIRMED',
  });
  if (error) throw error;
  return { name: 'sevenish-date.ics', mimeType: 'text/calendar', content: value };
};
