import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../config/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 'md', style, ...viewProps }: StackProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

export function Row({ style, ...stackProps }: StackProps): ReactElement {
  return <Column style={[styles.row, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
