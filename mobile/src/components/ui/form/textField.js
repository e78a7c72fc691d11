import { cleanLine, cleanText } from '@sevenish/domain/text';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import FieldError from './fieldError';
import { space } from '../../../theme';
import Input from '../input';
import Stack from '../stack';
import Text from '../text';

/** `limit` shows a counter that counts as the server does. Text over it is refused, never cut. */
const TextField = ({ control, name, label, limit, multiline, ...props }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const length = limit && (multiline ? cleanText : cleanLine)(value).length;

  return (
    <Stack gap={1.5}>
      <Stack row gap={2}>
        <Stack fill>
          <Text variant="strong">{label}</Text>
        </Stack>
        {limit && (
          <Text variant="small" color={length > limit.max ? 'danger' : 'muted'}>
            {length} / {limit.max}
          </Text>
        )}
      </Stack>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        multiline={multiline}
        // Otherwise iOS scrolls only the field, and leaves it under the keyboard.
        scrollEnabled={multiline ? false : undefined}
        style={multiline && styles.paragraph}
        {...props}
      />
      <FieldError error={error} />
    </Stack>
  );
};

export default TextField;

const styles = StyleSheet.create({
  paragraph: { minHeight: space(18), textAlignVertical: 'top' },
});
