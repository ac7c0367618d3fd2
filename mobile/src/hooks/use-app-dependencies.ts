import { use } from 'react';

import { AppContext, type AppDependencies } from '../providers/app-context';
import type { Services } from '../services/create-services';

export function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('useAppDependencies requires an AppProvider ancestor');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}
