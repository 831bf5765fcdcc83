import type { BackgroundScheduler } from './BackgroundScheduler';
import type { Biometrics } from './Biometrics';
import type { DeviceKeys } from './DeviceKeys';
import type { Files } from './Files';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaPicker } from './MediaPicker';
import type { MonotonicClock } from './MonotonicClock';
import type { Network } from './Network';
import type { PushService } from './PushService';
import type { QrScanner } from './QrScanner';
import type { ScreenPrivacy } from './ScreenPrivacy';
import type { SecureStore } from './SecureStore';
import type { TimePicker } from './TimePicker';

/** Every capability that needs a phone. The entry point hands the implementations to `<App>`. */
export interface NativeServices {
  backgroundScheduler: BackgroundScheduler;
  biometrics: Biometrics;
  clock: MonotonicClock;
  deviceKeys: DeviceKeys;
  files: Files;
  keyValueStore: KeyValueStore;
  mediaPicker: MediaPicker;
  network: Network;
  pushService: PushService;
  qrScanner: QrScanner;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  timePicker: TimePicker;
}
