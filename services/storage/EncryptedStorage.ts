import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { KeyValueStore } from '@/services/native/KeyValueStore';
import type { NativeServices } from '@/services/native/NativeServices';
import { TaskQueue } from '@/utils/TaskQueue';

import { getSecretKey, getStoragePrefix } from './storageKeys';

// A stored value is base64 of the 12-byte IV, the ciphertext and the tag.
const IV_BASE64_LENGTH = 16;

export async function deleteStoredEntries(store: KeyValueStore, serverId: string): Promise<void> {
  for (const key of await store.getAllKeys()) {
    if (key.startsWith(getStoragePrefix(serverId))) await store.removeItem(key);
  }
}

/** One server's persistent data, encrypted with AES-GCM under a key in the secure store. */
export class EncryptedStorage {
  private isClosed = false;
  // Encryption time varies, so without the queue an older value could land last.
  private readonly writeQueue = new TaskQueue();

  private constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly encryptionKey: AESEncryptionKey,
  ) {}

  static async open(serverId: string, nativeServices: NativeServices): Promise<EncryptedStorage> {
    const { keyValueStore, secureStore } = nativeServices;
    const secretKey = getSecretKey(serverId, 'storage-key');
    let keyHex = await secureStore.getItem(secretKey);
    if (keyHex === null) {
      // Entries whose key the system has lost could never be decrypted again.
      await deleteStoredEntries(keyValueStore, serverId);
      keyHex = await (await AESEncryptionKey.generate()).encoded('hex');
      await secureStore.setItem(secretKey, keyHex);
    }
    const encryptionKey = await AESEncryptionKey.import(keyHex, 'hex');
    return new EncryptedStorage(keyValueStore, getStoragePrefix(serverId), encryptionKey);
  }

  async getItem(key: string): Promise<string | null> {
    const storedValue = await this.store.getItem(this.prefix + key);
    if (storedValue === null) return null;
    // Not `fromCombined`, which on Android throws for a base64 string.
    const sealed = AESSealedData.fromParts(
      storedValue.slice(0, IV_BASE64_LENGTH),
      storedValue.slice(IV_BASE64_LENGTH),
    );
    return new TextDecoder().decode(await aesDecryptAsync(sealed, this.encryptionKey));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.enqueueWrite(async () => {
      const sealed = await aesEncryptAsync(new TextEncoder().encode(value), this.encryptionKey);
      await this.store.setItem(this.prefix + key, await sealed.combined('base64'));
    });
  }

  removeItem(key: string): Promise<void> {
    return this.enqueueWrite(() => this.store.removeItem(this.prefix + key));
  }

  /** Finishes the queued writes and ignores later ones, so that none lands after a wipe. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.writeQueue.waitUntilIdle();
  }

  private async enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (!this.isClosed) await this.writeQueue.enqueue(write);
  }
}
