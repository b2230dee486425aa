import { type EmailSend, type EmailStatus, getUserMessage } from '@deckroam/domain';

import type { IconName } from '@/components/ui/icon';
import type { StatusLabelProps } from '@/components/ui/status-label';
import type { TimelineEvent } from '@/lib/email/email-activity';
import { isUndelivered } from '@/lib/email/email-list';
import { formatDate } from '@/lib/format';

export const EMAIL_STATUSES: Record<EmailStatus, Required<StatusLabelProps>> = {
  queued: { label: 'Queued', tone: 'warning', icon: 'clock' },
  sent: { label: 'Sent', tone: 'neutral', icon: 'send' },
  delivered: { label: 'Delivered', tone: 'accent', icon: 'check' },
  opened: { label: 'Opened', tone: 'success', icon: 'eye' },
  bounced: { label: 'Bounced', tone: 'danger', icon: 'corner-up-left' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
};

/** Returns why a send failed, bounced or awaits another attempt, or undefined. */
export function describeProblem(send: EmailSend): string | undefined {
  if (isUndelivered(send)) return getUserMessage(send.errorCode ?? 'internal');
  return send.status === 'queued' && send.errorCode ? getUserMessage(send.errorCode) : undefined;
}

export function describeLink(send: EmailSend, currentTime: number): string | undefined {
  const { linkRevokedAt, linkExpiresAt } = send;
  if (linkRevokedAt !== null) return `Link revoked on ${formatDate(linkRevokedAt)}`;
  if (linkExpiresAt === null) return undefined;
  const verb = linkExpiresAt <= currentTime ? 'expired' : 'expires';
  return `Link ${verb} on ${formatDate(linkExpiresAt)}`;
}

type EventLabel = StatusLabelProps & { icon: IconName };

const EVENTS: Record<Exclude<TimelineEvent['type'], 'answer-changed'>, EventLabel> = {
  created: { label: 'Written', icon: 'edit-2' },
  sent: { label: 'Sent', icon: 'send' },
  delivered: { label: 'Delivered', icon: 'check' },
  bounced: EMAIL_STATUSES.bounced,
  'email-opened': { label: 'Opened the email', icon: 'mail' },
  'link-opened': { label: 'Opened the link', icon: 'eye' },
  unsubscribed: { label: 'Unsubscribed', tone: 'warning', icon: 'bell-off' },
  revoked: { label: 'You revoked the link', tone: 'neutral', icon: 'slash' },
};

export function describeEvent(event: TimelineEvent): EventLabel {
  if (event.type !== 'answer-changed') return EVENTS[event.type];
  const { key, value } = event;
  return { label: value === '' ? `Cleared ${key}` : `Changed ${key} to ${value}`, icon: 'edit-3' };
}
