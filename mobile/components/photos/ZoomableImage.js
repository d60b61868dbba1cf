// An image that fills its parent, and zooms with a pinch or a double tap.
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SPACING } from '../../constants/design.js';
import { photoText } from '../../locales/checklists.js';
import { Notice } from '../ui/Notice.js';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Limits `offset` so that the image, `length` long and scaled by `scale`, still covers its frame. */
function clampOffset(offset, length, scale) {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

function useZoomGesture({ width, height }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}

/** `previewSource` is a smaller copy, which shows until `source` has loaded. */
export function ZoomableImage({ source, previewSource, label }) {
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const [failedSource, setFailedSource] = useState(null);
  const { gesture, zoomStyle } = useZoomGesture(layout);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {previewSource && <Image source={previewSource} contentFit="contain" style={StyleSheet.absoluteFill} />}
          <Image
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            onError={() => setFailedSource(source)}
            style={styles.image}
          />
        </Animated.View>
        {failedSource === source && <Notice tone="warning" message={photoText.loadFailed} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The image is decoded at its layout size. Twice the frame's keeps it sharp when zoomed, and bounds its memory.
  image: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
  frame: { flex: 1, overflow: 'hidden', padding: SPACING.gutter },
});
