import { getErrorCode, getUserMessage } from '@deckroam/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { Notice } from '@/components/ui/notice';
import { useIsConnected } from '@/hooks/use-workspace';

interface ManifestErrorNoticeProps {
  manifest: UseQueryResult;
  pluralNoun: 'slides' | 'pages';
}

/** Replaces the grid of a presentation or document whose manifest failed to load. */
export function ManifestErrorNotice({ manifest, pluralNoun }: ManifestErrorNoticeProps) {
  return useIsConnected() ? (
    <Notice
      tone="danger"
      message={getUserMessage(getErrorCode(manifest.error))}
      action={{ label: 'Retry', onPress: () => void manifest.refetch() }}
    />
  ) : (
    <Notice
      icon="wifi-off"
      message={`You’re offline. The ${pluralNoun} appear when you reconnect.`}
    />
  );
}
