import { StyleSheet } from 'react-native';

import IconTile from './iconTile';
import Stack from './stack';
import Text from './text';
import { space } from '../../theme';

/** Says why there is nothing to show. Its children are the next step. */
const EmptyState = ({ icon, title, message, children }) => (
  <Stack centred gap={5} style={styles.frame}>
    <IconTile name={icon} isLarge />
    <Stack gap={2} style={styles.wide}>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </Stack>
    <Stack gap={2} style={styles.wide}>
      {children}
    </Stack>
  </Stack>
);

export default EmptyState;

const styles = StyleSheet.create({
  frame: { flexGrow: 1, padding: space(6) },
  wide: { alignSelf: 'stretch' },
});
