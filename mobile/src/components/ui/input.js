import { StyleSheet, TextInput } from 'react-native';

import { colors, radii, sizes, space, typography } from '../../theme';

const Input = ({ isInvalid, style, ...props }) => (
  <TextInput
    placeholderTextColor={colors.muted}
    aria-invalid={isInvalid}
    style={[styles.input, isInvalid && styles.invalid, style]}
    {...props}
  />
);

export default Input;

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.control,
    paddingHorizontal: space(4),
    paddingVertical: space(3),
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    outlineColor: colors.primary,
    backgroundColor: colors.card,
    color: colors.ink,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
