import {
  type CallableOutput,
  getVersionId,
  type ParsedInput,
  type Presentation,
  type User,
} from '@deckroam/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { assertIdPrefix, assertManager, assertOwner } from '../auth/authorisation';
import { storeManifest } from '../media/manifests';
import type { ServerContext } from '../server-context';
import { resolveSlides } from './resolve-slides';
import { getCollection, incrementContentRevision } from '../store/records';

type Input = ParsedInput<'publishPresentation'>;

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
async function isRequestPublished(firestore: Firestore, input: Input): Promise<boolean> {
  const versions = await getCollection(firestore, 'presentationVersions')
    .where('presentationId', '==', input.presentationId)
    .where('requestId', '==', input.requestId)
    .limit(1)
    .get();
  return !versions.empty;
}

async function buildVersionContent(context: ServerContext, orgId: string, { content }: Input) {
  const { slides, documentVersions } = await resolveSlides(context, orgId, content.slides);
  const summary = await storeManifest(context, orgId, {
    schemaVersion: 1,
    kind: 'presentation',
    slides,
  });
  return {
    ...summary,
    title: content.title,
    tags: content.tags,
    personalFields: content.personalFields,
    expiresAt: content.expiresAt,
    documentVersions,
    slides: slides.map(({ id, documentId, pageIndex }, order) => ({
      id,
      documentId,
      pageIndex,
      order,
    })),
  };
}

export async function publishPresentation(
  context: ServerContext,
  caller: User,
  input: Input,
): Promise<CallableOutput<'publishPresentation'>> {
  assertManager(caller);
  const { firestore } = context;
  const { orgId } = caller;
  const { presentationId, requestId } = input;

  return firestore.runTransaction(async (transaction) => {
    const previous = await readOwnPresentation(firestore, transaction, caller, presentationId);
    if (previous && (await isRequestPublished(firestore, input))) return { presentation: previous };

    // The manifest's key is its hash, so a retried transaction stores the same object again.
    const publishedContent = {
      ...(await buildVersionContent(context, orgId, input)),
      version: (previous?.version ?? 0) + 1,
      publishedAt: context.getTime(),
    };
    const presentation: Presentation = {
      ...publishedContent,
      id: presentationId,
      orgId,
      status: 'published',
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
      changeNote: input.changeNote ?? '',
      requestId,
    });
    transaction.set(getCollection(firestore, 'presentations').doc(presentationId), presentation);
    transaction.delete(getCollection(firestore, 'presentationDrafts').doc(presentationId));
    incrementContentRevision(firestore, transaction, orgId);
    return { presentation };
  });
}
