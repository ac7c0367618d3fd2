import Constants from 'expo-constants';
import { Platform, type PlatformAndroidStatic } from 'react-native';

import type { AppConfig } from '..';

export function readAppConfig(): AppConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    appVersion: Constants.expoConfig?.version ?? '',
    platformVersion: `Android ${(Platform as PlatformAndroidStatic).constants.Release}`,
  };
}
