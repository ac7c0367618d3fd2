import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../config/theme';
import type { IconName } from '../ui/icon';
import { IconChip } from '../ui/icon-chip';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

interface FactRowProps {
  icon: IconName;
  tone?: Tone;
  children: ReactNode;
}

export function FactRow({ icon, tone, children }: FactRowProps): ReactElement {
  return (
    <Row>
      <IconChip icon={icon} tone={tone} />
      <Text variant="caption" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
