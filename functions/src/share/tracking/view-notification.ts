import { type EmailSend, timestampSchema, type User } from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import {
  renderEmailLayout,
  renderFootnote,
  renderHeading,
  renderParagraph,
} from '../../email/email-layout';
import type { Email } from '../../email/mailer';
import { shouldRetryMail } from '../../email/should-retry-mail';
import type { ServerContext } from '../../server-context';
import { createConverter, getRecord } from '../../store/records';

const notificationSchema = z.object({
  viewedAt: timestampSchema,
  /** True from before an SMTP attempt until that attempt has certainly failed. */
  isClaimed: z.boolean(),
});

export function getViewNotificationReference(firestore: Firestore, sendId: string) {
  return firestore
    .collection('viewNotifications')
    .withConverter(createConverter(notificationSchema.parse))
    .doc(sendId);
}

function createViewEmail(send: EmailSend, sender: User): Email {
  const clientName = (send.toName || send.to).replace(/\s+/g, ' ');
  const recipient = send.toName ? `${clientName} (${send.to})` : send.to;
  const heading = `${clientName} is reading what you sent`;
  const paragraphs = [
    `The link in your email “${send.subject}” to ${recipient} has been viewed for the first time.`,
    'To see the time spent on each slide and any changed answers, open Deckroam and go to Messages, then Sent.',
  ];
  const footnote =
    'You get this once for each email, on its first view. You can turn it off when you write an email.';
  return {
    to: sender.email,
    toName: sender.displayName,
    subject: heading,
    text: [heading, ...paragraphs, footnote].join('\n\n'),
    html: renderEmailLayout({
      title: heading,
      previewText: send.subject,
      content: [
        renderHeading(heading),
        ...paragraphs.map(renderParagraph),
        renderFootnote(footnote),
      ],
    }),
  };
}

/** Emails the owner of `sendId` at most once. Rejects when the trigger should be retried. */
export async function sendViewNotification(context: ServerContext, sendId: string): Promise<void> {
  const { firestore, mailer } = context;
  const send = await getRecord(firestore, 'emailSends', sendId);
  const sender = send && (await getRecord(firestore, 'users', send.ownerId));

  const reference = getViewNotificationReference(firestore, sendId);
  const notification = await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    if (!record || record.isClaimed) return null;
    transaction.update(reference, { isClaimed: true });
    return record;
  });
  if (!notification) return;

  try {
    if (send && sender?.active) await mailer.send(createViewEmail(send, sender));
  } catch (error) {
    if (shouldRetryMail(error, notification.viewedAt, context.getTime())) {
      await reference.update({ isClaimed: false });
      throw error;
    }
    logger.error(`Sending the view notification of send ${sendId} failed`, error);
  }
  await reference.delete();
}
