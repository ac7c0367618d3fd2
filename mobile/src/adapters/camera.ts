import type { ComponentType } from 'react';

import type { RuntimePermission } from './permission';

export interface QrCameraViewProps {
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code. */
  onScan: (text: string) => void;
  onUnavailable: () => void;
}

export interface Camera {
  permission: RuntimePermission;
  /** Fills its parent. */
  QrCameraView: ComponentType<QrCameraViewProps>;
}
