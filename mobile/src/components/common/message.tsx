import type { ReactElement, ReactNode } from 'react';

import { Column } from '../ui/stack';
import { Text } from '../ui/text';

export interface MessageProps {
  title: string;
  description?: ReactNode;
  titleVariant?: 'title' | 'display';
}

/** A centred heading over a muted description. */
export function Message({
  title,
  description,
  titleVariant = 'title',
}: MessageProps): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textMuted" align="center">
          {description}
        </Text>
      )}
    </Column>
  );
}
