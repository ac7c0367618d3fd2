import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../ui/stack';
import { Text } from '../ui/text';

export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible aria-label={`${label}: ${value}`} gap="xs" style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text weight="bold">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
