import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useConfirm } from '../dialog';

/** Asks before a form's unsaved changes are left behind, however the screen is left. */
export const useLeaveGuard = (control) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    confirm({
      title: 'Leave without saving?',
      message: 'What you filled in will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
};
