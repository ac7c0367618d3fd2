import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { fontSources } from '../config/fonts';
import type { LaunchState } from '../store/create-stores';
import { useAppDependencies } from './use-app-dependencies';

/** Stays `loading`, with the splash screen up, until the fonts and the stored state are read. */
export function useLaunchStatus(): LaunchState['status'] {
  const { adapters, services } = useAppDependencies();
  const { status } = useStore(services.stores.launch);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // After a font error the app is still usable in the system font.
  const launchStatus = areFontsLoaded || fontError ? status : 'loading';

  useEffect(() => {
    if (launchStatus !== 'loading') adapters.appLifecycle.hideSplashScreen();
  }, [adapters, launchStatus]);

  return launchStatus;
}
