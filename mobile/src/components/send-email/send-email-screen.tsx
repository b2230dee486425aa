import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useEmailSend } from '@/hooks/use-email-sends';
import { usePreparedPersonalisations } from '@/hooks/use-personalisations';
import { useSessions } from '@/hooks/use-sessions';
import { useWorkspace } from '@/hooks/use-workspace';
import { getDocumentContent, getPresentationContent } from '@/lib/content/content-item';
import {
  BLANK_DRAFT,
  type ComposerDraft,
  createContentDraft,
  createFollowUpDraft,
  createResendDraft,
} from '@/lib/email/composer-draft';

import { Composer } from './composer';

/** The fields of every ComposerSource. */
type ComposerParams = {
  presentationId?: string;
  personalisationId?: string;
  documentId?: string;
  sessionId?: string;
  sendId?: string;
  mode?: 'again' | 'edit';
};

/** Returns undefined when the record that the route names is not on the phone. */
function useSourceDraft(): ComposerDraft | undefined {
  const { presentationId, personalisationId, documentId, sessionId, sendId, mode } =
    useLocalSearchParams<ComposerParams>();
  const catalogue = useStore(useWorkspace().catalogue.state.store);
  const session = useSessions().sessions.find(({ id }) => id === sessionId);
  const send = useEmailSend(sendId);
  const personalisation = usePreparedPersonalisations().find(({ id }) => id === personalisationId);

  if (sessionId) return session && createFollowUpDraft(session, catalogue);
  if (sendId) return send && createResendDraft(send, mode ?? 'again', catalogue);
  if (presentationId) {
    const presentation = catalogue.presentations.find(({ id }) => id === presentationId);
    return (
      presentation && createContentDraft(getPresentationContent(presentation), personalisation)
    );
  }
  if (documentId) {
    const document = catalogue.documents.find(({ id }) => id === documentId);
    const content = document && getDocumentContent(document);
    return content ? createContentDraft(content) : undefined;
  }
  return BLANK_DRAFT;
}

export function SendEmailScreen() {
  const sourceDraft = useSourceDraft();
  // Kept, so that a sync that removes the source does not close the form.
  const [draft, setDraft] = useState(sourceDraft);
  if (!draft && sourceDraft) setDraft(sourceDraft);
  if (draft) return <Composer draft={draft} />;
  return <NotFoundScreen title="This can’t be sent" message="It’s no longer on this phone." />;
}
