import { useController } from 'react-hook-form';

import FieldError from '../../ui/form/fieldError';
import Input from '../../ui/input';
import Stack from '../../ui/stack';
import Text from '../../ui/text';

const PARTS = [
  { part: 'month', label: 'Month', placeholder: 'MM', flex: 2 },
  { part: 'day', label: 'Day', placeholder: 'DD', flex: 2 },
  { part: 'year', label: 'Year', placeholder: 'YYYY', flex: 3 },
];

const BirthDateField = ({ control, onSubmit }) => {
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  return (
    <Stack gap={1.5}>
      <Stack row gap={3}>
        {PARTS.map(({ part, label, placeholder, flex }) => (
          <Stack key={part} gap={1.5} style={{ flex }}>
            <Text variant="strong" numberOfLines={1}>
              {label}
            </Text>
            <Input
              aria-label={label}
              placeholder={placeholder}
              inputMode="numeric"
              autoComplete={`bday-${part}`}
              value={field.value[part]}
              onChangeText={(typed) => field.onChange({ ...field.value, [part]: typed })}
              onSubmitEditing={onSubmit}
              isInvalid={fieldState.invalid}
            />
          </Stack>
        ))}
      </Stack>
      <FieldError error={fieldState.error} />
    </Stack>
  );
};

export default BirthDateField;
