import { DAY_MS, type User } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { createUser } from '@deckroam/functions/users/create-user';
import { inviteUsers } from '@deckroam/functions/users/invite-users';
import { setUserActive, updateUser } from '@deckroam/functions/users/update-user';

/** Adds a deactivated and an invited user through the callables, which record audit events. */
export async function seedAdministration(
  context: ServerContext,
  admin: User,
  teamId: string,
): Promise<void> {
  const createPastContext = (daysAgo: number) => ({
    ...context,
    getTime: () => context.getTime() - daysAgo * DAY_MS,
  });
  const { id: userId } = await createUser(context, {
    orgId: admin.orgId,
    email: 'former-rep@example.com',
    displayName: 'Former Rep',
    role: 'manager',
    teamIds: [teamId],
  });
  await updateUser(createPastContext(16), admin, { userId, role: 'rep' });
  await setUserActive(createPastContext(6), admin, { userId, active: false });
  await inviteUsers(createPastContext(2), admin, {
    emails: ['invited-rep@example.com'],
    role: 'rep',
    teamIds: [teamId],
  });
}
