import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import type { FileLocation, Files, UploadRequest } from '@/services/native/Files';
import type { Network } from '@/services/native/Network';

type Bytes = Uint8Array<ArrayBuffer>;

export interface SharedFile {
  fileName: string;
  mime: string;
  bytes: Bytes;
}

function getKey({ serverId, directory, path }: FileLocation): string {
  return `${serverId}/${directory}/${path}`;
}

/** Keeps files in memory, for the browser and for tests. */
export class MemoryFiles implements Files {
  readonly entries = new Map<string, { bytes: Bytes; uri?: string }>();

  constructor(
    private readonly network: Pick<Network, 'fetch'>,
    private readonly onShare: (file: SharedFile) => void,
  ) {}

  getUri(location: FileLocation): string {
    const entry = this.entries.get(getKey(location));
    if (!entry) return 'data:,';
    entry.uri ??= `data:application/octet-stream;base64,${base64.encode(entry.bytes)}`;
    return entry.uri;
  }

  hasFile(location: FileLocation): boolean {
    return this.entries.has(getKey(location));
  }

  listUploads(serverId: string): FileLocation[] {
    const prefix = getKey({ serverId, directory: 'uploads', path: '' });
    return [...this.entries.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => ({ serverId, directory: 'uploads', path: key.slice(prefix.length) }));
  }

  /** `sourceUri` is a `data:` or `blob:` URI. */
  async moveFile(sourceUri: string, location: FileLocation): Promise<number> {
    const bytes = new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
    this.writeFile(location, bytes);
    return bytes.length;
  }

  writeFile(location: FileLocation, bytes: Bytes): void {
    this.entries.set(getKey(location), { bytes });
  }

  async digestFile(location: FileLocation): Promise<string> {
    return bytesToHex(sha256(this.readFile(location)));
  }

  async uploadFile(location: FileLocation, { url, headers, signal, onProgress }: UploadRequest) {
    const body = this.readFile(location);
    const response = await this.network.fetch(url, { method: 'POST', headers, body, signal });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }

  async shareFile(location: FileLocation, mime: string): Promise<void> {
    const fileName = location.path.slice(location.path.lastIndexOf('/') + 1);
    this.onShare({ fileName, mime, bytes: this.readFile(location) });
  }

  deleteFile(location: FileLocation): void {
    this.entries.delete(getKey(location));
  }

  async deleteServerFiles(serverId: string): Promise<void> {
    for (const key of this.entries.keys()) {
      if (key.startsWith(`${serverId}/`)) this.entries.delete(key);
    }
  }

  private readFile(location: FileLocation): Bytes {
    const entry = this.entries.get(getKey(location));
    if (!entry) throw new Error(`No file exists at ${getKey(location)}`);
    return entry.bytes;
  }
}
