/** What a new email is filled in from. */
export type ComposerSource =
  | { presentationId: string; personalisationId?: string }
  | { documentId: string }
  | { sessionId: string }
  /** `again` keeps the recipient; `edit` also replaces a send that failed in the write queue. */
  | { sendId: string; mode: 'again' | 'edit' }
  | Record<string, never>;
