import type { ReactElement } from 'react';
import { Ellipse, G, Path, Svg } from 'react-native-svg';

import { useTheme } from '../../hooks/use-theme';

// The same paths as assets/images/logo.svg.
const OUTLINE_PATH =
  'M43.1 4Q50 0 56.9 4L86.4 21Q93.3 25 93.3 33V67Q93.3 75 86.4 79L56.9 96Q50 100 43.1 96L13.6 79Q6.7 75 6.7 67V33Q6.7 25 13.6 21Z';
const RIGHT_FACE_PATH = 'M50 50V26H91.6Q93.3 29 93.3 33V67Q93.3 75 86.4 79L56.9 96Q53.5 98 50 98Z';
const TOP_FACE_PATH = 'M43.1 4Q50 0 56.9 4L86.4 21Q89.8 23 91.6 26L50 50L8.4 26Q10.2 23 13.6 21Z';

/** The block in a 100×100 coordinate space, for use inside an `Svg`. */
export function CubeShape(): ReactElement {
  const { cubeColors } = useTheme();
  return (
    <G>
      <Path d={OUTLINE_PATH} fill={cubeColors.left} />
      <Path d={RIGHT_FACE_PATH} fill={cubeColors.right} />
      <Path d={TOP_FACE_PATH} fill={cubeColors.top} />
      <G fill="none" stroke={cubeColors.rings} strokeWidth={2.4}>
        <Ellipse cx={50} cy={26} rx={21} ry={12} strokeOpacity={0.45} />
        <Ellipse cx={50} cy={26} rx={12.5} ry={7.1} strokeOpacity={0.85} />
      </G>
      <Ellipse cx={50} cy={26} rx={4.8} ry={2.8} fill={cubeColors.rings} />
    </G>
  );
}

export function Cube({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <CubeShape />
    </Svg>
  );
}
