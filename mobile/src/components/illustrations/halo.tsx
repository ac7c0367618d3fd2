import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';

import { durationsMs, type ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { PulseRing } from './pulse-ring';

const PULSE_DELAYS_MS = [0, 1, 2].map((index) => (index * durationsMs.pulse) / 3);

interface HaloProps {
  size: number;
  color?: ColorName;
  isPulsing?: boolean;
  children: ReactNode;
}

/** Three concentric discs behind an illustration. */
export function Halo({
  size,
  color = 'halo',
  isPulsing = false,
  children,
}: HaloProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={[styles.halo, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <G fill={colors[color]} stroke={colors[color]} strokeWidth={0.3}>
          <Circle cx={50} cy={50} r={49.5} fillOpacity={0.035} strokeOpacity={0.1} />
          <Circle cx={50} cy={50} r={39.5} fillOpacity={0.055} strokeOpacity={0.2} />
          <Circle cx={50} cy={50} r={29} fillOpacity={0.13} strokeOpacity={0} />
        </G>
      </Svg>
      {isPulsing &&
        !isMotionReduced &&
        PULSE_DELAYS_MS.map((delayMs) => <PulseRing key={delayMs} delayMs={delayMs} />)}
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center' },
});
