import { useNotificationsQuery } from '../../../store/notifications';
import { usePaged } from '../../ui/hooks/usePaged';
import { isKnown } from '../destinations';

export const useNotifications = () => {
  const query = usePaged(useNotificationsQuery);
  const notifications = query.data?.filter(isKnown);
  return { query, notifications, unread: notifications?.filter(({ readAt }) => !readAt) ?? [] };
};
