import {
  AppError,
  assertConversationMember,
  type CallableOutput,
  type Conversation,
  createEmptyConversation,
  getDirectConversationId,
  getTeamConversationId,
  mergeGroupMembers,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import { assertActiveUsers } from './conversation-members';
import { createConversationOnce } from './create-conversation';
import { reconcileTeamMember } from './team-conversations';
import { assertIdPrefix, assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getRecord } from '../store/records';

async function getOrCreateConversation(
  { firestore, getTime }: ServerContext,
  { orgId }: User,
  fields: Pick<Conversation, 'id' | 'kind' | 'title' | 'memberIds'>,
): Promise<Conversation> {
  const existing = await getRecord(firestore, 'conversations', fields.id);
  if (existing) return existing;
  await assertActiveUsers(firestore, orgId, fields.memberIds);
  const conversation = createEmptyConversation({ ...fields, orgId, teamId: null }, getTime());
  return createConversationOnce(firestore, conversation);
}

async function resolveConversation(
  context: ServerContext,
  caller: User,
  input: ParsedInput<'ensureConversation'>,
): Promise<Conversation | undefined> {
  switch (input.kind) {
    case 'direct':
      if (input.userId === caller.id) throw new AppError('invalid-input', 'userId is the caller');
      return getOrCreateConversation(context, caller, {
        id: getDirectConversationId(caller.id, input.userId),
        kind: 'direct',
        title: '',
        memberIds: [caller.id, input.userId],
      });
    case 'group':
      assertIdPrefix(caller, input.conversationId);
      return getOrCreateConversation(context, caller, {
        id: input.conversationId,
        kind: 'group',
        title: input.title,
        memberIds: mergeGroupMembers([caller.id], input.memberIds),
      });
    case 'team':
      // The trigger on the caller's record may not have run yet.
      if (caller.teamIds.includes(input.teamId)) {
        await reconcileTeamMember(context, input.teamId, caller.id);
      }
      return getRecord(context.firestore, 'conversations', getTeamConversationId(input.teamId));
  }
}

export async function ensureConversation(
  context: ServerContext,
  caller: User,
  input: ParsedInput<'ensureConversation'>,
): Promise<CallableOutput<'ensureConversation'>> {
  const conversation = await resolveConversation(context, caller, input);
  assertSameOrganisation(caller, conversation);
  assertConversationMember(conversation, caller);
  return { conversation };
}
