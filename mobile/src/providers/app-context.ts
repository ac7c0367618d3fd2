import { createContext } from 'react';

import type { Adapters, AppConfig } from '../adapters';
import type { Services } from '../services/create-services';

export interface AppDependencies {
  adapters: Adapters;
  config: AppConfig;
  services: Services;
}

export const AppContext = createContext<AppDependencies | null>(null);
