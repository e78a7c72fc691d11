import { StyleSheet } from 'react-native';

import BackButton from './backButton';
import Stack from './stack';
import Text from './text';
import { edge, sizes, space } from '../../theme';

/** A tab's large title, or with `exit` ("back" or "close") a pushed screen's. */
const Header = ({ title, exit, children }) => (
  <Stack row wrap={!exit} gap={1} style={[styles.header, !exit && styles.tab]}>
    {exit && <BackButton closes={exit === 'close'} />}
    <Text
      variant={exit ? 'heading' : 'title'}
      role="heading"
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </Text>
    {children}
  </Stack>
);

export default Header;

const styles = StyleSheet.create({
  header: { minHeight: sizes.touch + space(4), padding: space(2) },
  tab: { paddingLeft: edge, paddingTop: space(3), paddingBottom: space(1) },
  title: { flexGrow: 1 },
});
