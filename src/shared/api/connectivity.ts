import { create } from 'zustand';

type Connectivity = {
  isDeviceOnline: boolean;
  /** False from a request without a response until the next response. */
  isServerReachable: boolean;
};

export const useConnectivity = create<Connectivity>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
}));

export function useIsOffline(): boolean {
  return useConnectivity((state) => !state.isDeviceOnline || !state.isServerReachable);
}
