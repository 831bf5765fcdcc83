/** The names under which one server's data is kept. The wipe deletes everything named here. */

export const SECRET_NAMES = ['session', 'storage-key'] as const;

export function getSecretKey(serverId: string, name: (typeof SECRET_NAMES)[number]): string {
  return `${name}.${serverId}`;
}

export function getSigningKeyAlias(serverId: string): string {
  return `signing-key.${serverId}`;
}

export function getStoragePrefix(serverId: string): string {
  return `server.${serverId}.`;
}
