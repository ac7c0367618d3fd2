import type { ReactElement } from 'react';

import { useServices } from '../../hooks/use-app-dependencies';
import type { RootScreenProps } from '../../navigation/routes';
import { Scanner } from './scanner';

export function BlockScannerScreen({ navigation }: RootScreenProps<'BlockScanner'>): ReactElement {
  const { submitQrScan } = useServices().reader;

  function handleScan(text: string): void {
    void submitQrScan(text);
    navigation.goBack();
  }

  return (
    <Scanner
      title="Scan the block"
      instruction="Point the camera at the QR on the block."
      onScan={handleScan}
    />
  );
}

export function InviteScannerScreen({
  navigation,
}: RootScreenProps<'InviteScanner'>): ReactElement {
  return (
    <Scanner
      title="Scan the invite"
      instruction="Point the camera at the invite QR."
      onScan={(scannedText) => navigation.popTo('Join', { scannedText })}
    />
  );
}
