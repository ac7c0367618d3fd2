import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ScrollViewProps } from 'react-native';

import { spacing, toneColors, type Tone } from '../../config/theme';
import { Halo } from '../illustrations/halo';
import { Icon, type IconName } from '../ui/icon';
import { Column } from '../ui/stack';
import { Message } from './message';
import { ScreenBody } from './screen';

const MAX_HALO_SIZE = 210;
const HALO_HEIGHT_RATIO = 0.22;

export interface StatusViewProps {
  icon: IconName;
  title: string;
  description: string;
  tone?: Tone;
  isPulsing?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The next actions. */
  children?: ReactNode;
}

/** Fills a screen with an empty, waiting, failed or finished state. */
export function StatusView({
  icon,
  title,
  description,
  tone = 'primary',
  isPulsing,
  refreshControl,
  children,
}: StatusViewProps): ReactElement {
  const { height } = useWindowDimensions();
  const color = toneColors[tone].foreground;
  return (
    <ScreenBody refreshControl={refreshControl}>
      <Column gap="xl" style={styles.content}>
        <Halo
          size={Math.min(MAX_HALO_SIZE, height * HALO_HEIGHT_RATIO)}
          isPulsing={isPulsing}
          color={tone === 'primary' ? 'halo' : color}
        >
          <Icon name={icon} color={color} size={56} variant="Bulk" />
        </Halo>
        {/* Without collapsable={false}, view flattening removes the live region. */}
        <Column aria-live="polite" collapsable={false} style={styles.message}>
          <Message title={title} description={description} />
        </Column>
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      </Column>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  message: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
});
