import { format } from 'date-fns/format';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { durationsMs, radii, spacing } from '../../config/theme';
import type { DayTotal } from '../../domain/week-summary';
import { useTheme } from '../../hooks/use-theme';
import { formatDuration } from '../../utils/format-time';

const MIN_HEIGHT = 6;
const MAX_HEIGHT = 112;

interface DayBarProps {
  day: DayTotal;
  heightRatio: number;
  isSelected: boolean;
  isHighlighted: boolean;
  onPress: () => void;
}

export function DayBar({
  day,
  heightRatio,
  isSelected,
  isHighlighted,
  onPress,
}: DayBarProps): ReactElement {
  const { colors } = useTheme();
  const height = useSharedValue(MIN_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    const targetHeight = MIN_HEIGHT + heightRatio * (MAX_HEIGHT - MIN_HEIGHT);
    height.set(
      withTiming(targetHeight, {
        duration: durationsMs.entrance,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [height, heightRatio]);

  const backgroundColor = isHighlighted ? colors.primary : colors.primaryMuted;
  return (
    <Touchable
      aria-label={`${format(day.dayStartMs, 'EEEE')}, ${formatDuration(day.totalMs)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />
      </View>
      <Text
        variant="small"
        weight={isHighlighted ? 'bold' : 'medium'}
        color={isHighlighted ? 'text' : 'textMuted'}
        align="center"
      >
        {format(day.dayStartMs, 'EEEEE')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  track: { height: MAX_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: radii.input },
});
