import type { ReactNode } from 'react';

import { StatusView } from '../../components/common/status-view';
import { Button } from '../../components/ui/button';
import { useServices } from '../../hooks/use-app-dependencies';
import { useDeviceState } from '../../hooks/use-device';

/** Renders `children` only while NFC is enabled. */
export function NfcGuard({ children }: { children: ReactNode }): ReactNode {
  const { openSettings } = useServices().permissions;
  const { nfcState } = useDeviceState();

  if (nfcState === 'enabled') return children;
  if (nfcState === 'unsupported') {
    return (
      <StatusView
        icon="nfc"
        title="This phone has no NFC"
        description="Write stickers with another phone, or print each block's QR from the web panel."
      />
    );
  }
  return (
    <StatusView icon="nfc" title="NFC is off" description="Turn it on to write a sticker.">
      <Button label="Turn on NFC" onPress={() => openSettings('nfc')} />
    </StatusView>
  );
}
