/** The development entry: the app with stand-ins for whatever needs a native build. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { systemTimePicker } from '@/components/native/systemTimePicker';
import { expoFiles } from '@/services/native/expo/expoFiles';
import { expoMediaPicker } from '@/services/native/expo/expoMediaPicker';
import { platformNetwork } from '@/services/native/expo/platformNetwork';
import type { NativeServices } from '@/services/native/NativeServices';
import { registerBackgroundTasks } from '@/services/registerBackgroundTasks';

import { demoQrScanner } from './demoQrScanner';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeDeviceKeys } from './FakeDeviceKeys';
import { FakePushService } from './FakePushService';
import { growTextAreas } from './growTextAreas';
import { MemoryFiles } from './MemoryFiles';
import { saveInBrowser } from './saveInBrowser';
import { SystemOverlay } from './system/SystemOverlay';
import { tabKeyValueStore } from './tabKeyValueStore';
import { typedTimePicker } from './typedTimePicker';

const isBrowser = 'sessionStorage' in globalThis;
const keyValueStore = isBrowser ? tabKeyValueStore : AsyncStorage;

const systemFakes = {
  backgroundScheduler: new FakeBackgroundScheduler(),
  biometrics: new FakeBiometrics(),
  pushService: new FakePushService(keyValueStore),
};

const nativeServices: NativeServices = {
  ...systemFakes,
  clock: { getElapsedRealtimeMs: () => Date.now() },
  deviceKeys: new FakeDeviceKeys(keyValueStore),
  files: isBrowser ? new MemoryFiles(platformNetwork, saveInBrowser) : expoFiles,
  keyValueStore,
  mediaPicker: expoMediaPicker,
  network: { ...platformNetwork, allowsCleartext: true },
  qrScanner: demoQrScanner,
  screenPrivacy: { setEnabled: async () => undefined },
  secureStore: keyValueStore,
  timePicker: isBrowser ? typedTimePicker : systemTimePicker,
};

if (isBrowser) growTextAreas();
registerBackgroundTasks(nativeServices);
registerRootComponent(() => (
  <>
    <App nativeServices={nativeServices} />
    <SystemOverlay {...systemFakes} />
  </>
));
