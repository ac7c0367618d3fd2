import type { ReactElement } from 'react';

import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import { IconRow, type IconRowProps } from './icon-row';

interface LinkCardProps extends Omit<IconRowProps, 'trailing'> {
  onPress: () => void;
}

export function LinkCard({ onPress, ...rowProps }: LinkCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <IconRow {...rowProps} trailing={<Icon name="forward" color="textMuted" size={18} />} />
      </Card>
    </Touchable>
  );
}
