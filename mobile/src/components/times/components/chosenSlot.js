import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../../../theme';
import Icon from '../../ui/icon';
import IconButton from '../../ui/iconButton';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { formatSlot } from '../../ui/when';

const ChosenSlot = ({ slot, hasPassed, onRemove }) => (
  <Stack row gap={2} style={styles.slot}>
    <Icon name="time-outline" color={hasPassed ? 'danger' : 'accent'} />
    <Stack fill>
      <Text variant="strong" color={hasPassed ? 'danger' : 'ink'}>
        {formatSlot(slot)}
        {hasPassed && ' has passed'}
      </Text>
    </Stack>
    <IconButton name="close" label={`Remove ${formatSlot(slot)}`} onPress={onRemove} />
  </Stack>
);

export default ChosenSlot;

const styles = StyleSheet.create({
  slot: {
    paddingLeft: space(3),
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.primary,
    backgroundColor: colors.tintFaint,
  },
});
