import type { FakeProcess } from '../../../../dev/fake-adapters';
import type { TestApp } from '../../../../dev/test-app/create-test-app';
import { getMemberId } from '../../domain/account';
import { getAppStage } from '../../domain/app-stage';
import { mergeEntries } from '../../domain/history';
import { filterByMember } from '../../domain/lock-session';
import type { ReadResult } from '../../domain/read-decision';
import { createServices, type Services } from '../create-services';
import { NFC_REPEAT_WINDOW_MS } from '../reader-service';
import { flushPromises } from './fake-timers';

/** Drives the real services on a fake phone, as the screens do. */
export class AppDriver {
  readonly readResults: ReadResult[] = [];
  process: FakeProcess;
  services: Services;

  constructor(private readonly testApp: TestApp) {
    this.process = testApp.startProcess();
    this.services = createServices(this.process.adapters, testApp.config);
  }

  get lockState() {
    return this.services.stores.lock.getState();
  }

  get isLocked() {
    return this.lockState.activeLockSession !== null;
  }

  get stage() {
    return getAppStage(this.services.stores.account.getState(), this.isLocked);
  }

  /** What History lists. */
  get historyEntries() {
    const { account, history } = this.services.stores;
    const queue = filterByMember(this.lockState.queue, getMemberId(account.getState()));
    return mergeEntries(history.getState().entries, queue);
  }

  /** Launches the app and opens Home. */
  async launchApp() {
    this.testApp.controls.openApp('hushblock');
    const { app, reader } = this.services;
    reader.addResultListener((result) => this.readResults.push(result));
    // Not awaited, because a process that is killed during launch never settles.
    void app.startApp().then(reader.startReader);
    await flushPromises();
  }

  killApp() {
    this.process.killProcess();
    this.services.app.stopApp();
  }

  async restartApp() {
    this.killApp();
    this.process = this.testApp.startProcess();
    this.services = createServices(this.process.adapters, this.testApp.config);
    await this.launchApp();
  }

  async returnToApp() {
    this.testApp.controls.openApp('launcher');
    this.testApp.controls.openApp('hushblock');
    await flushPromises();
  }

  /** Afterwards lets the repeat window pass, so that the next tap counts. */
  async tapTag(text: string | null) {
    this.testApp.controls.tapTag(text);
    await flushPromises();
    await this.advanceTime(NFC_REPEAT_WINDOW_MS);
  }

  /** Locks and unlocks. */
  async completeLock(payload: string) {
    await this.tapTag(payload);
    await this.tapTag(payload);
  }

  /** Moves the device's clocks without firing JavaScript timers, as a sleeping phone does. */
  async advanceTime(durationMs: number) {
    this.testApp.controls.advanceTime(durationMs);
    await flushPromises();
  }

  async setOnline(isOnline: boolean) {
    this.testApp.controls.setDeviceState({ isOnline });
    await flushPromises();
  }

  async signIn() {
    const result = await this.services.auth.signIn();
    await flushPromises();
    return result;
  }

  listRequests(route: string) {
    return this.testApp.network.requests.filter((request) => request.route === route);
  }
}
