import { hasPremium } from '@sevenish/domain/premium';
import { useSelector } from 'react-redux';

import { useUserQuery } from '../../../store/account';
import { selectNow } from '../../../store/clock';
import { selectUserId } from '../../../store/session';

export const useUserId = () => useSelector(selectUserId);

/** The signed-in member's user document, with `isPremium` true to the minute. */
export const useAccount = () => {
  const user = useUserQuery().data ?? {};
  const isPremium = useSelector(
    (state) => Boolean(user.isPremium) && hasPremium(user, selectNow(state)),
  );
  return { ...user, isPremium, isModerator: user.role === 'moderator' };
};
