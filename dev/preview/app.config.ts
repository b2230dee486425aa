import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Deckroam',
  slug: 'deckroam-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../../mobile/assets/splash-icon.png' },
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
