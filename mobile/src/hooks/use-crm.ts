import type { Session } from '@deckroam/domain';
import { useStore } from 'zustand';

import { selectUsedContacts, type UsedContacts } from '@/lib/crm/crm-contact-store';
import { type CrmLogState, getCrmLogState, getLogItemId } from '@/lib/crm/crm-log-state';

import { useWorkspace } from './use-workspace';

export function useIsCrmConnected(): boolean {
  return useStore(useWorkspace().context.profile, (profile) => profile.organisation.crmConnected);
}

export function useUsedContacts(): UsedContacts {
  const { context, crmContacts } = useWorkspace();
  const instanceUrl = useStore(context.profile, (profile) => profile.organisation.crmInstanceUrl);
  return selectUsedContacts(useStore(crmContacts.stored.store), instanceUrl);
}

export function useCrmLogState(session: Session): CrmLogState {
  const { crmLogs, queue } = useWorkspace();
  const request = useStore(crmLogs.requests.store, (requests) =>
    requests.find(({ id }) => id === session.id),
  );
  const item = useStore(queue.items.store, (items) => items.get(getLogItemId(session.id)));
  return getCrmLogState(session, request, item);
}
