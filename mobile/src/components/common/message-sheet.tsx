import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../../config/theme';
import { Button, type ButtonProps } from '../ui/button';
import type { IconName } from '../ui/icon';
import { IconChip } from '../ui/icon-chip';
import { Sheet } from '../ui/sheet';
import { Column } from '../ui/stack';
import { Message, type MessageProps } from './message';

interface MessageSheetProps extends MessageProps {
  icon: IconName;
  tone?: Tone;
  /** The main button. Without it, the close button is the main one. */
  action?: ButtonProps;
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function MessageSheet({
  icon,
  tone,
  action,
  closeLabel = action ? 'Cancel' : 'Done',
  onClose,
  children,
  ...messageProps
}: MessageSheetProps): ReactElement {
  return (
    <Sheet onClose={onClose}>
      <IconChip icon={icon} tone={tone} isLarge />
      <Message {...messageProps} />
      {children}
      <Column gap="sm">
        {action && <Button {...action} />}
        <Button label={closeLabel} variant={action ? 'text' : 'filled'} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
