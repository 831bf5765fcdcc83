import NetInfo from '@react-native-community/netinfo';

import { connectSocket } from '@/services/realtime/connectSocket';

import type { Network } from '../Network';

// The probe calls a public host, and a company network may have no internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const platformNetwork: Network = {
  allowsCleartext: __DEV__,
  fetch: (url, init) => fetch(url, init),
  connectRealtime: connectSocket,
  onChange: (listener) => NetInfo.addEventListener(listener),
};
