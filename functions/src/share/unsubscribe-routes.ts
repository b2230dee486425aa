import { Router } from 'express';

import { getSuppressionReference, getSuppressions } from '../email/suppressions';
import type { ServerContext } from '../server-context';
import { SHARE_PATH } from './require-share';
import { findApprovedLink, verifyToken } from './resolve-share';
import { appendEvents, getShareUrls } from './share-links';
import { getCollection } from '../store/records';
import { sendNotice } from '../web/send-notice';

/** Accepts the tracking token whatever the state of the link, and never a preview token. */
async function findSubscription(context: ServerContext, sendId: string, token: string) {
  const verifiedSend = await verifyToken(context, sendId, token);
  if (!verifiedSend || verifiedSend.previewExpiresAt !== null) return undefined;
  const { send } = verifiedSend;
  const approvedLink = await findApprovedLink(context, send);
  if (!approvedLink) return undefined;
  const { recipientHash } = approvedLink.link;
  const suppression = recipientHash
    ? getSuppressions(context.firestore).doc(recipientHash)
    : getSuppressionReference(context.firestore, send.orgId, send.to);
  return { send, organisation: approvedLink.organisation, suppression };
}

type Subscription = NonNullable<Awaited<ReturnType<typeof findSubscription>>>;

function suppressRecipient(
  { firestore, getTime }: ServerContext,
  { send, suppression }: Subscription,
): Promise<void> {
  const activityReference = getCollection(firestore, 'emailActivities').doc(send.id);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(suppression)).exists) return;
    const activity = (await transaction.get(activityReference)).data();
    const at = getTime();
    transaction.create(suppression, { createdAt: at });
    if (!activity) return;
    const events = appendEvents(activity, [{ type: 'unsubscribed', at }]);
    transaction.update(activityReference, { events });
  });
}

/** Only a POST unsubscribes: the page's form, or a mail client's one-click request (RFC 8058). */
export function createUnsubscribeRouter(context: ServerContext): Router {
  const router = Router();
  router
    .route(`${SHARE_PATH}/unsubscribe`)
    .get(async ({ params }, response) => {
      const subscription = await findSubscription(context, params.sendId, params.token);
      if (!subscription) return sendNotice(response, { kind: 'unknown' });
      const { send, organisation, suppression } = subscription;
      const kind = (await suppression.get()).exists ? 'unsubscribed' : 'unsubscribe';
      const formAction = getShareUrls(context, send).unsubscribe;
      sendNotice(response, { kind, organisation, formAction });
    })
    .post(async ({ params }, response) => {
      const subscription = await findSubscription(context, params.sendId, params.token);
      if (!subscription) return sendNotice(response, { kind: 'unknown' });
      await suppressRecipient(context, subscription);
      sendNotice(response, { kind: 'unsubscribed', organisation: subscription.organisation });
    });
  return router;
}
