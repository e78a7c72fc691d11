import { StyleSheet } from 'react-native';

import Stack from './stack';
import { colors, radii, shadow, space } from '../../theme';

/** `isBare` leaves out the padding, for content that reaches the card's edge. */
const Card = ({ isBare, style, ...props }) => (
  <Stack style={[styles.card, !isBare && styles.padded, style]} {...props} />
);

export default Card;

const styles = StyleSheet.create({
  card: { ...shadow, borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  padded: { paddingHorizontal: space(4), paddingVertical: space(3) },
});
