import {
  canManageContent,
  createDocumentsQuery,
  createDraftsQuery,
  createPresentationsQuery,
  discardUpload,
  type LibraryDocument,
  type Presentation,
  type PresentationDraft,
} from '@deckroam/domain';

import { createFileTextStorage } from '@/lib/storage/file-text-storage';
import { StoredValue } from '@/lib/storage/stored-value';
import type { Profile, UserContext } from '@/lib/user-context';

import {
  type CatalogueRecords,
  type DocumentSummary,
  getStatusAtTime,
  removeRecord,
  summariseDocument,
  summarisePresentation,
  updateRecord,
  upsertRecord,
} from './catalogue-records';

export interface CatalogueState extends CatalogueRecords {
  /** Identifies the server state of the last complete pull. Null before the first one. */
  pullKey: string | null;
}

type CatalogueChange = (records: CatalogueRecords) => Partial<CatalogueRecords>;

const EMPTY_STATE: CatalogueState = { pullKey: null, presentations: [], documents: [], drafts: [] };

function getPullKey({ user, organisation }: Profile): string {
  return JSON.stringify([organisation.contentRevision, user.role, [...user.teamIds].sort()]);
}

/** The phone's copy of the content records that the user may see. */
export class Catalogue {
  readonly state: StoredValue<CatalogueState>;
  /** Null while no pull is running. */
  private changesDuringPull: CatalogueChange[] | null = null;
  private isInvalidated = false;

  constructor(private readonly context: UserContext) {
    const storage = createFileTextStorage(context.services);
    this.state = new StoredValue(storage, context.getPath('catalogue'), EMPTY_STATE);
  }

  /** Replaces the records when every query succeeds. `profile` must be freshly read. */
  async pull(profile: Profile): Promise<void> {
    const pullKey = getPullKey(profile);
    if (pullKey === this.state.get().pullKey && !this.isInvalidated) return;

    this.isInvalidated = false;
    this.changesDuringPull = [];
    try {
      let state: CatalogueState = { pullKey, ...(await this.queryRecords(profile)) };
      // A query can have been answered before a change that this phone has since made.
      for (const change of this.changesDuringPull) state = { ...state, ...change(state) };
      await this.state.set(state);
    } catch (error) {
      this.invalidate();
      throw error;
    } finally {
      this.changesDuringPull = null;
    }
  }

  /** Makes the next pull read everything. A draft does not change the content revision. */
  invalidate(): void {
    this.isInvalidated = true;
  }

  clear(): Promise<void> {
    return this.state.set(EMPTY_STATE);
  }

  savePresentation(presentation: Presentation): Promise<void> {
    return this.applyChange(({ presentations }) => ({
      presentations: upsertRecord(presentations, summarisePresentation(presentation)),
    }));
  }

  /** Gives each presentation the status that it has at `time`. */
  applyExpiry(time: number): Promise<void> {
    return this.applyChange(({ presentations }) => ({
      presentations: presentations.map((item) => ({
        ...item,
        status: getStatusAtTime(item, time),
      })),
    }));
  }

  saveDocument(document: LibraryDocument): Promise<void> {
    return this.applyChange(({ documents }) => ({
      documents: upsertRecord(documents, summariseDocument(document)),
    }));
  }

  updateDocument(id: string, fields: Partial<DocumentSummary>): Promise<void> {
    return this.applyChange(({ documents }) => ({
      documents: updateRecord(documents, id, fields),
    }));
  }

  /** Changes only the state in memory, because progress is not worth a write of the whole file. */
  showConversionProgress({ id, upload }: LibraryDocument): void {
    this.state.store.setState(({ documents }) => ({
      documents: updateRecord(documents, id, { upload }),
    }));
  }

  /** Shows a document as it was before its replacement began. */
  discardUpload(id: string): Promise<void> {
    return this.applyChange(({ documents }) => ({
      documents: documents.map((item) => (item.id === id ? discardUpload(item) : item)),
    }));
  }

  deleteDocument(id: string): Promise<void> {
    return this.applyChange(({ documents }) => ({ documents: removeRecord(documents, id) }));
  }

  saveDraft(draft: PresentationDraft): Promise<void> {
    return this.applyChange(({ drafts }) => ({ drafts: upsertRecord(drafts, draft) }));
  }

  deleteDraft(id: string): Promise<void> {
    return this.applyChange(({ drafts }) => ({ drafts: removeRecord(drafts, id) }));
  }

  private async queryRecords({ user }: Profile): Promise<CatalogueRecords> {
    const { backend } = this.context;
    const [presentations, documents, drafts] = await Promise.all([
      backend.queryAllRecords(createPresentationsQuery(user)),
      backend.queryAllRecords(createDocumentsQuery(user)),
      canManageContent(user) ? backend.queryAllRecords(createDraftsQuery(user)) : [],
    ]);
    return {
      presentations: presentations.map(summarisePresentation),
      documents: documents.map(summariseDocument),
      drafts,
    };
  }

  private applyChange(change: CatalogueChange): Promise<void> {
    this.changesDuringPull?.push(change);
    const state = this.state.get();
    return this.state.set({ ...state, ...change(state) });
  }
}
