import type { Adapters, AppConfig } from '../adapters';
import { createStores, type Stores } from '../store/create-stores';
import { createApi } from './api/create-api';
import { createHttpClient } from './api/http-client';
import { type AppService, createAppService } from './app-service';
import { type AuthService, createAuthService } from './auth-service';
import { createEssentialAppsService, type EssentialAppsService } from './essential-apps-service';
import { createHistoryService, type HistoryService } from './history-service';
import { createLockService, type LockService } from './lock/lock-service';
import { createMembershipService, type MembershipService } from './membership-service';
import { createPermissionsService, type PermissionsService } from './permissions-service';
import { createReaderService, type ReaderService } from './reader-service';
import { refreshBlockChecks } from './sync/block-checks';
import { ensureDeviceRegistered } from './sync/device-registration';
import { downloadHistory, restoreHistory } from './sync/download-history';
import { fetchPendingReleases } from './sync/fetch-pending-releases';
import { refreshProfile } from './sync/refresh-profile';
import { createSyncService, type SyncService } from './sync/sync-service';
import { uploadLockSessions } from './sync/upload-lock-sessions';
import { createTagWritingService, type TagWritingService } from './tag-writing-service';

export interface Services {
  stores: Stores;
  app: AppService;
  auth: AuthService;
  essentialApps: EssentialAppsService;
  history: HistoryService & { refreshHistory: () => Promise<void> };
  lock: LockService;
  membership: MembershipService;
  permissions: PermissionsService;
  reader: ReaderService;
  sync: SyncService;
  tagWriting: TagWritingService;
}

/** Builds one app instance. Nothing runs until `app.startApp` is called. */
export function createServices(adapters: Adapters, config: AppConfig): Services {
  const stores = createStores(adapters);
  const api = createApi(createHttpClient(config.serverUrl, adapters.httpTransport), stores);
  const context = { adapters, config, stores, api };

  const lock = createLockService(context);
  const history = createHistoryService(context);
  const permissions = createPermissionsService(context);
  const auth = createAuthService(context, lock, history);
  const sync = createSyncService(context, {
    registration: () => ensureDeviceRegistered(context),
    uploads: () => uploadLockSessions(context, history),
    releases: () => fetchPendingReleases(context, lock),
    blockChecks: () => refreshBlockChecks(context),
    profile: () => refreshProfile(context),
    history: () => restoreHistory(context, history),
  });

  async function refreshHistory(): Promise<void> {
    await Promise.all([sync.runTasks(['uploads']), downloadHistory(context, history)]);
  }

  return {
    stores,
    app: createAppService(context, { auth, history, lock, permissions, sync }),
    auth,
    essentialApps: createEssentialAppsService(context, lock),
    history: { ...history, refreshHistory },
    lock,
    membership: createMembershipService(context),
    permissions,
    reader: createReaderService(context, lock, sync),
    sync,
    tagWriting: createTagWritingService(context),
  };
}
