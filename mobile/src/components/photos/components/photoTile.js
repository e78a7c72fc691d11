import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../../../theme';
import Icon from '../../ui/icon';
import Pill from '../../ui/pill';
import Touchable from '../../ui/touchable';

const PhotoTile = ({ url, label, pill, isBusy, onPress }) => {
  const Frame = onPress ? Touchable : View;
  return (
    <View style={styles.cell}>
      <Frame
        role={onPress ? 'button' : 'img'}
        aria-label={pill ? `${label}, ${pill.label}` : label}
        onPress={onPress}
        style={[styles.tile, !url && styles.empty]}
      >
        {url ? (
          <Image source={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="add" size="large" color="accent" />
        )}
        {isBusy && <ActivityIndicator aria-hidden color={colors.onPrimary} style={styles.busy} />}
        {pill && (
          <View style={styles.status}>
            <Pill {...pill} />
          </View>
        )}
      </Frame>
    </View>
  );
};

export default PhotoTile;

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: space(1) },
  tile: {
    aspectRatio: 4 / 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.tintFaint,
  },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
  status: { position: 'absolute', left: space(1.5), right: space(1.5), bottom: space(2) },
  busy: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
