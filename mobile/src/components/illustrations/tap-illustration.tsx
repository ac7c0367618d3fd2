import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';

import { lockedGradient, lockedTheme } from '../../config/theme';
import { ThemeContext } from '../../providers/theme-context';
import { CubeShape } from './cube';

const RIPPLES = [
  { radius: 98, opacity: 0.4 },
  { radius: 136, opacity: 0.26 },
  { radius: 176, opacity: 0.16 },
  { radius: 220, opacity: 0.09 },
];

/** A phone tapped on a block, for a `lockedGradient` background. Fills its parent. */
export function TapIllustration(): ReactElement {
  const { colors, cubeColors } = lockedTheme;
  const screenColor = lockedGradient[2];
  return (
    <ThemeContext value={lockedTheme}>
      <Svg width="100%" height="100%" viewBox="0 0 350 380" style={StyleSheet.absoluteFill}>
        <G fill={colors.halo} fillOpacity={0.02} stroke={colors.halo}>
          {RIPPLES.map(({ radius, opacity }) => (
            <Ellipse
              key={radius}
              cx={150}
              cy={298}
              rx={radius}
              ry={radius * 0.57}
              strokeOpacity={opacity}
            />
          ))}
        </G>
        <G transform="translate(74 186) scale(1.52)">
          <CubeShape />
        </G>
        <G transform="translate(222 120) rotate(28)">
          <Rect x={-47} y={-88} width={102} height={184} rx={23} fill={cubeColors.right} />
          <Rect
            x={-50}
            y={-90}
            width={98}
            height={180}
            rx={20}
            fill={screenColor}
            stroke={cubeColors.top}
            strokeWidth={4}
          />
          <Circle cx={-1} cy={-77} r={2.6} fill={colors.primaryMuted} />
          <Circle cx={-1} cy={-10} r={33} fill={colors.surface} />
          <Path
            d="M-10 -16v-5a9 9 0 0 1 18 0v5"
            fill="none"
            stroke={colors.primary}
            strokeWidth={3.4}
          />
          <Rect x={-17} y={-17} width={32} height={25} rx={8} fill={colors.primary} />
          <Circle cx={-1} cy={-4.5} r={3.4} fill={screenColor} />
          <Rect x={-25} y={36} width={48} height={6} rx={3} fill={colors.primary} />
          <Rect x={-16} y={49} width={30} height={5} rx={2.5} fill={colors.primaryMuted} />
        </G>
      </Svg>
    </ThemeContext>
  );
}
