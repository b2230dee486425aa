import type { StatusLabelProps } from '@/components/ui/status-label';
import type { CrmLogStatus } from '@/lib/crm/crm-log-state';

export const CRM_LOG_LABELS: Record<CrmLogStatus, StatusLabelProps> = {
  'not-logged': { label: 'Not logged to CRM', tone: 'warning', icon: 'flag' },
  queued: { label: 'Queued for CRM', tone: 'neutral', icon: 'clock' },
  logging: { label: 'Logging to CRM', tone: 'neutral', icon: 'upload-cloud' },
  waiting: { label: 'Waiting for Salesforce', tone: 'warning', icon: 'clock' },
  logged: { label: 'Logged to CRM', tone: 'success', icon: 'check' },
  failed: { label: 'Logging to CRM failed', tone: 'danger', icon: 'alert-circle' },
};
