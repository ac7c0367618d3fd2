import { useIsFocused } from '@react-navigation/native';

import { useDeviceState } from './use-device';

/** Whether the screen is focused with the app in the foreground. Gates timers and animations. */
export function useIsScreenActive(): boolean {
  const { isForeground } = useDeviceState();
  return useIsFocused() && isForeground;
}
