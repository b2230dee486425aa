import {
  type Client,
  type EmailSend,
  type Personalisation,
  type Session,
  UNKNOWN_CLIENT,
} from '@deckroam/domain';

import type { CatalogueRecords } from '@/lib/content/catalogue-records';
import type { ContentVersion } from '@/lib/content/content-item';
import { getClient } from '@/lib/personalisation/clients';

import type { ComposerValues } from './composer-form';
import {
  type ComposerItem,
  createComposerItem,
  restoreComposerItem,
  selectNewestVersion,
} from './composer-item';

/** What the composer opens with. */
export interface ComposerDraft {
  client: Client;
  items: ComposerItem[];
  sessionId: string | null;
  /** Replace the defaults. */
  values?: Omit<ComposerValues, 'to' | 'items'>;
  /** The send that this one replaces, if that has failed in the write queue. */
  replacedSendId?: string;
}

export const BLANK_DRAFT: ComposerDraft = { client: UNKNOWN_CLIENT, items: [], sessionId: null };

export function createContentDraft(
  content: ContentVersion,
  personalisation?: Personalisation,
): ComposerDraft {
  return {
    client: getClient(personalisation ?? UNKNOWN_CLIENT),
    items: [createComposerItem(content, personalisation ?? UNKNOWN_CLIENT)],
    sessionId: null,
  };
}

export function createFollowUpDraft(session: Session, catalogue: CatalogueRecords): ComposerDraft {
  const item = restoreComposerItem(
    {
      kind: 'presentation',
      id: session.presentationId,
      version: session.presentationVersion,
      title: session.presentationTitle,
      values: session.personalValues,
      skippedSlideIds: session.skippedSlideIds,
      captures: session.captures,
    },
    catalogue,
  );
  return { client: getClient(session), items: [item], sessionId: session.id };
}

export function createResendDraft(
  send: EmailSend,
  mode: 'again' | 'edit',
  catalogue: CatalogueRecords,
): ComposerDraft {
  const { subject, body, linkLifetimeDays, notifiesOnView } = send;
  const items = send.items.map((item, index) => {
    // The server accepts a long-superseded version only if the meeting showed it.
    const isMeetingItem = send.sessionId !== null && index === 0;
    return restoreComposerItem(
      isMeetingItem ? item : selectNewestVersion(item, catalogue),
      catalogue,
    );
  });
  return {
    client: { clientName: send.toName, clientCompany: '', clientEmail: send.to },
    items,
    sessionId: send.sessionId,
    values: { subject, body, linkLifetimeDays, notifiesOnView },
    replacedSendId: mode === 'edit' ? send.id : undefined,
  };
}
