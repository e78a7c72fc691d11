import { useNavigation } from '@react-navigation/native';
import { PROFILE } from '@sevenish/domain/limits';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { readClock } from '../../../store/clock';
import { selectIsAwake, selectIsConnected } from '../../../store/connection';
import { useLocateMutation, useMarkActiveMutation, useProfileQuery } from '../../../store/profile';
import { useNow } from '../../ui/hooks/useNow';
import { useOnChange } from '../../ui/hooks/useOnChange';
import { showToast } from '../../ui/toast';

/** Each time the app is opened: notes the visit, and refreshes a position that is over an hour old. */
export const usePresence = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { data: profile } = useProfileQuery();
  const isOpen = useSelector(selectIsAwake) && Boolean(profile);
  const isConnected = useSelector(selectIsConnected);
  const [markActive] = useMarkActiveMutation();
  const [locate] = useLocateMutation();

  const onOpen = useEffectEvent(async () => {
    await markActive();
    const isStale = dispatch(readClock()) - profile.locationUpdatedAt > PROFILE.locationFreshFor;
    if (profile.neighbourhood || !isStale) return;

    const { error } = await locate({ mayAsk: false });
    if (error?.reason === 'invalid') {
      showToast(error.message, {
        symbol: 'location',
        onPress: () => navigation.navigate('Neighbourhood'),
      });
    }
  });

  useEffect(() => {
    if (isOpen) onOpen();
  }, [isOpen]);

  // While the server is silent, keep knocking, so that the banner goes when it is back.
  useOnChange(useNow(), () => isOpen && !isConnected && markActive());
};
