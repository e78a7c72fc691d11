import metro from '@sevenish/domain/metro/area';
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const { width, height } = metro.map;
const ZOOM = { least: 0.15, start: 0.6, most: 1.8, step: 1.6 };

/** Pans and zooms the map, and glides to `pin`, a pixel of the image, whenever that moves. */
export const useMapCamera = (pin) => {
  const x = useSharedValue(pin.x);
  const y = useSharedValue(pin.y);
  const zoom = useSharedValue(ZOOM.start);

  useEffect(() => {
    x.set(withTiming(pin.x));
    y.set(withTiming(pin.y));
  }, [pin.x, pin.y, x, y]);

  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(clamp(x.get() - changeX / zoom.get(), 0, width));
    y.set(clamp(y.get() - changeY / zoom.get(), 0, height));
  });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    zoom.set(clamp(zoom.get() * scaleChange, ZOOM.least, ZOOM.most)),
  );
  const zoomBy = (factor) =>
    zoom.set(withTiming(clamp(zoom.get() * factor, ZOOM.least, ZOOM.most)));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    zoomIn: () => zoomBy(ZOOM.step),
    zoomOut: () => zoomBy(1 / ZOOM.step),
    sheetStyle: useAnimatedStyle(() => ({
      transform: [{ scale: zoom.get() }, { translateX: -x.get() }, { translateY: -y.get() }],
    })),
    pinStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: (pin.x - x.get()) * zoom.get() },
        { translateY: (pin.y - y.get()) * zoom.get() },
      ],
    })),
  };
};
