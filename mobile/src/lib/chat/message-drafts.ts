import type { Attachment } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { logFailure } from '@/lib/async/log-failure';
import { StoredMap } from '@/lib/storage/stored-map';
import type { UserContext } from '@/lib/user-context';

export interface MessageDraft {
  text: string;
  attachments: Attachment[];
}

interface StoredDraft extends MessageDraft {
  /** Changes with each edit, so sending the same draft twice creates one message. */
  messageId: string;
}

export const EMPTY_DRAFT: MessageDraft = { text: '', attachments: [] };

export function isSendable({ text, attachments }: MessageDraft): boolean {
  return text.trim() !== '' || attachments.length > 0;
}

/** The composer's content by conversation id. `store` shows a change before it is durable. */
export class MessageDrafts {
  readonly store = createStore<ReadonlyMap<string, StoredDraft>>(() => new Map());
  private readonly saved: StoredMap<StoredDraft>;

  constructor(private readonly context: UserContext) {
    this.saved = new StoredMap(context.services.keyValueStore, context.getPath('chat/drafts/'));
  }

  /** A queued draft means that the app was killed between the writes of `submit`. */
  async load(isQueued: (messageId: string) => boolean): Promise<void> {
    await this.saved.load();
    this.store.setState(new Map(this.saved.listEntries()), true);
    for (const [conversationId, { messageId }] of this.store.getState()) {
      if (isQueued(messageId)) await this.update(conversationId, EMPTY_DRAFT).catch(logFailure);
    }
  }

  get(conversationId: string): MessageDraft {
    return this.store.getState().get(conversationId) ?? EMPTY_DRAFT;
  }

  /** Resolves once the draft is durable. */
  update(conversationId: string, fields: Partial<MessageDraft>): Promise<void> {
    const draft = { ...this.get(conversationId), ...fields };
    const isEmpty = draft.text === '' && draft.attachments.length === 0;
    const messageId = this.context.createRecordId();
    this.show(conversationId, isEmpty ? undefined : { ...draft, messageId });
    return this.save(conversationId);
  }

  /**
   * Empties the composer synchronously, and deletes the stored draft once `send` resolves. When
   * `send` rejects, the draft returns, ahead of anything typed since.
   */
  async submit(conversationId: string, send: (draft: StoredDraft) => Promise<void>): Promise<void> {
    const draft = this.store.getState().get(conversationId);
    if (!draft || !isSendable(draft)) return;
    this.show(conversationId, undefined);
    try {
      await send(draft);
    } catch (error) {
      await this.restore(conversationId, draft).catch(logFailure);
      throw error;
    }
    // The message is queued, so a failure here must not invite the user to send it again.
    await this.save(conversationId).catch(logFailure);
  }

  /** Deletes the stored draft of a sent message, if `submit` could not. */
  deleteSentDraft(conversationId: string, messageId: string): Promise<void> {
    return this.saved.update(conversationId, (draft) =>
      draft?.messageId === messageId ? undefined : draft,
    );
  }

  async retain(isRetained: (conversationId: string) => boolean): Promise<void> {
    const staleIds = [...this.store.getState().keys()].filter((id) => !isRetained(id));
    await Promise.all(staleIds.map((id) => this.update(id, EMPTY_DRAFT)));
  }

  /** An unchanged draft keeps its `messageId`, which its stored copy has even if this save fails. */
  private restore(conversationId: string, draft: StoredDraft): Promise<void> {
    const typed = this.store.getState().get(conversationId);
    if (!typed) {
      this.show(conversationId, draft);
      return this.save(conversationId);
    }
    const attachments = [...draft.attachments, ...typed.attachments];
    return this.update(conversationId, {
      text: [draft.text, typed.text].filter(Boolean).join('\n'),
      attachments: [...new Map(attachments.map((item) => [item.id, item])).values()],
    });
  }

  private show(conversationId: string, draft: StoredDraft | undefined): void {
    const drafts = new Map(this.store.getState());
    if (draft) drafts.set(conversationId, draft);
    else drafts.delete(conversationId);
    this.store.setState(drafts, true);
  }

  private save(conversationId: string): Promise<void> {
    const draft = this.store.getState().get(conversationId);
    return this.saved.update(conversationId, () => draft);
  }
}
