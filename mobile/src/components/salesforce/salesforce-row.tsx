import { router } from 'expo-router';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';

import { CONNECTION_STATUSES } from './connection-statuses';
import { useCrmConnection } from './use-crm-connection';

/** The administrator's row in Settings. */
export function SalesforceRow() {
  const connection = useCrmConnection().data;
  const status = connection && CONNECTION_STATUSES[connection.status];
  return (
    <Row
      leading={<IconTile icon="cloud" />}
      title="Salesforce"
      badge={status}
      hasChevron={!status}
      onPress={() => router.push('/salesforce')}
    />
  );
}
