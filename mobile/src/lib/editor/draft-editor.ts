import {
  AppError,
  type DraftContent,
  draftContentSchema,
  type ErrorCode,
  getErrorCode,
} from '@deckroam/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftManager } from '@/lib/drafts/draft-manager';

import { isContentEmpty } from './draft-content';

export const AUTOSAVE_DELAY_MS = 800;

export interface DraftEditorState {
  content: DraftContent;
  /** `unchanged`: the content is the published version's, and no draft exists. */
  saveStatus: 'unchanged' | 'saving' | 'saved' | 'failed';
  saveErrorCode: ErrorCode | null;
  /** Only `editing` accepts changes. `finishing` lasts while publishing or discarding. */
  phase: 'editing' | 'finishing' | 'finished';
}

/** The content that is open in the editor, and its autosave. */
export class DraftEditor {
  readonly store: StoreApi<DraftEditorState>;
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly drafts: Pick<DraftManager, 'save' | 'discard' | 'publish'>,
    readonly presentationId: string,
    initialState: Pick<DraftEditorState, 'content' | 'saveStatus'>,
  ) {
    this.store = createStore<DraftEditorState>(() => ({
      ...initialState,
      saveErrorCode: null,
      phase: 'editing',
    }));
  }

  edit(change: (content: DraftContent) => DraftContent): void {
    const state = this.store.getState();
    if (state.phase !== 'editing') return;
    const content = change(state.content);
    if (content === state.content) return;

    this.store.setState({ content, saveStatus: 'saving' });
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = setTimeout(() => void this.flush(), AUTOSAVE_DELAY_MS);
  }

  /** Refuses a change that passes a limit of the draft, and returns the user's text for why. */
  editIfValid(change: (content: DraftContent) => DraftContent): string | undefined {
    const content = change(this.store.getState().content);
    const { error } = draftContentSchema.safeParse(content);
    if (!error) this.edit(() => content);
    return error?.issues[0]?.message;
  }

  /** Saves unsaved changes now. A failure is reported in `store`, not by rejecting. */
  async flush(): Promise<void> {
    clearTimeout(this.autosaveTimer);
    const { content, saveStatus, phase } = this.store.getState();
    if (phase !== 'editing' || saveStatus === 'unchanged' || saveStatus === 'saved') return;

    const saveErrorCode = await this.drafts
      .save(this.presentationId, content)
      .then(() => null, getErrorCode);
    // A change made during the write has an autosave of its own.
    if (this.store.getState().content !== content) return;
    this.store.setState({ saveStatus: saveErrorCode ? 'failed' : 'saved', saveErrorCode });
  }

  /** Saves the draft, or discards it if it is empty. Rejects if either fails. */
  async leave(): Promise<void> {
    const { content, phase } = this.store.getState();
    if (phase !== 'editing') return;
    if (isContentEmpty(content)) return this.discard();

    await this.flush();
    const { saveErrorCode } = this.store.getState();
    if (saveErrorCode) {
      throw new AppError(saveErrorCode, `draft ${this.presentationId} was not saved`);
    }
  }

  publish(changeNote?: string): Promise<void> {
    // The draft must survive a failed request.
    void this.flush();
    return this.finish(() =>
      this.drafts.publish(this.presentationId, this.store.getState().content, changeNote),
    );
  }

  discard(): Promise<void> {
    return this.finish(() => this.drafts.discard(this.presentationId));
  }

  private async finish(operation: () => Promise<void>): Promise<void> {
    this.store.setState({ phase: 'finishing' });
    try {
      await operation();
      this.store.setState({ phase: 'finished' });
    } catch (error) {
      this.store.setState({ phase: 'editing' });
      await this.flush();
      throw error;
    }
  }
}
