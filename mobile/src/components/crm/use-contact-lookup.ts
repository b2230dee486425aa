import { type CrmContact, type ErrorCode, getErrorCode } from '@deckroam/domain';
import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useIsCrmConnected } from '@/hooks/use-crm';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { UNPERSISTED_QUERY_SCOPE } from '@/lib/backend/query-cache';

const DEBOUNCE_MS = 350;

export interface ContactLookup {
  /** Undefined until Salesforce has responded for the current text. */
  contacts: CrmContact[] | undefined;
  errorCode: ErrorCode | null;
  retry: () => void;
}

/**
 * Sends a request once `text` has stopped changing, and none for a null `text`. Each text has its
 * own query, so a late response never replaces a newer one.
 */
export function useContactLookup(kind: 'search' | 'email', text: string | null): ContactLookup {
  const { backend } = useWorkspace().context;
  const isConnected = useIsConnected();
  const isCrmConnected = useIsCrmConnected();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const query = useQuery({
    queryKey: [UNPERSISTED_QUERY_SCOPE, 'crm-contacts', kind, text],
    queryFn: () =>
      kind === 'search'
        ? backend.call('searchCrmContacts', { query: text ?? '' })
        : backend.call('findCrmContactsByEmail', { email: text ?? '' }),
    enabled: text !== null && text === debouncedText && isConnected && isCrmConnected,
    gcTime: 0,
  });
  return {
    contacts: query.data?.contacts,
    errorCode: query.error && !query.isFetching ? getErrorCode(query.error) : null,
    retry: () => void query.refetch(),
  };
}
