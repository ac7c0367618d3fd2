import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

// The reachability probe would contact Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // isInternetReachable is not used: a school network may reach the server but not the internet.
  addListener: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
