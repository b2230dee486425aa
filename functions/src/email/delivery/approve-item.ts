import {
  AppError,
  type Assignment,
  canManageContent,
  type EmailItem,
  type EmailSend,
  getVersionId,
  isAssignedTo,
  isExpired,
  MAXIMUM_OFFLINE_MS,
  type MediaFile,
  type Page,
  type User,
} from '@deckroam/domain';

import { loadManifest } from '../../media/manifests';
import type { ServerContext } from '../../server-context';
import { listShownSlides } from '../../share/shown-slides';
import { getRecord } from '../../store/records';

interface ItemContent {
  title: string;
  manifest: MediaFile;
}

export interface ApprovedItem extends ItemContent {
  kind: EmailItem['kind'];
  /** Excludes the skipped slides. */
  slideCount: number;
  /** The first page that is not skipped. Undefined when only question slides remain. */
  coverPage: Page | undefined;
}

function createUnavailableError({ kind, id }: EmailItem, reason: string): AppError {
  return new AppError('email-item-unavailable', `${kind} ${id} ${reason}`);
}

function canSee(sender: User, record: Assignment & { orgId: string }): boolean {
  return (
    record.orgId === sender.orgId && (canManageContent(sender) || isAssignedTo(record, sender))
  );
}

/** A follow-up shows its meeting's version, and any email can have waited offline. */
async function canSendEarlierVersion(
  { firestore, getTime }: ServerContext,
  { sessionId, userId }: EmailSend,
  { id, version }: EmailItem,
): Promise<boolean> {
  const successor = await getRecord(
    firestore,
    'presentationVersions',
    getVersionId(id, version + 1),
  );
  if (successor && getTime() - successor.publishedAt <= MAXIMUM_OFFLINE_MS) return true;
  if (sessionId === null) return false;
  // Not parsed: the rules do not check a Session's list items, and they are not needed here.
  const session = await firestore.collection('sessions').doc(sessionId).get();
  return (
    session.get('userId') === userId &&
    session.get('presentationId') === id &&
    session.get('presentationVersion') === version
  );
}

async function approvePresentation(
  context: ServerContext,
  sender: User,
  send: EmailSend,
  item: EmailItem,
): Promise<ItemContent> {
  const { firestore, getTime } = context;
  const [presentation, version] = await Promise.all([
    getRecord(firestore, 'presentations', item.id),
    getRecord(firestore, 'presentationVersions', getVersionId(item.id, item.version)),
  ]);
  if (!presentation || !version || !canSee(sender, presentation)) {
    throw createUnavailableError(item, `is missing or not assigned to user ${sender.id}`);
  }
  if (presentation.status !== 'published' || isExpired(presentation, getTime())) {
    throw createUnavailableError(item, 'is archived or expired');
  }
  const isCurrent = item.version === presentation.version;
  if (!isCurrent && !(await canSendEarlierVersion(context, send, item))) {
    throw createUnavailableError(item, `has superseded version ${item.version}`);
  }
  const values = new Map(Object.entries(item.values));
  const blankField = version.personalFields.find(
    ({ key, required }) => required && !values.get(key)?.trim(),
  );
  if (blankField) {
    throw new AppError('email-field-missing', `required field ${blankField.key} is blank`);
  }
  return { title: version.title, manifest: version.manifest };
}

async function approveDocument(
  { firestore }: ServerContext,
  sender: User,
  item: EmailItem,
): Promise<ItemContent> {
  const document = await getRecord(firestore, 'documents', item.id);
  if (!document?.content || !canSee(sender, document)) {
    throw createUnavailableError(item, `is missing or not assigned to user ${sender.id}`);
  }
  return { title: document.title, manifest: document.content.manifest };
}

/** Rejects with an `AppError` when `sender` may not share `item`. */
export async function approveItem(
  context: ServerContext,
  sender: User,
  send: EmailSend,
  item: EmailItem,
): Promise<ApprovedItem> {
  const content =
    item.kind === 'document'
      ? await approveDocument(context, sender, item)
      : await approvePresentation(context, sender, send, item);
  const manifest = await loadManifest(context, send.orgId, content.manifest);
  const pages = listShownSlides(manifest, item).map(({ page }) => page);
  if (pages.length === 0) throw new AppError('invalid-input', `${item.id} skips every slide`);
  return { ...content, kind: item.kind, slideCount: pages.length, coverPage: pages.find(Boolean) };
}
