import { AppError, type CallableInput, type Presentation } from '@deckroam/domain';

import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { getPresentationContent } from '@/lib/content/content-item';
import type { Workspace } from '@/lib/workspace';

import { createCopyContent } from './draft-content';

/** Shows the server's reply at once. The sync pass then downloads or deletes its files. */
async function applyReply(workspace: Workspace, reply: { presentation: Presentation }) {
  await workspace.catalogue.savePresentation(reply.presentation);
  void workspace.scheduler.triggerSync();
}

export async function assignPresentation(
  workspace: Workspace,
  input: CallableInput<'assignPresentation'>,
): Promise<void> {
  await applyReply(workspace, await workspace.context.backend.call('assignPresentation', input));
}

export async function setPresentationStatus(
  workspace: Workspace,
  input: CallableInput<'setPresentationStatus'>,
): Promise<void> {
  await applyReply(workspace, await workspace.context.backend.call('setPresentationStatus', input));
}

export async function restoreVersion(
  workspace: Workspace,
  input: CallableInput<'restoreVersion'>,
): Promise<void> {
  await applyReply(workspace, await workspace.context.backend.call('restoreVersion', input));
}

/** Copies the newest version into a new draft of the user's. Resolves to the draft's id. */
export async function duplicatePresentation(
  workspace: Workspace,
  presentation: PresentationSummary,
): Promise<string> {
  const manifest = await workspace.loadManifest(getPresentationContent(presentation));
  if (manifest.kind !== 'presentation') {
    throw new AppError('internal', `manifest of ${presentation.id} has kind ${manifest.kind}`);
  }
  const time = workspace.context.services.clock.getTime();
  return workspace.drafts.create(createCopyContent(presentation, manifest.slides, time));
}
