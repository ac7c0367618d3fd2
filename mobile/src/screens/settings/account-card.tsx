import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { radii, spacing } from '../../config/theme';
import { useAccountState } from '../../hooks/use-account';
import { useTheme } from '../../hooks/use-theme';
import { getInitials } from '../../utils/format-text';

export function AccountCard(): ReactElement | null {
  const { colors } = useTheme();
  const account = useAccountState().profile?.account;
  if (!account) return null;
  return (
    <Row accessible style={[styles.card, { backgroundColor: colors.surfaceTint }]}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
        <Text variant="heading" color="onPrimary" allowFontScaling={false}>
          {getInitials(account.displayName)}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="heading">{account.displayName}</Text>
        <Text variant="caption" color="textMuted">
          {account.email}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  avatar: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
