import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import FieldError from './fieldError';
import Button from '../button';

/** A refusal that belongs to no one field. */
const FormError = ({ control }) => {
  const navigation = useNavigation();
  const { root } = useFormState({ control, name: 'root' }).errors;
  return (
    <>
      <FieldError error={root} />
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
