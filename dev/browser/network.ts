import type { Network } from '@/shared/adapters/Network';

import { NETWORK_CHANGE_EVENT, STORAGE_KEYS } from './controls';

// navigator.onLine is false on a machine without a network, where the local API is still reachable.
export const network: Network = {
  subscribe(listener) {
    const reportState = () => listener(localStorage.getItem(STORAGE_KEYS.isOffline) !== 'true');
    reportState();
    window.addEventListener(NETWORK_CHANGE_EVENT, reportState);
    return () => window.removeEventListener(NETWORK_CHANGE_EVENT, reportState);
  },
};
