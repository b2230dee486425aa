import { getErrorCode, getUserMessage } from '@deckroam/domain';

import { showToast } from './toast-store';

export function showErrorToast(error: unknown): void {
  showToast({ message: getUserMessage(getErrorCode(error)), tone: 'danger' });
}
