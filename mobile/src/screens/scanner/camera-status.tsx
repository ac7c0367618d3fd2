import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FailureBanner } from '../../components/common/failure-banner';
import { StatusView } from '../../components/common/status-view';
import { Button } from '../../components/ui/button';
import { canUnlockByNfc } from '../../domain/read-method';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useDeviceState } from '../../hooks/use-device';
import { useActiveLockSession } from '../../hooks/use-lock';
import type { ScannerState } from '../../hooks/use-scanner';

/** Explains why the camera is not running. */
export function CameraStatus({ scanner }: { scanner: ScannerState }): ReactElement {
  const { setCameraUnavailable } = useServices().permissions;

  if (scanner.status === 'denied') {
    return (
      <StatusView
        icon="cameraOff"
        title="Camera access is off"
        description="Hushblock needs the camera to read a QR. No photo is taken or saved."
      >
        <RecoveryButton />
        {scanner.canRequestAccess && (
          <Button label="Ask me again" variant="text" onPress={scanner.requestAccess} />
        )}
      </StatusView>
    );
  }
  if (scanner.status === 'unavailable') {
    return (
      <StatusView
        icon="cameraOff"
        title="Camera unavailable"
        description="Another app may be using it, or it may be switched off on this phone."
      >
        <RecoveryButton />
        <Button label="Try again" variant="text" onPress={() => setCameraUnavailable(false)} />
      </StatusView>
    );
  }
  return (
    <StatusView
      icon="camera"
      title="Allow the camera"
      description="It's used only to read the QR. No photo is taken or saved."
    />
  );
}

/** The lock module keeps Settings closed while NFC can end the lock, so NFC is offered then. */
function RecoveryButton(): ReactElement {
  const navigation = useNavigation();
  const { permissions, reader } = useServices();
  const { nfcState } = useDeviceState();
  const lockSession = useActiveLockSession();
  const switchToNfc = useAsyncAction(async () => {
    await reader.setPreferredReadMethod('nfc');
    navigation.goBack();
  });

  if (!canUnlockByNfc(nfcState, lockSession)) {
    return <Button label="Open settings" onPress={() => permissions.openSettings('appInfo')} />;
  }
  return (
    <>
      <FailureBanner reason={switchToNfc.failureReason} />
      <Button label="Tap with NFC instead" onPress={switchToNfc.runAction} />
    </>
  );
}
