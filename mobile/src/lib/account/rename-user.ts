import type { UserContext } from '@/lib/user-context';

/** Needs a connection. The next sync pass stores the new name for offline launches. */
export async function renameUser(
  { backend, profile }: UserContext,
  displayName: string,
): Promise<void> {
  // The rules deny a token with a stale role, which this exchanges.
  const user = await backend.verifyUser();
  await backend.updateRecord('users', user.id, { displayName });
  profile.setState({ user: { ...user, displayName } });
}
