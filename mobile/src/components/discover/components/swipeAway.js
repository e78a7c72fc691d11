import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, sizes } from '../../../theme';

const SLOP = 16;
const FAR_ENOUGH = 110;
const THROW_SECONDS = 0.1;
const POINTS_PER_DEGREE = 28;

/** Lets its card be thrown to either side. `under` is the next photo, which is thereby loaded ahead. */
const SwipeAway = ({ under, onSwiped, children }) => {
  const [height, setHeight] = useState(0);
  const offset = useSharedValue(0);

  const finish = () => {
    onSwiped();
    requestAnimationFrame(() => offset.set(0));
  };

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      const reach = translationX + velocityX * THROW_SECONDS;
      if (Math.abs(reach) < FAR_ENOUGH) offset.set(withSpring(0));
      else
        offset.set(
          withTiming(Math.sign(reach) * sizes.column, { duration: 160 }, () =>
            scheduleOnRN(finish),
          ),
        );
    });

  const thrown = useAnimatedStyle(() => ({
    // Or letting go of the mouse would click whatever the drag began on.
    pointerEvents: Math.abs(offset.get()) > SLOP ? 'none' : 'auto',
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / POINTS_PER_DEGREE}deg` }],
  }));

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setHeight((known) => nativeEvent.layout.height || known)}
    >
      {under && <Image source={under} accessibilityLabel="" loading="eager" style={styles.under} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, thrown]}>{children(height)}</Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
};

export default SwipeAway;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  under: { position: 'absolute', inset: 2, borderRadius: radii.card },
});
