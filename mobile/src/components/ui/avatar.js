import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import Icon from './icon';
import Stack from './stack';
import { colors, radii, sizes } from '../../theme';

const Avatar = ({ url, size = 'small' }) => (
  <Stack
    centred
    aria-hidden
    style={[styles.frame, { width: sizes.avatar[size], height: sizes.avatar[size] }]}
  >
    <Icon name="person" color="accent" size={size === 'hero' ? 'hero' : 'large'} />
    {url && <Image source={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
  </Stack>
);

export default Avatar;

const styles = StyleSheet.create({
  frame: { borderRadius: radii.round, overflow: 'hidden', backgroundColor: colors.tint },
});
