import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

export function TabHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    justifyContent: 'space-between',
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.xl,
  },
});
