import { createHash } from 'node:crypto';

import { AppError, type Manifest, MEDIA_URL_LIFETIME_MS, type MediaFile } from '@deckroam/domain';

export function calculateSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** An object store with expiring URLs. The key of a media file is its hash. */
export class FakeMediaStore {
  readonly objects = new Map<string, Buffer>();
  /** The key of every served download, in order. */
  readonly downloadedKeys: string[] = [];
  /** The key of every accepted upload, in order. */
  readonly uploadedKeys: string[] = [];
  /** Changes the bytes that a download delivers, by key: to truncate or corrupt them. */
  readonly downloadTransforms = new Map<string, (bytes: Buffer) => Buffer>();
  private readonly signedUrls = new Map<string, { key: string; expiresAt: number }>();

  storeFile(content: string | Buffer, contentType: string): MediaFile {
    const bytes = Buffer.from(content);
    const sha256 = calculateSha256(bytes);
    this.objects.set(sha256, bytes);
    return { sha256, sizeBytes: bytes.length, contentType };
  }

  readManifest(file: MediaFile): Manifest {
    return JSON.parse(this.readObject(file.sha256).toString());
  }

  signUrl(key: string): string {
    const url = `https://media.example.com/${key}?signature=${this.signedUrls.size}`;
    this.signedUrls.set(url, { key, expiresAt: Date.now() + MEDIA_URL_LIFETIME_MS });
    return url;
  }

  /** Expires every URL that has been signed so far. */
  expireUrls(): void {
    for (const signedUrl of this.signedUrls.values()) signedUrl.expiresAt = 0;
  }

  download(url: string): Buffer {
    const key = this.verifyUrl(url);
    const bytes = this.readObject(key);
    this.downloadedKeys.push(key);
    return this.downloadTransforms.get(key)?.(bytes) ?? bytes;
  }

  upload(url: string, bytes: Buffer): void {
    const key = this.verifyUrl(url);
    this.uploadedKeys.push(key);
    this.objects.set(key, bytes);
  }

  private readObject(key: string): Buffer {
    const bytes = this.objects.get(key);
    if (!bytes) throw new AppError('media-refused', `no object has key ${key}`);
    return bytes;
  }

  private verifyUrl(url: string): string {
    const signedUrl = this.signedUrls.get(url);
    if (!signedUrl || signedUrl.expiresAt < Date.now()) {
      throw new AppError('media-url-expired', `url ${url} is unsigned or expired`);
    }
    return signedUrl.key;
  }
}
