import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsConnected, selectIsInFront } from '../../../store/connection';

/** Whether the member is looking at this screen, with a connection. */
export const useIsWatched = () => {
  const isFocused = useIsFocused();
  return useSelector((state) => isFocused && selectIsConnected(state) && selectIsInFront(state));
};
