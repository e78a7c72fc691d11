import { countOf } from '@sevenish/domain/words';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../../../store/account';
import { selectOutbox } from '../../../store/outbox';
import { useConfirm } from '../../ui/dialog';

/** Signing out clears the phone, so it asks first when messages are still waiting on it. */
export const useSignOut = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsent = useSelector(selectOutbox).filter(({ state }) => state !== 'refused').length;
  const leave = () => dispatch(signOut());

  if (unsent === 0) return leave;
  return () =>
    confirm({
      title: 'Sign out now?',
      message: `You would lose ${countOf(unsent, 'unsent message')}.`,
      confirmLabel: 'Sign out anyway',
      onConfirm: leave,
    });
};
