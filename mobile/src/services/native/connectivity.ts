import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export const netInfoConnectivity: Connectivity = {
  // isConnected is null until the first reading; a request is the better test until then.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
