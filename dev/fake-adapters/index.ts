export { createFakeAdapters, type FakePhone, type FakePhoneState } from './create-fake-adapters';
export { type FakeDeviceState, type FakeSticker, waitForState } from './device-state';
export { STICKERS } from './fake-nfc';
export type { FakeProcess } from './fake-process';
