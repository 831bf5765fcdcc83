import { p256 } from '@noble/curves/nist.js';
import { base64urlnopad } from '@scure/base';
import { getRandomValues } from 'expo-crypto';

import type { SecureStore } from '@/services/native/SecureStore';
import { getPushKeyAlias } from '@/services/storage/storageKeys';

const KEY_SEED_LENGTH = 48;
const AUTH_SECRET_LENGTH = 16;

/** One server's RFC 8291 keys, in base64url. The iOS extension reads the same JSON. */
export interface PushKey {
  privateKey: string;
  publicKey: string;
  authSecret: string;
}

export async function createPushKey(secureStore: SecureStore, deviceId: string): Promise<void> {
  // Hermes has no `crypto.getRandomValues`, which noble would use without a seed.
  const privateKey = p256.utils.randomSecretKey(getRandomValues(new Uint8Array(KEY_SEED_LENGTH)));
  const pushKey: PushKey = {
    privateKey: base64urlnopad.encode(privateKey),
    publicKey: base64urlnopad.encode(p256.getPublicKey(privateKey, false)),
    authSecret: base64urlnopad.encode(getRandomValues(new Uint8Array(AUTH_SECRET_LENGTH))),
  };
  await secureStore.setItem(getPushKeyAlias(deviceId), JSON.stringify(pushKey));
}

export async function loadPushKey(secureStore: SecureStore, deviceId: string): Promise<PushKey> {
  const savedJson = await secureStore.getItem(getPushKeyAlias(deviceId));
  if (savedJson === null) throw new Error(`No push key is stored for deviceId=${deviceId}`);
  return JSON.parse(savedJson);
}
