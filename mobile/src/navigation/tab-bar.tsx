import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/ui/icon';
import { Text } from '../components/ui/text';
import { Touchable } from '../components/ui/touchable';
import { lockedTheme, spacing } from '../config/theme';
import { useIsLocked } from '../hooks/use-lock';
import { useTheme } from '../hooks/use-theme';
import { ThemeContext } from '../providers/theme-context';
import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Home', icon: 'home' },
  { name: 'History', icon: 'clock' },
  { name: 'Settings', icon: 'settings' },
];

/** Lies over the screens, and is transparent on Home so that the lock's backdrop shows through. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const baseTheme = useTheme();
  const selectedName = state.routeNames[state.index];
  const isOnHome = selectedName === 'Home';
  const theme = useIsLocked() && isOnHome ? lockedTheme : baseTheme;
  const barStyle = {
    paddingBottom: insets.bottom,
    borderColor: theme.colors.border,
    backgroundColor: isOnHome ? 'transparent' : theme.colors.background,
  };

  return (
    <ThemeContext value={theme}>
      <View
        role="tablist"
        collapsable={false}
        onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
        style={[styles.bar, barStyle]}
      >
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} size={25} color={color} variant={isSelected ? 'Bold' : 'Linear'} />
              <Text variant="small" weight={isSelected ? 'bold' : 'semibold'} color={color}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
