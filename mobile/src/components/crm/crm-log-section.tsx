import { type CrmContact, getUserMessage, type Session } from '@deckroam/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useChoiceSheet } from '@/components/personalise/use-choice-sheet';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useAction } from '@/hooks/use-action';
import { useCrmLogState, useIsCrmConnected, useUsedContacts } from '@/hooks/use-crm';
import { useWorkspace } from '@/hooks/use-workspace';
import { findMeetingContact } from '@/lib/crm/crm-contact-store';
import { changeMeetingContact, queueCrmLog, retryCrmLog } from '@/lib/crm/queue-crm-log';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

import { ContactRow } from './contact-rows';
import { ContactSheet } from './contact-sheet';
import { CrmLogNotice } from './crm-log-notice';
import { EmailMatches } from './email-matches';

const NOT_CONNECTED_REASON = getUserMessage('crm-not-connected');

/** The meeting's contact, the Log to CRM button and what became of the request. */
export function CrmLogSection({ session }: { session: Session }) {
  const workspace = useWorkspace();
  const { crmLogs } = workspace;
  const isCrmConnected = useIsCrmConnected();
  const state = useCrmLogState(session);
  const contact = findMeetingContact(useUsedContacts(), session);
  const sheet = useChoiceSheet();
  const log = useAction(async () => {
    if (contact) await queueCrmLog(workspace, session, contact).catch(showErrorToast);
  });
  const retry = useAction(() => retryCrmLog(workspace, session).catch(showErrorToast));

  useFocusEffect(
    useCallback(
      () => (isCrmConnected ? crmLogs.watchRequest(session.id) : undefined),
      [crmLogs, isCrmConnected, session.id],
    ),
  );

  function chooseContact(chosen: CrmContact): void {
    changeMeetingContact(workspace, session, chosen).then((isChanged) => {
      if (!isChanged) showToast({ message: 'This meeting has already gone to Salesforce.' });
    }, showErrorToast);
  }

  const notConnectedReason = isCrmConnected ? undefined : NOT_CONNECTED_REASON;
  const canRetry = state.status === 'failed' || state.status === 'waiting';
  const canChooseContact = isCrmConnected && state.canChangeContact && !canRetry;
  return (
    <>
      <SectionHeader title="Salesforce" />
      {canChooseContact && <MeetingContact contact={contact} onChange={sheet.open} />}
      {canChooseContact && !contact && (
        <EmailMatches email={session.clientEmail} onChoose={chooseContact} />
      )}
      <CrmLogNotice session={session} state={state} />
      {state.status === 'not-logged' && (
        <Button
          variant="secondary"
          label="Log to CRM"
          icon="cloud"
          disabledReason={
            notConnectedReason ??
            (contact ? undefined : 'Choose a Salesforce contact to log this meeting.')
          }
          onPress={log.run}
        />
      )}
      {canRetry && (
        <>
          <Button
            variant="secondary"
            label="Retry"
            icon="refresh-cw"
            disabledReason={notConnectedReason}
            onPress={retry.run}
          />
          {isCrmConnected && (
            <Button variant="plain" label="Choose another contact" onPress={sheet.open} />
          )}
        </>
      )}
      <ContactSheet sheet={sheet} onChoose={chooseContact} />
    </>
  );
}

interface MeetingContactProps {
  contact: CrmContact | null;
  onChange: () => void;
}

function MeetingContact({ contact, onChange }: MeetingContactProps) {
  return (
    <RowGroup>
      {contact ? (
        <ContactRow
          contact={contact}
          trailing={
            <Button
              variant="plain"
              label="Change"
              accessibilityLabel="Change contact"
              onPress={onChange}
            />
          }
        />
      ) : (
        <Row
          leading={<IconTile icon="user-plus" />}
          title="Choose a contact"
          subtitle="Search Salesforce"
          hasChevron
          onPress={onChange}
        />
      )}
    </RowGroup>
  );
}
