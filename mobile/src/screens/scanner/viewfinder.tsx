import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '../../hooks/use-theme';

// The outer square extends past the viewBox, so the scrim fills a screen of any aspect ratio.
const SCRIM_PATH =
  'M-999 -999H999V999H-999ZM-100 -130H100A30 30 0 0 1 130 -100V100A30 30 0 0 1 100 130H-100A30 30 0 0 1 -130 100V-100A30 30 0 0 1 -100 -130Z';
const CORNER_PATH = 'M-130 -74V-100A30 30 0 0 1 -100 -130H-74';
const CORNER_ANGLES = [0, 90, 180, 270];

/** Dims the camera image around a central square. */
export function Viewfinder(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-195 -195 390 390" style={StyleSheet.absoluteFill}>
      <Path d={SCRIM_PATH} fill={colors.background} fillOpacity={0.7} fillRule="evenodd" />
      {CORNER_ANGLES.map((angle) => (
        <Path
          key={angle}
          d={CORNER_PATH}
          transform={`rotate(${angle})`}
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
