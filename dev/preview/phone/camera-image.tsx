import { type ReactElement, useEffect } from 'react';

import type { Camera, QrCameraViewProps } from '../../../mobile/src/adapters/camera';
import type { FakePhone } from '../../fake-adapters';
import type { PreviewPhone } from './preview-phone';

const CAMERA_IMAGE = 'radial-gradient(circle at 50% 45%, #54423E, #130C0C 80%)';

/** Gives the fake camera an image, and removes the QR code from its view when it closes. */
export function addCameraImage(
  { adapters, controls }: FakePhone,
  cameraStore: PreviewPhone['cameraStore'],
): Camera {
  const { camera } = adapters;

  function QrCameraView(props: QrCameraViewProps): ReactElement {
    useEffect(() => {
      cameraStore.setState({ isOpen: true });
      return () => {
        cameraStore.setState({ isOpen: false });
        controls.showQrCode(null);
      };
    }, []);

    const filter = props.isTorchOn ? 'brightness(1.7)' : undefined;
    return (
      <div style={{ position: 'absolute', inset: 0, background: CAMERA_IMAGE, filter }}>
        <camera.QrCameraView {...props} />
      </div>
    );
  }

  return { ...camera, QrCameraView };
}
