import metro from '@sevenish/domain/metro/area';
import { planPhrase } from '@sevenish/domain/plans';

import {
  useAddToCalendarMutation,
  useOpenDirectionsMutation,
  useShareDateMutation,
} from '../../../store/meetings';
import { usePartner } from '../../people/hooks/usePerson';
import { showToast } from '../../ui/toast';
import { formatDay, formatTime } from '../../ui/when';
import { meetingTitle } from '../status';

const messageToFriend = ({ plan, startsAt, placeName, placeArea }, { person, name }) =>
  [
    `I’m meeting ${person ? `${name}, ${person.age},` : 'someone'} from Sevenish for ${planPhrase(plan)}.`,
    `When: ${formatDay(startsAt)} at ${formatTime(startsAt)}`,
    `Where: ${placeName}, ${placeArea}, ${metro.name}`,
    '',
    'We’ll stay in public, and I’ll get there and home by myself.',
    'I’ll text you afterwards. If you don’t hear from me, please call.',
  ].join('\n');

/** What to do with a confirmed date outside the app. */
export const useDateTools = (meeting) => {
  const partner = usePartner(meeting);
  const [addToCalendar] = useAddToCalendarMutation();
  const [openDirections] = useOpenDirectionsMutation();
  const [shareDate] = useShareDateMutation();

  return {
    addToCalendar: () => addToCalendar({ meeting, title: meetingTitle(meeting, partner) }).unwrap(),
    openDirections: () => openDirections(meeting).unwrap(),
    share: async () => {
      const outcome = await shareDate(messageToFriend(meeting, partner)).unwrap();
      if (outcome === 'copied') showToast('Copied. Paste it to a friend.');
    },
  };
};
