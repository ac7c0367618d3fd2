import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/text';
import type { ColorName } from '../../config/theme';
import { useRemainingSeconds } from '../../hooks/use-remaining-seconds';
import { formatCountdown } from '../../utils/format-countdown';
import { CountdownRing, TICK_COUNT } from './countdown-ring';

/** Font sizes as fractions of the ring's diameter. */
const FIGURE_SIZE_RATIOS = { minutes: 0.25, hours: 0.185 };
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

interface FixedWidthDigitsProps {
  text: string;
  fontSize: number;
  color: ColorName;
}

/** Quicksand's digits differ in width, so each one is centred in a cell of its own. */
function FixedWidthDigits({ text, fontSize, color }: FixedWidthDigitsProps): ReactElement[] {
  return Array.from(text, (character, index) => (
    <Text
      key={index}
      weight="semibold"
      color={color}
      align="center"
      allowFontScaling={false}
      style={{
        fontSize,
        lineHeight: fontSize * 1.15,
        width: fontSize * (character === ':' ? 0.26 : 0.62),
      }}
    >
      {character}
    </Text>
  ));
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', justifyContent: 'center' },
  digits: { flexDirection: 'row', alignItems: 'baseline' },
});
