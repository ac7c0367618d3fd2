import Scan from 'iconsax-react-native/dist/esm/Scan';
import Wifi from 'iconsax-react-native/dist/esm/Wifi';
import { type ReactElement, useRef } from 'react';

import { NFC_REPEAT_WINDOW_MS } from '../../../mobile/src/services/reader-service';
import { revealPhone } from '../page/page-store';
import { useDeviceState, usePhone } from '../page/phone-context';
import { PillButton } from './ui';

const UNREAD_TAG_HINTS = {
  enabled: 'Nothing read the tag. Hushblock reads tags on its Home screen, in NFC mode.',
  disabled: 'Nothing read the tag, because NFC is off.',
  unsupported: 'Nothing read the tag, because this phone has no NFC chip.',
};
const REPEATED_TAP_HINT = `Taps within ${NFC_REPEAT_WINDOW_MS / 1000} seconds count as one.`;

interface TapButtonProps {
  text: string;
  label?: string;
  isFilled?: boolean;
}

export function TapButton({ text, label = 'Tap', isFilled }: TapButtonProps): ReactElement {
  const { adapters, controls } = usePhone();
  const { nfcState } = useDeviceState();
  const lastReadMs = useRef(-Infinity);

  function tapTag(): void {
    if (!controls.tapTag(text)) {
      revealPhone(UNREAD_TAG_HINTS[nfcState]);
      return;
    }
    const nowMs = adapters.clock.getMonotonicMs();
    const isRepeat = nowMs - lastReadMs.current < NFC_REPEAT_WINDOW_MS;
    if (!isRepeat) lastReadMs.current = nowMs;
    revealPhone(isRepeat ? REPEATED_TAP_HINT : null);
  }

  return (
    <PillButton isFilled={isFilled} onClick={tapTag}>
      <Wifi size={15} color="currentColor" />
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

  return (
    <PillButton onClick={showQrCode}>
      <Scan size={15} color="currentColor" />
      Show QR
    </PillButton>
  );
}
