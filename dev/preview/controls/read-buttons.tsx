import type { ReactElement } from 'react';

import { revealPhone } from '../page/page-store';
import { useDeviceState, usePhone } from '../page/phone-context';
import { PillButton } from './ui';

const UNREAD_TAG_HINTS = {
  enabled: 'Nothing read the tag. Hushblock reads tags on its Home screen, in NFC mode.',
  disabled: 'Nothing read the tag, because NFC is off.',
  unsupported: 'Nothing read the tag, because this phone has no NFC chip.',
};

export function TapButton({ text, label = 'Tap' }: { text: string; label?: string }): ReactElement {
  const { controls } = usePhone();
  const { nfcState } = useDeviceState();

  function tapTag(): void {
    const wasRead = controls.tapTag(text);
    revealPhone(wasRead ? null : UNREAD_TAG_HINTS[nfcState]);
  }

  return (
    <PillButton isFilled onClick={tapTag}>
      {label}
    </PillButton>
  );
}

export function ShowQrButton({ text }: { text: string }): ReactElement {
  const { cameraStore, controls } = usePhone();

  function showQrCode(): void {
    const { isOpen } = cameraStore.getState();
    controls.showQrCode(text);
    revealPhone(isOpen ? null : 'The QR is in front of the camera. Now open the app’s scanner.');
  }

  return <PillButton onClick={showQrCode}>Show QR</PillButton>;
}
