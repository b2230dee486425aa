import { countSchema } from '@deckroam/domain';
import { logger } from 'firebase-functions';
import { z } from 'zod';

import { applyNotice } from './apply-notice';
import type { MailboxMessage } from './bounce-mailbox';
import { classifyNotice } from './classify-notice';
import type { ServerContext } from '../../server-context';
import { createConverter } from '../../store/records';

const MESSAGES_PER_BATCH = 100;

export const POLL_FUNCTION_TIMEOUT_SECONDS = 110;

const cursorSchema = z.object({ uidValidity: z.string(), uid: countSchema });

async function processMessage(context: ServerContext, { cursor, source }: MailboxMessage) {
  // Anyone can write to the mailbox, so an unparsable message must not block the later ones.
  const notice = await classifyNotice(source).catch((error) =>
    logger.warn(`Parsing the bounce mailbox's uid ${cursor.uid} failed`, error),
  );
  if (notice) await applyNotice(context, notice);
}

/** Applies each new notice. The cursor is saved after a batch, so a crash only repeats work. */
export async function pollBounceMailbox(context: ServerContext): Promise<void> {
  const { bounceMailbox, firestore } = context;
  if (!bounceMailbox) return;
  const cursorReference = firestore
    .collection('mailboxCursors')
    .withConverter(createConverter(cursorSchema.parse))
    .doc('bounces');

  let messages: MailboxMessage[];
  do {
    const cursor = (await cursorReference.get()).data();
    messages = await bounceMailbox.listMessages(cursor, MESSAGES_PER_BATCH);
    for (const message of messages) await processMessage(context, message);
    const lastMessage = messages.at(-1);
    if (lastMessage) await cursorReference.set(lastMessage.cursor);
  } while (messages.length === MESSAGES_PER_BATCH);
}
