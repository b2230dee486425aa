import { type CrmContact, LIMITS, truncateText } from '@deckroam/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChoiceSheet } from '@/components/personalise/use-choice-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import { useUsedContacts } from '@/hooks/use-crm';
import { useIsConnected } from '@/hooks/use-workspace';
import { searchContacts } from '@/lib/crm/crm-contact-store';

import { ContactGroup } from './contact-rows';
import { LookupErrorNotice } from './lookup-error-notice';
import { useContactLookup } from './use-contact-lookup';

const MAX_QUERY_LENGTH = 100;
const SHOWN_RECENT_COUNT = 20;

interface ContactSheetProps {
  sheet: ChoiceSheet;
  onChoose: (contact: CrmContact) => void;
}

export function ContactSheet({ sheet, onChoose }: ContactSheetProps) {
  return (
    <Sheet title="Salesforce contacts" {...sheet.sheetProps}>
      <ContactSearch onChoose={(contact) => sheet.choose(() => onChoose(contact))} />
    </Sheet>
  );
}

function ContactSearch({ onChoose }: Pick<ContactSheetProps, 'onChoose'>) {
  const { height } = useWindowDimensions();
  const isConnected = useIsConnected();
  const [text, setText] = useState('');
  const query = truncateText(text.trim(), MAX_QUERY_LENGTH);
  const isSearchable = query.length >= LIMITS.crmSearchMinimumLength;
  const lookup = useContactLookup('search', isSearchable ? query : null);
  const searchResults = lookup.contacts ?? [];
  const recentContacts = searchContacts(useUsedContacts().contacts, query)
    .filter(({ id }) => !searchResults.some((contact) => contact.id === id))
    .slice(0, SHOWN_RECENT_COUNT);

  const isLoading = isConnected && isSearchable && !lookup.contacts && !lookup.errorCode;

  function renderNotice(): ReactNode {
    if (isLoading || searchResults.length > 0) return null;
    if (!isConnected) {
      const message =
        recentContacts.length > 0
          ? 'You’re offline, so these are the contacts you’ve used before.'
          : 'You’re offline. Search again when you have a signal, even after the meeting.';
      return <Notice tone="warning" icon="wifi-off" message={message} />;
    }
    if (!isSearchable) {
      return <Notice icon="search" message="Type at least two characters to search Salesforce." />;
    }
    if (lookup.errorCode) return <LookupErrorNotice lookup={lookup} />;
    const message = `Salesforce found no one for “${query}”. Try a surname or an email.`;
    if (recentContacts.length > 0) return <Notice message={message} />;
    return (
      <View>
        <EmptyState icon="search" title="No contacts found" message={message} />
      </View>
    );
  }

  return (
    // A constant height keeps the search field still while the results change.
    <View style={[styles.content, { minHeight: height }]}>
      <SearchField placeholder="Name, company or email" value={text} onChangeText={setText} />
      {renderNotice()}
      <ContactGroup title="Search results" contacts={searchResults} onChoose={onChoose} />
      <ContactGroup title="Recently used" contacts={recentContacts} onChoose={onChoose} />
      {isLoading && <RowsSkeleton label="Searching Salesforce" />}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
