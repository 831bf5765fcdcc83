import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { cameraQrScanner } from '@/components/native/cameraQrScanner';
import { systemTimePicker } from '@/components/native/systemTimePicker';
import { DeviceKeysModule } from '@/modules/device-keys';
import { asyncKeyValueStore } from '@/services/native/expo/asyncKeyValueStore';
import { expoFiles } from '@/services/native/expo/expoFiles';
import { expoMediaPicker } from '@/services/native/expo/expoMediaPicker';
import { expoSecureStore } from '@/services/native/expo/expoSecureStore';
import { platformNetwork } from '@/services/native/expo/platformNetwork';
import type { NativeServices } from '@/services/native/NativeServices';

const nativeServices: NativeServices = {
  deviceKeys: DeviceKeysModule,
  files: expoFiles,
  keyValueStore: asyncKeyValueStore,
  mediaPicker: expoMediaPicker,
  network: platformNetwork,
  qrScanner: cameraQrScanner,
  secureStore: expoSecureStore,
  timePicker: systemTimePicker,
};

registerRootComponent(() => createElement(App, { nativeServices }));
