import { act, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/app/App';
import { FakeBackgroundScheduler } from '@/dev/FakeBackgroundScheduler';
import { FakeBiometrics } from '@/dev/FakeBiometrics';
import { FakeDeviceKeys } from '@/dev/FakeDeviceKeys';
import { FakeMediaPicker } from '@/dev/FakeMediaPicker';
import { FakePushService } from '@/dev/FakePushService';
import { MemoryFiles, type SharedFile } from '@/dev/MemoryFiles';
import { MemoryKeyValueStore } from '@/dev/MemoryKeyValueStore';
import { typedTimePicker } from '@/dev/typedTimePicker';
import type { NativeServices } from '@/services/native/NativeServices';
import type { Network } from '@/services/native/Network';
import type { QrScanner } from '@/services/native/QrScanner';
import { connectSocket } from '@/services/realtime/connectSocket';
import { registerBackgroundTasks } from '@/services/registerBackgroundTasks';

/** The native services of one phone. Its stores outlive the app, so a test can restart it. */
export class TestPhone implements NativeServices {
  hasCameraPermission = true;
  elapsedRealtimeMs = 0;

  keyValueStore = new MemoryKeyValueStore();
  secureStore = new MemoryKeyValueStore();
  deviceKeys = new FakeDeviceKeys(this.secureStore);
  network: Network = {
    allowsCleartext: true,
    fetch: (url, init) => fetch(url, init),
    connectRealtime: connectSocket,
    onChange: () => () => undefined,
  };
  sharedFiles: SharedFile[] = [];
  files = new MemoryFiles(this.network, (file) => this.sharedFiles.push(file));
  mediaPicker = new FakeMediaPicker(async () => this.hasCameraPermission);
  qrScanner: QrScanner = {
    requestPermission: async () => this.hasCameraPermission,
    View: (props) => <View testID="camera" {...props} />,
  };
  timePicker = typedTimePicker;

  backgroundScheduler = new FakeBackgroundScheduler();
  biometrics = new FakeBiometrics();
  clock = { getElapsedRealtimeMs: () => this.elapsedRealtimeMs };
  pushService = new FakePushService(this.secureStore);
  screenPrivacy = { setEnabled: jest.fn(async (_isEnabled: boolean) => undefined) };

  constructor() {
    registerBackgroundTasks(this);
  }

  async launchApp() {
    render(<App nativeServices={this} />);
    await screen.findAllByRole('button');
  }

  async restartApp() {
    screen.unmount();
    await this.launchApp();
  }

  async scanQrCode(payload: string) {
    const camera = await screen.findByTestId('camera');
    await act(async () => camera.props.onScan(payload));
  }
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
