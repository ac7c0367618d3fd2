import type { Unsubscribe } from './unsubscribe';

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
