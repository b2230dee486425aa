import {
  AppError,
  type AuditAction,
  createSlideRecord,
  type DraftContent,
  getVersionId,
  type HtmlPackages,
  type ManifestSlide,
  type Presentation,
  type User,
  type VersionContent,
} from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { createContentTarget, recordAuditEvent } from '../audit/record-audit-event';
import { assertIdPrefix, assertManager, assertOwner } from '../auth/authorisation';
import { storeManifest } from '../media/manifests';
import type { ServerContext } from '../server-context';
import { getCollection, incrementContentRevision } from '../store/records';

interface VersionRequest {
  presentationId: string;
  /** The idempotency key: a repeated request publishes nothing. */
  requestId: string;
  changeNote: string;
  auditAction: AuditAction;
  /** Whether the version replaces the owner's draft. */
  deletesDraft: boolean;
  /**
   * Runs inside the transaction. `previous` is undefined for a new presentation. Resolving to null
   * leaves `previous` as the newest version.
   */
  buildContent(previous: Presentation | undefined): Promise<VersionContent | null>;
}

/** Returns undefined for a new presentation. Throws unless `caller` may publish under the id. */
async function readOwnPresentation(
  firestore: Firestore,
  transaction: Transaction,
  caller: User,
  presentationId: string,
): Promise<Presentation | undefined> {
  const reference = getCollection(firestore, 'presentations').doc(presentationId);
  const presentation = (await transaction.get(reference)).data();
  if (presentation) assertOwner(caller, presentation);
  else assertIdPrefix(caller, presentationId);
  return presentation;
}

/** The presentation's lock also covers its versions, so this query needs no transaction. */
async function isRequestPublished(firestore: Firestore, request: VersionRequest): Promise<boolean> {
  const versions = await getCollection(firestore, 'presentationVersions')
    .where('presentationId', '==', request.presentationId)
    .where('requestId', '==', request.requestId)
    .limit(1)
    .get();
  return !versions.empty;
}

/** Returns undefined when no slide is an HTML page. */
function selectUsedPackages(slides: ManifestSlide[], packages: HtmlPackages) {
  const usedIds = new Set(slides.map(({ page }) => page?.html?.packageId));
  const entries = Object.entries(packages).filter(([id]) => usedIds.has(id));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function assertEntryFilesExist(slides: ManifestSlide[], packages: HtmlPackages): void {
  for (const { id, page, entryFile } of slides) {
    const scriptPaths = page?.html && packages[page.html.packageId]?.scriptPaths;
    if (entryFile && !scriptPaths?.includes(entryFile)) {
      throw new AppError('entry-file-missing', `slide ${id} has no script ${entryFile}`);
    }
  }
}

/** Stores the manifest of `slides`. Its key is its hash, so a retry stores the same object. */
export async function storeVersionContent(
  context: ServerContext,
  orgId: string,
  details: Omit<DraftContent, 'slides'>,
  resolved: {
    slides: ManifestSlide[];
    documentVersions: Record<string, number>;
    packages: HtmlPackages;
  },
): Promise<VersionContent> {
  const { slides, documentVersions } = resolved;
  assertEntryFilesExist(slides, resolved.packages);
  const summary = await storeManifest(context, orgId, {
    schemaVersion: 1,
    kind: 'presentation',
    slides,
    packages: selectUsedPackages(slides, resolved.packages),
  });
  return {
    ...summary,
    title: details.title,
    tags: details.tags,
    personalFields: details.personalFields,
    expiresAt: details.expiresAt,
    documentVersions,
    slides: slides.map(createSlideRecord),
  };
}

/** Writes the next version of the caller's presentation, keeping its status and assignment. */
export async function publishNextVersion(
  context: ServerContext,
  caller: User,
  request: VersionRequest,
): Promise<Presentation> {
  assertManager(caller);
  const { firestore } = context;
  const { orgId } = caller;
  const { presentationId, requestId, changeNote } = request;

  return firestore.runTransaction(async (transaction) => {
    const previous = await readOwnPresentation(firestore, transaction, caller, presentationId);
    if (previous && (await isRequestPublished(firestore, request))) return previous;

    const content = await request.buildContent(previous);
    if (!content) {
      assertOwner(caller, previous);
      return previous;
    }

    const publishedContent = {
      ...content,
      version: (previous?.version ?? 0) + 1,
      publishedAt: context.getTime(),
    };
    const presentation: Presentation = {
      ...publishedContent,
      id: presentationId,
      orgId,
      status: previous?.status ?? 'published',
      assignedTeamIds: previous?.assignedTeamIds ?? [],
      assignedUserIds: previous?.assignedUserIds ?? [],
      createdBy: caller.id,
      updatedAt: publishedContent.publishedAt,
    };
    const versionId = getVersionId(presentationId, publishedContent.version);

    transaction.create(getCollection(firestore, 'presentationVersions').doc(versionId), {
      ...publishedContent,
      id: versionId,
      orgId,
      presentationId,
      publishedBy: caller.id,
      changeNote,
      requestId,
    });
    transaction.set(getCollection(firestore, 'presentations').doc(presentationId), presentation);
    if (request.deletesDraft) {
      transaction.delete(getCollection(firestore, 'presentationDrafts').doc(presentationId));
    }
    incrementContentRevision(firestore, transaction, orgId);
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: request.auditAction,
      target: createContentTarget('presentation', presentation),
      detail: `Version ${presentation.version}`,
    });
    return presentation;
  });
}
