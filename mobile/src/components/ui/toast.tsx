import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { IconChip } from './icon-chip';
import { Text } from './text';

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where TalkBack would still reach it.
  error: ({ isVisible, text1 }) => isVisible && <ErrorToast message={text1} />,
};

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message });
}

export function hideToast(): void {
  Toast.hide();
}

/** Toasts appear in the host that was mounted last. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

function ErrorToast({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  };
  return (
    <View accessible role="alert" aria-live="assertive" style={[styles.toast, colorStyle]}>
      <IconChip icon="error" tone="error" />
      <Text weight="bold" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
