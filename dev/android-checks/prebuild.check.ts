import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import configPlugins, { type AndroidManifest } from 'expo/config-plugins';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../stack/directories';
import { createTemporaryDirectory, listFiles, runTool } from './project';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.NFC',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
];

interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

interface ExpoProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

const projectDirectory = createTemporaryDirectory();
let appManifest: AndroidManifest;

// Prebuild runs in a copy, so that it neither creates nor overwrites mobile/android.
before(async () => {
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runTool('expo', ['prebuild', '--platform', 'android', '--no-install'], { cwd: projectDirectory });
  appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
});

void test('the lock module is autolinked', () => {
  const modules = listExpoProjects().flatMap((project) => project.modules);

  assert.ok(modules.some(({ classifier }) => classifier === 'app.hushblock.applock.AppLockModule'));
});

void test('backup is off', () => {
  assert.equal(getMainApplicationOrThrow(appManifest).$['android:allowBackup'], 'false');
});

void test("ML Kit's metrics transport is removed", () => {
  const { service = [], receiver = [] } = getMainApplicationOrThrow(appManifest);

  assert.deepEqual([...service, ...receiver].filter(isRemoved).map(getName), [
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ]);
});

void test('the app and its libraries leave only the expected permissions unblocked', async () => {
  const libraryManifests = await Promise.all(listLibraryManifests().map(readAndroidManifestAsync));

  const requestedPermissions = new Set(
    [appManifest, ...libraryManifests].flatMap(getPermissions).map(getName),
  );
  const blockedPermissions = getPermissions(appManifest).filter(isRemoved).map(getName);

  const unblockedPermissions = [...requestedPermissions].filter(
    (permission) => !blockedPermissions.includes(permission),
  );
  assert.deepEqual(unblockedPermissions.sort(), EXPECTED_PERMISSIONS);
});

function getName(element: ManifestElement): string {
  return element.$['android:name'];
}

function isRemoved(element: ManifestElement): boolean {
  return element.$['tools:node'] === 'remove';
}

function getPermissions({ manifest }: AndroidManifest): ManifestElement[] {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

function runAutolinking(command: string): unknown {
  return JSON.parse(
    runTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']),
  );
}

function listExpoProjects(): ExpoProject[] {
  const { modules } = runAutolinking('resolve') as { modules: { projects?: ExpoProject[] }[] };
  return modules.flatMap(({ projects = [] }) => projects);
}

function listLibraryManifests(): string[] {
  const { dependencies } = runAutolinking('react-native-config') as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  };
  const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...listExpoProjects(), ...reactNativeProjects].flatMap(({ sourceDir }) =>
    listFiles(sourceDir, /^src.(main|release).AndroidManifest\w*\.xml$/),
  );
}
