import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../ScreenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export const expoScreenPrivacy: ScreenPrivacy = {
  setEnabled: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindowFlag,
};

async function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  // Each call that enables the blur adds observers, so the previous ones are removed first.
  await ScreenCapture.disableAppSwitcherProtectionAsync();
  if (isEnabled) await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
}

async function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  // The library skips a repeated request, although a recreated activity has lost the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
}
