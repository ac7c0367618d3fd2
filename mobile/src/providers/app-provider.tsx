import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Adapters, AppConfig } from '../adapters';
import { createServices } from '../services/create-services';
import { AppContext } from './app-context';

interface AppProviderProps {
  adapters: Adapters;
  config: AppConfig;
  children: ReactNode;
}

/** Creates the services once, and runs them while it is mounted. */
export function AppProvider({ adapters, config, children }: AppProviderProps): ReactElement {
  const [dependencies] = useState(() => ({
    adapters,
    config,
    services: createServices(adapters, config),
  }));
  const { app } = dependencies.services;

  useEffect(() => {
    void app.startApp();
    return app.stopApp;
  }, [app]);

  return <AppContext value={dependencies}>{children}</AppContext>;
}
