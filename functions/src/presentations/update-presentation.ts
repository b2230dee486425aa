import {
  AppError,
  type CallableOutput,
  isUpdateNeeded,
  LIMITS,
  type ParsedInput,
  planUpdate,
  type Presentation,
  presentationManifestSchema,
  truncateText,
  type User,
  type VersionContent,
} from '@deckroam/domain';

import { loadManifest } from '../media/manifests';
import type { ServerContext } from '../server-context';
import { publishNextVersion, storeVersionContent } from './publish-next-version';
import { loadDocumentContents, mergePackages } from './resolve-slides';
import { getOrganisationRecords } from '../store/records';

type Input = ParsedInput<'updatePresentation'>;

async function createChangeNote({ firestore }: ServerContext, orgId: string, input: Input) {
  const documents = await getOrganisationRecords(firestore, 'documents', orgId, input.documentIds);
  const titles = [...documents.values()].map(({ title }) => `“${title}”`);
  const note = `Updated to the latest ${new Intl.ListFormat('en-GB').format(titles)}.`;
  return truncateText(note, LIMITS.changeNoteLength);
}

/** Returns null when no slide would change. */
async function buildUpdatedContent(
  context: ServerContext,
  presentation: Presentation,
  { documentIds, removedSlideIds }: Input,
): Promise<VersionContent | null> {
  const { orgId, documentVersions } = presentation;
  const [manifest, documents] = await Promise.all([
    loadManifest(context, orgId, presentation.manifest),
    loadDocumentContents(context, orgId, documentIds),
  ]);
  const { slides } = presentationManifestSchema.parse(manifest);
  const plan = planUpdate({ slides, documentVersions }, documents);
  if (!isUpdateNeeded(plan)) return null;

  const unconfirmedSlide = plan.removedSlides.find(({ id }) => !removedSlideIds.includes(id));
  if (unconfirmedSlide) {
    throw new AppError('update-outdated', `removedSlideIds lacks ${unconfirmedSlide.id}`);
  }
  if (!plan.slides.some(({ page }) => page))
    throw new AppError('page-missing', 'every slide’s page is gone');
  const packages = mergePackages([manifest, ...documents.values()]);
  return storeVersionContent(context, orgId, presentation, { ...plan, packages });
}

export async function updatePresentation(
  context: ServerContext,
  caller: User,
  input: Input,
): Promise<CallableOutput<'updatePresentation'>> {
  const { presentationId, requestId } = input;
  const presentation = await publishNextVersion(context, caller, {
    presentationId,
    requestId,
    changeNote: await createChangeNote(context, caller.orgId, input),
    auditAction: 'presentation-updated',
    deletesDraft: false,
    async buildContent(previous) {
      if (!previous)
        throw new AppError('not-found', `presentation ${presentationId} is unpublished`);
      return buildUpdatedContent(context, previous, input);
    },
  });
  return { presentation };
}
