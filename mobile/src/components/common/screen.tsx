import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/theme';

interface ScreenProps {
  /** The tab bar applies the bottom inset itself. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** Keeps content clear of the system bars and the keyboard, which an edge-to-edge window does not. */
export function Screen({ hasTabBar = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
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
