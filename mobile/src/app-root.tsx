import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Adapters, AppConfig } from './adapters';
import { ToastHost } from './components/ui/toast';
import { darkTheme, lightTheme } from './config/theme';
import { RootNavigator } from './navigation/root-navigator';
import { AppProvider } from './providers/app-provider';
import { ThemeContext } from './providers/theme-context';
import { CrashScreen } from './screens/launch/crash-screen';
import { LaunchGuard } from './screens/launch/launch-guard';

interface AppRootProps {
  adapters: Adapters;
  config: AppConfig;
}

/**
 * The whole app; the entry point wraps it in a `SafeAreaProvider`. The services are above the
 * error boundary, so a rendering error affects neither the lock nor the upload queue.
 */
export function AppRoot({ adapters, config }: AppRootProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar style="auto" />
      <ThemeContext value={theme}>
        <AppProvider adapters={adapters} config={config}>
          <LaunchGuard>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </LaunchGuard>
        </AppProvider>
        <ToastHost />
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
