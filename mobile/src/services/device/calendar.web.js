import { shareFile } from './sharing';
import { calendarFileOf } from '../calendarFile';

export const addToCalendar = (meeting, title, now) =>
  shareFile(calendarFileOf(meeting, title, now));
