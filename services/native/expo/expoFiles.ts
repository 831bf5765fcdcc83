import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FileLocation, Files } from '../Files';

const SERVERS_DIRECTORY = 'servers';
// The cache directories in which these Expo modules leave their copies, on both platforms.
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];
const DIGEST_CHUNK_BYTES = 128 * 1024;

function getFile({ root, serverId, path }: FileLocation): File {
  return new File(Paths[root], SERVERS_DIRECTORY, serverId, path);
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

  listDocuments(serverId) {
    const directory = new Directory(Paths.document, SERVERS_DIRECTORY, serverId);
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => ({ serverId, root: 'document', path: name }));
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
    const hash = sha256.create();
    const handle = getFile(location).open(FileMode.ReadOnly);
    try {
      let chunk = handle.readBytes(DIGEST_CHUNK_BYTES);
      while (chunk.length > 0) {
        hash.update(chunk);
        // Hashing runs on the JavaScript thread, which must handle touches between chunks.
        await new Promise((resolve) => setTimeout(resolve, 0));
        chunk = handle.readBytes(DIGEST_CHUNK_BYTES);
      }
    } finally {
      handle.close();
    }
    return bytesToHex(hash.digest());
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
    deleteIfPresent(new Directory(Paths.document, SERVERS_DIRECTORY, serverId));
    deleteIfPresent(new Directory(Paths.cache, SERVERS_DIRECTORY, serverId));
    for (const name of PICKER_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
    await Image.clearMemoryCache();
  },
};
