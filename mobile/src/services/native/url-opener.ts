import { openURL } from 'expo-linking';

import type { UrlOpener } from '../device';

export const nativeUrlOpener: UrlOpener = {
  async openUrl(url) {
    await openURL(url);
  },
};
