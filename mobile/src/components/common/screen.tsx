import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/theme';

/** Keeps content clear of the system bars, the tab bar and the keyboard in an edge-to-edge window. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: tabBarHeight ?? insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, insetStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling part of a screen. Its content is at least as tall as the available space. */
export function ScreenBody(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.section, styles.body]}
      {...props}
    />
  );
}

/** A part of a screen that does not scroll. */
export function ScreenSection({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  body: { flexGrow: 1 },
});
