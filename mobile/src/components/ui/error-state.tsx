import { type ErrorCode, getUserMessage } from '@deckroam/domain';

import { isOutage } from '@/lib/backend/user-backend';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title: string;
  errorCode: ErrorCode;
  onRetry: () => unknown;
}

export function ErrorState({ title, errorCode, onRetry }: ErrorStateProps) {
  const isOffline = isOutage(errorCode);
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-triangle'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={title}
      message={getUserMessage(errorCode)}
      action={{ label: 'Retry', icon: 'refresh-cw', onPress: () => void onRetry() }}
    />
  );
}
