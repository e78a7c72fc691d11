import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from './icon';
import Stack from './stack';
import Text from './text';
import { selectIsConnected } from '../../store/connection';
import { colors, space } from '../../theme';

const OfflineBanner = () =>
  !useSelector(selectIsConnected) && (
    <Stack row centred gap={2} role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size="small" color="waiting" />
      <Text variant="label" color="waiting">
        No connection
      </Text>
    </Stack>
  );

export default OfflineBanner;

const styles = StyleSheet.create({
  banner: { padding: space(1.5), backgroundColor: colors.waitingTint },
});
