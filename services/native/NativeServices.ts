import type { DeviceKeys } from './DeviceKeys';
import type { Files } from './Files';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaPicker } from './MediaPicker';
import type { Network } from './Network';
import type { QrScanner } from './QrScanner';
import type { SecureStore } from './SecureStore';
import type { TimePicker } from './TimePicker';

/** Every capability that needs a phone. The entry point hands the implementations to `<App>`. */
export interface NativeServices {
  deviceKeys: DeviceKeys;
  files: Files;
  keyValueStore: KeyValueStore;
  mediaPicker: MediaPicker;
  network: Network;
  qrScanner: QrScanner;
  secureStore: SecureStore;
  timePicker: TimePicker;
}
