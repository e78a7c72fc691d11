import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useConfirm } from '../dialog';

const UNSAVED = {
  title: 'Leave without saving?',
  message: 'What you filled in will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

const UNDER_WAY = {
  title: 'This is still being sent',
  message: 'It may go through even if you leave now.',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Wait',
};

/** Asks before a form's unsaved changes are left behind, however the screen is left. */
export const useLeaveGuard = ({ control, isBusy, isSaved }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSaved()) leave();
    else confirm({ ...(isBusy ? UNDER_WAY : UNSAVED), onConfirm: leave });
  });
};
