import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsAwake } from '../../../store/connection';
import { onPushTapped, registerThisPhone } from '../../../store/push';
import { routeOf } from '../destinations';

/** Keeps this phone registered, if the member has allowed it, and opens what they tap. */
export const usePush = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isAwake = useSelector(selectIsAwake);

  useEffect(() => {
    if (isAwake) dispatch(registerThisPhone({ mayAsk: false }));
  }, [dispatch, isAwake]);

  useEffect(
    () => dispatch(onPushTapped((data) => navigation.navigate(...routeOf(data ?? {})))),
    [dispatch, navigation],
  );
};
