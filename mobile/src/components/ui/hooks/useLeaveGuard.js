import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useConfirm } from '../dialog';

/** Asks before a form's unsaved changes are left behind, however the screen is left. */
export const useLeaveGuard = ({ control, wasSent }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (wasSent.current) return leave();
    return confirm({
      title: 'Leave without saving?',
      message: 'What you filled in will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: leave,
    });
  });
};
