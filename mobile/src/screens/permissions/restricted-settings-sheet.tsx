import type { ReactElement } from 'react';

import { FactRow } from '../../components/common/fact-row';
import { MessageSheet } from '../../components/common/message-sheet';
import { useServices } from '../../hooks/use-app-dependencies';

export function RestrictedSettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { openSettings } = useServices().permissions;
  return (
    <MessageSheet
      icon="settings"
      title="Is the switch greyed out?"
      description="Android restricts it for apps that didn't come from an app store."
      action={{ label: 'Open App info', onPress: () => openSettings('appInfo') }}
      closeLabel="Close"
      onClose={onClose}
    >
      <FactRow icon="phone">Open App info and tap the three dots at the top.</FactRow>
      <FactRow icon="unlock">Choose “Allow restricted settings”.</FactRow>
      <FactRow icon="shield">Come back and turn on the accessibility service.</FactRow>
    </MessageSheet>
  );
}
