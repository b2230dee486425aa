import {
  AppError,
  type DraftContent,
  draftContentSchema,
  type PresentationDraft,
} from '@deckroam/domain';

import type { Catalogue } from '@/lib/content/catalogue';
import type { QueueItem } from '@/lib/sync/queue-item';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { UserContext } from '@/lib/user-context';

export function selectDraftWrites(queueItems: Iterable<QueueItem>): QueueItem[] {
  return [...queueItems].filter(({ operation: { type } }) => type === 'set' || type === 'delete');
}

/** Applies the queued draft writes to the server's drafts. */
export function mergeDrafts(
  serverDrafts: PresentationDraft[],
  queueItems: Iterable<QueueItem>,
): PresentationDraft[] {
  const drafts = new Map(serverDrafts.map((draft) => [draft.id, draft]));
  for (const { operation } of queueItems) {
    if (operation.type === 'set') drafts.set(operation.record.id, operation.record);
    if (operation.type === 'delete') drafts.delete(operation.recordId);
  }
  return [...drafts.values()];
}

function parseContent(content: DraftContent): DraftContent {
  const result = draftContentSchema.safeParse(content);
  if (!result.success) throw new AppError('invalid-input', `content: ${result.error.message}`);
  return result.data;
}

/** Equal for contents that would publish the same version. */
function getPublicationKey(presentationId: string, content: DraftContent): string {
  return JSON.stringify([presentationId, parseContent(content)]);
}

/** Saves drafts through the write queue, so editing works offline. Publishing needs a connection. */
export class DraftManager {
  /** Retrying the same content reuses its request id, so a lost reply makes no second version. */
  private lastPublication: { key: string; requestId: string } | null = null;
  /** The last content saved since each presentation's publication began, by presentation id. */
  private readonly latestEdits = new Map<string, DraftContent>();

  constructor(
    private readonly context: UserContext,
    private readonly catalogue: Catalogue,
    private readonly queue: WriteQueue,
  ) {}

  /** Resolves to the id of the new presentation. */
  async create(content: DraftContent): Promise<string> {
    const presentationId = this.context.createRecordId();
    await this.save(presentationId, content);
    return presentationId;
  }

  async save(presentationId: string, content: DraftContent): Promise<void> {
    // The rules check less than the schema, and a record that fails to parse fails every pull.
    this.latestEdits.set(presentationId, parseContent(content));
    const { user } = this.context.profile.getState();
    const record: PresentationDraft = {
      ...content,
      id: presentationId,
      orgId: user.orgId,
      createdBy: user.id,
      updatedAt: this.context.services.clock.getTime(),
    };
    await this.queue.add({
      id: presentationId,
      title: `Draft: ${content.title || 'Untitled'}`,
      operation: { type: 'set', collection: 'presentationDrafts', record },
    });
  }

  discard(presentationId: string): Promise<void> {
    this.latestEdits.delete(presentationId);
    return this.queue.add({
      id: presentationId,
      title: 'Delete a draft',
      operation: { type: 'delete', collection: 'presentationDrafts', recordId: presentationId },
    });
  }

  async publish(presentationId: string, content: DraftContent, changeNote?: string): Promise<void> {
    const key = getPublicationKey(presentationId, content);
    if (this.lastPublication?.key !== key) {
      this.lastPublication = { key, requestId: this.context.services.ids.createId() };
    }
    const { requestId } = this.lastPublication;
    this.latestEdits.delete(presentationId);
    const { presentation } = await this.context.backend.call('publishPresentation', {
      presentationId,
      requestId,
      content,
      changeNote: changeNote ?? '',
    });
    this.lastPublication = null;
    await this.catalogue.savePresentation(presentation);
    // The server deleted the draft, but an autosave can have arrived before or after that.
    const edit = this.latestEdits.get(presentationId);
    if (edit && getPublicationKey(presentationId, edit) !== key)
      await this.save(presentationId, edit);
    else await this.discard(presentationId);
  }
}
