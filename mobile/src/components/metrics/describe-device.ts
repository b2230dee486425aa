import {
  type Device,
  type DeviceFailure,
  type ErrorCode,
  type FailureReason,
  getFailureReason,
  isDeviceInUse,
  isRecentFailure,
} from '@deckroam/domain';

import type { IconName } from '@/components/ui/icon';
import type { StatusLabelProps } from '@/components/ui/status-label';
import { formatAge } from '@/lib/format';

export const FAILURE_REASONS: Record<
  FailureReason,
  { icon: IconName; title: string; advice: string }
> = {
  storage: {
    icon: 'hard-drive',
    title: 'Phone out of space',
    advice: 'The phone is full. Ask them to free space.',
  },
  access: {
    icon: 'lock',
    title: 'Access refused',
    advice: 'They didn’t have access. Check their role and teams.',
  },
  media: {
    icon: 'download-cloud',
    title: 'File store problem',
    advice: 'The file store refused the request. If it continues, check the store’s settings.',
  },
  refusal: {
    icon: 'slash',
    title: 'Refused by the server',
    advice: 'The server didn’t accept it. Their sync badge shows why, and lets them retry.',
  },
  internal: {
    icon: 'alert-triangle',
    title: 'Unexpected error',
    advice: 'Something unexpected happened. If it continues, ask them to update the app.',
  },
};

const SIGN_IN_ADVICE = 'Their sign-in had ended. Ask them to sign in again.';

/** The codes for which the advice of their reason would mislead. */
const ERROR_ADVICE: Partial<Record<ErrorCode, string>> = {
  unauthenticated: SIGN_IN_ADVICE,
  'token-missing': SIGN_IN_ADVICE,
  'account-deactivated': 'Their account was deactivated at the time.',
  'not-owner': 'It belongs to someone else, so they can’t change it.',
  'conversation-not-member': 'They were no longer in the conversation.',
  'download-corrupt': 'A file arrived damaged. The phone tries again at its next sync.',
  'stored-data-newer': 'Their app is older than its saved data. Ask them to update it.',
};

const FAILURE_TITLES: Record<DeviceFailure['source'], string> = {
  sync: 'A sync failed',
  download: 'A download failed',
  meeting: 'A meeting wasn’t uploaded',
  email: 'An email wasn’t sent',
  message: 'A message wasn’t sent',
  'crm-log': 'A meeting wasn’t logged to CRM',
  change: 'A change wasn’t saved',
};

export function describeFailure({ source, errorCode }: DeviceFailure) {
  const { icon, advice } = FAILURE_REASONS[getFailureReason(errorCode)];
  return { icon, title: FAILURE_TITLES[source], advice: ERROR_ADVICE[errorCode] ?? advice };
}

export function describeDeviceStatus(device: Device, time: number): StatusLabelProps {
  if (device.status === 'signed-out') return { label: 'Signed out', icon: 'log-out' };
  if (!isDeviceInUse(device, time)) return { label: 'Not in use', icon: 'moon' };
  return device.status === 'ready'
    ? { label: 'Ready', icon: 'check-circle', tone: 'success' }
    : { label: 'Not ready', icon: 'download', tone: 'warning' };
}

export function describeModel({ model }: Device): string {
  return model || 'Unknown phone';
}

export function describeDeviceSync({ lastSyncedAt }: Device, time: number): string {
  return lastSyncedAt === null ? 'Never synced' : `Synced ${formatAge(lastSyncedAt, time)}`;
}

export function listRecentFailures({ failures }: Device, time: number): DeviceFailure[] {
  return failures.filter(({ lastOccurredAt }) => isRecentFailure(lastOccurredAt, time));
}
