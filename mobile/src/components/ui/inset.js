import { StyleSheet } from 'react-native';

import Stack from './stack';
import { edge } from '../../theme';

/** A stack inside the screen's side margins. */
const Inset = ({ style, ...props }) => <Stack style={[styles.inset, style]} {...props} />;

export default Inset;

const styles = StyleSheet.create({
  inset: { paddingHorizontal: edge },
});
