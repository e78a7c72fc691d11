import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAccount } from '../components/auth/hooks/useAccount';
import { useNotificationToasts } from '../components/notifications/hooks/useNotificationToasts';
import { usePush } from '../components/notifications/hooks/usePush';
import { usePartnersAhead } from '../components/people/hooks/usePartnersAhead';
import { usePresence } from '../components/profile/hooks/usePresence';
import { useOnChange } from '../components/ui/hooks/useOnChange';
import { selectIsConnected } from '../store/connection';
import { forgetPeople } from '../store/people';
import { followEntitlements } from '../store/premium';
import { useOwnPlansQuery } from '../store/profile';

/** What goes on for a signed-in member, whichever screen is in front. */
const MemberEffects = () => {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);

  usePresence();
  usePush();
  useNotificationToasts();
  useOnChange(useAccount().peopleRevision, () => dispatch(forgetPeople()));
  usePartnersAhead();
  // Held from the start, so that a card's shared plans do not jump to the top after it is drawn.
  useOwnPlansQuery();
  useEffect(
    () => (isConnected ? dispatch(followEntitlements()) : undefined),
    [dispatch, isConnected],
  );

  return null;
};

export default MemberEffects;
