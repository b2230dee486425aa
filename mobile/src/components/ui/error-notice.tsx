import { type ErrorCode, getUserMessage } from '@deckroam/domain';

import { Notice } from './notice';
import { PinnedNotice } from './pinned-notice';

interface ErrorNoticeProps {
  errorCode: ErrorCode | null | undefined;
  /** Shows a PinnedNotice, for a screen whose content is a list. */
  isPinned?: boolean;
}

/** Shows why an action failed, or nothing without an `errorCode`. */
export function ErrorNotice({ errorCode, isPinned }: ErrorNoticeProps) {
  if (!errorCode) return null;
  const Component = isPinned ? PinnedNotice : Notice;
  return <Component tone="danger" message={getUserMessage(errorCode)} />;
}
