import Constants from 'expo-constants';
import { Platform, type PlatformAndroidStatic } from 'react-native';

import type { AppConfig } from '..';

export function readAppConfig(): AppConfig {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set when app.config.ts was evaluated');
  }
  return {
    serverUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    platformVersion: `Android ${(Platform as PlatformAndroidStatic).constants.Release}`,
  };
}
