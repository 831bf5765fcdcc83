import { p256 } from '@noble/curves/nist.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';

import type { NotificationPreview, PushEnvelope } from '@/services/native/PushService';
import type { SecureStore } from '@/services/native/SecureStore';
import { createRecordCipher, LAST_RECORD_DELIMITER } from '@/services/notifications/pushEncryption';
import { loadPushKey } from '@/services/notifications/pushKey';

// 4,096 as a big-endian 32-bit integer.
const RECORD_SIZE = Uint8Array.of(0, 0, 16, 0);

const SCRIPTED_PREVIEWS = {
  message: { type: 'message', title: 'Lena Fischer', body: 'The truck is at gate 4.' },
  revocation: {
    type: 'revocation',
    title: 'Harbor Logistics',
    body: 'This device was removed by your administrator.',
  },
} satisfies Record<string, NotificationPreview>;

export type PushScriptName = keyof typeof SCRIPTED_PREVIEWS | 'badCiphertext';

export async function createScriptedEnvelope(
  name: PushScriptName,
  deviceId: string,
  secureStore: SecureStore,
): Promise<PushEnvelope> {
  return name === 'badCiphertext'
    ? { deviceId, ciphertext: base64urlnopad.encode(getRandomBytes(144)) }
    : createEnvelope(SCRIPTED_PREVIEWS[name], deviceId, secureStore);
}

/** Encrypts `preview` for `deviceId`, as its server would. */
export async function createEnvelope(
  preview: NotificationPreview,
  deviceId: string,
  secureStore: SecureStore,
): Promise<PushEnvelope> {
  const pushKey = await loadPushKey(secureStore, deviceId);
  const privateKey = p256.utils.randomSecretKey(getRandomBytes(48));
  const senderKey = p256.getPublicKey(privateKey, false);
  const sharedPoint = p256.getSharedSecret(privateKey, base64urlnopad.decode(pushKey.publicKey));
  const salt = getRandomBytes(16);

  const header = concatBytes(salt, RECORD_SIZE, Uint8Array.of(senderKey.length), senderKey);
  const record = createRecordCipher({ sharedPoint, senderKey, salt }, pushKey).encrypt(
    concatBytes(utf8ToBytes(JSON.stringify(preview)), Uint8Array.of(LAST_RECORD_DELIMITER)),
  );
  return { deviceId, ciphertext: base64urlnopad.encode(concatBytes(header, record)) };
}
