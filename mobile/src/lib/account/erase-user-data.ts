import type { UserContext } from '@/lib/user-context';

/** Deletes every key and file in the user's namespace. The workspace must be closed. */
export async function eraseUserData({ services, getPath }: UserContext): Promise<void> {
  const prefix = getPath('');
  await services.files.delete(prefix.replace(/\/$/, ''));
  for (const [key] of await services.keyValueStore.listEntries(prefix)) {
    await services.keyValueStore.removeItem(key);
  }
}
