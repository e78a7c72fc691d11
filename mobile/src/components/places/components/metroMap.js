import metro from '@sevenish/domain/metro/area';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import MapLabels from './mapLabels';
import streets from '../../../../assets/metro-map.webp';
import { colors, space } from '../../../theme';
import IconButton from '../../ui/iconButton';
import Stack from '../../ui/stack';
import Text from '../../ui/text';
import { useMapCamera } from '../hooks/useMapCamera';
import { toPixel } from '../projection';

const PIN = { width: 32, height: 42 };

/** The bundled street map, with a pin on `place`. `isMovable` adds panning, zooming and names. */
const MetroMap = ({ place, centre = place, isMovable = false, style }) => {
  const { gesture, zoomIn, zoomOut, sheetStyle, pinStyle } = useMapCamera(toPixel(centre));

  const picture = (
    <View
      accessible
      role="img"
      aria-label={place ? `Map with a pin on ${place.name}` : `Map of ${metro.name}`}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View aria-hidden style={[styles.sheet, sheetStyle]}>
        <Image source={streets} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        {isMovable && <MapLabels />}
      </Animated.View>
      {place && (
        <Animated.View style={[styles.pin, pinStyle]}>
          <Svg {...PIN} viewBox="0 0 32 42">
            <Path
              d="M16 41C10 32 1 25 1 16a15 15 0 0 1 30 0c0 9-9 16-15 25z"
              fill={colors.primary}
              stroke={colors.onPrimary}
              strokeWidth={1.5}
            />
            <Circle cx={16} cy={16} r={5.5} fill={colors.onPrimary} />
          </Svg>
        </Animated.View>
      )}
    </View>
  );

  return (
    <View style={[styles.window, style]}>
      {isMovable ? <GestureDetector gesture={gesture}>{picture}</GestureDetector> : picture}
      {isMovable && (
        <Stack gap={2} style={styles.zoom}>
          <IconButton name="add" label="Zoom in" ground="card" onPress={zoomIn} />
          <IconButton name="remove" label="Zoom out" ground="card" onPress={zoomOut} />
        </Stack>
      )}
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.credit}>
        {metro.map.credit}
      </Text>
    </View>
  );
};

export default MetroMap;

const FROM_CENTRE = { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' };

const styles = StyleSheet.create({
  window: { overflow: 'hidden', backgroundColor: colors.mapPaper },
  sheet: {
    ...FROM_CENTRE,
    width: metro.map.width,
    height: metro.map.height,
    transformOrigin: 'top left',
  },
  pin: { ...FROM_CENTRE, marginLeft: -PIN.width / 2, marginTop: -PIN.height },
  zoom: { position: 'absolute', top: space(2), right: space(2) },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space(1),
    backgroundColor: colors.card,
  },
});
