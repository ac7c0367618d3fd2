import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Adapters } from '..';
import { appLifecycle } from './app-lifecycle';
import { camera } from './camera';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { haptics } from './haptics';
import { lockModule } from './lock-module';
import { nfcReader } from './nfc-reader';
import { nfcWriter } from './nfc-writer';
import { notificationPermission } from './notification-permission';
import { signInBrowser } from './sign-in-browser';

export const nativeAdapters: Adapters = {
  appLifecycle,
  camera,
  clock,
  connectivity,
  createUuid: randomUUID,
  haptics,
  httpTransport: getAdapter('xhr'),
  lockModule,
  nfcReader,
  nfcWriter,
  notificationPermission,
  secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  signInBrowser,
  storage: AsyncStorage,
};
