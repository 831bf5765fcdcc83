import { p256 } from '@noble/curves/nist.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, hex } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';

import type { DeviceKeys, DevicePublicKey } from '@/services/native/DeviceKeys';
import type { KeyValueStore } from '@/services/native/KeyValueStore';

// The DER header of a SubjectPublicKeyInfo that holds an uncompressed P-256 point.
const SPKI_PREFIX = hex.decode('3059301306072a8648ce3d020106082a8648ce3d030107034200');
const KEY_SEED_BYTES = 48;

/** Software keys that produce real signatures. */
export class FakeDeviceKeys implements DeviceKeys {
  constructor(private readonly store: KeyValueStore) {}

  async createKey(alias: string): Promise<DevicePublicKey> {
    const privateKey = p256.utils.randomSecretKey(getRandomBytes(KEY_SEED_BYTES));
    await this.store.setItem(alias, hex.encode(privateKey));
    const spki = base64.encode(concatBytes(SPKI_PREFIX, p256.getPublicKey(privateKey, false)));
    return {
      publicKeyPem: `-----BEGIN PUBLIC KEY-----\n${spki}\n-----END PUBLIC KEY-----\n`,
      securityLevel: 'software',
    };
  }

  async signPayload(alias: string, payload: string): Promise<string> {
    const privateKeyHex = await this.store.getItem(alias);
    if (!privateKeyHex) throw new Error(`No key has alias=${alias}`);
    return base64.encode(
      p256.sign(utf8ToBytes(payload), hex.decode(privateKeyHex), { format: 'der' }),
    );
  }

  deleteKey(alias: string): Promise<void> {
    return this.store.removeItem(alias);
  }

  async deleteAllKeys(): Promise<void> {
    for (const alias of await this.store.getAllKeys()) await this.deleteKey(alias);
  }
}
