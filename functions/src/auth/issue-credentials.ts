import type { CallableOutput, User } from '@deckroam/domain';

import type { ServerContext } from '../server-context';
import { getRecord } from '../store/records';

export async function issueCredentials(
  context: ServerContext,
  user: User,
): Promise<CallableOutput<'exchangeToken'>> {
  const [customToken, organisation] = await Promise.all([
    context.auth.createCustomToken(user.id, { orgId: user.orgId, role: user.role }),
    getRecord(context.firestore, 'organisations', user.orgId),
  ]);
  if (!organisation) throw new Error(`organisation ${user.orgId} of user ${user.id} is missing`);
  return { customToken, user, organisation };
}
