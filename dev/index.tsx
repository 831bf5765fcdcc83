/** The development entry: the app with stand-ins for whatever needs a native build. */

import { App } from '@/app/App';
import { platformNetwork } from '@/services/native/expo/platformNetwork';
import type { NativeServices } from '@/services/native/NativeServices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { demoQrScanner } from './demoQrScanner';
import { FakeDeviceKeys } from './FakeDeviceKeys';
import { tabKeyValueStore } from './tabKeyValueStore';

const isBrowser = 'sessionStorage' in globalThis;
const keyValueStore = isBrowser ? tabKeyValueStore : AsyncStorage;

const nativeServices: NativeServices = {
  deviceKeys: new FakeDeviceKeys(keyValueStore),
  keyValueStore,
  network: { ...platformNetwork, allowsCleartext: true },
  qrScanner: demoQrScanner,
  secureStore: keyValueStore,
};

registerRootComponent(() => <App nativeServices={nativeServices} />);
