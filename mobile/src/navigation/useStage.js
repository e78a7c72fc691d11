import { standingOf } from '@sevenish/domain/account';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { hideToast, showToast } from '../components/ui/toast';
import { signOut, useUserQuery } from '../store/account';
import { selectWasUnderage, underageRefused } from '../store/session';

/** Which set of screens the account's state leads to, once known. Two states also end the session. */
export const useStage = (userId) => {
  const dispatch = useDispatch();
  const wasUnderage = useSelector(selectWasUnderage);
  const { data: user } = useUserQuery(undefined, { skip: !userId });
  const standing = user === undefined ? null : standingOf(user);

  useEffect(() => {
    if (standing === 'underage') dispatch(underageRefused());
    if (standing === 'deleted') showToast('Your account has been deleted.');
    if (standing === 'underage' || standing === 'deleted') dispatch(signOut());
  }, [dispatch, standing]);

  // The last account's news is not for this one.
  useEffect(() => {
    if (userId) hideToast();
  }, [userId]);

  if (!userId) return wasUnderage ? 'underage' : 'signedOut';
  if (!standing || standing === 'deleted') return null;
  return standing === 'member' ? user.role : standing;
};
