import {
  type EmailSend,
  idSchema,
  isExpired,
  type Organisation,
  type PersonalField,
  type User,
} from '@deckroam/domain';

import type { ServerContext } from '../server-context';
import { verifyPreviewToken } from './preview-tokens';
import { getShareLinks, getShareUrls, type ShareLink } from './share-links';
import { isSameSecret } from './signatures';
import { getRecord } from '../store/records';

export interface ShareOrigin {
  /** The link's owner, who replaces the original sender after a transfer. */
  sender: User;
  organisation: Organisation;
}

export interface SharedContent extends ShareOrigin {
  send: EmailSend;
  link: ShareLink;
  /** Indexes of the send's `items` that are not archived, expired or deleted. Never empty. */
  availableItemIndexes: number[];
  /** The current personal fields of each of the send's `items`. */
  personalFieldsByItem: PersonalField[][];
}

export interface Share extends SharedContent {
  /** True for the sender's preview, which counts and stores nothing. */
  isPreview: boolean;
  /** Holds the token of the request, so a preview never reveals the tracking token. */
  viewerUrl: string;
}

/** Names the sender and the organisation only to the holder of a valid token. */
export interface ShareRefusal extends Partial<ShareOrigin> {
  refusal: 'unknown' | 'expired' | 'revoked' | 'withdrawn';
}

/** A send whose token was verified. `previewExpiresAt` is null for the tracking token. */
export interface VerifiedSend {
  send: EmailSend;
  previewExpiresAt: number | null;
}

async function findSend({ firestore }: ServerContext, sendId: string) {
  if (!idSchema.safeParse(sendId).success) return undefined;
  return getRecord(firestore, 'emailSends', sendId);
}

/** Checks only the token, not the state of the link. */
export async function verifyToken(
  context: ServerContext,
  sendId: string,
  token: string,
): Promise<VerifiedSend | undefined> {
  const send = await findSend(context, sendId);
  if (!send) return undefined;
  if (isSameSecret(token, send.trackingToken)) return { send, previewExpiresAt: null };
  const previewExpiresAt = verifyPreviewToken(context, sendId, token);
  return previewExpiresAt === null ? undefined : { send, previewExpiresAt };
}

/** Returns undefined until the server has approved the content of `send`. */
export async function findApprovedLink({ firestore }: ServerContext, send: EmailSend) {
  const [linkSnapshot, sender, organisation] = await Promise.all([
    getShareLinks(firestore).doc(send.id).get(),
    getRecord(firestore, 'users', send.ownerId),
    getRecord(firestore, 'organisations', send.orgId),
  ]);
  const link = linkSnapshot.data();
  return link && sender && organisation && { link, sender, organisation };
}

async function readItems(
  { firestore, getTime }: ServerContext,
  { items, orgId }: EmailSend,
): Promise<Pick<SharedContent, 'availableItemIndexes' | 'personalFieldsByItem'>> {
  if (items.length === 0) return { availableItemIndexes: [], personalFieldsByItem: [] };
  const snapshots = await firestore.getAll(
    ...items.map(({ kind, id }) => firestore.collection(`${kind}s`).doc(id)),
    { fieldMask: ['orgId', 'status', 'expiresAt', 'personalFields'] },
  );
  const availableItemIndexes = snapshots.flatMap((snapshot, itemIndex) => {
    const isAvailable =
      snapshot.get('orgId') === orgId &&
      snapshot.get('status') !== 'archived' &&
      !isExpired({ expiresAt: snapshot.get('expiresAt') ?? null }, getTime());
    return isAvailable ? [itemIndex] : [];
  });
  const personalFieldsByItem = snapshots.map((snapshot) => snapshot.get('personalFields') ?? []);
  return { availableItemIndexes, personalFieldsByItem };
}

async function resolveContent(
  context: ServerContext,
  send: EmailSend,
): Promise<SharedContent | ShareRefusal> {
  const [approvedLink, items] = await Promise.all([
    findApprovedLink(context, send),
    readItems(context, send),
  ]);
  if (!approvedLink) return { refusal: 'unknown' };

  const { link, ...origin } = approvedLink;
  if (send.linkRevokedAt !== null) return { refusal: 'revoked', ...origin };
  if (isExpired({ expiresAt: send.linkExpiresAt }, context.getTime())) {
    return { refusal: 'expired', ...origin };
  }
  if (items.availableItemIndexes.length === 0) return { refusal: 'withdrawn', ...origin };
  return { send, link, ...items, ...origin };
}

/** `token` is the send's tracking token or a preview token. */
export async function resolveShare(
  context: ServerContext,
  sendId: string,
  token: string,
): Promise<Share | ShareRefusal> {
  const verifiedSend = await verifyToken(context, sendId, token);
  if (!verifiedSend) return { refusal: 'unknown' };
  const { send, previewExpiresAt } = verifiedSend;
  if (isExpired({ expiresAt: previewExpiresAt }, context.getTime())) return { refusal: 'expired' };

  const content = await resolveContent(context, send);
  if ('refusal' in content) return content;
  const { viewer } = getShareUrls(context, { id: sendId, trackingToken: token });
  return { ...content, isPreview: previewExpiresAt !== null, viewerUrl: viewer };
}

/** Checks no token: the caller has verified a signature that covers `sendId`. */
export async function resolveShareById(
  context: ServerContext,
  sendId: string,
): Promise<SharedContent | ShareRefusal> {
  const send = await findSend(context, sendId);
  return send ? resolveContent(context, send) : { refusal: 'unknown' };
}
