import { plainCharacters } from '@sevenish/domain/text';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import FieldError from '../../ui/form/fieldError';
import Input from '../../ui/input';
import Stack from '../../ui/stack';
import Text from '../../ui/text';

const AgeInput = ({ control, name, label }) => {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState(String(value ?? ''));

  const onType = (text) => {
    setTyped(text);
    onChange(text.trim() ? Number(plainCharacters(text)) : null);
  };

  return (
    <Stack fill gap={1}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Input
        ref={ref}
        aria-label={label}
        placeholder="Any"
        inputMode="numeric"
        value={typed}
        onChangeText={onType}
        isInvalid={fieldState.invalid}
      />
      <FieldError error={fieldState.error} />
    </Stack>
  );
};

const AgeRangeField = ({ control }) => (
  <Stack gap={1}>
    <Text variant="strong">Their age (optional)</Text>
    <Stack row gap={3} style={styles.pair}>
      <AgeInput control={control} name="minAge" label="Youngest" />
      <AgeInput control={control} name="maxAge" label="Oldest" />
    </Stack>
  </Stack>
);

export default AgeRangeField;

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
