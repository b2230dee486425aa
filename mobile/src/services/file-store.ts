export interface TransferOptions {
  /** Aborting rejects the transfer. */
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface ByteRange {
  offset: number;
  sizeBytes: number;
}

/**
 * The app's persistent files. Paths are relative and `/`-separated, because iOS moves the app's
 * container. Writing a file creates its directories and replaces an existing file.
 *
 * Rejections are `AppError`s: `storage-full` when the disk is full, `file-missing` for an absent
 * file; and for transfers `media-url-expired` on HTTP 403, `media-refused` on any other status
 * outside 2xx, and `unavailable` when the connection fails.
 */
export interface FileStore {
  /** Returns a URI that an image can load. The file must exist. */
  getUri(path: string): string;
  /** Lists the names of the entries directly in `directory`; none when it does not exist. */
  listNames(directory: string): Promise<string[]>;
  hasFile(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  /** Not atomic: an interrupted write can leave a partial file. */
  writeText(path: string, text: string): Promise<void>;
  /** Returns the lower-case hexadecimal SHA-256 of the file's bytes. */
  calculateSha256(path: string): Promise<string>;
  /** Not atomic: an interrupted copy can leave a partial file. */
  copy(sourcePath: string, targetPath: string): Promise<void>;
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory and its contents. Succeeds when it does not exist. */
  delete(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Moves a picked file from its temporary location to `path`. */
  importFile(pickedUri: string, path: string): Promise<void>;
  /** A failure can leave a partial file at `path`. */
  download(url: string, path: string, options: TransferOptions): Promise<void>;
  /** Sends `range` of the file with PUT, holding no more than that range in memory. */
  upload(url: string, path: string, range: ByteRange, options: TransferOptions): Promise<void>;
}
