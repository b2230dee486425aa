import { Notice } from '@/components/ui/notice';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { formatDate } from '@/lib/format';

/** Says that a presentation is archived or expired, or when it will expire. */
export function AvailabilityNotice({ presentation }: { presentation: PresentationSummary }) {
  const { status, expiresAt } = presentation;
  if (status === 'archived') {
    return <Notice tone="neutral" icon="archive" message="Archived. No one can present it." />;
  }
  if (expiresAt === null) return null;
  const lastDay = formatDate(expiresAt);
  return status === 'expired' ? (
    <Notice tone="warning" icon="calendar" message={`Expired ${lastDay}. No one can present it.`} />
  ) : (
    <Notice tone="neutral" icon="calendar" message={`Available until ${lastDay}`} />
  );
}
