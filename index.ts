import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { cameraQrScanner } from '@/components/native/cameraQrScanner';
import { systemTimePicker } from '@/components/native/systemTimePicker';
import { DeviceKeysModule } from '@/modules/device-keys';
import { asyncKeyValueStore } from '@/services/native/expo/asyncKeyValueStore';
import { expoBackgroundScheduler } from '@/services/native/expo/expoBackgroundScheduler';
import { expoBiometrics } from '@/services/native/expo/expoBiometrics';
import { expoFiles } from '@/services/native/expo/expoFiles';
import { expoMediaPicker } from '@/services/native/expo/expoMediaPicker';
import { expoPushService } from '@/services/native/expo/expoPushService';
import { expoScreenPrivacy } from '@/services/native/expo/expoScreenPrivacy';
import { expoSecureStore } from '@/services/native/expo/expoSecureStore';
import { platformNetwork } from '@/services/native/expo/platformNetwork';
import type { NativeServices } from '@/services/native/NativeServices';
import { registerBackgroundTasks } from '@/services/registerBackgroundTasks';

const nativeServices: NativeServices = {
  backgroundScheduler: expoBackgroundScheduler,
  biometrics: expoBiometrics,
  clock: DeviceKeysModule,
  deviceKeys: DeviceKeysModule,
  files: expoFiles,
  keyValueStore: asyncKeyValueStore,
  mediaPicker: expoMediaPicker,
  network: platformNetwork,
  pushService: expoPushService,
  qrScanner: cameraQrScanner,
  screenPrivacy: expoScreenPrivacy,
  secureStore: expoSecureStore,
  timePicker: systemTimePicker,
};

registerBackgroundTasks(nativeServices);
registerRootComponent(() => createElement(App, { nativeServices }));
