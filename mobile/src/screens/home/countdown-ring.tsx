import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { useTheme } from '../../hooks/use-theme';

export const TICK_COUNT = 60;

interface CountdownRingProps {
  size: number;
  activeTickCount: number;
}

export const CountdownRing = memo(function CountdownRing({
  size,
  activeTickCount,
}: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
      {Array.from({ length: TICK_COUNT }, (_, index) => {
        const isLastActive = index === activeTickCount - 1;
        const tickColor = index < activeTickCount ? colors.primary : colors.primaryMuted;
        return (
          <Line
            key={index}
            y1={-49}
            y2={isLastActive ? -41 : -44.5}
            transform={`rotate(${(index * 360) / TICK_COUNT})`}
            stroke={isLastActive ? colors.text : tickColor}
            strokeWidth={isLastActive ? 1.7 : 1.15}
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
});
