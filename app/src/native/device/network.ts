import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Network } from '../../services/device-services';

/** An unknown state counts as online, so that the request is attempted. */
export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  async isOnWifi() {
    const { type } = await getNetworkStateAsync();
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  },
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
