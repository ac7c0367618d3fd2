import type { Unsubscribe } from './unsubscribe';

export interface AppLifecycle {
  addListener(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}
