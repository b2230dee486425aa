import type { ServerContext } from '../server-context';

/** Removes a deactivated or deleted user from the metrics. Does nothing once they are reactivated. */
export async function deleteUserDevices(
  { firestore }: ServerContext,
  userId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.collection('users').doc(userId));
    if (user.get('active') === true) return;
    const devices = await transaction.get(
      firestore.collection('devices').where('userId', '==', userId).select(),
    );
    for (const { ref } of devices.docs) transaction.delete(ref);
    transaction.delete(firestore.collection('userActivities').doc(userId));
  });
}
