import { getUserMessage } from '@deckroam/domain';

import { Notice } from '@/components/ui/notice';

import type { ContactLookup } from './use-contact-lookup';

export function LookupErrorNotice({ lookup }: { lookup: ContactLookup }) {
  if (!lookup.errorCode) return null;
  const action = { label: 'Retry', onPress: lookup.retry };
  return <Notice tone="danger" message={getUserMessage(lookup.errorCode)} action={action} />;
}
