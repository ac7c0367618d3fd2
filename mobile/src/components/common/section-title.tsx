import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { Text } from '../ui/text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" weight="bold" color="textMuted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm },
});
