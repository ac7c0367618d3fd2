import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { durationsMs } from '../../config/theme';

interface EntranceProps extends ViewProps {
  /** Position in a staggered sequence. */
  index?: number;
}

/** Fades and slides its children up on mount. Reanimated skips it under reduced motion. */
export function Entrance({ index = 0, ...viewProps }: EntranceProps): ReactElement {
  const animation = FadeInDown.duration(durationsMs.entrance).delay(index * durationsMs.stagger);
  return <Animated.View entering={animation} {...viewProps} />;
}
