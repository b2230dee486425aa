import {
  type ActivityEvent,
  type EmailActivity,
  type EmailSend,
  idSchema,
  LIMITS,
  mediaFileSchema,
} from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ServerContext } from '../server-context';
import { createConverter } from '../store/records';

const shareLinkSchema = z.object({
  orgId: idSchema,
  /** The title and manifest of each of the send's `items` when it was sent, in the same order. */
  items: z.array(z.object({ title: z.string(), manifest: mediaFileSchema })),
  /** The `hashAddress` of the recipient once the send is erased, so that they can unsubscribe. */
  recipientHash: z.string().optional(),
});

/** The content that the server approved for the EmailSend of the same id. */
export type ShareLink = z.infer<typeof shareLinkSchema>;

export function getShareLinks(firestore: Firestore) {
  return firestore.collection('shareLinks').withConverter(createConverter(shareLinkSchema.parse));
}

export function getShareUrls(
  { publicUrl }: Pick<ServerContext, 'publicUrl'>,
  { id, trackingToken }: Pick<EmailSend, 'id' | 'trackingToken'>,
) {
  const viewer = `${publicUrl}/s/${id}/${trackingToken}`;
  return { viewer, pixel: `${viewer}/pixel.gif`, unsubscribe: `${viewer}/unsubscribe` };
}

export function appendEvents(activity: EmailActivity, events: ActivityEvent[]): ActivityEvent[] {
  return [...activity.events, ...events].slice(-LIMITS.activityEventCount);
}
