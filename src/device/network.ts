import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/shared/adapters/Network';

// The reachability probe calls a third-party host. Failed API requests give the same information.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // `isConnected` is null while the state is unknown, and requests are then worth attempting.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
