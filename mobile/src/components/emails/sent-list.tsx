import type { EmailSend } from '@deckroam/domain';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/content/paged-list';
import { openComposer } from '@/components/send-email/open-composer';
import { EmptyState } from '@/components/ui/empty-state';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useEmailSends, useLiveEmailList } from '@/hooks/use-email-sends';
import { createTitleSearch } from '@/lib/search/title-search';

import { EmailRow } from './email-row';
import { UnseenFailureNotice } from './unseen-failures';

function searchEmails(sends: EmailSend[], text: string): EmailSend[] {
  return createTitleSearch(sends, ['to', 'toName', 'subject', 'status'])(text);
}

export function SentList({ header }: { header: ReactNode }) {
  const { sends, query } = useEmailSends();
  const currentTime = useCurrentTime();
  useLiveEmailList();

  return (
    <PagedList
      items={sends}
      query={query}
      pluralNoun="emails"
      search={{
        placeholder: 'Search sent emails',
        hint: 'Try a name, an address, a subject or a status.',
        filter: searchEmails,
      }}
      header={
        <>
          {header}
          <UnseenFailureNotice sends={sends} />
        </>
      }
      renderRow={(send) => <EmailRow send={send} currentTime={currentTime} />}
      empty={
        <EmptyState
          icon="send"
          title="No emails sent yet"
          message="Email a presentation or a document, and see here when your client opens it and what they read."
          action={{ label: 'Send by email', icon: 'mail', onPress: () => openComposer({}) }}
        />
      }
    />
  );
}
