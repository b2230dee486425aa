import { useStore } from 'zustand';

import { SettingsRow } from '@/components/admin/settings-row';
import { MetricsRow } from '@/components/metrics/metrics-row';
import { SalesforceRow } from '@/components/salesforce/salesforce-row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useWorkspace } from '@/hooks/use-workspace';

/** The administrator's rows: people, metrics, integrations, then the organisation's records. */
export function OrganisationGroup() {
  const { user } = useStore(useWorkspace().context.profile);
  if (user.role !== 'admin') return null;

  return (
    <>
      <SectionHeader title="Organisation" />
      <RowGroup>
        <SettingsRow icon="users" title="Users and teams" href="/people" />
        <MetricsRow />
        <SalesforceRow />
        <SettingsRow icon="briefcase" title="Name and time zone" href="/organisation" />
        <SettingsRow icon="list" title="Audit log" href="/audit-log" />
        <SettingsRow icon="user-x" title="Erase client data" href="/erasure" />
      </RowGroup>
    </>
  );
}
