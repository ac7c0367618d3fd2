import {
  expect,
  type FrameLocator,
  type JSHandle,
  type Locator,
  type Page,
} from '@playwright/test';
import { type Duration, milliseconds } from 'date-fns';

import { type FakeDeviceState, type FakeSticker, STICKERS } from '../../dev/fake-adapters';
import type { PACKAGE_NAMES } from '../../dev/fake-lock-module';
import type { PreviewPhone } from '../../dev/preview/phone/preview-phone';
import type { ProtectionState } from '../../mobile/src/adapters/lock-module';
import type { Backend } from './backend';
import { saveScreenshots } from './screenshots';
import { signInWithPassword } from './sign-in-page';

const PHONE_SIZE = { width: 412, height: 915 };
const SMALL_PHONE_SIZE = { width: 360, height: 640 };
const HIDE_DRAWER = '#controls, [aria-controls="controls"] { display: none !important }';

/** Operates the preview's phone through the functions that the preview's own controls call. */
export class PhoneDriver {
  /** Hushblock's window. */
  readonly app: FrameLocator;
  /** The rest of the screen: other apps, the launcher and the overlay. */
  readonly systemUi: Locator;
  readonly overlay: Locator;

  constructor(readonly page: Page) {
    this.app = page.frameLocator('iframe');
    this.systemUi = page.getByRole('main', { name: 'Phone' });
    this.overlay = this.systemUi.getByRole('region', { name: 'Lock overlay' });
  }

  async openPreview({ previewUrl, serverUrl, devToolsUrl }: Backend) {
    // A development bundle connects to Metro, which does not run here.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    const query = new URLSearchParams({ serverUrl, devToolsUrl, panelUrl: `${serverUrl}/panel/` });
    await this.page.goto(`${previewUrl}/?${query}`);
    await this.getButton('Sign in').waitFor();
  }

  getButton(name: string | RegExp): Locator {
    return this.app.getByRole('button', { name, exact: true });
  }

  async openTab(name: 'Home' | 'History' | 'Settings') {
    await this.app.getByRole('tab', { name }).click();
  }

  async openSignInPopup(): Promise<Page> {
    const popup = this.page.waitForEvent('popup');
    await this.getButton('Sign in').click();
    return popup;
  }

  async signIn({ email }: { email: string }) {
    await signInWithPassword(await this.openSignInPopup(), email);
  }

  /** Takes an existing member from Welcome to Home, with the blocks that exist by now. */
  async setUpMember(member: { email: string }) {
    await this.setDeviceState({ cameraPermission: 'granted', notificationPermission: 'granted' });
    await this.setProtection({ accessibility: true, overlay: true });
    const [checksRequest] = await Promise.all([
      this.page.waitForRequest('**/blocks/checks', { timeout: 0 }),
      this.signIn(member),
    ]);
    await checksRequest.response();
    await this.getButton('Continue').click();
    await expect(this.app.getByRole('heading', { name: /^(Tap|Scan) your block/ })).toBeVisible();
  }

  /** The app rejects a block until it has stored that block's check value. */
  async waitForBlockCheck({ label }: { label: string }) {
    await expect.poll(() => this.dumpStorage()).toContain(label);
  }

  async expectLocked() {
    await expect(this.app.getByText('Locked', { exact: true })).toBeVisible();
  }

  async expectUnlocked() {
    await expect(this.app.getByText('Unlocked', { exact: true })).toBeVisible();
  }

  async lockWithBlock({ payload }: { payload: string }) {
    await this.tapTag(payload);
    await this.expectLocked();
  }

  async unlockWithBlock({ payload }: { payload: string }) {
    // The app drops a payload that repeats within 3 s.
    await this.advanceTime({ seconds: 4 });
    await this.tapTag(payload);
    await this.dismissLockEndedSheet();
  }

  /** Opens History and returns the entries of the block with this label. */
  async findHistoryEntries({ label }: { label: string }): Promise<Locator> {
    await this.openTab('History');
    return this.app.getByRole('button', { name: label });
  }

  /** Waits for the "Lock ended" sheet and closes it. */
  async dismissLockEndedSheet() {
    await this.getButton('Done').click();
    await expect(this.app.getByRole('dialog')).toBeHidden();
    await this.expectUnlocked();
  }

  /** Holds the tag to the phone until the app reads it. `null` is a tag with no text record. */
  async tapTag(text: string | null) {
    await this.page.waitForFunction((value) => window.previewPhone?.controls.tapTag(value), text);
  }

  showQrCode(text: string | null) {
    return this.runOnPhone(({ controls }, value) => controls.showQrCode(value), text);
  }

  holdSticker(sticker: keyof typeof STICKERS | FakeSticker) {
    const fakeSticker = typeof sticker === 'string' ? STICKERS[sticker] : sticker;
    return this.runOnPhone(({ controls }, value) => controls.holdSticker(value), fakeSticker);
  }

  getDeviceState() {
    return this.runOnPhone(({ stores }) => stores.device.getState(), null);
  }

  /** Returns everything that the app and the lock module have stored, as JSON. */
  dumpStorage() {
    return this.runOnPhone((phone) => JSON.stringify(phone.exportState()), null);
  }

  setDeviceState(changes: Partial<FakeDeviceState>) {
    return this.runOnPhone(({ controls }, value) => controls.setDeviceState(value), changes);
  }

  setProtection(changes: Partial<ProtectionState>) {
    return this.runOnPhone(({ controls }, value) => controls.setProtection(value), changes);
  }

  async answerPermissionPrompt(isGranted: boolean) {
    const name = isGranted ? 'Allow' : 'Don’t allow';
    await this.systemUi.getByRole('button', { name, exact: true }).click();
  }

  openApp(appName: keyof typeof PACKAGE_NAMES) {
    return this.runOnPhone(({ controls }, value) => controls.openApp(value), appName);
  }

  advanceTime(duration: Duration) {
    return this.runOnPhone(
      ({ controls }, value) => controls.advanceTime(value),
      milliseconds(duration),
    );
  }

  setWallClock(time: Date) {
    return this.runOnPhone(({ controls }, value) => controls.setWallClock(value), time.getTime());
  }

  /** Leaves the launcher in front, with Hushblock not running. */
  async reboot() {
    await this.runOnPhone((phone) => phone.rebootPhone(), null);
    await this.waitForPhone();
  }

  async reinstall() {
    await this.runOnPhone((phone) => phone.reinstallApp(), null);
    await this.waitForPhone();
  }

  async saveScreenshots(name: string, { small = false } = {}) {
    if (small) {
      await this.page.setViewportSize(SMALL_PHONE_SIZE);
      await saveScreenshots(this.page, `phone/${name}-small`, { style: HIDE_DRAWER });
    }
    await this.page.setViewportSize(PHONE_SIZE);
    await saveScreenshots(this.page, `phone/${name}`, { style: HIDE_DRAWER });
  }

  private waitForPhone(): Promise<JSHandle> {
    return this.page.waitForFunction(() => window.previewPhone);
  }

  private async runOnPhone<Value, Result>(
    action: (phone: PreviewPhone, value: Value) => Result,
    value: Value,
  ): Promise<Result> {
    const phone = await this.waitForPhone();
    return phone.evaluate<Result, unknown>(action as (phone: PreviewPhone) => Result, value);
  }
}
