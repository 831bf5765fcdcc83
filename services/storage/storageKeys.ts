/** The names under which one server's data is kept. The wipe deletes everything named here. */

export const SECRET_NAMES = ['session', 'storage-key'] as const;
export const ACTIVE_DEVICE_ID_KEY = 'active-device-id';

const PUSH_KEY_PREFIX = 'push-key.';

export function getSecretKey(serverId: string, name: (typeof SECRET_NAMES)[number]): string {
  return `${name}.${serverId}`;
}

/** Named by `deviceId`, because a push envelope identifies its server by nothing else. */
export function getPushKeyAlias(deviceId: string): string {
  return PUSH_KEY_PREFIX + deviceId;
}

/** Returns whether the iOS notification extension reads the secret with `key`. */
export function isSharedSecretKey(key: string): boolean {
  return key === ACTIVE_DEVICE_ID_KEY || key.startsWith(PUSH_KEY_PREFIX);
}

export function getSigningKeyAlias(serverId: string): string {
  return `signing-key.${serverId}`;
}

export function getStoragePrefix(serverId: string): string {
  return `server.${serverId}.`;
}
