import { extname } from 'node:path';

import { lookup } from 'mrmime';

/** Common types that mrmime omits, because they are not registered with IANA. */
const UNREGISTERED_TYPES: Record<string, string> = {
  '.flac': 'audio/flac',
  '.ico': 'image/x-icon',
  '.m4v': 'video/mp4',
};

export function getContentType(path: string): string {
  const extension = extname(path).toLowerCase();
  return UNREGISTERED_TYPES[extension] ?? lookup(extension) ?? 'application/octet-stream';
}
