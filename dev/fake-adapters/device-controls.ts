import type { ProtectionState } from '../../mobile/src/adapters/lock-module';
import { type FakeLockModule, PACKAGE_NAMES } from '../fake-lock-module';
import type { FakeDeviceState, FakeDeviceStore, FakeSticker } from './device-state';
import type { FakeClock } from './fake-clock';
import type { FakeNfc } from './fake-nfc';
import { answerPermissionPrompt } from './fake-permission';

/** What a person, or the passing of time, can do to the phone. */
export interface DeviceControls {
  /** Returns false if the app was not reading. `null` is a tag with no text record. */
  tapTag: (text: string | null) => boolean;
  /** The code stays in front of the camera until `null` is shown. */
  showQrCode: (text: string | null) => void;
  /** The sticker stays in the field until the app closes its next connection. */
  holdSticker: (sticker: FakeSticker) => void;
  answerPermissionPrompt: (isGranted: boolean) => void;
  setDeviceState: (changes: Partial<FakeDeviceState>) => void;
  setProtection: (changes: Partial<ProtectionState>) => void;
  /** Opening any app but `hushblock` sends Hushblock to the background. */
  openApp: (appName: keyof typeof PACKAGE_NAMES) => void;
  advanceTime: (durationMs: number) => void;
  setWallClock: (timeMs: number) => void;
  /** Leaves the launcher in front. The caller kills the app's process. */
  rebootDevice: () => void;
}

export function createDeviceControls(
  device: FakeDeviceStore,
  clock: FakeClock,
  nfc: FakeNfc,
  lockModule: FakeLockModule,
): DeviceControls {
  return {
    tapTag: nfc.tapTag,
    showQrCode: (qrCodeText) => device.setState({ qrCodeText }),
    holdSticker: (sticker) => device.setState({ sticker, isStickerHeld: true }),
    answerPermissionPrompt: (isGranted) => answerPermissionPrompt(device, isGranted),
    setDeviceState: (changes) => device.setState(changes),
    setProtection: (changes) => lockModule.setProtection(changes),
    openApp(appName) {
      lockModule.openPackage(PACKAGE_NAMES[appName]);
    },
    advanceTime(durationMs) {
      clock.advanceTime(durationMs);
      lockModule.evaluateLock();
    },
    setWallClock(timeMs) {
      clock.setWallClock(timeMs);
      lockModule.evaluateLock();
    },
    rebootDevice() {
      clock.recordBoot();
      lockModule.restoreAfterReboot();
    },
  };
}
