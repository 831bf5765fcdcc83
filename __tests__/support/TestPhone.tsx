import { act, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/app/App';
import { FakeDeviceKeys } from '@/dev/FakeDeviceKeys';
import { FakeMediaPicker } from '@/dev/FakeMediaPicker';
import { MemoryFiles, type SharedFile } from '@/dev/MemoryFiles';
import { MemoryKeyValueStore } from '@/dev/MemoryKeyValueStore';
import { typedTimePicker } from '@/dev/typedTimePicker';
import type { NativeServices } from '@/services/native/NativeServices';
import type { Network } from '@/services/native/Network';
import type { QrScanner } from '@/services/native/QrScanner';
import { connectSocket } from '@/services/realtime/connectSocket';

/** The native services of one phone. Its stores outlive the app, so a test can restart it. */
export class TestPhone implements NativeServices {
  hasCameraPermission = true;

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
