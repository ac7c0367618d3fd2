import type { ReactElement } from 'react';

import { FactRow } from '../../components/common/fact-row';
import { MessageSheet } from '../../components/common/message-sheet';

interface DisclosureSheetProps {
  onAgree: () => void;
  onClose: () => void;
}

export function DisclosureSheet({ onAgree, onClose }: DisclosureSheetProps): ReactElement {
  return (
    <MessageSheet
      icon="shield"
      title="Before you turn it on"
      description="Hushblock uses Android's accessibility service for one purpose."
      action={{ label: 'Agree and continue', onPress: onAgree }}
      closeLabel="No thanks"
      onClose={onClose}
    >
      <FactRow icon="eye" tone="success">
        During a lock it detects which app opens, even when Hushblock is closed, and shows the lock
        screen over it.
      </FactRow>
      <FactRow icon="eyeOff">
        It can&apos;t read your screen or what you type, and does nothing while you&apos;re
        unlocked.
      </FactRow>
      <FactRow icon="phone">
        Which apps you open is never saved, and never leaves this phone.
      </FactRow>
    </MessageSheet>
  );
}
