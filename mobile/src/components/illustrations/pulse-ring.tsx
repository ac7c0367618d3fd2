import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, radii } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';

/** A ring that repeatedly grows to its parent's size and fades, until it is unmounted. */
export function PulseRing({ delayMs }: { delayMs: number }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    const pulse = withTiming(1, { duration: durationsMs.pulse, easing: Easing.out(Easing.quad) });
    progress.set(withDelay(delayMs, withRepeat(pulse, -1)));
  }, [delayMs, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 1], [0, 0.5, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.56, 1]) }],
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.ring, { borderColor: colors.halo }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: radii.pill },
});
