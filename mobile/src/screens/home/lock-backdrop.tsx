import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, lockedGradient, lockedTheme } from '../../config/theme';
import { useIsLocked } from '../../hooks/use-lock';

/** The centre of Home's block illustration, as a fraction of the window height. */
const ORIGIN_Y_RATIO = 0.39;
/** The progress at which the circle covers the screen and the gradient starts to fade in. */
const COVERED_PROGRESS = 0.85;

/** Expands the locked colour from the block to the whole screen, and reverses on unlock. */
export function LockBackdrop(): ReactElement {
  const targetProgress = useIsLocked() ? 1 : 0;
  const progress = useSharedValue(targetProgress);
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    progress.set(withTiming(targetProgress, { duration: durationsMs.lockTransition }));
  }, [progress, targetProgress]);

  const circleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, COVERED_PROGRESS], [0, 1], 'clamp') }],
  }));
  const gradientStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [COVERED_PROGRESS, 1], [0, 1], 'clamp'),
  }));

  const radius = Math.hypot(width / 2, height * (1 - ORIGIN_Y_RATIO));
  const circleShape = {
    left: width / 2 - radius,
    top: height * ORIGIN_Y_RATIO - radius,
    width: radius * 2,
    height: radius * 2,
    borderRadius: radius,
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Animated.View style={[styles.circle, circleShape, circleStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, gradientStyle]}>
        <LinearGradient colors={lockedGradient} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', backgroundColor: lockedTheme.colors.background },
});
