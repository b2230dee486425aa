import {
  AppError,
  assertConversationMember,
  type CallableOutput,
  type Conversation,
  createEmptyConversation,
  getDirectConversationId,
  mergeGroupMembers,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import { assertActiveUsers, filterActiveUserIds } from './conversation-members';
import { createConversationOnce } from './create-conversation';
import { assertIdPrefix, assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';
import { getRecord } from '../store/records';

type Input = ParsedInput<'ensureConversation'>;

function getConversationId(caller: User, input: Input): string {
  if (input.kind === 'group') {
    assertIdPrefix(caller, input.conversationId);
    return input.conversationId;
  }
  if (input.userId === caller.id) throw new AppError('invalid-input', 'userId is the caller');
  return getDirectConversationId(caller.id, input.userId);
}

async function resolveTitleAndMembers(
  { firestore }: ServerContext,
  caller: User,
  input: Input,
): Promise<Pick<Conversation, 'title' | 'memberIds'>> {
  if (input.kind === 'direct') {
    await assertActiveUsers(firestore, caller.orgId, [input.userId]);
    return { title: '', memberIds: [caller.id, input.userId] };
  }
  // A phone cannot edit queued `memberIds`, so a refusal would block the group permanently.
  const activeIds = await filterActiveUserIds(firestore, caller.orgId, input.memberIds);
  return { title: input.title, memberIds: mergeGroupMembers([caller.id], activeIds) };
}

async function getOrCreateConversation(
  context: ServerContext,
  caller: User,
  input: Input,
): Promise<Conversation> {
  const id = getConversationId(caller, input);
  const existing = await getRecord(context.firestore, 'conversations', id);
  if (existing) return existing;
  const fields = await resolveTitleAndMembers(context, caller, input);
  const conversation = createEmptyConversation(
    { ...fields, id, kind: input.kind, orgId: caller.orgId, teamId: null },
    context.getTime(),
  );
  return createConversationOnce(context.firestore, conversation);
}

export async function ensureConversation(
  context: ServerContext,
  caller: User,
  input: Input,
): Promise<CallableOutput<'ensureConversation'>> {
  const conversation = await getOrCreateConversation(context, caller, input);
  assertSameOrganisation(caller, conversation);
  assertConversationMember(conversation, caller);
  return { conversation };
}
