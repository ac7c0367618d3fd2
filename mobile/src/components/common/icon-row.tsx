import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../config/theme';
import type { IconName } from '../ui/icon';
import { IconChip } from '../ui/icon-chip';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

export interface IconRowProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  /** Moves below the text when large fonts leave no room beside it. */
  trailing?: ReactNode;
}

export function IconRow({ icon, title, description, tone, trailing }: IconRowProps): ReactElement {
  return (
    <Row>
      <IconChip icon={icon} tone={tone} />
      <Row gap="xs" style={styles.content}>
        <View style={styles.text}>
          <Text weight="bold">{title}</Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexWrap: 'wrap' },
  text: { flexGrow: 1, flexBasis: '62%' },
});
