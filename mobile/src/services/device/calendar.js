import { HOUR } from '@sevenish/domain/durations';
import metro from '@sevenish/domain/metro/area';
import { Refusal } from '@sevenish/domain/refusal';
// Only this API opens the calendar's form without access to the calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const formNeedsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

/** Opens the calendar's own form, filled in: a phone's share sheet offers no calendar for a file. */
export const addToCalendar = async ({ startsAt, placeName, placeArea }, title) => {
  if (formNeedsPermission() && !(await requestCalendarPermissionsAsync()).granted)
    throw new Refusal('forbidden', 'Sevenish isn’t allowed to add to your calendar.');

  await createEventInCalendarAsync({
    title,
    startDate: new Date(startsAt),
    endDate: new Date(startsAt + 2 * HOUR),
    timeZone: metro.zone,
    location: `${placeName}, ${placeArea}, ${metro.name}`,
  }).catch(() => {
    throw new Refusal('unavailable', 'We couldn’t open a calendar on this phone.');
  });
};
