import { useController } from 'react-hook-form';

import FieldError from './fieldError';
import { toggled } from './toggled';
import Chip from '../chip';
import Stack from '../stack';
import Text from '../text';

/**
 * Any number of `options`, or with `isSingle` one or none.
 *
 * @param {{ options: { value: string, label: string }[] }} props
 */
const ChipsField = ({ control, name, label, hint, options, isSingle }) => {
  const { field, fieldState } = useController({ control, name });
  const isOn = (value) => (isSingle ? field.value === value : field.value.includes(value));
  const choose = (value) => {
    if (isSingle) field.onChange(isOn(value) ? null : value);
    else field.onChange(toggled(field.value, value));
  };

  return (
    <Stack gap={1} role="group" aria-label={label}>
      <Text variant="strong">{label}</Text>
      {hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      <FieldError error={fieldState.error} />
      <Stack row wrap gap={2}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isOn={isOn(option.value)}
            onPress={() => choose(option.value)}
          />
        ))}
      </Stack>
    </Stack>
  );
};

export default ChipsField;
