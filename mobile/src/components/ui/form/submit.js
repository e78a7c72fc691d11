import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import FieldError from './fieldError';
import Button from '../button';

/**
 * A form's button, under any refusal that belongs to no one field.
 * In a form that `isLong`, it also points to errors that may be out of view.
 */
const Submit = ({ form, isLong, ...props }) => {
  const navigation = useNavigation();
  const { root, ...fields } = useFormState({ control: form.control }).errors;
  const pointer = isLong &&
    Object.keys(fields).length > 0 && { message: 'Something above needs another look.' };

  const openPremium = () => {
    form.clearErrors('root');
    navigation.navigate('Premium');
  };

  return (
    <>
      <FieldError error={root ?? pointer} />
      {root?.type === 'premium' && (
        <Button kind="tinted" icon="sparkles" label="See Premium" onPress={openPremium} />
      )}
      <Button onPress={form.submit} isBusy={form.isBusy} {...props} />
    </>
  );
};

export default Submit;
