import { useEffect, useEffectEvent } from 'react';

import type { Camera, QrCameraViewProps } from '../../mobile/src/adapters/camera';
import type { FakeDeviceStore } from './device-state';
import { createFakePermission } from './fake-permission';

export function createFakeCamera(device: FakeDeviceStore): Camera {
  /** Draws nothing. Each change of the device state counts as a frame, so a code is read repeatedly. */
  function QrCameraView({ onScan, onUnavailable }: QrCameraViewProps): null {
    const processFrame = useEffectEvent(() => {
      const { isCameraAvailable, qrCodeText } = device.getState();
      if (!isCameraAvailable) onUnavailable();
      else if (qrCodeText !== null) onScan(qrCodeText);
    });

    useEffect(() => {
      processFrame();
      return device.subscribe(() => processFrame());
    }, []);

    return null;
  }

  return { permission: createFakePermission(device, 'cameraPermission'), QrCameraView };
}
