import type { NotificationPreview, PushEnvelope } from '@/services/native/PushService';
import type { SecureStore } from '@/services/native/SecureStore';
import { logError } from '@/utils/logError';

import { decryptPush } from './pushEncryption';
import { loadPushKey } from './pushKey';

const FALLBACK_PREVIEW: NotificationPreview = {
  type: 'message',
  title: 'Staffroom',
  body: 'New message',
};

/** Resolves to the envelope's preview, or to "New message" when it cannot be decrypted. */
export async function decryptPreview(
  { deviceId, ciphertext }: PushEnvelope,
  secureStore: SecureStore,
): Promise<NotificationPreview> {
  try {
    return JSON.parse(decryptPush(ciphertext, await loadPushKey(secureStore, deviceId)));
  } catch (error) {
    logError(error);
    return FALLBACK_PREVIEW;
  }
}
