import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});

/** Pinch or double-tap to zoom. A drag pans while zoomed, and otherwise swipes to a neighbor. */
export function ZoomableView({
  onSwipe,
  children,
}: {
  onSwipe: (step: -1 | 1) => void;
  children: ReactNode;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleOffsets(finalScale: number): void {
    'worklet';
    const overflow = (finalScale - 1) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflow, width * overflow)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflow, height * overflow)));
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleOffsets(scale.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const finalScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(finalScale));
      settleOffsets(finalScale);
    });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
      settleOffsets(scale.get());
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
