import { AppError, type EmailSend } from '@deckroam/domain';
import pLimit from 'p-limit';

import type { ServerContext } from '../../server-context';
import { getShareUrls } from '../../share/share-links';
import { getRecord } from '../../store/records';
import { isSuppressed } from '../suppressions';
import { approveItem } from './approve-item';
import { renderCover } from './render-cover';
import { createShareEmail, getCoverWidth } from './share-email';

const COVER_PIXEL_RATIO = 2;
const COVER_CONCURRENCY = 2;

/** Rejects with an `AppError` when `send` is not allowed. */
export async function prepareEmail(context: ServerContext, send: EmailSend) {
  const { firestore } = context;
  const [sender, organisation, isUnsubscribed] = await Promise.all([
    getRecord(firestore, 'users', send.userId),
    getRecord(firestore, 'organisations', send.orgId),
    isSuppressed(context, send.orgId, send.to),
  ]);
  if (!organisation || !sender?.active || sender.orgId !== send.orgId) {
    throw new AppError('account-deactivated', `user ${send.userId} is not an active member`);
  }
  if (isUnsubscribed) throw new AppError('email-unsubscribed', 'the recipient is suppressed');
  if (send.linkRevokedAt !== null) throw new AppError('cancelled', 'the link was revoked');

  const items = await Promise.all(
    send.items.map((item) => approveItem(context, sender, send, item)),
  );
  const cards = await pLimit(COVER_CONCURRENCY).map(items, async (item, itemIndex) => {
    const width = getCoverWidth(itemIndex) * COVER_PIXEL_RATIO;
    const cover = item.coverPage && (await renderCover(context, send.orgId, item.coverPage, width));
    return { ...item, cover: cover ?? null };
  });
  const urls = getShareUrls(context, send);
  const email = createShareEmail({
    send,
    sender,
    organisationName: organisation.name,
    cards,
    urls,
  });
  return { items, email };
}
