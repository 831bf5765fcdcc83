import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import type { Biometrics } from '../Biometrics';

export const expoBiometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,
  async authenticate(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    const { success } = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
      requireConfirmation: false,
    });
    return success ? 'success' : 'failure';
  },
};
