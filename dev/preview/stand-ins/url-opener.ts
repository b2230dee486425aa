import type { UrlOpener } from '@/services/device';

/** Opens a new tab: in a browser, expo-linking would replace the app's. */
export const previewUrlOpener: UrlOpener = {
  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
};
