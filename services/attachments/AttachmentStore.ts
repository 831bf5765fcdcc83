import { randomUUID } from 'expo-crypto';

import { type ApiClient, serializeQuery } from '@/services/api/createApiClient';
import { createResponseError, NetworkError } from '@/services/api/errors';
import { fetchBytes } from '@/services/api/fetchWithTimeout';
import { EMPTY_BODY_DIGEST } from '@/services/api/RequestSigner';
import { runTransfer } from '@/services/api/runTransfer';
import type { FileLocation, Files } from '@/services/native/Files';
import type { Network } from '@/services/native/Network';

import { AttachmentError } from './AttachmentError';
import { getStoredName } from './fileNames';
import { MAX_FILE_MEGABYTES } from './limits';
import type { PreparedAsset } from './prepareAsset';
import type { Attachment, AttachmentVariant, LocalFile } from './types';

const UPLOAD_IDLE_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUTS_MS = { thumbnail: 30_000, content: 300_000 };

interface AttachmentStoreOptions {
  server: { id: string; host: string };
  api: ApiClient;
  files: Files;
  network: Network;
  /** Aborts every transfer, and prevents further writes. */
  signal: AbortSignal;
}

interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the sent fraction of the file, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** One server's files on this phone: picked files until they are uploaded, and downloads. */
export class AttachmentStore {
  constructor(private readonly options: AttachmentStoreOptions) {}

  /** Moves an asset out of the picker's cache. The caller deletes the file when done with it. */
  async importAsset({ uri, ...properties }: PreparedAsset): Promise<LocalFile> {
    const id = randomUUID();
    const sizeBytes = await this.options.files.moveFile(uri, this.getLocalFileLocation(id));
    const file = { ...properties, id, sizeBytes };
    try {
      this.assertSessionIsOpen();
      assertFileSize(file);
    } catch (error) {
      this.deleteFiles([file]);
      throw error;
    }
    return file;
  }

  getLocalUri(file: LocalFile): string {
    return this.options.files.getUri(this.getLocalFileLocation(file.id));
  }

  deleteFiles(localFiles: LocalFile[]): void {
    for (const { id } of localFiles) this.options.files.deleteFile(this.getLocalFileLocation(id));
  }

  /** Deletes the picked files that an app left behind when it was killed before sending them. */
  deleteOrphanedFiles(referencedFiles: LocalFile[]): void {
    const { files, server } = this.options;
    for (const location of files.listUploads(server.id)) {
      if (!referencedFiles.some(({ id }) => id === location.path)) files.deleteFile(location);
    }
  }

  /** Rejects with `NetworkError` when aborted, or after 30 s without progress. */
  async uploadFile(
    file: LocalFile,
    { signal, onProgress }: UploadOptions = {},
  ): Promise<Attachment> {
    const { api, files, server } = this.options;
    const location = this.getLocalFileLocation(file.id);
    if (!files.hasFile(location)) throw new AttachmentError('file_missing', file.fileName);

    onProgress?.(0);
    const target = `/uploads?${serializeQuery({ fileName: file.fileName })}`;
    const bodyDigest = await files.digestFile(location);
    const limits = { signals: [this.options.signal, signal], timeoutMs: UPLOAD_IDLE_TIMEOUT_MS };
    return api.sendSigned({ method: 'POST', target, bodyDigest }, async (headers) => {
      const { status, body } = await runTransfer(limits, (transferSignal, restartTimeout) =>
        files.uploadFile(location, {
          url: server.host + target,
          headers: { ...headers, 'Content-Type': file.mime },
          signal: transferSignal,
          onProgress(fraction) {
            restartTimeout();
            onProgress?.(fraction);
          },
        }),
      );
      if (status !== 200) throw createResponseError(status, body);
      return JSON.parse(body);
    });
  }

  /** Resolves to the URI of the cached file, which is downloaded if necessary. */
  async downloadAttachment(attachment: Attachment, variant: AttachmentVariant): Promise<string> {
    const { files } = this.options;
    const location = this.getDownloadLocation(attachment, variant);
    if (!files.hasFile(location)) {
      const target = (variant === 'thumbnail' && attachment.thumbnailUrl) || attachment.url;
      const bytes = await this.fetchContent(target, DOWNLOAD_TIMEOUTS_MS[variant]);
      this.assertSessionIsOpen();
      files.writeFile(location, bytes);
    }
    return files.getUri(location);
  }

  async shareAttachment(attachment: Attachment): Promise<void> {
    await this.downloadAttachment(attachment, 'content');
    await this.options.files.shareFile(
      this.getDownloadLocation(attachment, 'content'),
      attachment.mime,
    );
  }

  private fetchContent(target: string, timeoutMs: number): Promise<Uint8Array<ArrayBuffer>> {
    const { api, network, server, signal } = this.options;
    return api.sendSigned({ method: 'GET', target, bodyDigest: EMPTY_BODY_DIGEST }, (headers) =>
      fetchBytes(network, server.host + target, { method: 'GET', headers, signal, timeoutMs }),
    );
  }

  private assertSessionIsOpen(): void {
    if (this.options.signal.aborted) throw new NetworkError('The server session is closed');
  }

  private getLocalFileLocation(fileId: string): FileLocation {
    return { serverId: this.options.server.id, directory: 'uploads', path: fileId };
  }

  private getDownloadLocation(
    { id, fileName }: Attachment,
    variant: AttachmentVariant,
  ): FileLocation {
    // The share sheet shows the last path segment as the file's name.
    const path = variant === 'content' ? `${id}/${getStoredName(fileName)}` : `${id}.webp`;
    return { serverId: this.options.server.id, directory: 'downloads', path };
  }
}

function assertFileSize({ fileName, sizeBytes }: LocalFile): void {
  if (sizeBytes === 0) throw new AttachmentError('file_empty', fileName);
  if (sizeBytes > MAX_FILE_MEGABYTES * 1024 ** 2) {
    throw new AttachmentError('file_too_large', fileName);
  }
}
