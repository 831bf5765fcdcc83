import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FileLocation, Files } from '../Files';

// The cache directories in which these Expo modules leave their copies, on both platforms.
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

// Under the cache directory, because iOS backs up the documents directory.
function getServerDirectory(serverId: string): Directory {
  return new Directory(Paths.cache, 'servers', serverId);
}

function getFile({ serverId, directory, path }: FileLocation): File {
  return new File(getServerDirectory(serverId), directory, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFiles: Files = {
  getUri: (location) => getFile(location).uri,
  hasFile: (location) => getFile(location).exists,

  listUploads(serverId) {
    const directory = new Directory(getServerDirectory(serverId), 'uploads');
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => ({ serverId, directory: 'uploads', path: name }));
  },

  async moveFile(sourceUri, location) {
    const file = getFile(location);
    createParentDirectory(file);
    await new File(sourceUri).move(file);
    return file.size;
  },

  writeFile(location, bytes) {
    // Written under another name first, so that a full disk leaves no truncated file at `location`.
    const partialFile = getFile({ ...location, path: `${location.path}.part` });
    createParentDirectory(partialFile);
    partialFile.write(bytes);
    partialFile.moveSync(getFile(location), { overwrite: true });
  },

  async digestFile(location) {
    const bytes = await getFile(location).bytes();
    return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
  },

  uploadFile: (location, { url, headers, signal, onProgress }) =>
    getFile(location).upload(url, {
      headers,
      signal,
      // iOS defers a background session's upload while offline, until its signature has expired.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  shareFile: (location, mime) => shareAsync(getFile(location).uri, { mimeType: mime }),
  deleteFile: (location) => deleteIfPresent(getFile(location)),

  async deleteServerFiles(serverId) {
    deleteIfPresent(getServerDirectory(serverId));
    for (const name of PICKER_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
    await Image.clearMemoryCache();
  },
};
