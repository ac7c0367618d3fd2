import type { Adapters, AppConfig } from '../adapters';
import type { Stores } from '../store/create-stores';
import type { Api } from './api/create-api';

export interface ServiceContext {
  adapters: Adapters;
  config: AppConfig;
  stores: Stores;
  api: Api;
}
