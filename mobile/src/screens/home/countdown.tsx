import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/text';
import { useRemainingSeconds } from '../../hooks/use-remaining-seconds';
import { formatCountdown } from '../../utils/format-countdown';
import { CountdownRing, TICK_COUNT } from './countdown-ring';
import { FixedWidthDigits } from './fixed-width-digits';

/** Font sizes as fractions of the ring's diameter. */
const FIGURE_SIZE_RATIOS = { minutes: 0.27, hours: 0.2 };
const SECONDS_SIZE_RATIO = 0.088;

/** The only component that renders each second. Its text scales with the ring that contains it. */
export function Countdown({ size, totalMs }: { size: number; totalMs: number }): ReactElement {
  const remainingSeconds = useRemainingSeconds();
  const { figure, seconds, unit, accessibleLabel } = formatCountdown(remainingSeconds);
  const remainingRatio = Math.min(1, (remainingSeconds * millisecondsInSecond) / totalMs);
  return (
    <View
      accessible
      role="timer"
      aria-label={accessibleLabel}
      style={[styles.countdown, { width: size, height: size }]}
    >
      <CountdownRing size={size} activeTickCount={Math.ceil(remainingRatio * TICK_COUNT)} />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        Time left
      </Text>
      <View style={styles.digits}>
        <FixedWidthDigits text={figure} fontSize={size * FIGURE_SIZE_RATIOS[unit]} color="text" />
        <FixedWidthDigits text={seconds} fontSize={size * SECONDS_SIZE_RATIO} color="textMuted" />
      </View>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', justifyContent: 'center' },
  digits: { flexDirection: 'row', alignItems: 'baseline' },
});
