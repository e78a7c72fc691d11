import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@sevenish/domain/durations';
import { describeNotification } from '@sevenish/domain/notifications';
import { useDispatch } from 'react-redux';

import { useNotifications } from './useNotifications';
import { readClock } from '../../../store/clock';
import { savedCardOf } from '../../../store/people';
import { useOnChange } from '../../ui/hooks/useOnChange';
import { showToast } from '../../ui/toast';
import { iconOf, routeOf } from '../destinations';

// Older news came while the app was closed, and the bell shows it.
const NEWS_FOR = MINUTE;

/** Whether the screen in front already shows what the notification would say. */
const isOnScreen = ({ kind, actorId, targetId }, { name, params }) => {
  const [screen] = routeOf({ kind });
  if (name === 'Chat')
    return params.personId === actorId && screen !== 'Invitation' && kind !== 'meetingCancelled';
  return name === 'Celebration' && params.meetingId === targetId;
};

export const useNotificationToasts = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { notifications } = useNotifications();
  const newest = notifications?.[0];

  useOnChange(notifications && (newest?.createdAt ?? 0), async (newestBefore) => {
    const isNews = newest?.createdAt > Math.max(newestBefore, dispatch(readClock()) - NEWS_FOR);
    if (!isNews || newest.readAt) return;

    const actor = newest.actorId && (await dispatch(savedCardOf(newest.actorId)));
    if (isOnScreen(newest, navigation.getCurrentRoute())) return;
    showToast(describeNotification(newest, actor?.displayName), {
      symbol: iconOf(newest),
      onPress: () => navigation.navigate(...routeOf(newest)),
    });
  });
};
