import { setMaxListeners } from 'node:events';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { failOnConsoleOutput } from './failOnConsoleOutput';

failOnConsoleOutput();
configure({ asyncUtilTimeout: 30_000 });
AppState.currentState = 'active';
// Each call in flight listens to its session's abort signal, and Node warns above 10 listeners.
setMaxListeners(100);
// Responses and navigator timers update the app at any moment, also outside `act`.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// A query that settles after its session has closed starts a timer that would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: jest.requireActual('./MockBottomSheetModal').MockBottomSheetModal,
  BottomSheetModalProvider: jest.requireActual('@gorhom/portal').PortalProvider,
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

// expo-crypto's browser implementation runs on Node's Web Crypto, so tests really encrypt.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes),
  randomUUID: () => crypto.randomUUID(),
}));
