import { useStore } from 'zustand';

import { MetricsRow } from '@/components/metrics/metrics-row';
import { EraseClientRow } from '@/components/erasure/erase-client-row';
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
        <MetricsRow />
        <SalesforceRow />
        <EraseClientRow />
      </RowGroup>
    </>
  );
}
