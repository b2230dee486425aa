import type { ShareSheet } from '@/services/device';

/** Downloads the file: a desktop browser has no share sheet. */
export const previewShareSheet: ShareSheet = {
  shareCsvFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
    return Promise.resolve();
  },
};
