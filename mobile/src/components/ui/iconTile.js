import { StyleSheet } from 'react-native';

import Icon from './icon';
import Stack from './stack';
import { colors, radii, sizes } from '../../theme';

const IconTile = ({ name, isLarge }) => (
  <Stack centred style={[styles.tile, isLarge && styles.large]}>
    <Icon name={name} color="accent" size={isLarge ? 'hero' : 'medium'} />
  </Stack>
);

export default IconTile;

const styles = StyleSheet.create({
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  large: { width: sizes.avatar.large, height: sizes.avatar.large, borderRadius: radii.round },
});
