import { useLayoutEffect, useRef } from 'react';

import { useServices } from './use-app-dependencies';
import { useAsyncData } from './use-async-data';
import { useDeviceState } from './use-device';

export type ScannerStatus = 'requesting' | 'scanning' | 'denied' | 'unavailable';

export interface ScannerState {
  status: ScannerStatus;
  /** Whether Android would show its permission prompt again. */
  canRequestAccess: boolean;
  requestAccess: () => void;
  handleScan: (text: string) => void;
}

/** Requests camera access on mount, and passes only the first scanned code to `onScan`. */
export function useScanner(onScan: (text: string) => void): ScannerState {
  const { requestCameraAccess, setCameraUnavailable } = useServices().permissions;
  const { cameraPermission, isCameraUnavailable } = useDeviceState();
  const access = useAsyncData(requestCameraAccess);
  const hasScannedRef = useRef(false);

  // A layout effect clears the previous failure before the camera view can report a new one.
  useLayoutEffect(() => setCameraUnavailable(false), [setCameraUnavailable]);

  function getStatus(): ScannerStatus {
    if (cameraPermission === 'granted') return isCameraUnavailable ? 'unavailable' : 'scanning';
    return access.result || access.failureReason ? 'denied' : 'requesting';
  }

  function handleScan(text: string): void {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    onScan(text);
  }

  return {
    status: getStatus(),
    canRequestAccess: cameraPermission === 'requestable',
    requestAccess: access.runAction,
    handleScan,
  };
}
