import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { TriggerSetup } from './trigger-setup';
import { numberMessages } from '../messages/number-messages';
import { reconcileTeam, reconcileUserTeams } from '../messages/team-conversations';

export function createMessageTriggers({ getContext, triggerOptions }: TriggerSetup) {
  return {
    numberMessages: onDocumentCreated(
      { ...triggerOptions, document: 'messages/{messageId}' },
      ({ data }) => data && numberMessages(getContext(), data.get('conversationId')),
    ),

    reconcileUserTeams: onDocumentWritten(
      { ...triggerOptions, document: 'users/{userId}' },
      ({ params, data }) =>
        reconcileUserTeams(getContext(), params.userId, data?.before.data(), data?.after.data()),
    ),

    reconcileTeam: onDocumentWritten({ ...triggerOptions, document: 'teams/{teamId}' }, (event) =>
      reconcileTeam(getContext(), event.params.teamId),
    ),
  };
}
