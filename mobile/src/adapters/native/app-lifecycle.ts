import { hide } from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../app-lifecycle';

export const appLifecycle: AppLifecycle = {
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  hideSplashScreen: hide,
};
