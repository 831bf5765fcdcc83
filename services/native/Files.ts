/** Not a URI, because iOS moves the app's directories at each update. */
export interface FileLocation {
  serverId: string;
  directory: 'downloads' | 'uploads';
  path: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the sent fraction of the file, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The app's private files, in one directory per server. A phone that is full may purge them. */
export interface Files {
  getUri(location: FileLocation): string;
  hasFile(location: FileLocation): boolean;
  listUploads(serverId: string): FileLocation[];
  /** Moves a picked file to `location`, and resolves to its size in bytes. */
  moveFile(sourceUri: string, location: FileLocation): Promise<number>;
  /** Synchronous, so that no wipe can start between a caller's check and the write. */
  writeFile(location: FileLocation, bytes: Uint8Array<ArrayBuffer>): void;
  /** Resolves to the hex SHA-256 digest of the content. */
  digestFile(location: FileLocation): Promise<string>;
  /** POSTs the raw content. Rejects only when no response arrives. */
  uploadFile(
    location: FileLocation,
    request: UploadRequest,
  ): Promise<{ status: number; body: string }>;
  /** Shows the system sheet that opens, saves or sends the file. */
  shareFile(location: FileLocation, mime: string): Promise<void>;
  deleteFile(location: FileLocation): void;
  /** Deletes the server's directories, the pickers' copies and the decoded images in memory. */
  deleteServerFiles(serverId: string): Promise<void>;
}
