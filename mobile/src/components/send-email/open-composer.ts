import { router } from 'expo-router';

import type { ComposerSource } from '@/lib/email/composer-source';

export function openComposer(source: ComposerSource): void {
  router.navigate({ pathname: '/send-email', params: source });
}
