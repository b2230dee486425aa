import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../device';

export const nativeShareSheet: ShareSheet = {
  shareCsvFile: ({ uri, name }) =>
    shareAsync(uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: name,
    }),
};
