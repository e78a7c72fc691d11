import { useController } from 'react-hook-form';

import FieldError from './fieldError';
import Option from '../option';
import Stack from '../stack';
import Text from '../text';

/** @param {{ options: Record<string, string> }} props Each value, with its words. */
const RadioField = ({ control, name, label, options }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Stack gap={2} role="radiogroup" aria-label={label}>
      <Text variant="strong">{label}</Text>
      {Object.entries(options).map(([value, words]) => (
        <Option
          key={value}
          title={words}
          isOn={field.value === value}
          onPress={() => void field.onChange(value)}
        />
      ))}
      <FieldError error={fieldState.error} />
    </Stack>
  );
};

export default RadioField;
