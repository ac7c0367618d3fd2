import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { nativeAdapters } from './src/adapters/native';
import { readAppConfig } from './src/adapters/native/app-config';
import { AppRoot } from './src/app-root';

const config = readAppConfig();

function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRoot adapters={nativeAdapters} config={config} />
    </SafeAreaProvider>
  );
}

void preventAutoHideAsync();
registerRootComponent(App);
