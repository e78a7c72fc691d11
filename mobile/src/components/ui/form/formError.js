import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import FieldError from './fieldError';
import Button from '../button';

/** A refusal that belongs to no one field. A long form also points to errors that are out of view. */
const FormError = ({ control, isLong }) => {
  const navigation = useNavigation();
  const { root, ...fields } = useFormState({ control }).errors;
  const pointer = isLong &&
    Object.keys(fields).length > 0 && { message: 'Something above needs another look.' };
  return (
    <>
      <FieldError error={root ?? pointer} />
      {root?.type === 'premium' && (
        <Button
          kind="tinted"
          icon="sparkles"
          label="See Premium"
          onPress={() => navigation.navigate('Premium')}
        />
      )}
    </>
  );
};

export default FormError;
