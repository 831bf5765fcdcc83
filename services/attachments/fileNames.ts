// File systems allow 255 bytes, and one character takes up to 4.
const MAX_STORED_NAME_LENGTH = 60;

/** Returns the lowercase extension of `fileName` without its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return /.\.([a-z0-9]{1,8})$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

/** Converts a name that a colleague chose into a single path segment with the same extension. */
export function getStoredName(fileName: string): string {
  const characters = [...fileName.replace(/^\.+|[/\\:*?"<>|%[\]^]/g, '_')];
  if (characters.length <= MAX_STORED_NAME_LENGTH) return characters.join('');

  const extension = getExtension(fileName);
  const suffix = extension && `.${extension}`;
  return characters.slice(0, MAX_STORED_NAME_LENGTH - suffix.length).join('') + suffix;
}
