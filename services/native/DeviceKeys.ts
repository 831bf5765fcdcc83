import type { Schemas } from '@/services/api/types';

export interface DevicePublicKey {
  publicKeyPem: string;
  securityLevel: Schemas['SecurityLevel'];
}

/** P-256 signing keys that never leave the phone's secure hardware. */
export interface DeviceKeys {
  createKey(alias: string): Promise<DevicePublicKey>;
  /** Resolves to the base64 DER signature of `payload`. */
  signPayload(alias: string, payload: string): Promise<string>;
  deleteKey(alias: string): Promise<void>;
  /** On iOS, where the keychain outlives an uninstall, this also empties the secure store. */
  deleteAllKeys(): Promise<void>;
}
